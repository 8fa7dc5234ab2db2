from pydantic import Field

from telli.auth.models import PushPlatform
from telli.schemas import ApiModel

MAX_PUSH_TOKEN_LENGTH = 1_024


class PushTokenUpdate(ApiModel):
    token: str = Field(
        max_length=MAX_PUSH_TOKEN_LENGTH,
        pattern=r"^[!-~]+$",
        description="The device's APNs or FCM token",
    )
    platform: PushPlatform
