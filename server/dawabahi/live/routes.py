import time
from contextlib import suppress
from uuid import UUID

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.orm import Session

from dawabahi.accounts.dependencies import get_current_user
from dawabahi.accounts.schemas import Token
from dawabahi.accounts.tokens import TokenClaims, decode_token
from dawabahi.core.database import get_engine
from dawabahi.core.errors import ApiError
from dawabahi.core.schemas import ApiModel
from dawabahi.live.events import StoreChange
from dawabahi.live.hub import EventQueue, LiveHub
from dawabahi.stores.members import list_user_stores

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401
STORES_CHANGED_CLOSE_CODE = 4409

router = APIRouter()


class AuthenticationMessage(ApiModel):
    access_token: Token


def load_store_ids(claims: TokenClaims) -> set[UUID]:
    with Session(get_engine()) as session:
        user = get_current_user(claims, session)
        return {store.id for store in list_user_stores(session, user.id)}


async def receive_claims(socket: WebSocket) -> TokenClaims:
    with anyio.fail_after(AUTHENTICATION_TIMEOUT_SECONDS):
        frame = await socket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    message = AuthenticationMessage.model_validate_json(frame.get("text") or "")
    return decode_token(message.access_token, "access")


async def forward_store_changes(socket: WebSocket, queue: EventQueue) -> None:
    """Send the queue's store changes, and return after an access change."""
    while True:
        events = await queue.take_events()
        store_changes = [event for event in events if isinstance(event, StoreChange)]
        for store_change in store_changes:
            await socket.send_text(store_change.model_dump_json())
        if len(store_changes) < len(events):
            return


async def send_events(socket: WebSocket, claims: TokenClaims) -> None:
    """Forward events until the user's stores change. The app then reloads them and reconnects."""
    hub: LiveHub = socket.state.live_hub
    queue = EventQueue()
    store_ids = await run_in_threadpool(load_store_ids, claims)
    with hub.subscribe_queue(queue, claims.user_id, store_ids):
        await socket.send_json({"type": "ready"})
        # The first comparison covers an access change just before the subscription.
        while await run_in_threadpool(load_store_ids, claims) == store_ids:
            await forward_store_changes(socket, queue)
    await socket.close(STORES_CHANGED_CLOSE_CODE)
    raise WebSocketDisconnect


async def wait_for_disconnect(socket: WebSocket) -> None:
    while (await socket.receive())["type"] != "websocket.disconnect":
        pass
    raise WebSocketDisconnect


@router.websocket("/live")
async def stream_changes(socket: WebSocket) -> None:
    """Report which of the user's stores have changes, until the access token expires."""
    await socket.accept()
    try:
        claims = await receive_claims(socket)
        lifetime_seconds = claims.expires_at_seconds - time.time()
        with anyio.fail_after(lifetime_seconds):
            async with anyio.create_task_group() as tasks:
                tasks.start_soon(wait_for_disconnect, socket)
                tasks.start_soon(send_events, socket, claims)
    except* WebSocketDisconnect:
        pass
    except* (ApiError, TimeoutError, ValidationError):
        with suppress(WebSocketDisconnect):
            await socket.close(UNAUTHORIZED_CLOSE_CODE)
