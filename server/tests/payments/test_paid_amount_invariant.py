from datetime import date, timedelta
from itertools import count

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.support.payments import get_money, request_void
from tests.support.records import build_payment, create_booking, set_total_amount

# Small amounts make sequences reach both bounds exactly.
AMOUNTS = st.integers(min_value=1, max_value=3)
TOTAL_AMOUNTS = st.none() | st.integers(min_value=0, max_value=6)


class BookingMoneyMachine(RuleBasedStateMachine):
    def __init__(self, api_client, booking):
        super().__init__()
        self.api_client = api_client
        self.booking = booking
        self.unvoided_payments = []
        set_total_amount(api_client, booking, 4)
        # A void can cross a bound only after a refund, so every sequence starts with one.
        self.add_payment(amount=3, kind="instalment")
        self.add_payment(amount=1, kind="refund")

    @rule(amount=AMOUNTS, kind=st.sampled_from(["instalment", "refund"]))
    def add_payment(self, amount, kind):
        body = build_payment(self.booking, amount=amount, kind=kind)
        response = self.api_client.post("/payments", json=body)
        assert response.status_code in {201, 422}
        if response.is_success:
            self.unvoided_payments.append(body)

    @precondition(lambda self: self.unvoided_payments)
    @rule(data=st.data())
    def void_payment(self, data):
        index = data.draw(st.integers(min_value=0, max_value=len(self.unvoided_payments) - 1))
        response = request_void(self.api_client, self.unvoided_payments[index])
        assert response.status_code in {200, 422}
        if response.is_success:
            del self.unvoided_payments[index]

    @rule(total_amount=TOTAL_AMOUNTS)
    def change_total(self, total_amount):
        path = f"/bookings/{self.booking['id']}/money"
        response = self.api_client.patch(path, json={"totalAmount": total_amount})
        assert response.status_code in {200, 422}

    @invariant()
    def check_paid_amount(self):
        money = get_money(self.api_client, self.booking)
        expected_paid_amount = sum(
            -payment["amount"] if payment["kind"] == "refund" else payment["amount"]
            for payment in self.unvoided_payments
        )
        assert money["paidAmount"] == expected_paid_amount
        assert 0 <= money["paidAmount"] <= (money["totalAmount"] or 0)


def test_paid_amount_stays_between_zero_and_the_total(owner_client, hall, client):
    event_dates = (date(2027, 7, 1) + timedelta(days=offset) for offset in count())

    def create_machine():
        booking = create_booking(owner_client, hall, client, date=next(event_dates).isoformat())
        return BookingMoneyMachine(owner_client, booking)

    run_state_machine_as_test(
        create_machine, settings=settings(max_examples=12, stateful_step_count=10)
    )
