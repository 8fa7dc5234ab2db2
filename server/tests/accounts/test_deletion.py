from datetime import timedelta
from uuid import uuid4

from sqlalchemy import func, select

from telli.logos.storage import get_logo_path
from telli.orm import Model
from telli.tenancy.transactions import begin_business_write
from tests.support.accounts import sign_in_as_owner
from tests.support.records import (
    create_booking,
    create_client,
    create_hall,
    create_package,
    create_payment,
    get_error,
    set_total_amount,
)
from tests.support.sign_in import (
    EMAIL,
    PASSWORD,
    create_invite,
    get_account,
    post_password,
    request_code,
    sign_in_with_code,
    sign_up,
)


def delete_member_account(member_client):
    api_client = sign_in_with_code(member_client.app, email=member_client.member.email)
    api_client.delete("/me").raise_for_status()


def count_rows_by_table(database):
    """Rate limit counters are omitted: deleting an account must not reset them."""
    with database.read_sessionmaker() as db_session:
        return {
            name: db_session.scalar(select(func.count()).select_from(table))
            for name, table in Model.metadata.tables.items()
            if name != "rate_limit_counters"
        }


def test_delete_account_with_the_password_removes_the_user(app):
    api_client = sign_up(app, password=PASSWORD)

    api_client.request("DELETE", "/me", json={"password": PASSWORD}).raise_for_status()

    assert api_client.get("/me").status_code == 401
    assert post_password(api_client).status_code == 401


def test_delete_account_returns_422_for_a_wrong_password(app):
    api_client = sign_up(app, password=PASSWORD)

    response = api_client.request("DELETE", "/me", json={"password": "wrong password"})

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"password": {"code": "invalid"}}


def test_delete_account_returns_403_without_a_password_or_code(owner_client):
    response = owner_client.delete("/me")

    assert get_error(response) == (403, "reauthentication_required")


def test_delete_account_works_after_the_trial(staff_client, clock):
    clock.advance_time(timedelta(days=15))

    delete_member_account(staff_client)

    assert staff_client.get("/me").status_code == 401


def test_owner_deletion_removes_exactly_the_rows_of_that_business(app, database, booking):
    expected_row_counts = count_rows_by_table(database)
    api_client = sign_in_as_owner(app, email=EMAIL, business_name="Yıldız Davet")
    own_booking = create_booking(api_client, create_hall(api_client), create_client(api_client))
    set_total_amount(api_client, own_booking, 100_000_00)
    create_payment(api_client, own_booking)
    create_package(api_client)
    create_invite(api_client)
    request_code(api_client)

    delete_member_account(api_client)

    assert count_rows_by_table(database) == expected_row_counts


def test_owner_deletion_removes_the_logo_file(context, owner_client):
    with begin_business_write(context, owner_client.member.business_id) as scope:
        scope.business.logo_id = uuid4()
    logo_path = get_logo_path(context.settings, scope.business.logo_id)
    logo_path.parent.mkdir(parents=True)
    logo_path.touch()

    delete_member_account(owner_client)

    assert not logo_path.exists()


def test_owner_deletion_signs_out_the_staff(owner_client, staff_client):
    delete_member_account(owner_client)

    assert staff_client.get("/me").status_code == 401


def test_owner_deletion_keeps_the_staff_accounts(app, owner_client, staff_client):
    delete_member_account(owner_client)

    account = get_account(sign_in_with_code(app, email=staff_client.member.email))
    assert (account["user"]["name"], account["business"]) == ("Emre Demir", None)


def test_staff_deletion_removes_the_membership(owner_client, staff_client):
    delete_member_account(staff_client)

    assert [item["role"] for item in owner_client.get("/members").json()["items"]] == ["owner"]


def test_staff_deletion_keeps_their_bookings(owner_client, staff_client, hall, client):
    booking = create_booking(staff_client, hall, client)

    delete_member_account(staff_client)

    assert owner_client.get(f"/bookings/{booking['id']}").json() == booking
