{% extends "offer_page/templates/base.html" %}
{% from "offer_page/templates/ornaments.html" import render_divider, render_frame %}

{% set heading = texts.revoked_heading if is_revoked else texts.expired_heading %}

{% block title %}{{ heading }} · {{ business.name }}{% endblock %}

{% block body %}
<main class="notice">
  {% call render_frame() %}
  {% include "offer_page/templates/logo.html" %}
  <p class="eyebrow" lang="tr">{{ business.name }}</p>
  <h1 class="heading">{{ heading }}</h1>
  {{ render_divider() }}
  <p class="secondary">{{ texts.closed_advice }}</p>
  {% endcall %}
  {% if business.phone %}
  <a class="button" href="tel:{{ business.phone }}">{{ texts.call }} · {{ format_phone(business.phone) }}</a>
  {% endif %}
  {% if business.address %}
  <address class="secondary">{{ business.address }}</address>
  {% endif %}
</main>
{% endblock %}
