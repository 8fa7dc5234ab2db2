from sqlalchemy import delete

from telli.accounts.reauthentication import require_reauthentication
from telli.auth.auth_sessions import revoke_auth_sessions
from telli.auth.models import AuthSession, Challenge
from telli.auth.principal import Principal
from telli.auth.users import begin_user_write
from telli.businesses.models import Business
from telli.context import AppContext
from telli.logos.storage import get_logo_path
from telli.members.queries import find_membership, list_members
from telli.members.service import remove_member
from telli.tenancy.scopes import WriteScope
from telli.tenancy.transactions import lock_business


def delete_account(context: AppContext, principal: Principal, *, password: str | None) -> None:
    require_reauthentication(context, principal, password=password, field_name="password")
    deleted_logo_id = None
    with begin_user_write(context, principal) as (db_session, user):
        member = find_membership(db_session, user.id)
        if member is not None:
            scope = lock_business(context, db_session, member.business_id)
            if member.is_owner:
                deleted_logo_id = scope.business.logo_id
                delete_business(context, scope)
            else:
                remove_member(context, scope, member.id)
        revoke_auth_sessions(context, db_session, AuthSession.user_id == user.id)
        db_session.execute(delete(Challenge).where(Challenge.email == user.email))
        db_session.delete(user)
    # A file deletion cannot be rolled back, so it follows the commit.
    if deleted_logo_id is not None:
        get_logo_path(context.settings, deleted_logo_id).unlink(missing_ok=True)


def delete_business(context: AppContext, scope: WriteScope) -> None:
    """Foreign keys cascade to all of the business's rows. Its staff keep their accounts."""
    user_ids = [member.user_id for member in list_members(scope)]
    revoke_auth_sessions(context, scope.db_session, AuthSession.user_id.in_(user_ids))
    scope.db_session.execute(delete(Business).where(Business.id == scope.business_id))
