from uuid import UUID

from sqlalchemy import select

from dawabahi.customers.models import Customer, Payment
from dawabahi.sync.ledgers import DUES_LEDGER
from dawabahi.sync.writer import StoreWriter, match_any


def settle_opening_dues(writer: StoreWriter, customer_ids: set[UUID]) -> None:
    """Make each customer's opening entries sum to the opening dues of the winning edit."""
    statement = select(Customer.id, Customer.opening_dues_paise).where(
        Customer.store_id == writer.store_id, match_any(Customer.id, customer_ids)
    )
    expected_deltas = {
        customer_id: {customer_id: opening_dues_paise}
        for customer_id, opening_dues_paise in writer.connection.execute(statement)
    }
    DUES_LEDGER.settle_sources(writer, expected_deltas)


def settle_payments(writer: StoreWriter, payment_ids: set[UUID]) -> None:
    """Make a payment count once, or not at all if it is reversed."""
    statement = select(
        Payment.id, Payment.customer_id, Payment.amount_paise, Payment.reversed_at
    ).where(Payment.store_id == writer.store_id, match_any(Payment.id, payment_ids))
    expected_deltas = {
        payment.id: {
            payment.customer_id: -payment.amount_paise if payment.reversed_at is None else 0
        }
        for payment in writer.connection.execute(statement)
    }
    DUES_LEDGER.settle_sources(writer, expected_deltas)
