from datetime import timedelta

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.records import (
    build_booking,
    cancel_booking,
    create_booking,
    create_client,
    post_record,
    pull_records,
)
from tests.support.spreadsheets import (
    build_csv,
    build_row,
    import_file,
    list_errors,
    list_outcomes,
    preview_row,
)

pytestmark = pytest.mark.usefixtures("hall")


def test_importing_a_file_twice_adds_nothing(owner_client):
    content = build_csv(build_row(), build_row(client="Ali Kaya", status="İptal"))
    import_file(owner_client, content)
    expected_changes = owner_client.get("/sync").json()["changes"]

    report = import_file(owner_client, content)

    assert list_outcomes(report) == ["skipped", "skipped"]
    assert owner_client.get("/sync").json()["changes"] == expected_changes


def test_concurrent_imports_store_a_row_once(owner_client):
    content = build_csv(build_row())

    reports = run_concurrently([lambda: import_file(owner_client, content)] * 3)

    assert sorted(report["readyCount"] for report in reports) == [0, 0, 1]


def test_row_equal_to_a_cancelled_booking_is_skipped(owner_client, booking):
    cancel_booking(owner_client, booking)

    assert preview_row(owner_client, client="ILKNUR ISIK")["outcome"] == "skipped"


def test_conflict_with_a_stored_booking_names_it(owner_client, booking):
    [error] = preview_row(owner_client, client="Ali Kaya")["errors"]

    assert (error["code"], error["conflictingBookingId"]) == ("slot_conflict", booking["id"])


def test_conflict_inside_the_file_names_the_earlier_row(owner_client):
    report = import_file(owner_client, build_csv(build_row(), build_row(client="Ali Kaya")))

    [error] = report["rows"][1]["errors"]
    assert (error["code"], error["conflictingRowNumber"]) == ("slot_conflict_in_file", 2)


def test_cancelled_rows_occupy_no_slot(owner_client):
    content = build_csv(build_row(status="İptal"), build_row(), build_row(status="İptal"))

    assert list_outcomes(import_file(owner_client, content)) == ["ready"] * 3


@pytest.mark.parametrize(
    ("closed_session", "expected_errors"), [("evening", [("date", "slot_closed")]), ("day", [])]
)
def test_closure_blocks_only_its_sessions(owner_client, closed_session, expected_errors):
    closure = {"hallId": None, "dateFrom": "2027-06-19", "dateTo": "2027-06-20", "reason": "Bakım"}
    post_record(owner_client, "/hall-closures", closure | {"sessions": [closed_session]})

    assert list_errors(preview_row(owner_client)) == expected_errors


def test_stored_option_past_its_expiry_gives_up_its_slot(owner_client, hall, client, clock):
    create_booking(owner_client, hall, client, status="option")
    clock.advance_time(timedelta(days=4))

    import_file(owner_client, build_csv(build_row(client="Ali Kaya")))

    bookings = pull_records(owner_client, "bookings")
    states = {(booking["status"], booking["cancellationCause"]) for booking in bookings}
    assert states == {("cancelled", "expired"), ("booked", None)}


def test_imported_booking_ends_its_clients_wait_for_the_slot(owner_client, hall, client):
    post_record(owner_client, "/waitlist-entries", build_booking(hall, client))

    import_file(owner_client, build_csv(build_row()))

    assert owner_client.get("/waitlist-entries").json()["items"] == []


@pytest.mark.parametrize(
    ("name", "phone", "is_match_expected"),
    [
        ("ilknur  isik", "542 000 11 22", True),
        ("İlknur Işık", "", True),
        ("İlknur Işık", "0532 111 22 33", False),
        ("Ali Kaya", "0542 000 11 22", False),
    ],
)
def test_client_matches_by_name_and_phone(owner_client, client, name, phone, is_match_expected):
    import_file(owner_client, build_csv(build_row(client=name, phone=phone)))

    [booking] = pull_records(owner_client, "bookings")
    assert (booking["clientId"] == client["id"]) is is_match_expected


def test_row_without_a_phone_matches_neither_of_two_namesakes(owner_client):
    create_client(owner_client, phone="0542 000 11 22")
    create_client(owner_client, phone="0532 111 22 33")

    assert import_file(owner_client, build_csv(build_row()))["newClientCount"] == 1


def test_rows_of_one_client_create_one_client(owner_client):
    content = build_csv(build_row(), build_row(session="Gündüz", phone="0542 000 11 22"))

    import_file(owner_client, content)

    [client] = pull_records(owner_client, "clients")
    assert client["phone"] == "+905420001122"


def test_stored_client_without_a_phone_gets_the_imported_one(owner_client):
    import_file(owner_client, build_csv(build_row()))

    import_file(owner_client, build_csv(build_row(session="Gündüz", phone="0542 000 11 22")))

    [client] = pull_records(owner_client, "clients")
    assert client["phone"] == "+905420001122"
