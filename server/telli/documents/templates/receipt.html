{% extends "documents/templates/base.html" %}
{% set is_refund = payment.kind == "refund" %}

{% block styles %}{% include "documents/templates/receipt.css" %}{% endblock %}

{% block heading %}{{ texts.receipt.refund_heading if is_refund else texts.receipt.payment_heading }}{% endblock %}

{% block subheading %}
{{ texts.payment.receipt_number }} <strong>{{ format_receipt_number(payment.receipt_number) }}</strong>
{% endblock %}

{% block content %}
{% import "documents/templates/components.html" as components with context %}

{% if payment.voided_at %}
{% set detail = texts.receipt.voided_detail.format(instant=format_instant(payment.voided_at), reason=payment.void_reason) %}
{{ components.render_notice(texts.receipt.voided_title, detail) }}
{% endif %}

<dl class="receipt-amount frame keep-together">
  <dt>{{ texts.receipt.refund_amount if is_refund else texts.receipt.payment_amount }}</dt>
  <dd class="digits {% if payment.voided_at %}voided{% endif %}">{{ format_amount(payment.amount) }}</dd>
  <dd class="words">{{ texts.receipt.amount_in_words.format(words=spell_amount(payment.amount)) }}</dd>
  {% if payment.is_opening %}
  <dd class="secondary">{{ texts.receipt.opening_detail }}</dd>
  {% endif %}
</dl>

{% if is_refund %}
{{ components.render_parties(texts.receipt.payer, texts.receipt.payee) }}
{% else %}
{{ components.render_parties(texts.receipt.payee, texts.receipt.payer) }}
{% endif %}

<section class="keep-together">
  <h2>{{ texts.receipt.details }}</h2>
  <dl class="fields">
    {{ components.render_field(texts.payment.kind, components.render_payment_kind(payment)) }}
    {{ components.render_field(texts.payment.date, format_date(payment.paid_at)) }}
    {% if payment.method %}
    {{ components.render_field(texts.payment.method, texts.payment_methods[payment.method]) }}
    {% endif %}
    {% if not payment.voided_at and not is_cancelled %}
    {% set label = texts.receipt.refund_balance if is_refund else texts.receipt.payment_balance %}
    {{ components.render_field(label, format_amount(payment.balance_after)) }}
    {% endif %}
  </dl>
</section>

<div class="keep-together">
  {{ components.render_event() }}
  {% if is_cancelled %}
  <p class="remark"><strong>{{ texts.cancelled_title }}.</strong> {{ texts.cancelled_detail }}</p>
  {% endif %}
  {% if not payment.voided_at %}
  {{ components.render_signatures() }}
  {% endif %}
</div>
{% endblock %}
