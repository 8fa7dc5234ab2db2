"""Concurrent devices that, like the app, resend each change with its key until it is accepted."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import timedelta
from threading import Event

import httpx2
from sqlalchemy import select, union_all

from telli.bookings.models import Booking
from telli.clock import get_business_date, get_system_time
from telli.halls.models import Hall
from telli.payments.models import Payment
from tests.support.records import build_booking, build_hall, build_payment, generate_id
from tests.support.server_process import wait_until

WRITER_COUNT = 8
WRITES_BETWEEN_FAULTS = 30


def get_first_event_date():
    return get_business_date(get_system_time()) + timedelta(days=30)


def load_created_ids(database):
    """Return the stored ids of the record types that `Writers` creates."""
    statement = union_all(select(Hall.id), select(Booking.id), select(Payment.id))
    with database.read_sessionmaker.begin() as db_session:
        return set(map(str, db_session.scalars(statement)))


class Writers:
    def __init__(self, api_client, client):
        self._api_client = api_client
        self._client = client
        self._stop_signal = Event()
        self.acknowledgements = []
        self.created_ids = set()

    @contextmanager
    def run_in_background(self):
        """On exit, wait until every change that was sent has been acknowledged."""
        with ThreadPoolExecutor(WRITER_COUNT) as executor:
            futures = [executor.submit(self._write_until_stopped) for _ in range(WRITER_COUNT)]
            try:
                yield
            finally:
                self._stop_signal.set()
                for future in futures:
                    future.result()

    def wait_for_progress(self):
        expected_count = len(self.acknowledgements) + WRITES_BETWEEN_FAULTS
        wait_until(lambda: len(self.acknowledgements) >= expected_count)

    def _write_until_stopped(self):
        hall = self._create_record("/halls", build_hall(name=generate_id()))
        today = get_business_date(get_system_time())
        event_date = get_first_event_date()
        while not self._stop_signal.is_set():
            booking = build_booking(hall, self._client, date=event_date.isoformat())
            self._create_record("/bookings", booking)
            money_path = f"/bookings/{booking['id']}/money"
            self._send_change("PATCH", money_path, {"totalAmount": 100_000_00})
            self._create_record("/payments", build_payment(booking, paidAt=today.isoformat()))
            event_date += timedelta(days=1)

    def _create_record(self, path, body):
        self._send_change("POST", path, body)
        self.created_ids.add(body["id"])
        return body

    def _send_change(self, method, path, body):
        headers = {"Idempotency-Key": generate_id()}
        request = self._api_client.build_request(method, path, json=body, headers=headers)
        response = wait_until(lambda: self._attempt_request(request))
        assert response.is_success, response.text
        self.acknowledgements.append(response)

    def _attempt_request(self, request):
        """Return None if the request has to be sent again."""
        try:
            response = self._api_client.send(request)
        except httpx2.TransportError:
            return None
        return None if response.status_code == 503 else response
