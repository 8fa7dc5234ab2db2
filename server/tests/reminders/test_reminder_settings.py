import pytest

PATH = "/me/reminder-settings"
DEFAULTS = {"eventLeadDays": 2, "paymentLeadDays": 1, "optionLeadHours": 48}


def test_get_reminder_settings_returns_the_defaults(staff_client):
    assert staff_client.get(PATH).json().items() >= DEFAULTS.items()


def test_update_reminder_settings_keeps_omitted_fields(owner_client):
    owner_client.patch(PATH, json={"eventLeadDays": 7})

    assert owner_client.get(PATH).json().items() >= (DEFAULTS | {"eventLeadDays": 7}).items()


def test_update_reminder_settings_leaves_other_members_unchanged(owner_client, staff_client):
    staff_client.patch(PATH, json={"optionLeadHours": 6}).raise_for_status()

    assert owner_client.get(PATH).json()["optionLeadHours"] == 48


@pytest.mark.parametrize(
    ("field_name", "value", "expected_error"),
    [
        ("eventLeadDays", -1, {"code": "too_small", "limit": 0}),
        ("paymentLeadDays", 31, {"code": "too_large", "limit": 30}),
        ("optionLeadHours", 0, {"code": "too_small", "limit": 1}),
        ("optionLeadHours", None, {"code": "invalid"}),
    ],
)
def test_update_reminder_settings_names_the_invalid_field(
    owner_client, field_name, value, expected_error
):
    response = owner_client.patch(PATH, json={field_name: value})

    assert response.json()["fieldErrors"] == {field_name: expected_error}
