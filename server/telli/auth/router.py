from fastapi import APIRouter, BackgroundTasks

from telli.auth import service
from telli.auth.auth_sessions import revoke_auth_sessions
from telli.auth.challenges import IssuedChallenge, issue_challenge
from telli.auth.code_mail import build_code_mail
from telli.auth.models import AuthSession
from telli.auth.principal import CurrentPrincipal
from telli.auth.rate_limits import IpAddress
from telli.auth.schemas import (
    ChallengeResponse,
    CodeRequest,
    CodeSignInRequest,
    PasswordSignInRequest,
    SignUpRequest,
    TokenResponse,
)
from telli.context import AppContext, Context
from telli.mail.delivery import send_mail_or_log_failure

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/sign-up")
def sign_up(
    context: Context, ip_address: IpAddress, tasks: BackgroundTasks, body: SignUpRequest
) -> ChallengeResponse:
    """Mail a code. If the address has an account, the code signs in and changes nothing."""
    issued = issue_challenge(
        context,
        email=body.email,
        language=body.language,
        ip_address=ip_address,
        name=body.name,
        password=body.password,
    )
    schedule_code_mail(context, tasks, issued)
    return ChallengeResponse(challenge_id=issued.challenge.id)


@router.post("/request-code")
def request_code(
    context: Context, ip_address: IpAddress, tasks: BackgroundTasks, body: CodeRequest
) -> ChallengeResponse:
    """Mail a code. If the address has no account, the code creates one with an empty name."""
    issued = issue_challenge(
        context, email=body.email, language=body.language, ip_address=ip_address
    )
    schedule_code_mail(context, tasks, issued)
    return ChallengeResponse(challenge_id=issued.challenge.id)


@router.post("/verify-code")
def verify_code(context: Context, ip_address: IpAddress, body: CodeSignInRequest) -> TokenResponse:
    return TokenResponse(token=service.sign_in_with_code(context, body, ip_address=ip_address))


@router.post("/sign-in")
def sign_in(context: Context, ip_address: IpAddress, body: PasswordSignInRequest) -> TokenResponse:
    return TokenResponse(token=service.sign_in_with_password(context, body, ip_address=ip_address))


@router.post("/sign-out", status_code=204)
def sign_out(context: Context, principal: CurrentPrincipal) -> None:
    with context.database.write_sessionmaker.begin() as db_session:
        revoke_auth_sessions(context, db_session, AuthSession.id == principal.auth_session.id)


def schedule_code_mail(
    context: AppContext, tasks: BackgroundTasks, issued: IssuedChallenge
) -> None:
    mail = build_code_mail(
        recipient=issued.challenge.email, code=issued.code, language=issued.challenge.language
    )
    tasks.add_task(send_mail_or_log_failure, context.mailer, mail)
