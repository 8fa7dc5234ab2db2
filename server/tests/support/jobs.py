"""Records that jobs act on, and readers of their effects."""

from datetime import timedelta

from telli.businesses.models import Business
from tests.support.records import create_booking


def build_expiry(api_client, hours):
    return (api_client.app.state.context.clock() + timedelta(hours=hours)).isoformat()


def create_expiring_option(api_client, hall, client, *, hours=24, **overrides):
    expiry = build_expiry(api_client, hours)
    return create_booking(
        api_client, hall, client, status="option", optionExpiresAt=expiry, **overrides
    )


def list_notifications(api_client):
    return api_client.get("/notifications").raise_for_status().json()["items"]


def list_notification_kinds(api_client):
    return sorted(notification["kind"] for notification in list_notifications(api_client))


def load_business(api_client):
    with api_client.app.state.context.database.read_sessionmaker.begin() as db_session:
        return db_session.get_one(Business, api_client.member.business_id)
