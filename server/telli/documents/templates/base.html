<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ self.heading() }} · {{ business.name }}</title>
  <style>
    {% include "assets/fonts.css" %}
    {% include "documents/templates/base.css" %}
    {% block styles %}{% endblock %}
  </style>
</head>
<body>
  <header class="letterhead">
    {% if logo_url %}
    <img class="logo" src="{{ logo_url }}" alt="">
    {% endif %}
    <p class="business-name">{{ business.name }}</p>
    <svg class="ornament" viewBox="0 0 200 10" aria-hidden="true">
      <path d="M0 5h86M114 5h86M100 1l4 4-4 4-4-4zM90 5h2M108 5h2"/>
    </svg>
    <h1>{% block heading %}{% endblock %}</h1>
    <p class="secondary">{% block subheading %}{% endblock %}</p>
  </header>
  <main>{% block content %}{% endblock %}</main>
</body>
</html>
