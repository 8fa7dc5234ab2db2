{% extends "offer_page/templates/base.html" %}
{% from "offer_page/templates/ornaments.html" import render_divider %}

{% set package_count = offer.packages | length %}
{% set heading = texts.heading_one if package_count == 1 else texts.heading_other %}
{% set summary_pattern = texts.summary_one if package_count == 1 else texts.summary_other %}
{% set summary = summary_pattern.format(business=business.name, count=package_count) %}
{% set deadline = texts.open_until.format(date=expiry_day) %}

{% block title %}{{ heading }} · {{ business.name }}{% endblock %}

{% block link_preview %}
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="{{ business.name }}">
  <meta property="og:title" content="{{ self.title() }}">
  <meta property="og:description" content="{{ summary }} · {{ deadline }}">
  <meta property="og:url" content="{{ page_url }}">
  <meta property="og:image" content="{{ preview_image_url }}">
  <meta name="twitter:card" content="summary">
{% endblock %}

{% block body %}
<header>
  {% include "offer_page/templates/logo.html" %}
  <h1 class="heading">{{ heading }}</h1>
  <p class="secondary">{{ summary }}<span class="separator">&nbsp;·&nbsp;</span><span class="deadline">{{ deadline }}</span></p>
</header>

<main>
  {% if is_choice_invalid %}
  <p class="banner banner-error" role="alert">{{ texts.invalid_choice }}</p>
  {% endif %}
  <div class="packages">
    {% for package in offer.packages %}
    {% set is_chosen = package.id == offer.chosen_package_id %}
    <article class="package{{ ' is-chosen' if is_chosen else '' }}" aria-labelledby="package-{{ package.id }}">
      {% include "offer_page/templates/card.html" %}
      {% if is_chosen %}
      <p class="banner banner-success" id="confirmation" role="status">
        <svg width="20" height="20" viewBox="0 0 20 20" fill="none" stroke="currentColor" stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round" aria-hidden="true">
          <circle cx="10" cy="10" r="8.5"/>
          <path d="m6.5 10.3 2.4 2.4 4.6-5"/>
        </svg>
        {{ texts.chosen }}
      </p>
      {% else %}
      <form method="post" action="{{ choice_url }}">
        <input type="hidden" name="packageId" value="{{ package.id }}">
        <button class="button" aria-describedby="package-{{ package.id }}">{{ texts.choose }}</button>
      </form>
      {% endif %}
    </article>
    {% endfor %}
  </div>
  {% if package_count > 1 %}
  <p class="secondary">{{ texts.change_until.format(date=expiry_date, time=expiry_time) }}</p>
  {% endif %}
</main>

{% if business.phone or business.address %}
<footer>
  {{ render_divider() }}
  <p class="subheading">{{ texts.questions }}</p>
  <p class="eyebrow" lang="tr">{{ business.name }}</p>
  {% if business.phone %}
  <a class="phone" href="tel:{{ business.phone }}">{{ format_phone(business.phone) }}</a>
  {% endif %}
  {% if business.address %}
  <address class="secondary">{{ business.address }}</address>
  {% endif %}
</footer>
{% endif %}
{% endblock %}
