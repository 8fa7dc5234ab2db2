from datetime import timedelta

import pytest

from tests.support.calendar import advance_to_expiry, get_booking, run_booking_jobs
from tests.support.records import cancel_booking, create_booking


@pytest.fixture
def option(owner_client, hall, client):
    """Expires on 11 June at 23:59 in Istanbul."""
    return create_booking(owner_client, hall, client, status="option")


@pytest.fixture
def stale_option(owner_client, clock, option):
    """An offline device's copy of an option that the job has since cancelled."""
    advance_to_expiry(clock, option)
    run_booking_jobs(owner_client)
    return option


@pytest.fixture
def cancelled_booking(owner_client, booking):
    return cancel_booking(owner_client, booking)


@pytest.fixture
def completed_booking(owner_client, clock, booking):
    clock.advance_time(timedelta(days=13))
    run_booking_jobs(owner_client)
    return get_booking(owner_client, booking)
