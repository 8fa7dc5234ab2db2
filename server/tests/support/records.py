"""`build_*` returns a valid request body. `create_*` posts it and returns the record."""

from uuid import uuid4


def generate_id():
    return str(uuid4())


def get_error(response):
    return response.status_code, response.json().get("code")


def post_record(api_client, path, body):
    response = api_client.post(path, json=body)
    assert response.status_code == 201, response.text
    return response.json()


def patch_record(api_client, path, body):
    response = api_client.patch(path, json=body)
    assert response.status_code == 200, response.text
    return response.json()


def build_hall(**overrides):
    sessions = ["day", "evening"]
    body = {"id": generate_id(), "name": "Kristal", "capacity": 600, "sessions": sessions}
    return body | overrides


def create_hall(api_client, **overrides):
    return post_record(api_client, "/halls", build_hall(**overrides))


def build_client(**overrides):
    return {"id": generate_id(), "name": "İlknur Işık", "phone": "0542 000 11 22"} | overrides


def create_client(api_client, **overrides):
    return post_record(api_client, "/clients", build_client(**overrides))


def build_booking(hall, client, **overrides):
    return {
        "id": generate_id(),
        "hallId": hall["id"],
        "clientId": client["id"],
        "date": "2027-06-20",
        "session": "evening",
        "eventType": "wedding",
        "guestCount": 400,
        "status": "booked",
    } | overrides


def create_booking(api_client, hall, client, **overrides):
    return post_record(api_client, "/bookings", build_booking(hall, client, **overrides))


def cancel_booking(api_client, booking):
    body = {"status": "cancelled", "previousStatus": booking["status"]}
    return patch_record(api_client, f"/bookings/{booking['id']}", body)


def set_total_amount(api_client, booking, total_amount):
    body = {"totalAmount": total_amount}
    return patch_record(api_client, f"/bookings/{booking['id']}/money", body)


def build_payment(booking, **overrides):
    return {
        "id": generate_id(),
        "bookingId": booking["id"],
        "amount": 30_000_00,
        "paidAt": "2027-06-08",
        "kind": "deposit",
        "method": "cash",
    } | overrides


def create_payment(api_client, booking, **overrides):
    return post_record(api_client, "/payments", build_payment(booking, **overrides))


def build_package(**overrides):
    items = ["Ordövr tabağı", "Kuzu tandır", "Düğün pastası"]
    return {"id": generate_id(), "name": "Altın Menü", "items": items} | overrides


def create_package(api_client, **overrides):
    return post_record(api_client, "/packages", build_package(**overrides))


def pull_records(api_client, entity_name):
    """Return the first sync page's records of one entity, such as "notifications"."""
    return api_client.get("/sync").raise_for_status().json()["changes"][entity_name]
