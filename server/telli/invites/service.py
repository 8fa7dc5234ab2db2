import secrets
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from telli.auth.models import User
from telli.context import AppContext
from telli.errors import DomainError, ErrorCode, NotFoundError
from telli.invites.models import Invite
from telli.members.models import Member, Role
from telli.members.schemas import PermissionFlags
from telli.members.service import add_member
from telli.tenancy.scopes import BusinessScope, WriteScope
from telli.tenancy.transactions import lock_business

# Omits look-alikes (0/O, 1/I/L, 2/Z, 5/S, 6/G, 8/B, U/V) and letters that Turkish lacks.
CODE_ALPHABET = "ACDEFHJKMNPRTUY23456789"
CODE_LENGTH = 8
INVITE_LIFETIME = timedelta(days=7)


class InvalidInviteError(DomainError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_INVITE, "code is unknown, expired, revoked or used")


def create_invite(scope: WriteScope, permissions: PermissionFlags) -> Invite:
    invite = Invite(
        business_id=scope.business_id,
        code="".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH)),
        expires_at=scope.now + INVITE_LIFETIME,
        **permissions.model_dump(),
    )
    scope.db_session.add(invite)
    return invite


def list_open_invites(scope: BusinessScope) -> Sequence[Invite]:
    statement = (
        select(Invite)
        .where(Invite.business_id == scope.business_id, Invite.expires_at > scope.now)
        .order_by(Invite.expires_at.desc())
    )
    return scope.db_session.scalars(statement).all()


def revoke_invite(scope: WriteScope, invite_id: UUID) -> None:
    invite = scope.db_session.get(Invite, invite_id)
    if invite is None or invite.business_id != scope.business_id:
        raise NotFoundError(Invite.__name__, invite_id)
    scope.db_session.delete(invite)


def accept_invite(context: AppContext, db_session: Session, *, user: User, code: str) -> Member:
    is_open_invite = (Invite.code == code) & (Invite.expires_at > context.clock())
    business_id = db_session.scalar(select(Invite.business_id).where(is_open_invite))
    if business_id is None:
        raise InvalidInviteError
    scope = lock_business(context, db_session, business_id)
    # The invite may have been used or revoked while this transaction waited for the lock.
    invite = db_session.scalar(delete(Invite).where(is_open_invite).returning(Invite))
    if invite is None:
        raise InvalidInviteError
    if scope.business.is_read_only(scope.now):
        raise DomainError(ErrorCode.TRIAL_EXPIRED, "the inviting business's trial has ended")
    permissions = PermissionFlags.model_validate(invite)
    return add_member(scope, user=user, role=Role.STAFF, permissions=permissions)
