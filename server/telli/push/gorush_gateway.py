"""A PushGateway for the operator's own relay, https://github.com/appleboy/gorush."""

import logging
from uuid import UUID

import httpx2
from pydantic import BaseModel, ValidationError

from telli.auth.models import PushPlatform
from telli.database import Database
from telli.push.gateway import PushDeliveryError
from telli.push.service import clear_push_token, list_push_tokens, store_push_token
from telli.settings import Settings

logger = logging.getLogger(__name__)

REQUEST_TIMEOUT_SECONDS = 10
ANDROID_CHANNEL_ID = "reminders"
PLATFORM_CODES = {PushPlatform.IOS: 1, PushPlatform.ANDROID: 2}

# Lowercase parts of the APNs and FCM errors for a token that will never work again.
INVALID_TOKEN_ERRORS = (
    "unregistered",
    "baddevicetoken",
    "expiredtoken",
    "notregistered",
    "invalidregistration",
    "requested entity was not found",
    "not a valid fcm registration token",
)


class InvalidPushTokenError(Exception):
    """The platform does not know the token, for example because the app was uninstalled."""


class RelayLog(BaseModel):
    type: str
    error: str = ""


class RelayResponse(BaseModel):
    """The status is 200 even when delivery fails. With `core.sync` on, `logs` has the failures."""

    logs: list[RelayLog] | None


class GorushPushGateway:
    def __init__(self, settings: Settings, database: Database) -> None:
        self._database = database
        self._ios_bundle_id = settings.ios_bundle_id
        self._http_client = httpx2.Client(
            base_url=str(settings.push_relay_url), timeout=REQUEST_TIMEOUT_SECONDS
        )
        if settings.push_relay_token is not None:
            relay_token = settings.push_relay_token.get_secret_value()
            self._http_client.headers["Authorization"] = f"Bearer {relay_token}"

    def register(self, *, auth_session_id: UUID, token: str, platform: PushPlatform) -> None:
        store_push_token(
            self._database, auth_session_id=auth_session_id, token=token, platform=platform
        )

    def send(self, *, member_id: UUID, title: str, body: str, data: dict[str, str]) -> None:
        is_delivered = False
        has_failed = False
        # The relay masks tokens in its response, so each token needs its own request.
        for token, platform in list_push_tokens(self._database, member_id):
            try:
                self._post_payload(token, self._build_payload(platform, title, body, data))
                is_delivered = True
            except InvalidPushTokenError:
                with self._database.write_sessionmaker.begin() as db_session:
                    clear_push_token(db_session, token)
            except PushDeliveryError as error:
                logger.warning("push to member_id=%s on %s failed: %s", member_id, platform, error)
                has_failed = True
        # A retry would repeat the message on the devices that have already received it.
        if has_failed and not is_delivered:
            raise PushDeliveryError(f"no device of member_id={member_id} was reached")

    def _build_payload(
        self, platform: PushPlatform, title: str, body: str, data: dict[str, str]
    ) -> dict[str, object]:
        payload: dict[str, object] = {
            "platform": PLATFORM_CODES[platform],
            "title": title,
            "message": body,
            "priority": "high",
            "sound": "default",
            # expo-notifications reads `body`. For Android the relay encodes it as a JSON string.
            "data": {"body": data},
        }
        # With this id, a message that is sent again after a lost response replaces the first.
        collapse_id = data.get("notificationId")
        if platform is PushPlatform.IOS:
            return payload | {"topic": self._ios_bundle_id, "collapse_id": collapse_id}
        android_notification = {"channel_id": ANDROID_CHANNEL_ID, "tag": collapse_id}
        return payload | {"android": {"notification": android_notification}}

    def _post_payload(self, token: str, payload: dict[str, object]) -> None:
        request_body = {"notifications": [payload | {"tokens": [token]}]}
        try:
            response = self._http_client.post("/api/push", json=request_body).raise_for_status()
            logs = RelayResponse.model_validate_json(response.content).logs or []
        except httpx2.HTTPStatusError as error:
            raise PushDeliveryError(f"status_code={error.response.status_code}") from error
        except (httpx2.HTTPError, ValidationError) as error:
            raise PushDeliveryError(type(error).__name__) from error

        reason = next((log.error for log in logs if log.type == "failed-push"), None)
        if reason is None:
            return
        if any(part in reason.lower() for part in INVALID_TOKEN_ERRORS):
            raise InvalidPushTokenError
        raise PushDeliveryError(reason.replace(token, "<token>"))
