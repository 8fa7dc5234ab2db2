<h2>{{ texts.contract.summary }}</h2>
<dl class="summary frame">
  {% if money and money.total_amount is not none %}
    {{ components.render_field(texts.contract.total_amount, format_amount(money.total_amount)) }}
    {{ components.render_field(texts.contract.paid_amount, format_amount(money.paid_amount)) }}
    {% if not is_cancelled %}
      {{ components.render_field(texts.contract.balance, format_amount(money.balance)) }}
      {% if money.balance and money.next_due_date %}
        {{ components.render_field(texts.contract.next_due_date, format_date(money.next_due_date)) }}
      {% endif %}
    {% endif %}
  {% else %}
    {{ components.render_field(texts.contract.total_amount, texts.contract.no_price) }}
  {% endif %}
</dl>
