{% set client_name = client.name if client else texts.erased_client %}

{% macro render_field(label, value, detail=none) %}
<div class="field">
  <dt>{{ label }}</dt>
  <dd>{{ value }}</dd>
  {% if detail %}
  <dd class="secondary">{{ detail }}</dd>
  {% endif %}
</div>
{% endmacro %}

{% macro render_notice(title, detail) %}
<aside class="notice">
  <strong>{{ title }}</strong>
  <p>{{ detail }}</p>
</aside>
{% endmacro %}

{% macro render_parties(business_label, client_label) %}
<dl class="columns">
  <div>
    <dt>{{ business_label }}</dt>
    <dd class="name">{{ business.name }}</dd>
    {% if business.address %}
    <dd class="secondary multiline">{{ business.address }}</dd>
    {% endif %}
    {% if business.phone %}
    <dd class="secondary">{{ format_phone(business.phone) }}</dd>
    {% endif %}
  </div>
  <div>
    <dt>{{ client_label }}</dt>
    <dd class="name">{{ client_name }}</dd>
    {% if client and client.phone %}
    <dd class="secondary">{{ format_phone(client.phone) }}</dd>
    {% endif %}
  </div>
</dl>
{% endmacro %}

{% macro render_event() %}
<section class="keep-together">
  <h2>{{ texts.event.heading }}</h2>
  <dl class="fields">
    {{ render_field(texts.event.type, texts.event_types[booking.event_type]) }}
    {{ render_field(texts.event.date, format_date(booking.date), format_weekday(booking.date)) }}
    {{ render_field(texts.event.session, texts.sessions[booking.session]) }}
    {{ render_field(texts.event.hall, hall.name) }}
    {% if booking.guest_count %}
    {{ render_field(texts.event.guest_count, format_count(booking.guest_count)) }}
    {% else %}
    {{ render_field(texts.event.guest_count, texts.event.unspecified) }}
    {% endif %}
  </dl>
</section>
{% endmacro %}

{% macro render_payment_kind(payment) -%}
{{ texts.payment.opening if payment.is_opening else texts.payment_kinds[payment.kind] }}
{%- endmacro %}

{% macro render_signatures() %}
<footer class="signatures keep-together">
  <div class="columns">
    <div class="signature">
      <strong>{{ business.name }}</strong>
      <p class="secondary">{{ texts.business_signature }}</p>
    </div>
    <div class="signature">
      <strong>{{ client_name }}</strong>
      <p class="secondary">{{ texts.client_signature }}</p>
    </div>
  </div>
</footer>
{% endmacro %}
