.menu {
  columns: 2;
  column-gap: 32pt;
  margin: 4pt 0;
}

.menu li {
  margin-left: 12pt;
  padding: 1pt 0;
  break-inside: avoid;
}

.menu li::marker {
  color: var(--gold);
}

table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}

tr {
  break-inside: avoid;
}

th {
  text-align: left;
}

td {
  padding: 4pt 0;
  border-top: 0.5pt solid var(--border);
}

.amount {
  font-weight: 600;
  text-align: right;
}

.summary {
  display: flex;
  padding: 9pt 0;
}

.summary .field {
  flex: auto;
  padding: 0 6pt;
}

.summary .field + .field {
  border-left: 0.5pt solid var(--border);
}

.summary dd {
  font-size: 16pt;
  white-space: nowrap;
}

.term {
  padding-bottom: 5pt;
  font-size: 9pt;
  white-space: pre-wrap;
  orphans: 3;
  widows: 3;
}
