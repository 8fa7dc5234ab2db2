{% macro render_corners() %}
{% for position in ["top-left", "top-right", "bottom-left", "bottom-right"] %}
<svg class="corner corner-{{ position }}" viewBox="0 0 34 34" aria-hidden="true">
  <path d="M.6 34V14A13.4 13.4 0 0 0 14 .6h20" fill="none" stroke="currentColor" stroke-width="1.2"/>
  <path d="m4.5 1 3.5 3.5L4.5 8 1 4.5z" fill="currentColor"/>
</svg>
{% endfor %}
{% endmacro %}

{% macro render_divider() %}
<svg class="divider" viewBox="0 0 170 12" fill="currentColor" aria-hidden="true">
  <path d="M0 6 66 5.3v1.4zM170 6l-66-.7v1.4z" opacity=".8"/>
  <path d="m85 0 6 6-6 6-6-6z"/>
  <circle cx="72" cy="6" r="1.8"/>
  <circle cx="98" cy="6" r="1.8"/>
</svg>
{% endmacro %}

{% macro render_frame() %}
<div class="card">
  <div class="card-face">
    {{ render_corners() }}
    {{ caller() }}
  </div>
</div>
{% endmacro %}
