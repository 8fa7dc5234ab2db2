/* Only text and borders carry meaning: printers drop backgrounds and often colour. */
:root {
  --text: #17142b;
  --secondary-text: #55515f;
  --gold: #b8862b;
  --gold-text: #7d5813;
  --border: #d9d2c4;
  --heading-font: "Cormorant Garamond", Georgia, serif;
}

/* On iOS, expo-print takes the page size and margins from its options instead. */
@page {
  size: A4;
  margin: 48pt;

  @bottom-center {
    content: counter(page) " / " counter(pages);
    color: #55515f;
    font:
      7.5pt Inter,
      sans-serif;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  /* Chromium clips a border that touches the page margin. */
  padding: 0 1pt;
  color: var(--text);
  font:
    9.5pt/1.45 Inter,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: 100%;
}

h1,
h2,
.business-name,
.frame dd:not(.secondary),
.notice strong {
  font-family: var(--heading-font);
  font-variant-numeric: lining-nums;
  font-weight: 700;
  line-height: 1.15;
}

h1 {
  font-size: 27pt;
  margin-bottom: 3pt;
}

h2 {
  display: flex;
  align-items: center;
  gap: 10pt;
  padding: 16pt 0 7pt;
  font-size: 15pt;
}

h2::after {
  content: "";
  flex: 1;
  border-top: 0.5pt solid var(--gold);
}

dt,
th {
  padding-bottom: 2pt;
  color: var(--gold-text);
  font-size: 7pt;
  font-weight: 600;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

strong,
.field dd {
  font-weight: 600;
}

.name {
  font-size: 10.5pt;
  font-weight: 600;
}

.secondary,
.field .secondary {
  color: var(--secondary-text);
  font-size: 8.5pt;
  font-weight: 400;
}

.multiline {
  white-space: pre-line;
}

.keep-together {
  break-inside: avoid;
}

.letterhead {
  text-align: center;
}

.logo {
  display: block;
  max-width: 150pt;
  max-height: 48pt;
  margin: 0 auto 6pt;
}

.business-name {
  color: var(--gold-text);
  font-size: 18pt;
  letter-spacing: 0.03em;
}

.ornament {
  display: block;
  width: 200pt;
  height: 10pt;
  margin: 7pt auto;
  fill: none;
  stroke: var(--gold);
  stroke-width: 0.6;
}

.frame {
  border: 3pt double var(--gold);
  text-align: center;
}

.notice {
  margin-top: 14pt;
  padding: 8pt 14pt;
  border: 1pt solid var(--text);
  text-align: center;
}

.notice strong {
  font-size: 15pt;
}

.columns {
  display: flex;
  gap: 32pt;
}

.columns > * {
  flex: 1;
}

.fields {
  display: flex;
  justify-content: space-between;
  gap: 16pt;
}

.fields .field {
  flex: none;
  max-width: 30%;
}

.remark {
  padding-top: 8pt;
  text-align: center;
  break-before: avoid;
}

.signatures {
  padding-top: 54pt;
  break-before: avoid;
}

.signature {
  padding-top: 5pt;
  border-top: 0.75pt solid var(--text);
  text-align: center;
}
