{# The gold card of `package`, for both the offer page and the print document. #}
{% from "offer_page/templates/ornaments.html" import render_divider, render_frame %}
{% call render_frame() %}
{% if logo_url %}
<img class="card-logo" src="{{ logo_url }}" alt="">
{% endif %}
{# lang="tr" makes text-transform turn "i" into "İ". #}
<p class="eyebrow" lang="tr">{{ business.name }}</p>
<h2 class="card-title{{ ' is-long' if package.name | length > 32 else '' }}" id="package-{{ package.id }}">{{ package.name }}</h2>
{{ render_divider() }}
<div class="card-menu">
  {% set is_long = package.items | length > 16 %}
  {% set has_columns = is_long and package.items | map("length") | max <= 32 %}
  <ul class="card-items{{ ' is-long' if is_long else '' }}{{ ' has-columns' if has_columns else '' }}">
    {% for item in package.items %}
    <li>{{ item }}</li>
    {% endfor %}
  </ul>
  {% if package.notes %}
  <p class="card-notes">{{ package.notes }}</p>
  {% endif %}
</div>
{{ render_divider() }}
{% if package.price_per_guest is not none %}
<p class="card-price"><strong>{{ format_amount(package.price_per_guest, language) }}</strong> <span>{{ texts.per_guest }}</span></p>
{% endif %}
{% endcall %}
