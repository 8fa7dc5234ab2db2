"""Routes with which end-to-end tests arrange data and observe mail and pushes."""

import re
from dataclasses import asdict
from datetime import timedelta
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Depends, HTTPException, Query, Request
from sqlalchemy import select

from dev.context import DevContext
from dev.schemas import (
    BusinessLogins,
    ClockUpdate,
    DeviceToken,
    Login,
    MailRecord,
    PushRecord,
    SeedRequest,
    TrialUpdate,
)
from dev.seed.businesses import DEMO_PASSWORD, seed_isolated_business
from telli.auth.auth_sessions import start_auth_session
from telli.auth.models import User
from telli.context import get_context
from telli.errors import NotFoundError
from telli.jobs.runner import run_all_jobs
from telli.mail.mailer import Mail
from telli.members.models import Member
from telli.tenancy.transactions import begin_business_write

LOOPBACK_HOSTS = ("127.0.0.1", "::1")
CODE_PATTERN = re.compile(r"\b\d{6}\b")

Context = Annotated[DevContext, Depends(get_context)]


async def require_loopback_caller(request: Request) -> None:
    """The server also listens on the local network, and these routes hand out tokens."""
    if request.client is None or request.client.host not in LOOPBACK_HOSTS:
        raise HTTPException(404)


router = APIRouter(
    prefix="/dev", include_in_schema=False, dependencies=[Depends(require_loopback_caller)]
)


def build_mail_record(mail: Mail) -> MailRecord:
    code_match = CODE_PATTERN.search(mail.body)
    return MailRecord(**asdict(mail), code=code_match[0] if code_match else None)


def issue_token(context: DevContext, member_id: UUID) -> str:
    """Sign the member in on a new device."""
    with context.database.write_sessionmaker.begin() as db_session:
        user = db_session.scalar(select(User).join(Member).where(Member.id == member_id))
        if user is None:
            raise NotFoundError(Member.__name__, member_id)
        return start_auth_session(
            context, db_session, user=user, device_name=None, is_code_verified=False
        )


def create_login(context: DevContext, member: Member) -> Login:
    token = issue_token(context, member.id)
    return Login(email=member.email, password=DEMO_PASSWORD, token=token, member_id=member.id)


@router.get("/mails")
def list_mails(context: Context, recipient: str | None = None) -> list[MailRecord]:
    mails = context.mailer.sent_mails
    return [build_mail_record(mail) for mail in mails if recipient in (None, mail.recipient)]


@router.get("/pushes")
def list_pushes(
    context: Context, member_id: Annotated[UUID | None, Query(alias="memberId")] = None
) -> list[PushRecord]:
    pushes = context.push_gateway.sent_pushes
    return [PushRecord(**asdict(push)) for push in pushes if member_id in (None, push.member_id)]


@router.post("/run-jobs", status_code=204)
def run_jobs(context: Context) -> None:
    run_all_jobs(context)


@router.put("/clock", status_code=204)
def set_clock_offset(context: Context, body: ClockUpdate) -> None:
    """Move the clock of every business, so do not call it while other tests run."""
    context.clock.offset = timedelta(seconds=body.offset_seconds)


@router.post("/businesses", status_code=201)
def create_seeded_business(context: Context, body: SeedRequest) -> BusinessLogins:
    team = seed_isolated_business(context, body.dataset)
    return BusinessLogins(
        business_id=team.owner.business_id,
        owner=create_login(context, team.owner),
        staff=create_login(context, team.staff),
    )


@router.put("/businesses/{business_id}/trial", status_code=204)
def update_trial(context: Context, business_id: UUID, body: TrialUpdate) -> None:
    with begin_business_write(context, business_id) as scope:
        scope.business.trial_ends_at = body.trial_ends_at or scope.business.trial_ends_at
        scope.business.status = body.status or scope.business.status


@router.post("/businesses/{business_id}/reset-sync", status_code=204)
def reset_sync(context: Context, business_id: UUID) -> None:
    with begin_business_write(context, business_id) as scope:
        scope.business.sync_epoch = uuid4()


@router.post("/members/{member_id}/tokens", status_code=201)
def create_device_token(context: Context, member_id: UUID) -> DeviceToken:
    return DeviceToken(token=issue_token(context, member_id))
