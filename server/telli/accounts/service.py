from uuid import UUID

from sqlalchemy import select

from telli.accounts.reauthentication import require_reauthentication
from telli.accounts.schemas import (
    Account,
    AccountUpdate,
    AuthSessionRecord,
    PasswordUpdate,
    UserRecord,
)
from telli.auth.auth_sessions import revoke_auth_sessions
from telli.auth.hashing import hash_password
from telli.auth.models import AuthSession
from telli.auth.principal import AUTH_SESSION_IDLE_TIMEOUT, Principal
from telli.auth.users import begin_user_read, begin_user_write
from telli.businesses.models import Business
from telli.businesses.schemas import BusinessRecord
from telli.context import AppContext
from telli.errors import NotFoundError
from telli.members.queries import find_membership
from telli.members.schemas import MemberRecord
from telli.tenancy.records import apply_patch
from telli.tenancy.transactions import lock_business


def get_account(context: AppContext, principal: Principal) -> Account:
    with begin_user_read(context, principal) as (db_session, user):
        member = find_membership(db_session, user.id)
        business = db_session.get(Business, member.business_id) if member else None
    return Account(
        user=UserRecord.model_validate(user),
        member=MemberRecord.model_validate(member) if member else None,
        business=BusinessRecord.model_validate(business) if business else None,
        is_push_enabled=context.push_gateway is not None,
        public_base_url=context.settings.build_public_url(""),
        support_email=context.settings.support_email,
    )


def update_account(context: AppContext, principal: Principal, body: AccountUpdate) -> None:
    with begin_user_write(context, principal) as (db_session, user):
        apply_patch(user, body)
        member = find_membership(db_session, user.id)
        if member is None or member.name == user.name:
            return
        lock_business(context, db_session, member.business_id)
        # The owner may have removed the member while this transaction waited for the lock.
        db_session.refresh(member)
        if member.deleted_at is None:
            member.name = user.name


def set_password(context: AppContext, principal: Principal, body: PasswordUpdate) -> None:
    require_reauthentication(
        context, principal, password=body.current_password, field_name="currentPassword"
    )
    password_hash = hash_password(body.password)
    with begin_user_write(context, principal) as (db_session, user):
        user.password_hash = password_hash
        is_other = (AuthSession.user_id == user.id) & (AuthSession.id != principal.auth_session.id)
        revoke_auth_sessions(context, db_session, is_other)


def list_auth_sessions(context: AppContext, principal: Principal) -> list[AuthSessionRecord]:
    statement = (
        select(AuthSession)
        .where(AuthSession.user_id == principal.auth_session.user_id)
        .where(AuthSession.last_used_at > context.clock() - AUTH_SESSION_IDLE_TIMEOUT)
        .order_by(AuthSession.last_used_at.desc())
    )
    with context.database.read_sessionmaker.begin() as db_session:
        return [
            AuthSessionRecord(
                id=auth_session.id,
                device_name=auth_session.device_name,
                created_at=auth_session.created_at,
                last_used_at=auth_session.last_used_at,
                is_current=auth_session.id == principal.auth_session.id,
            )
            for auth_session in db_session.scalars(statement)
        ]


def revoke_auth_session(context: AppContext, principal: Principal, auth_session_id: UUID) -> None:
    with begin_user_write(context, principal) as (db_session, user):
        is_target = (AuthSession.user_id == user.id) & (AuthSession.id == auth_session_id)
        revoked_ids = revoke_auth_sessions(context, db_session, is_target)
        if not revoked_ids:
            raise NotFoundError(AuthSession.__name__, auth_session_id)
