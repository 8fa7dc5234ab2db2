<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ business.name }}</title>
  <style>{% include "offer_page/templates/print.css" %}</style>
</head>
<body>
  {% for package, layout in sheets %}
  <section class="sheet" style="--title-font-size: {{ layout.title_font_size }}cqw; --item-font-size: {{ layout.item_font_size }}cqw; --row-count: {{ layout.count_rows(package) }}">
    <div class="sheet-content">
      {% include "offer_page/templates/card.html" %}
    </div>
  </section>
  {% endfor %}
</body>
</html>
