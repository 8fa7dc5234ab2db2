{% if logo_url | default(none) %}
<img class="logo" src="{{ logo_url }}" alt="">
{% else %}
<img class="mark" src="{{ get_asset_url('mark.svg') }}" width="46" height="46" alt="">
{% endif %}
