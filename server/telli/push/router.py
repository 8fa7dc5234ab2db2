from fastapi import APIRouter

from telli.auth.principal import CurrentPrincipal
from telli.context import Context
from telli.push.schemas import PushTokenUpdate

router = APIRouter(tags=["push"])


@router.put("/me/push-token", status_code=204)
def register_push_token(
    context: Context, principal: CurrentPrincipal, body: PushTokenUpdate
) -> None:
    """Has no effect while `isPushEnabled` is false."""
    if context.push_gateway is not None:
        context.push_gateway.register(
            auth_session_id=principal.auth_session.id, token=body.token, platform=body.platform
        )
