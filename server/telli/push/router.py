from fastapi import APIRouter

from telli.auth.principal import CurrentPrincipal
from telli.context import Context
from telli.push.schemas import PushTokenUpdate
from telli.push.service import store_push_token

router = APIRouter(tags=["push"])


@router.put("/me/push-token", status_code=204)
def register_push_token(
    context: Context, principal: CurrentPrincipal, body: PushTokenUpdate
) -> None:
    auth_session_id = principal.auth_session.id
    if context.push_gateway is None:
        # A relay that is configured later can then reach the device at once.
        store_push_token(context.database, auth_session_id=auth_session_id, **body.model_dump())
    else:
        context.push_gateway.register(auth_session_id=auth_session_id, **body.model_dump())
