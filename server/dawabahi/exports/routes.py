import asyncio
from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import ExitStack
from tempfile import TemporaryFile
from typing import IO, Annotated

from fastapi import APIRouter, Depends, Query
from fastapi.responses import StreamingResponse

from dawabahi.exports.closing_stock import build_closing_stock
from dawabahi.exports.data_parts import DataPart, list_data_parts
from dawabahi.exports.gstr1 import build_gstr1
from dawabahi.exports.purchase_register import build_purchase_register
from dawabahi.exports.sales_register import build_sales_register
from dawabahi.exports.scope import CurrentScope, PeriodDate, Snapshot
from dawabahi.exports.store_data import build_store_data
from dawabahi.exports.summary import ExportSummary, summarize_period
from dawabahi.exports.workbook import Sheet, write_workbook
from dawabahi.stores.dependencies import CurrentOwner

WORKBOOK_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
MAX_CONCURRENT_BUILDS = 2
CHUNK_BYTES = 256 * 1024

_build_slots = asyncio.Semaphore(MAX_CONCURRENT_BUILDS)


class WorkbookResponse(StreamingResponse):
    media_type = WORKBOOK_MEDIA_TYPE


async def reserve_build_slot() -> AsyncIterator[None]:
    """Builds are CPU-bound. Others wait here, without a thread or a connection that sync needs."""
    async with _build_slots:
        yield


def _read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_BYTES):
            yield chunk


def render_workbook(sheets: Iterable[Sheet]) -> WorkbookResponse:
    """Build the whole file before the response starts, so that a failure is never a 200."""
    with ExitStack() as cleanup:
        file = cleanup.enter_context(TemporaryFile())
        write_workbook(file, sheets)
        cleanup.pop_all()
    headers = {"Content-Length": str(file.tell()), "Cache-Control": "no-store"}
    return WorkbookResponse(_read_chunks(file), headers=headers)


router = APIRouter(prefix="/stores/{store_id}/exports", tags=["exports"])
workbook_router = APIRouter(
    default_response_class=WorkbookResponse,
    dependencies=[Depends(reserve_build_slot, scope="function")],
)


@router.get("/summary")
def get_export_summary(scope: CurrentScope) -> ExportSummary:
    return summarize_period(scope)


@router.get("/data-parts")
def get_data_parts(owner: CurrentOwner, connection: Snapshot) -> list[DataPart]:
    """List the periods to request from `data`. Together they hold every record once."""
    return list_data_parts(connection, owner.store_id)


@workbook_router.get("/gstr1")
def download_gstr1(scope: CurrentScope) -> WorkbookResponse:
    return render_workbook(build_gstr1(scope))


@workbook_router.get("/sales-register")
def download_sales_register(scope: CurrentScope) -> WorkbookResponse:
    return render_workbook(build_sales_register(scope))


@workbook_router.get("/purchase-register")
def download_purchase_register(scope: CurrentScope) -> WorkbookResponse:
    return render_workbook(build_purchase_register(scope))


@workbook_router.get("/closing-stock")
def download_closing_stock(scope: CurrentScope) -> WorkbookResponse:
    return render_workbook(build_closing_stock(scope))


@workbook_router.get("/data")
def download_store_data(
    owner: CurrentOwner,
    connection: Snapshot,
    start_date: Annotated[PeriodDate | None, Query(alias="startDate")] = None,
    end_date: Annotated[PeriodDate | None, Query(alias="endDate")] = None,
) -> WorkbookResponse:
    part = DataPart(start_date=start_date, end_date=end_date)
    return render_workbook(build_store_data(connection, owner.store_id, part))


router.include_router(workbook_router)
