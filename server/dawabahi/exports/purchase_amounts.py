"""Splits a purchase's stored totals over its lines, as `src/domain/purchaseTotals.js` does."""

from collections.abc import Sequence
from typing import NamedTuple

from dawabahi.purchases.lines import MILLIPACKS_PER_PACK, PurchaseLine

BASIS_POINTS_PER_WHOLE = 10_000


class LineAmounts(NamedTuple):
    taxable_paise: int
    tax_paise: int


def scale_amount(amount: int, numerator: int, denominator: int) -> int:
    """Return `amount × numerator / denominator`, rounded half away from zero."""
    product = amount * numerator
    magnitude = (2 * abs(product) + denominator) // (2 * denominator)
    return magnitude if product >= 0 else -magnitude


def _allocate_amount(amount: int, weights: Sequence[int]) -> list[int]:
    """Split `amount` by largest remainder, ties to the lower index."""
    parts = [divmod(amount * weight, max(sum(weights), 1)) for weight in weights]
    shares = [share for share, _ in parts]
    indexes = sorted(range(len(parts)), key=lambda index: -parts[index][1])
    for index in indexes[: amount - sum(shares)]:
        shares[index] += 1
    return shares


def calculate_line_amounts(
    lines: Sequence[PurchaseLine], footer_discount_paise: int
) -> list[LineAmounts]:
    amounts = [
        scale_amount(
            line.rate_paise * round(line.pack_count * MILLIPACKS_PER_PACK),
            BASIS_POINTS_PER_WHOLE - line.discount_basis_points,
            MILLIPACKS_PER_PACK * BASIS_POINTS_PER_WHOLE,
        )
        for line in lines
    ]
    discounts = _allocate_amount(min(footer_discount_paise, sum(amounts)), amounts)
    return [
        LineAmounts(amount - discount, scale_amount(amount - discount, line.gst_rate, 100))
        for line, amount, discount in zip(lines, amounts, discounts, strict=True)
    ]
