"""The totals of a period, and the reasons why its exports may be incomplete."""

from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from dawabahi.core.clock import get_business_date, get_current_instant
from dawabahi.core.schemas import ApiModel
from dawabahi.exports.gstr1 import is_gstr1_applicable
from dawabahi.exports.sales import select_documents, select_lines, select_series, sum_integers
from dawabahi.exports.scope import ExportScope, get_end_instant, get_start_instant
from dawabahi.stores.models import Device


class ExportedStore(ApiModel):
    id: UUID
    name: str


class UnsyncedDevice(ApiModel):
    name: str
    last_synced_date: date


class ExportSummary(ApiModel):
    """`missing_document_count` counts the gaps in the period's bill and credit note numbers."""

    stores: list[ExportedStore]
    is_gstr1_applicable: bool
    bill_count: int
    sales_paise: int
    tax_paise: int
    missing_hsn_count: int
    missing_document_count: int
    unsynced_devices: list[UnsyncedDevice]


def _list_unsynced_devices(scope: ExportScope) -> list[UnsyncedDevice]:
    """List the devices that have not synced since the period ended or, within it, today."""
    today = get_business_date(get_current_instant())
    required_instant = min(get_end_instant(scope.end_date), get_start_instant(today))
    devices = scope.connection.execute(
        select(Device.name, Device.code, Device.last_synced_at)
        .where(scope.match_stores(Device.store_id), Device.removed_at.is_(None))
        .where(Device.last_synced_at < required_instant)
        .order_by(Device.last_synced_at.desc())
    )
    return [
        UnsyncedDevice(name=f"{name} ({code})", last_synced_date=get_business_date(synced_at or 0))
        for name, code, synced_at in devices
    ]


def summarize_period(scope: ExportScope) -> ExportSummary:
    document, line = select_documents(scope).c, select_lines(scope).c
    bill_count, sales_paise = scope.connection.execute(
        select(
            func.count().filter(~document.is_credit_note), sum_integers(document.total_paise)
        ).where(document.is_active)
    ).one()
    tax_paise, missing_hsn_count = scope.connection.execute(
        select(
            sum_integers(line.cgst_paise + line.sgst_paise),
            func.count(line.medicine_id.distinct()).filter(line.hsn.is_(None)),
        ).where(line.is_active, ~line.is_composition)
    ).one()
    series_rows = scope.connection.execute(select_series(scope))
    return ExportSummary(
        stores=[ExportedStore(id=key, name=name) for key, name in scope.store_names.items()],
        is_gstr1_applicable=is_gstr1_applicable(scope),
        bill_count=bill_count,
        sales_paise=sales_paise,
        tax_paise=tax_paise,
        missing_hsn_count=missing_hsn_count,
        missing_document_count=sum(row.missing_count for row in series_rows),
        unsynced_devices=_list_unsynced_devices(scope),
    )
