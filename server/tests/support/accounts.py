"""Signed-in API clients, created without the sign-up flow's mail and password hashing."""

from uuid import uuid4

from fastapi.testclient import TestClient

from telli.auth.models import AuthSession, User
from telli.auth.tokens import encode_token
from telli.businesses.service import create_business
from telli.members.models import Role
from telli.members.service import ALL_PERMISSIONS, add_member
from telli.tenancy.transactions import begin_business_write


class MemberApiClient(TestClient):
    """Sends the token of a new auth session of `member`."""

    def __init__(self, app, member):
        context = app.state.context
        now = context.clock()
        auth_session = AuthSession(user_id=member.user_id, created_at=now, last_used_at=now)
        with context.database.write_sessionmaker.begin() as db_session:
            db_session.add(auth_session)
        self.member = member
        self.auth_session_id = auth_session.id
        self.token = encode_token(context.settings, auth_session_id=auth_session.id, member=member)
        super().__init__(app, headers={"Authorization": f"Bearer {self.token}"})


def create_user(context, *, email, name):
    user = User(email=email, name=name, created_at=context.clock())
    with context.database.write_sessionmaker.begin() as db_session:
        db_session.add(user)
    return user


def sign_in_as_owner(app, *, email, business_name):
    context = app.state.context
    user = create_user(context, email=email, name="Ayşe Yılmaz")
    with context.database.write_sessionmaker.begin() as db_session:
        owner = create_business(context, db_session, user=user, name=business_name)
    return MemberApiClient(app, owner)


def sign_in_as_staff(owner_client, **permission_overrides):
    """Add a staff member with every permission except those passed as False."""
    context = owner_client.app.state.context
    user = create_user(context, email=f"staff-{uuid4().hex}@example.com", name="Emre Demir")
    permissions = ALL_PERMISSIONS.model_copy(update=permission_overrides)
    with begin_business_write(context, owner_client.member.business_id) as scope:
        member = add_member(scope, user=user, role=Role.STAFF, permissions=permissions)
    return MemberApiClient(owner_client.app, member)
