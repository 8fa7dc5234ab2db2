from typing import Annotated

from fastapi import APIRouter, Query

from telli.auth.access import AnyMember
from telli.sync import service
from telli.sync.cursor import CURSOR_PATTERN
from telli.sync.schemas import SyncPage

router = APIRouter(tags=["sync"])


@router.get("/sync")
def pull_changes(
    caller: AnyMember, cursor: Annotated[str, Query(pattern=CURSOR_PATTERN)] = ""
) -> SyncPage:
    """Return the records that changed after `cursor`. Repeat while `hasMore` is true."""
    with caller.begin_read() as scope:
        return service.pull_changes(scope, member=caller.member, cursor=cursor)
