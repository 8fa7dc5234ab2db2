<section class="keep-together">
  <h2>{{ texts.contract.payments }}</h2>
  <table>
    <thead>
      <tr>
        <th>{{ texts.payment.date }}</th>
        <th>{{ texts.payment.kind }}</th>
        <th>{{ texts.payment.method }}</th>
        <th>{{ texts.payment.receipt_number }}</th>
        <th class="amount">{{ texts.payment.amount }}</th>
      </tr>
    </thead>
    <tbody>
      {% for payment in payments %}
      <tr>
        <td>{{ format_date(payment.paid_at) }}</td>
        <td>{{ components.render_payment_kind(payment) }}</td>
        <td>{{ texts.payment_methods[payment.method] if payment.method else "–" }}</td>
        <td>{{ format_receipt_number(payment.receipt_number) }}</td>
        <td class="amount">{% if payment.kind == "refund" %}−{% endif %}{{ format_amount(payment.amount) }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</section>
