from uuid import UUID

from fastapi import APIRouter

from telli.auth.access import Owner
from telli.auth.principal import CurrentPrincipal
from telli.auth.rate_limits import (
    ATTEMPTS_PER_IP,
    INVITE_CODES_PER_USER,
    IpAddress,
    limit_failed_attempts,
)
from telli.auth.schemas import TokenResponse
from telli.auth.tokens import encode_token
from telli.auth.users import begin_user_write
from telli.context import Context
from telli.invites import service
from telli.invites.schemas import InviteAcceptance, InviteRecord
from telli.members.schemas import PermissionFlags
from telli.tenancy.pagination import Page

router = APIRouter(prefix="/invites", tags=["invites"])


@router.get("")
def list_invites(caller: Owner) -> Page[InviteRecord]:
    """List every open invite, newest first."""
    with caller.begin_read() as scope:
        invites = service.list_open_invites(scope)
    return Page(items=[InviteRecord.model_validate(invite) for invite in invites], next_cursor=None)


@router.post("", status_code=201)
def create_invite(caller: Owner, body: PermissionFlags) -> InviteRecord:
    with caller.begin_write() as scope:
        invite = service.create_invite(scope, body)
    return InviteRecord.model_validate(invite)


@router.post("/accept")
def accept_invite(
    context: Context, principal: CurrentPrincipal, ip_address: IpAddress, body: InviteAcceptance
) -> TokenResponse:
    auth_session = principal.auth_session
    subjects = {INVITE_CODES_PER_USER: str(auth_session.user_id), ATTEMPTS_PER_IP: ip_address}
    with (
        limit_failed_attempts(context, subjects),
        begin_user_write(context, principal) as (db_session, user),
    ):
        member = service.accept_invite(context, db_session, user=user, code=body.code)
    token = encode_token(context.settings, auth_session_id=auth_session.id, member=member)
    return TokenResponse(token=token)


@router.delete("/{id}", status_code=204)
def revoke_invite(caller: Owner, id: UUID) -> None:
    with caller.begin_write() as scope:
        service.revoke_invite(scope, id)
