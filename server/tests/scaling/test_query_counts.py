from datetime import timedelta

import pytest

from telli.jobs.runner import run_business_jobs
from tests.support.accounts import sign_in_as_staff
from tests.support.jobs import create_expiring_option
from tests.support.records import (
    create_booking,
    create_client,
    create_hall,
    create_package,
    create_payment,
    generate_id,
    post_record,
    set_total_amount,
)
from tests.support.spreadsheets import build_csv, build_row, import_file


def add_records(api_client, count):
    """Add `count` of each kind of record. Options expire in a day and events are in five days."""
    event_date = str(api_client.app.state.context.clock().date() + timedelta(days=5))
    for _ in range(count):
        sign_in_as_staff(api_client)
        hall, client = create_hall(api_client, name=generate_id()), create_client(api_client)
        booking = create_booking(api_client, hall, client, date=event_date)
        set_total_amount(api_client, booking, 100_000_00)
        create_payment(api_client, booking)
        option = create_expiring_option(api_client, hall, client, date=event_date, session="day")
        entry = {name: option[name] for name in ("hallId", "clientId", "date", "session")}
        post_record(api_client, "/waitlist-entries", entry)
        package_ids = [create_package(api_client)["id"]]
        offer = {"clientId": client["id"], "packageIds": package_ids, "showPrices": False}
        post_record(api_client, "/offers", offer)


@pytest.mark.parametrize(
    "path",
    [
        "/sync",
        "/exports/workbook",
        "/bookings",
        "/clients",
        "/members",
        "/offers",
        "/payments",
        "/waitlist-entries",
    ],
)
def test_query_count_of_a_read_is_independent_of_row_count(owner_client, count_queries, path):
    def count_read_queries(added_count):
        add_records(owner_client, added_count)
        return count_queries(lambda: owner_client.get(path).raise_for_status())

    assert count_read_queries(added_count=1) == count_read_queries(added_count=2)


@pytest.mark.parametrize(
    "delay",
    [
        pytest.param(timedelta(0), id="option warnings"),
        pytest.param(timedelta(days=2), id="expired options"),
        pytest.param(timedelta(days=6), id="past bookings"),
    ],
)
def test_query_count_of_jobs_is_independent_of_row_count(
    owner_client, context, clock, count_queries, delay
):
    def count_job_queries(added_count):
        add_records(owner_client, added_count)
        clock.advance_time(delay)
        return count_queries(lambda: run_business_jobs(context))

    assert count_job_queries(added_count=1) == count_job_queries(added_count=3)


def test_query_count_of_an_import_batch_is_independent_of_row_count(
    owner_client, hall, count_queries
):
    def count_import_queries(days):
        rows = [build_row(date=f"{day}.07.2027", client=f"Selin {day}") for day in days]
        return count_queries(lambda: import_file(owner_client, build_csv(*rows)))

    assert count_import_queries(days=[1]) == count_import_queries(days=range(2, 20))


def test_pull_reads_only_the_table_that_changed(owner_client, count_queries):
    query = {"cursor": owner_client.get("/sync").json()["cursor"]}
    create_client(owner_client)

    # The caller, the business, the page's end, the changed tables, and the clients.
    assert count_queries(lambda: owner_client.get("/sync", params=query)) == 5
