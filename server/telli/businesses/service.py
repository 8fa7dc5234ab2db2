from datetime import timedelta

from sqlalchemy.orm import Session

from telli.auth.models import User
from telli.businesses.models import Business
from telli.context import AppContext
from telli.members.models import Member, Role
from telli.members.service import ALL_PERMISSIONS, add_member
from telli.tenancy.transactions import lock_business

TRIAL_DURATION = timedelta(days=15)


def create_business(context: AppContext, db_session: Session, *, user: User, name: str) -> Member:
    """Start the trial of a new business and return its owner."""
    now = context.clock()
    business = Business(name=name, created_at=now, trial_ends_at=now + TRIAL_DURATION)
    db_session.add(business)
    db_session.flush()
    scope = lock_business(context, db_session, business.id)
    return add_member(scope, user=user, role=Role.OWNER, permissions=ALL_PERMISSIONS)
