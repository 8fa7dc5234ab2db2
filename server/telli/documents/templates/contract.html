{% extends "documents/templates/base.html" %}

{% block styles %}{% include "documents/templates/contract.css" %}{% endblock %}

{% block heading %}{{ texts.contract.heading }}{% endblock %}

{% block subheading %}{{ texts.contract.issue_date }}: {{ format_date(issue_date) }}{% endblock %}

{% block content %}
{% import "documents/templates/components.html" as components with context %}

{% if is_cancelled %}
{{ components.render_notice(texts.cancelled_title, texts.cancelled_detail) }}
{% elif booking.status == "option" %}
{% set detail = texts.contract.option_detail.format(instant=format_instant(booking.option_expires_at)) %}
{{ components.render_notice(texts.contract.option_title, detail) }}
{% endif %}

<section class="keep-together">
  <h2>{{ texts.contract.parties }}</h2>
  {{ components.render_parties(texts.business, texts.client) }}
</section>

{{ components.render_event() }}

{% if package %}
<section class="keep-together">
  <h2>{{ texts.contract.package }}</h2>
  <p class="name">{{ package.name }}</p>
  <ul class="menu">
    {% for item in package.items %}
    <li>{{ item }}</li>
    {% endfor %}
  </ul>
  {% if package.notes %}
  <p class="secondary multiline">{{ package.notes }}</p>
  {% endif %}
</section>
{% endif %}

{% if payments %}
{% include "documents/templates/contract_payments.html" %}
{% endif %}

{# The signatures share a block with the content before them, so no page holds them alone. #}
<section class="keep-together">
  {% include "documents/templates/contract_summary.html" %}
  {% if not term_paragraphs %}
  {{ components.render_signatures() }}
  {% endif %}
</section>

{% for paragraph in term_paragraphs %}
<div {% if loop.first or loop.last %}class="keep-together"{% endif %}>
  {% if loop.first %}
  <h2>{{ texts.contract.terms }}</h2>
  {% endif %}
  <p class="term">{{ paragraph }}</p>
  {% if loop.last %}
  {# Identifies the booking when the signed page is not the first. #}
  <p class="remark secondary">
    {{ texts.contract.heading }} · {{ format_date(booking.date) }} ·
    {{ texts.sessions[booking.session] }} · {{ hall.name }}
  </p>
  {{ components.render_signatures() }}
  {% endif %}
</div>
{% endfor %}
{% endblock %}
