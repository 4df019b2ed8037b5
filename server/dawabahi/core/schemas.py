"""The base of every request and response model, and the constrained types that they share."""

from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_AMOUNT_PAISE = 10_000_000_000
MAX_QUANTITY = 10_000_000
MAX_INSTANT = 32_503_680_000_000  # 1 January 3000
MAX_DOCUMENT_LINES = 1000

# PostgreSQL cannot store U+0000 in text or JSON.
WITHOUT_NUL = r"^[^\x00]*$"


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, extra="forbid"
    )


Name = Annotated[str, StringConstraints(min_length=1, max_length=200, pattern=WITHOUT_NUL)]
ShortText = Annotated[str, StringConstraints(max_length=200, pattern=WITHOUT_NUL)]
LongText = Annotated[str, StringConstraints(max_length=500, pattern=WITHOUT_NUL)]
Gstin = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{2}[A-Z]{5}[0-9]{4}[A-Z][1-9A-Z][Z1-9ABD-J][0-9A-Z]$")
]
StateCode = Annotated[str, StringConstraints(pattern=r"^[0-9]{2}$")]
DocumentNumber = Annotated[str, StringConstraints(pattern=r"^[A-Z1-9][A-Z0-9/-]{0,15}$")]

Instant = Annotated[int, Field(ge=0, le=MAX_INSTANT)]
Paise = Annotated[int, Field(ge=0, le=MAX_AMOUNT_PAISE)]
PositivePaise = Annotated[int, Field(gt=0, le=MAX_AMOUNT_PAISE)]
SignedPaise = Annotated[int, Field(ge=-MAX_AMOUNT_PAISE, le=MAX_AMOUNT_PAISE)]
BasisPoints = Annotated[int, Field(ge=0, le=10_000)]
Quantity = Annotated[int, Field(ge=0, le=MAX_QUANTITY)]
PositiveQuantity = Annotated[int, Field(gt=0, le=MAX_QUANTITY)]
UnitsPerPack = Annotated[int, Field(ge=1, le=1000)]

GstRate = Literal[0, 5, 12, 18, 28, 40]
GstScheme = Literal["regular", "composition"]
TenderMode = Literal["cash", "upi", "card"]
PaymentMode = Literal["cash", "upi", "card", "bank", "cheque"]
PackUnit = Literal["strip", "bottle", "tube", "vial", "box", "piece"]
LooseUnit = Literal["tablet", "capsule", "piece"]
Schedule = Literal["none", "H", "H1", "X"]
