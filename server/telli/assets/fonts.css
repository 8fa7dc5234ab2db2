{# Needs `get_asset_url(file_name)`. A self-contained document passes `read_asset_data_url`. #}
{% for family, weight, file_name in [
  ("Cormorant Garamond", 500, "cormorant-garamond-500.woff2"),
  ("Cormorant Garamond", 700, "cormorant-garamond-700.woff2"),
  ("Inter", 400, "inter-400.woff2"),
  ("Inter", 600, "inter-600.woff2"),
] %}
@font-face {
  font-family: "{{ family }}";
  font-weight: {{ weight }};
  font-display: swap;
  src: url("{{ get_asset_url(file_name) }}") format("woff2");
}
{% endfor %}
