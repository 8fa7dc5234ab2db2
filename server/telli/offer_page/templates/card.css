{# The card's lengths are in em, so the font size of .card scales all of it. #}
{% include "assets/fonts.css" %}

:root {
  --background: #0c0c1b;
  --card-face: #261c3a;
  --gold: #d4a73c;
  --gold-light: #f3dc9b;
  --gold-line: #6f5834;
  --text: #fbf3dc;
  --text-secondary: #bdb8cc;
  --serif: "Cormorant Garamond", Georgia, serif;
  --sans: Inter, system-ui, sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  background: var(--background);
  -webkit-text-size-adjust: 100%;
}

body {
  color: var(--text);
  font-family: var(--sans);
  font-feature-settings: "lnum";
  line-height: 1.5;
  text-align: center;
  overflow-wrap: anywhere;
}

.card {
  display: flex;
  padding: 0.125em;
  border-radius: 1em;
  background: linear-gradient(135deg, #f7e7b4, #b8862b 35%, #f3dc9b 62%, #9a6e1e);
}

.card-face {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 0.5em;
  min-width: 0;
  padding: 2.25em 1.75em;
  border-radius: 0.875em;
  background: linear-gradient(165deg, var(--card-face), var(--background));
}

.card-face::before {
  content: "";
  position: absolute;
  inset: 0.55em;
  border: 0.0625em solid var(--gold-line);
  border-radius: 0.5em;
  pointer-events: none;
}

.corner {
  position: absolute;
  width: 2.125em;
  height: 2.125em;
  margin: 0.95em;
  color: var(--gold);
}

.corner-top-left { top: 0; left: 0; }
.corner-top-right { top: 0; right: 0; transform: scaleX(-1); }
.corner-bottom-left { bottom: 0; left: 0; transform: scaleY(-1); }
.corner-bottom-right { bottom: 0; right: 0; transform: scale(-1); }

.divider {
  flex: none;
  width: 11.5em;
  max-width: 100%;
  height: 0.8em;
  color: var(--gold);
}

.card-logo {
  max-width: 9em;
  max-height: 3em;
  margin-bottom: 0.25em;
  border-radius: 0.375em;
}

.eyebrow {
  padding: 0 1em;
  color: #e2be62;
  font-size: 0.75em;
  font-weight: 600;
  letter-spacing: 0.24em;
  text-transform: uppercase;
  text-wrap: balance;
}

.card-title {
  color: var(--gold-light);
  font-family: var(--serif);
  font-size: 2.4em;
  font-weight: 700;
  line-height: 1.15;
  text-wrap: balance;
}

.card-menu {
  width: 100%;
}

.card-items {
  font-family: var(--serif);
  font-size: 1.32em;
  font-weight: 500;
  line-height: 1.08;
  list-style: none;
}

.card-items li {
  padding: 0.24em 0;
  break-inside: avoid;
  text-wrap: balance;
}

.card-notes {
  margin: 1em 0 0.4em;
  color: var(--text-secondary);
  font-size: 0.82em;
  white-space: pre-line;
  text-wrap: balance;
}

.card-price {
  padding: 0 0.5em;
  line-height: 1.1;
}

.card-price strong {
  color: var(--gold-light);
  font-family: var(--serif);
  font-size: 2.1em;
}

.card-price span {
  color: var(--text-secondary);
  font-size: 0.82em;
  white-space: nowrap;
}
