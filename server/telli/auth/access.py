"""Route parameters that name who may call a route, and open that caller's transactions."""

from collections.abc import Awaitable, Callable, Iterator
from contextlib import AbstractContextManager, contextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Header

from telli.auth.principal import CurrentPrincipal
from telli.context import AppContext, Context
from telli.errors import DomainError, ErrorCode
from telli.members.models import Member
from telli.members.permissions import Permission, require_any_permission
from telli.tenancy.idempotency import claim_idempotency_key
from telli.tenancy.scopes import BusinessScope, WriteScope
from telli.tenancy.transactions import begin_business_read, begin_business_write

IdempotencyKeyHeader = Annotated[
    str | None,
    Header(
        alias="Idempotency-Key",
        pattern=r"^[ -~]{1,128}$",
        description="Repeating a committed write with its key returns 204 and has no effect.",
    ),
]


@dataclass(frozen=True)
class Caller:
    context: AppContext
    member: Member
    permissions: tuple[Permission, ...]
    """The route needs any one of these. Empty if it is open to every member."""
    idempotency_key: str | None

    def begin_read(self) -> AbstractContextManager[BusinessScope]:
        self.require_permission()
        return begin_business_read(self.context, self.member.business_id, actor=self.member)

    @contextmanager
    def begin_single_read(self) -> Iterator[BusinessScope]:
        """For a read of one statement, which sees one snapshot without a transaction."""
        self.require_permission()
        with self.context.database.autocommit_sessionmaker() as db_session:
            now = self.context.clock()
            yield BusinessScope(db_session, self.member.business_id, now, self.member)

    @contextmanager
    def begin_write(self, *, is_allowed_after_trial: bool = False) -> Iterator[WriteScope]:
        business_id = self.member.business_id
        with begin_business_write(self.context, business_id, actor=self.member) as scope:
            if self.idempotency_key is not None:
                claim_idempotency_key(scope, member_id=self.member.id, key=self.idempotency_key)
            if not self.member.is_owner:
                self.refresh_member(scope)
            self.require_permission()
            if scope.business.is_read_only(scope.now) and not is_allowed_after_trial:
                message = f"the trial ended at {scope.business.trial_ends_at.isoformat()}"
                raise DomainError(ErrorCode.TRIAL_EXPIRED, message)
            yield scope

    def refresh_member(self, scope: WriteScope) -> None:
        """The owner may have changed or removed `member` while the request waited for the lock."""
        scope.db_session.add(self.member)
        scope.db_session.refresh(self.member)
        if self.member.deleted_at is not None:
            raise DomainError(ErrorCode.UNAUTHENTICATED, "the token's membership has ended")

    def require_permission(self) -> None:
        if self.permissions:
            require_any_permission(self.member, *self.permissions)


def authorize_caller(*permissions: Permission) -> Callable[..., Awaitable[Caller]]:
    """Build a dependency for members with any of `permissions`, or all members if it is empty."""

    async def get_caller(
        context: Context, principal: CurrentPrincipal, idempotency_key: IdempotencyKeyHeader = None
    ) -> Caller:
        if principal.member is None:
            raise DomainError(ErrorCode.BUSINESS_REQUIRED, "the user belongs to no business")
        caller = Caller(context, principal.member, permissions, idempotency_key)
        # A key may belong to a write that was committed before a permission flag was withdrawn.
        # Only `begin_write` can tell. A role never changes, so its check need not wait.
        if idempotency_key is None or Permission.MANAGE_BUSINESS in permissions:
            caller.require_permission()
        return caller

    return get_caller


AnyMember = Annotated[Caller, Depends(authorize_caller())]
Owner = Annotated[Caller, Depends(authorize_caller(Permission.MANAGE_BUSINESS))]
BookingCreator = Annotated[Caller, Depends(authorize_caller(Permission.CREATE_BOOKING))]
ClientEditor = Annotated[
    Caller, Depends(authorize_caller(Permission.CREATE_BOOKING, Permission.EDIT_BOOKING))
]
PackageManager = Annotated[Caller, Depends(authorize_caller(Permission.MANAGE_PACKAGES))]
