"""Sliding-window rate limits.

An attempt is committed before its work starts, so it persists when the request fails and
simultaneous requests cannot exceed a limit. Call these functions outside other transactions.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from telli.auth.hashing import compute_keyed_hash
from telli.auth.models import RateLimitCounter
from telli.context import AppContext
from telli.errors import DomainError, ErrorCode


@dataclass(frozen=True, order=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta


CODES_PER_EMAIL = RateLimit("codes_per_email", 5, timedelta(hours=1))
PASSWORDS_PER_EMAIL = RateLimit("passwords_per_email", 10, timedelta(minutes=15))
INVITE_CODES_PER_USER = RateLimit("invite_codes_per_user", 10, timedelta(minutes=15))
# Mobile carriers put many users behind one address.
ATTEMPTS_PER_IP = RateLimit("attempts_per_ip", 600, timedelta(hours=1))
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

SubjectsByLimit = dict[RateLimit, str]
"""The e-mail address, user id or IP address whose attempts each limit counts."""


def normalize_ip_address(host: str) -> str:
    """Reduce an IPv6 `host` to its network, in which one subscriber can use every address."""
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network.network_address)


async def get_ip_address(request: Request) -> str:
    return normalize_ip_address(request.client.host) if request.client else ""


IpAddress = Annotated[str, Depends(get_ip_address)]


def record_attempt(context: AppContext, subjects: SubjectsByLimit) -> None:
    """Count one attempt against every limit, or against none if one of them is reached."""
    now = context.clock()
    with context.database.write_sessionmaker.begin() as db_session:
        for limit, counter in lock_counters(context, db_session, subjects):
            window_start = (now - limit.window).timestamp()
            timestamps = [value for value in counter.attempt_timestamps if value > window_start]
            if len(timestamps) >= limit.max_attempt_count:
                message = f"{limit.name} is limited to {limit.max_attempt_count} in {limit.window}"
                raise DomainError(ErrorCode.RATE_LIMITED, message)
            counter.attempt_timestamps = [*timestamps, now.timestamp()]


@contextmanager
def limit_failed_attempts(context: AppContext, subjects: SubjectsByLimit) -> Iterator[None]:
    """Record an attempt, and remove it again if the block raises no exception."""
    record_attempt(context, subjects)
    yield
    with context.database.write_sessionmaker.begin() as db_session:
        for _, counter in lock_counters(context, db_session, subjects):
            counter.attempt_timestamps = counter.attempt_timestamps[:-1]


def lock_counters(
    context: AppContext, db_session: Session, subjects: SubjectsByLimit
) -> Iterator[tuple[RateLimit, RateLimitCounter]]:
    """Create or lock each limit's counter. The fixed order prevents deadlocks."""
    for limit, subject in sorted(subjects.items()):
        key = compute_keyed_hash(context.settings, namespace=limit.name, value=subject)
        expires_at = context.clock() + limit.window
        statement = (
            insert(RateLimitCounter)
            .values(key=key, attempt_timestamps=[], expires_at=expires_at)
            .on_conflict_do_update(index_elements=["key"], set_={"expires_at": expires_at})
            .returning(RateLimitCounter)
        )
        yield limit, db_session.scalars(statement).one()
