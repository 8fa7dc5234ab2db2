"""Builds a valid request for any route. A route is written as "PATCH /halls/{id}"."""

import json
from pathlib import Path

from tests.support.offers import LOGO_CONTENT
from tests.support.records import (
    build_booking,
    build_client,
    build_hall,
    build_package,
    build_payment,
)
from tests.support.sign_in import PERMISSION_FLAGS

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
OPERATIONS_BY_ROUTE = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}

RECORD_NAMES_BY_COLLECTION = {
    "/bookings": "booking",
    "/clients": "client",
    "/hall-closures": "closure",
    "/halls": "hall",
    "/invites": "invite",
    "/logos": "logo",
    "/me/auth-sessions": "auth_session",
    "/members": "member",
    "/notifications": "notification",
    "/o": "offer",
    "/offers": "offer",
    "/packages": "package",
    "/payments": "payment",
    "/waitlist-entries": "waitlist_entry",
}

BODY_BUILDERS = {
    "PATCH /bookings/{id}": lambda records: {
        "hallId": records.hall["id"],
        "date": "2027-07-03",
        "session": "day",
        "clientId": records.client["id"],
        "packageId": records.package["id"],
    },
    "PATCH /bookings/{id}/money": lambda records: {"totalAmount": 120_000_00},
    "PATCH /business": lambda records: {"name": "Lale Düğün Sarayı"},
    "PATCH /clients/{id}": lambda records: {"name": "Selin Çelik"},
    "PATCH /halls/{id}": lambda records: {"name": "Bahçe"},
    "PATCH /me": lambda records: {"language": "en"},
    "PATCH /me/reminder-settings": lambda records: {"eventLeadDays": 3},
    "PATCH /members/{id}": lambda records: {"canCancelBooking": False},
    "PATCH /notifications/{id}": lambda records: {"isRead": True},
    "PATCH /packages/{id}": lambda records: {"name": "Gümüş Menü"},
    "POST /bookings": lambda records: build_booking(
        records.hall, records.client, packageId=records.package["id"], date="2027-07-03"
    ),
    "POST /businesses": lambda records: {"name": "Menekşe Davet"},
    "POST /clients": lambda records: build_client(),
    "POST /hall-closures": lambda records: records.build_closure(),
    "POST /halls": lambda records: build_hall(),
    "POST /invites": lambda records: dict(PERMISSION_FLAGS),
    "POST /invites/accept": lambda records: {"code": records.invite["code"]},
    "POST /me/reauthenticate": lambda records: records.request_code(),
    "POST /offers": lambda records: records.build_offer(),
    "POST /packages": lambda records: build_package(),
    "POST /payments": lambda records: build_payment(records.booking),
    "POST /payments/{id}/void": lambda records: {"reason": "Yanlış tutar"},
    "POST /waitlist-entries": lambda records: records.build_waitlist_entry(),
    "PUT /business/contract-terms": lambda records: {"terms": "Kapora iade edilmez."},
    "PUT /me/password": lambda records: {"password": "a-new-password"},
    "PUT /me/push-token": lambda records: {"token": "device-token", "platform": "ios"},
    "PUT /packages/{id}/price": lambda records: {"pricePerGuest": 1_000_00},
}

IMPORT_CSV = "Tarih;Salon;Seans;Müşteri\n10.07.2027;Kristal;Akşam;Selin Çelik\n"
FILES_BY_ROUTE = {
    "POST /imports": ("bookings.csv", IMPORT_CSV.encode(), "text/csv"),
    "PUT /business/logo": ("logo.png", LOGO_CONTENT, "image/png"),
}

REAUTHENTICATED_ROUTES = ("DELETE /me", "PUT /me/password")


def get_collection_record(route, records):
    """Return the sample record of the collection that the route's path starts with."""
    collection = route.split()[1].partition("/{")[0]
    return getattr(records, RECORD_NAMES_BY_COLLECTION[collection])


def prepare_request(route, records):
    """Create what `route` needs to succeed, and return the arguments of `TestClient.request`."""
    method, path = route.split()
    request = {"method": method, "url": path}
    if "{" in path:
        request["url"] = path.format_map(get_collection_record(route, records))
    if route in BODY_BUILDERS:
        request["json"] = BODY_BUILDERS[route](records)
    if route in FILES_BY_ROUTE:
        request["files"] = {"file": FILES_BY_ROUTE[route]}
    if route in REAUTHENTICATED_ROUTES:
        response = records.member_client.post("/me/reauthenticate", json=records.request_code())
        response.raise_for_status()
    return request
