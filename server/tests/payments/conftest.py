import pytest

from tests.support.records import create_payment, set_total_amount


@pytest.fixture
def priced_booking(owner_client, booking):
    """A booking with a total of 100,000 lira."""
    set_total_amount(owner_client, booking, 100_000_00)
    return booking


@pytest.fixture
def deposit(owner_client, priced_booking):
    """30,000 lira paid on `priced_booking`."""
    return create_payment(owner_client, priced_booking, amount=30_000_00, kind="deposit")
