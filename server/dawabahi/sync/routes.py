from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query, Response

from dawabahi.core.database import DatabaseSession
from dawabahi.live.publisher import publish_store_change
from dawabahi.sync.dependencies import CurrentSyncScope
from dawabahi.sync.pull import read_current_page, read_history_page
from dawabahi.sync.push import push_changes
from dawabahi.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])

DEFAULT_PAGE_ROW_COUNT = 2000
MAX_PAGE_ROW_COUNT = 20_000
MAX_SEQUENCE = 2**53

Sequence = Annotated[int, Query(ge=0, le=MAX_SEQUENCE)]
RowLimit = Annotated[int, Query(ge=1, le=MAX_PAGE_ROW_COUNT)]


@router.post("", response_model_exclude_none=True)
def receive_changes(
    body: PushRequest,
    scope: CurrentSyncScope,
    session: DatabaseSession,
    background_tasks: BackgroundTasks,
) -> PushResponse:
    results, has_written = push_changes(session, scope.member, body.changes)
    if has_written:
        background_tasks.add_task(publish_store_change, scope.member.store_id, scope.device_id)
    return PushResponse(results=results)


@router.get("", response_model=PullResponse)
def get_current_page(
    scope: CurrentSyncScope,
    session: DatabaseSession,
    since: Sequence,
    history_boundary: Annotated[int, Query(alias="historyBoundary", ge=0, le=MAX_SEQUENCE)] = 0,
    limit: RowLimit = DEFAULT_PAGE_ROW_COUNT,
) -> Response:
    page = read_current_page(
        session.connection(),
        scope.member.store_id,
        since=since,
        latest_sequence=scope.latest_sequence,
        history_boundary=history_boundary,
        row_limit=limit,
    )
    return Response(page, media_type="application/json")


@router.get("/history", response_model=PullResponse)
def get_history_page(
    scope: CurrentSyncScope,
    session: DatabaseSession,
    until: Sequence,
    limit: RowLimit = DEFAULT_PAGE_ROW_COUNT,
) -> Response:
    page = read_history_page(
        session.connection(), scope.member.store_id, until=until, row_limit=limit
    )
    return Response(page, media_type="application/json")
