from datetime import date, timedelta

import pytest

from telli.businesses.models import Business
from telli.imports import inserts, writing
from telli.live.notifier import RevisionChanged
from telli.sync import service as sync_service
from telli.tenancy.transactions import begin_business_write
from tests.support.records import create_payment, pull_records, set_total_amount
from tests.support.spreadsheets import build_csv, build_row, import_file, post_file, preview_file

pytestmark = pytest.mark.usefixtures("hall")


def build_daily_rows(row_count):
    return [
        build_row(date=date(2027, 7, 1) + timedelta(days=index), total_amount=900, paid_amount=300)
        for index in range(row_count)
    ]


def test_import_stores_the_booking(owner_client, hall):
    row = build_row(event_type="Kına", guest_count=250, status="Kesin", notes="Davul zurna")

    import_file(owner_client, build_csv(row))

    [booking] = pull_records(owner_client, "bookings")
    expected_fields = {
        "hallId": hall["id"],
        "date": "2027-06-20",
        "session": "evening",
        "eventType": "henna",
        "guestCount": 250,
        "status": "booked",
        "notes": "Davul zurna",
    }
    assert booking.items() >= expected_fields.items()


def test_import_stores_the_paid_amount_as_an_opening_payment(owner_client):
    import_file(owner_client, build_csv(build_row(total_amount="85.000", paid_amount="20.000")))

    [payment] = pull_records(owner_client, "payments")
    money = owner_client.get(f"/bookings/{payment['bookingId']}/money").json()
    assert (payment["amount"], payment["isOpening"]) == (20_000_00, True)
    assert money["balance"] == 65_000_00


def test_import_continues_the_receipt_numbers(owner_client, booking):
    set_total_amount(owner_client, booking, 100_000_00)
    create_payment(owner_client, booking)

    import_file(owner_client, build_csv(*build_daily_rows(2)))

    payments = pull_records(owner_client, "payments")
    assert sorted(payment["receiptNumber"] for payment in payments) == [1, 2, 3]


def test_import_adds_an_imported_history_entry(owner_client):
    import_file(owner_client, build_csv(build_row()))

    [booking] = pull_records(owner_client, "bookings")
    [entry] = owner_client.get(f"/bookings/{booking['id']}/history").json()["items"]
    assert entry["action"] == "imported"


def test_import_stores_the_valid_rows_of_a_file_with_errors(owner_client):
    report = import_file(owner_client, build_csv(build_row(date="yazın"), build_row()))

    assert (report["readyCount"], report["errorCount"]) == (1, 1)
    assert len(pull_records(owner_client, "bookings")) == 1


def test_dry_run_changes_nothing(owner_client):
    expected_page = owner_client.get("/sync").json()

    preview_file(owner_client, build_csv(build_row()))

    assert owner_client.get("/sync").json() == expected_page


def test_dry_run_does_not_wait_for_the_business_lock(owner_client, context):
    with begin_business_write(context, owner_client.member.business_id):
        report = preview_file(owner_client, build_csv(build_row()))

    assert report["readyCount"] == 1


def test_sync_pages_through_a_large_import(owner_client, monkeypatch):
    monkeypatch.setattr(writing, "BOOKINGS_PER_REVISION", 2)
    monkeypatch.setattr(sync_service, "PAGE_ROW_COUNT", 2)
    page = owner_client.get("/sync").json()
    import_file(owner_client, build_csv(*build_daily_rows(5)))

    booking_counts = []
    for _ in range(3):
        page = owner_client.get("/sync", params={"cursor": page["cursor"]}).json()
        booking_counts.append(len(page["changes"]["bookings"]))

    assert booking_counts == [2, 2, 1]
    assert not page["hasMore"]


def test_import_publishes_its_final_revision(owner_client, context, monkeypatch):
    events = []
    monkeypatch.setattr(writing, "BOOKINGS_PER_REVISION", 2)
    monkeypatch.setattr(
        context.change_notifier, "publish_event", lambda db_session, event: events.append(event)
    )

    import_file(owner_client, build_csv(*build_daily_rows(5)))

    with context.database.read_sessionmaker() as db_session:
        business = db_session.get(Business, owner_client.member.business_id)
    assert events[-1] == RevisionChanged(business.id, business.revision)


def test_import_rolls_back_every_batch_when_it_times_out(owner_client, clock, monkeypatch):
    def insert_slowly(*arguments):
        clock.advance_time(writing.WRITE_TIMEOUT * 2)

    monkeypatch.setattr(writing, "BOOKINGS_PER_REVISION", 2)
    monkeypatch.setattr(inserts, "insert_opening_payments", insert_slowly)

    response = post_file(owner_client, build_csv(*build_daily_rows(5)))

    assert response.status_code == 503
    assert pull_records(owner_client, "bookings") == []


def test_import_returns_403_for_staff(staff_client):
    response = post_file(staff_client, build_csv(build_row()), dryRun=True)

    assert response.status_code == 403


def test_import_is_refused_after_the_trial(owner_client, clock):
    clock.advance_time(timedelta(days=16))

    response = post_file(owner_client, build_csv(build_row()))

    assert response.json()["code"] == "trial_expired"
