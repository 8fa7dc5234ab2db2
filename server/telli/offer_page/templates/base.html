<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
  <meta name="theme-color" content="#0c0c1b">
  <meta name="robots" content="noindex, nofollow">
  <title>{% block title %}{% endblock %}</title>
  {% block link_preview %}{% endblock %}
  <link rel="icon" href="{{ get_asset_url('mark.svg') }}">
  {# The content security policy holds the hash of exactly this text, which has no user input. #}
  <style>{{ stylesheet | safe }}</style>
</head>
<body>
{% block body %}{% endblock %}
</body>
</html>
