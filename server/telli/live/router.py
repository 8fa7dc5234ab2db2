import asyncio
from contextlib import suppress
from enum import IntEnum
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy import select

from telli.auth.principal import authenticate_token
from telli.businesses.models import Business
from telli.context import AppContext, Context
from telli.database import DATABASE_UNAVAILABLE_ERRORS
from telli.errors import DomainError, NotFoundError
from telli.live.hub import RevisionHub, Subscription
from telli.schemas import ApiModel

TOKEN_TIMEOUT_SECONDS = 10

router = APIRouter(tags=["live"])


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401
    BUSINESS_REQUIRED = 4403
    TOKEN_TIMEOUT = 4408


class TokenMessage(ApiModel):
    token: str


@router.websocket("/ws/revisions")
async def stream_revisions(websocket: WebSocket, context: Context) -> None:
    """Receive `{"token": ...}`, then send `{"revision": n}` at once and after each change."""
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        try:
            await serve_socket(websocket, context)
        except TimeoutError:
            await websocket.close(CloseCode.TOKEN_TIMEOUT)
        except (ValidationError, DomainError):
            await websocket.close(CloseCode.UNAUTHENTICATED)
        except DATABASE_UNAVAILABLE_ERRORS:
            await websocket.close(CloseCode.TRY_AGAIN_LATER)


async def serve_socket(websocket: WebSocket, context: AppContext) -> None:
    async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
        token = TokenMessage.model_validate_json(await receive_text(websocket)).token
    principal = await run_in_threadpool(authenticate_token, context, token)
    if principal.member is None:
        await websocket.close(CloseCode.BUSINESS_REQUIRED)
        return

    hub: RevisionHub = websocket.app.state.revision_hub
    subscription = Subscription(principal.member.business_id, principal.auth_session.id)
    with hub.register_subscription(subscription):
        sender = asyncio.create_task(send_revisions(websocket, context, hub, subscription, token))
        receiver = asyncio.create_task(discard_messages(websocket))
        try:
            await asyncio.gather(sender, receiver)
        finally:
            sender.cancel()
            receiver.cancel()


async def send_revisions(
    websocket: WebSocket,
    context: AppContext,
    hub: RevisionHub,
    subscription: Subscription,
    token: str,
) -> None:
    while True:
        await subscription.change_signal.wait()
        subscription.change_signal.clear()
        if subscription.is_stale:
            subscription.is_stale = False
            async with hub.refresh_semaphore:
                revision = await run_in_threadpool(
                    read_authorized_revision, context, token, subscription.business_id
                )
            # An event with a later revision may have arrived during the read.
            subscription.revision = max(subscription.revision, revision)
        await websocket.send_json({"revision": subscription.revision})


def read_authorized_revision(context: AppContext, token: str, business_id: UUID) -> int:
    authenticate_token(context, token)
    with context.database.read_sessionmaker.begin() as db_session:
        revision = db_session.scalar(select(Business.revision).filter_by(id=business_id))
    if revision is None:
        raise NotFoundError(Business.__name__, business_id)
    return revision


async def receive_text(websocket: WebSocket) -> str:
    """Return "" for a binary message, on which `WebSocket.receive_text` raises KeyError."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def discard_messages(websocket: WebSocket) -> None:
    """Read until the device disconnects, which raises `WebSocketDisconnect`."""
    while True:
        await receive_text(websocket)
