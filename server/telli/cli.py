from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

import typer
from pydantic import TypeAdapter
from sqlalchemy import select

from telli.businesses.models import Business, BusinessStatus
from telli.clock import BUSINESS_TIME_ZONE
from telli.errors import NotFoundError
from telli.jobs.runner import run_all_jobs
from telli.logs.configuration import configure_logging
from telli.members.models import Member, Role
from telli.migrations import migrate_database
from telli.schemas import Instant
from telli.settings import DatabaseSettings
from telli.startup import build_app_context, build_database_context, connect_engine, load_settings
from telli.tenancy.scopes import WriteScope
from telli.tenancy.transactions import begin_business_write

app = typer.Typer(
    help="Operate a Telli server. All commands but run-jobs need only DATABASE_URL.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
    rich_markup_mode=None,
)


def parse_instant(text: str) -> datetime:
    try:
        instant = datetime.fromisoformat(text)
        instant = instant.replace(tzinfo=instant.tzinfo or BUSINESS_TIME_ZONE)
        return TypeAdapter[datetime](Instant).validate_python(instant)
    except ValueError as error:
        message = f"{text!r} is not an ISO 8601 time from 1970 to 2199, such as 2027-07-31T23:59"
        raise typer.BadParameter(message) from error


BusinessIdArgument = Annotated[
    UUID, typer.Argument(metavar="BUSINESS_ID", help="An id that list-businesses prints")
]
InstantArgument = Annotated[
    datetime,
    typer.Argument(
        metavar="DATETIME", parser=parse_instant, help="ISO 8601; Istanbul time without an offset"
    ),
]


def describe_business(business: Business) -> str:
    trial_end = business.trial_ends_at.astimezone(BUSINESS_TIME_ZONE).isoformat(timespec="minutes")
    # `!r` escapes any terminal control characters in a name.
    return f"{business.id}  {business.status:<7}  {trial_end}  {business.name!r}"


@contextmanager
def edit_business(business_id: UUID) -> Iterator[WriteScope]:
    """Lock the business, and print it after the commit, which notifies its open devices."""
    try:
        with begin_business_write(build_database_context(), business_id) as scope:
            yield scope
    except NotFoundError as error:
        raise typer.BadParameter(str(error), param_hint="BUSINESS_ID") from error
    typer.echo(describe_business(scope.business))


@app.command("migrate")
def run_migrations() -> None:
    """Create or upgrade the database's tables."""
    migrate_database(connect_engine(load_settings(DatabaseSettings)))
    typer.echo("The database is up to date.")


@app.command()
def run_jobs() -> None:
    """Run every scheduled job once. Needs the same settings as the server."""
    configure_logging()
    failure_count = run_all_jobs(build_app_context())
    if failure_count > 0:
        raise typer.Exit(code=1)


@app.command()
def list_businesses() -> None:
    """Print each business's id, status, trial end, name and owner's e-mail address."""
    statement = (
        select(Business, Member.email)
        .join(Member)
        .where(Member.role == Role.OWNER)
        .order_by(Business.created_at)
    )
    with build_database_context().database.read_sessionmaker.begin() as db_session:
        rows = db_session.execute(statement).all()
    for business, owner_email in rows:
        typer.echo(f"{describe_business(business)}  {owner_email}")


@app.command("activate")
def activate_business(business_id: BusinessIdArgument) -> None:
    """Let a business make changes with no time limit."""
    with edit_business(business_id) as scope:
        scope.business.status = BusinessStatus.ACTIVE


@app.command()
def set_trial_end(business_id: BusinessIdArgument, trial_ends_at: InstantArgument) -> None:
    """Put a business, even an active one, on a trial that ends at DATETIME."""
    with edit_business(business_id) as scope:
        has_ended = trial_ends_at <= scope.now
        scope.business.trial_ends_at = trial_ends_at
        scope.business.status = BusinessStatus.EXPIRED if has_ended else BusinessStatus.TRIAL


@app.command()
def reset_sync() -> None:
    """After restoring a backup, make every device replace its cache. Queued changes are kept."""
    context = build_database_context()
    with context.database.read_sessionmaker.begin() as db_session:
        business_ids = db_session.scalars(select(Business.id)).all()
    for business_id in business_ids:
        # An owner may delete their business while this loop runs.
        with suppress(NotFoundError), begin_business_write(context, business_id) as scope:
            scope.business.sync_epoch = uuid4()
    typer.echo(f"Sync was reset for business_count={len(business_ids)}.")
