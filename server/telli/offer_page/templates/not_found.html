{# An unknown token names no language, so this page has both. #}
{% extends "offer_page/templates/base.html" %}
{% from "offer_page/templates/ornaments.html" import render_divider, render_frame %}

{% block title %}{{ texts.not_found_heading }} · Telli{% endblock %}

{% block body %}
<main class="notice">
  {% call render_frame() %}
  {% include "offer_page/templates/logo.html" %}
  <h1 class="heading">{{ texts.not_found_heading }}</h1>
  <p class="secondary">{{ texts.not_found_advice }}</p>
  {{ render_divider() }}
  <h2 class="subheading" lang="en">{{ english_texts.not_found_heading }}</h2>
  <p class="secondary" lang="en">{{ english_texts.not_found_advice }}</p>
  {% endcall %}
</main>
{% endblock %}
