{% include "offer_page/templates/card.css" %}

@page {
  size: A4;
  margin: 0;
}

html {
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}

{# Print engines differ in pixels per page, so every length derives from the sheet's width. #}
.sheet {
  container-type: inline-size;
}

.sheet + .sheet {
  break-before: page;
}

.sheet-content {
  padding: 4cqw 4cqw 0;
}

{# An A4 page is 141.4cqw high. #}
.card {
  min-height: 133.4cqw;
  font-size: 2.66cqw;
}

.card-face {
  gap: 2cqw;
  padding: 7cqw 8.6cqw;
}

.card-logo {
  max-width: 32cqw;
  max-height: 11cqw;
}

.card-title {
  font-size: var(--title-font-size);
}

{# A grid, because WebKit's support for multi-column layout in print is unreliable. #}
.card-items {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  grid-template-rows: repeat(var(--row-count), auto);
  column-gap: 3cqw;
  font-size: var(--item-font-size);
}

.card-notes {
  font-size: min(0.7 * var(--item-font-size), 2.2cqw);
}

.card-price {
  font-size: 3.2cqw;
}
