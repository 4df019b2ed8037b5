from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dawabahi.billing.models import Bill, SaleReturn
from dawabahi.reports.schemas import SalesFigures


def sum_sales(
    session: Session, store_ids: list[UUID], business_date: date
) -> dict[UUID, SalesFigures]:
    """Sales are active bills, less the returns of active bills on the date of the return."""
    bill_totals = (
        select(Bill.store_id, func.sum(Bill.total_paise), func.count())
        .where(Bill.store_id.in_(store_ids), Bill.business_date == business_date)
        .where(Bill.status == "active")
        .group_by(Bill.store_id)
    )
    return_totals = (
        select(SaleReturn.store_id, func.sum(SaleReturn.total_paise - SaleReturn.excess_paise))
        .join(Bill)
        .where(SaleReturn.store_id.in_(store_ids), SaleReturn.business_date == business_date)
        .where(Bill.status == "active")
        .group_by(SaleReturn.store_id)
    )
    figures = {store_id: SalesFigures() for store_id in store_ids}
    for store_id, total_paise, bill_count in session.execute(bill_totals):
        figures[store_id].sales_paise = int(total_paise)
        figures[store_id].bill_count = bill_count
    for store_id, returned_paise in session.execute(return_totals):
        figures[store_id].sales_paise -= int(returned_paise)
        figures[store_id].returned_paise = int(returned_paise)
    return figures
