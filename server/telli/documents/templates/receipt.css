.receipt-amount {
  margin: 16pt 0;
  padding: 16pt 28pt;
}

.digits {
  font-size: 42pt;
}

.words {
  margin: 6pt 0 2pt;
  font-size: 14pt;
}

.voided {
  text-decoration: line-through;
  text-decoration-thickness: 1.5pt;
}
