from datetime import timedelta

from telli.orm import Model
from tests.support.calendar import (
    change_status,
    create_waitlist_entry,
    get_booking,
    list_history,
    move_booking,
    patch_booking,
)
from tests.support.offers import create_offer, get_offer
from tests.support.payments import void_payment
from tests.support.records import (
    build_booking,
    create_booking,
    create_client,
    create_package,
    create_payment,
    pull_records,
    set_total_amount,
)


def erase_client(api_client, client):
    return api_client.delete(f"/clients/{client['id']}")


def list_tables_containing(engine, text):
    with engine.connect() as connection:
        return [
            table.name
            for table in Model.metadata.sorted_tables
            if any(text in str(tuple(row)) for row in connection.execute(table.select()))
        ]


def test_erased_client_syncs_as_a_deleted_record_without_personal_data(owner_client, client):
    erase_client(owner_client, client)

    assert pull_records(owner_client, "clients") == [
        client | {"name": "", "phone": None, "deletedAt": "2027-06-08T09:00:00Z"}
    ]


def test_erasure_leaves_the_name_in_no_table(engine, owner_client, hall):
    client = create_client(owner_client, name="Zeynep Kaya", notes="Zeynep Hanım")
    booking = create_booking(owner_client, hall, client, notes="Zeynep ile Can")
    patch_booking(owner_client, booking, notes="Zeynep ile Cem").raise_for_status()
    create_waitlist_entry(owner_client, hall, client, notes="Zeynep arayacak")
    set_total_amount(owner_client, booking, 100_000_00)
    void_payment(owner_client, create_payment(owner_client, booking), "Zeynep ödemedi")
    change_status(
        owner_client, booking, "cancelled", cancellationReason="Zeynep"
    ).raise_for_status()

    erase_client(owner_client, client)

    assert list_tables_containing(engine, "Zeynep") == []


def test_erasure_clears_the_earlier_text_of_a_reassigned_booking(
    engine, owner_client, hall, client
):
    former_client = create_client(owner_client, name="Zeynep Kaya")
    booking = create_booking(owner_client, hall, former_client, notes="Zeynep ile Can")
    set_total_amount(owner_client, booking, 100_000_00)
    void_payment(owner_client, create_payment(owner_client, booking), "Zeynep ödemedi")
    patch_booking(owner_client, booking, clientId=client["id"]).raise_for_status()
    patch_booking(owner_client, booking, notes="Davul").raise_for_status()

    erase_client(owner_client, former_client)

    assert list_tables_containing(engine, "Zeynep") == []


def test_erasure_keeps_the_later_text_of_a_reassigned_booking(owner_client, clock, client, booking):
    patch_booking(owner_client, booking, clientId=create_client(owner_client)["id"], notes="Davul")
    clock.advance_time(timedelta(days=1))
    set_total_amount(owner_client, booking, 100_000_00)
    void_payment(owner_client, create_payment(owner_client, booking), "Yanlış tutar")

    erase_client(owner_client, client)

    assert get_booking(owner_client, booking)["notes"] == "Davul"
    assert pull_records(owner_client, "payments")[0]["voidReason"] == "Yanlış tutar"
    assert list_history(owner_client, booking)[0]["newValues"]["voidReason"] == "Yanlış tutar"


def test_erasure_keeps_bookings_and_amounts(owner_client, client, booking):
    set_total_amount(owner_client, booking, 100_000_00)
    create_payment(owner_client, booking, amount=30_000_00)

    erase_client(owner_client, client)

    assert get_booking(owner_client, booking) == booking
    assert owner_client.get(f"/bookings/{booking['id']}/money").json()["balance"] == 70_000_00


def test_erasure_keeps_the_notes_of_other_clients(owner_client, hall, client):
    booking = create_booking(owner_client, hall, create_client(owner_client), notes="Davul")

    erase_client(owner_client, client)

    assert get_booking(owner_client, booking)["notes"] == "Davul"
    assert list_history(owner_client, booking)[0]["newValues"]["notes"] == "Davul"


def test_erasure_removes_waitlist_entries(owner_client, hall, client):
    create_waitlist_entry(owner_client, hall, client)

    erase_client(owner_client, client)

    assert owner_client.get("/waitlist-entries").json()["items"] == []


def test_erasure_revokes_offers(owner_client, client):
    offer = create_offer(owner_client, client, [create_package(owner_client)])

    erase_client(owner_client, client)

    assert get_offer(owner_client, offer)["revokedAt"] == "2027-06-08T09:00:00Z"


def test_booking_of_an_erased_client_can_be_moved(owner_client, client, booking):
    erase_client(owner_client, client)

    response = move_booking(owner_client, booking, session="day", clientId=client["id"])

    assert response.status_code == 200


def test_booking_of_an_erased_client_can_be_cancelled(owner_client, client, booking):
    erase_client(owner_client, client)

    assert change_status(owner_client, booking, "cancelled").status_code == 200


def test_erased_client_cannot_be_booked(owner_client, hall, client):
    erase_client(owner_client, client)

    assert owner_client.post("/bookings", json=build_booking(hall, client)).status_code == 404


def test_erased_client_cannot_be_updated(owner_client, client):
    erase_client(owner_client, client)

    assert owner_client.patch(f"/clients/{client['id']}", json={"name": "Can"}).status_code == 404


def test_erasing_again_returns_204(owner_client, client):
    erase_client(owner_client, client)

    assert erase_client(owner_client, client).status_code == 204


def test_erasing_again_clears_notes_that_synced_after_the_erasure(owner_client, client, booking):
    erase_client(owner_client, client)
    patch_booking(owner_client, booking, notes="İlknur arayacak").raise_for_status()

    erase_client(owner_client, client)

    assert get_booking(owner_client, booking)["notes"] == ""


def test_staff_cannot_erase_a_client(staff_client, client):
    assert erase_client(staff_client, client).status_code == 403


def test_erasure_returns_404_for_another_business(other_owner_client, client):
    assert erase_client(other_owner_client, client).status_code == 404
