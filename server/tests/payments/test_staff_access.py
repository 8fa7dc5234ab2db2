from tests.support.payments import request_void
from tests.support.records import build_payment


def test_staff_payment_list_is_empty(staff_client, deposit):
    response = staff_client.get("/payments", params={"bookingId": deposit["bookingId"]})

    assert response.json() == {"items": [], "nextCursor": None}


def test_staff_cannot_read_a_payment(staff_client, deposit):
    response = staff_client.get(f"/payments/{deposit['id']}")

    assert response.status_code == 404


def test_staff_cannot_read_a_price(staff_client, priced_booking):
    response = staff_client.get(f"/bookings/{priced_booking['id']}/money")

    assert response.status_code == 404


def test_staff_cannot_set_a_price(staff_client, booking):
    response = staff_client.patch(f"/bookings/{booking['id']}/money", json={"totalAmount": 1})

    assert response.status_code == 403


def test_staff_cannot_create_a_payment(staff_client, priced_booking):
    response = staff_client.post("/payments", json=build_payment(priced_booking))

    assert response.status_code == 403


def test_staff_cannot_void_a_payment(staff_client, deposit):
    response = request_void(staff_client, deposit)

    assert response.status_code == 403
