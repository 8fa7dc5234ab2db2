from uuid import UUID

from fastapi import APIRouter

from telli.accounts import deletion, service
from telli.accounts.reauthentication import reauthenticate_with_code
from telli.accounts.schemas import (
    Account,
    AccountDeletion,
    AccountUpdate,
    AuthSessionRecord,
    PasswordUpdate,
)
from telli.auth.principal import CurrentPrincipal
from telli.auth.rate_limits import IpAddress
from telli.auth.schemas import CodeVerification
from telli.context import Context
from telli.tenancy.pagination import Page

router = APIRouter(prefix="/me", tags=["accounts"])


@router.get("")
def get_account(context: Context, principal: CurrentPrincipal) -> Account:
    return service.get_account(context, principal)


@router.patch("")
def update_account(context: Context, principal: CurrentPrincipal, body: AccountUpdate) -> Account:
    service.update_account(context, principal, body)
    return service.get_account(context, principal)


@router.delete("", status_code=204)
def delete_account(
    context: Context, principal: CurrentPrincipal, body: AccountDeletion | None = None
) -> None:
    """Needs `password` or a recently verified code. Deleting an owner deletes the business."""
    deletion.delete_account(context, principal, password=body.password if body else None)


@router.put("/password", status_code=204)
def set_password(context: Context, principal: CurrentPrincipal, body: PasswordUpdate) -> None:
    """Needs `currentPassword` or a recently verified code. Ends the other auth sessions."""
    service.set_password(context, principal, body)


@router.post("/reauthenticate", status_code=204)
def reauthenticate_user(
    context: Context, principal: CurrentPrincipal, ip_address: IpAddress, body: CodeVerification
) -> None:
    """Verify a code from `POST /auth/request-code`. It replaces the password for 10 minutes."""
    reauthenticate_with_code(context, principal, body, ip_address=ip_address)


@router.get("/auth-sessions")
def list_auth_sessions(context: Context, principal: CurrentPrincipal) -> Page[AuthSessionRecord]:
    """List every signed-in device, most recently used first."""
    return Page(items=service.list_auth_sessions(context, principal), next_cursor=None)


@router.delete("/auth-sessions/{id}", status_code=204)
def revoke_auth_session(context: Context, principal: CurrentPrincipal, id: UUID) -> None:
    service.revoke_auth_session(context, principal, id)
