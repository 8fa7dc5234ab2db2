from datetime import timedelta

import pytest
from sqlalchemy import select

from telli.auth.cleanup import delete_stale_auth_records
from telli.auth.models import AuthSession, Challenge, RateLimitCounter
from telli.invites.models import Invite
from tests.support.sign_in import create_invite, request_code


@pytest.mark.parametrize(
    ("model", "lifetime"),
    [
        (Challenge, timedelta(minutes=10)),
        (RateLimitCounter, timedelta(hours=1)),
        (Invite, timedelta(days=7)),
        (AuthSession, timedelta(days=90)),
    ],
)
@pytest.mark.parametrize(("remaining_seconds", "is_deleted"), [(1, False), (0, True)])
def test_cleanup_deletes_rows_once_their_lifetime_ends(
    context, clock, owner_client, model, lifetime, remaining_seconds, is_deleted
):
    request_code(owner_client)
    create_invite(owner_client)
    clock.advance_time(lifetime - timedelta(seconds=remaining_seconds))

    delete_stale_auth_records(context)

    with context.database.read_sessionmaker() as db_session:
        assert (db_session.scalar(select(model)) is None) == is_deleted
