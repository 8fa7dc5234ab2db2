"""Who may call each route. Every route of the OpenAPI file is in exactly one caller table."""

PUBLIC_ROUTES = [
    "GET /health",
    "GET /logos/{id}",
    "GET /o/{token}",
    "POST /o/{token}/choice",
    "POST /auth/request-code",
    "POST /auth/sign-in",
    "POST /auth/sign-up",
    "POST /auth/verify-code",
]

# For a signed-in user who belongs to no business.
ONBOARDING_ROUTES = ["POST /businesses", "POST /invites/accept"]

# For any signed-in user.
USER_ROUTES = [
    "POST /auth/sign-out",
    "GET /me",
    "PATCH /me",
    "DELETE /me",
    "GET /me/auth-sessions",
    "DELETE /me/auth-sessions/{id}",
    "PUT /me/password",
    "PUT /me/push-token",
    "POST /me/reauthenticate",
]

MEMBER_ROUTES = [
    "GET /bookings",
    "GET /bookings/{id}",
    "GET /bookings/{id}/history",
    "GET /business",
    "GET /clients",
    "GET /clients/{id}",
    "GET /hall-closures",
    "GET /hall-closures/{id}",
    "GET /halls",
    "GET /halls/{id}",
    "GET /holidays",
    "GET /me/reminder-settings",
    "PATCH /me/reminder-settings",
    "GET /members",
    "GET /members/{id}",
    "GET /notifications",
    "PATCH /notifications/{id}",
    "GET /packages",
    "GET /packages/{id}",
    "GET /sync",
    "GET /waitlist-entries",
    "GET /waitlist-entries/{id}",
]

# Staff need any one of the flags.
FLAGS_BY_ROUTE = {
    "POST /bookings": ["can_create_booking"],
    "PATCH /bookings/{id}": ["can_edit_booking"],
    "POST /clients": ["can_create_booking", "can_edit_booking"],
    "PATCH /clients/{id}": ["can_create_booking", "can_edit_booking"],
    "POST /packages": ["can_manage_packages"],
    "PATCH /packages/{id}": ["can_manage_packages"],
    "POST /waitlist-entries": ["can_create_booking", "can_edit_booking"],
    "DELETE /waitlist-entries/{id}": ["can_create_booking", "can_edit_booking"],
}

# Staff get 403.
OWNER_ROUTES = [
    "GET /bookings/{id}/contract",
    "PATCH /bookings/{id}/money",
    "PATCH /business",
    "GET /business/contract-terms",
    "PUT /business/contract-terms",
    "PUT /business/logo",
    "DELETE /business/logo",
    "DELETE /clients/{id}",
    "GET /exports/workbook",
    "POST /hall-closures",
    "DELETE /hall-closures/{id}",
    "POST /halls",
    "PATCH /halls/{id}",
    "POST /imports",
    "GET /imports/template",
    "GET /invites",
    "POST /invites",
    "DELETE /invites/{id}",
    "PATCH /members/{id}",
    "DELETE /members/{id}",
    "POST /offers",
    "DELETE /offers/{id}",
    "PUT /packages/{id}/price",
    "POST /payments",
    "GET /payments/{id}/receipt",
    "POST /payments/{id}/void",
]

# Staff get 404.
OWNER_RECORD_ROUTES = [
    "GET /bookings/{id}/money",
    "GET /offers/{id}",
    "GET /offers/{id}/cards",
    "GET /packages/{id}/price",
    "GET /payments/{id}",
]

# Staff get an empty list.
OWNER_LIST_ROUTES = ["GET /offers", "GET /payments"]

BUSINESS_ROUTES = [
    *MEMBER_ROUTES,
    *FLAGS_BY_ROUTE,
    *OWNER_ROUTES,
    *OWNER_RECORD_ROUTES,
    *OWNER_LIST_ROUTES,
]
AUTHENTICATED_ROUTES = [*ONBOARDING_ROUTES, *USER_ROUTES, *BUSINESS_ROUTES]

# Every other write among BUSINESS_ROUTES is refused once the trial has ended.
WRITES_ALLOWED_AFTER_TRIAL = ["DELETE /members/{id}", "PATCH /notifications/{id}"]

# The JSON fields that hold the id of a business's record.
ID_FIELDS_BY_ROUTE = {
    "POST /bookings": ["id", "hallId", "clientId", "packageId"],
    "PATCH /bookings/{id}": ["hallId", "clientId", "packageId"],
    "POST /clients": ["id"],
    "POST /hall-closures": ["id", "hallId"],
    "POST /halls": ["id"],
    "POST /offers": ["id", "clientId", "bookingId", "packageIds"],
    "POST /packages": ["id"],
    "POST /payments": ["id", "bookingId"],
    "POST /waitlist-entries": ["id", "hallId", "clientId"],
}
