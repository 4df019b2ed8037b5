"""The sheets of the GSTR-1 Excel template that intra-state retail sales fill."""

from dawabahi.exports.cells import LONG_TEXT, NUMBER, PAISE, Column, create_amount_columns

_RECIPIENT_COLUMNS = [Column("GSTIN/UIN of Recipient"), Column("Receiver Name", LONG_TEXT)]
_RATE_COLUMNS = [Column("Rate", NUMBER), *create_amount_columns("Taxable Value", "Cess Amount")]
_DIFFERENTIAL_RATE_COLUMN = Column("Applicable % of Tax Rate", NUMBER)
_HSN_COLUMNS = [
    Column("HSN"),
    Column("Description"),
    Column("UQC"),
    Column("Total Quantity", NUMBER),
    *create_amount_columns("Total Value"),
    Column("Rate", NUMBER),
    *create_amount_columns(
        "Taxable Value",
        "Integrated Tax Amount",
        "Central Tax Amount",
        "State/UT Tax Amount",
        "Cess Amount",
    ),
]

COLUMNS_BY_SHEET_NAME = {
    "b2b,sez,de": [
        *_RECIPIENT_COLUMNS,
        Column("Invoice Number"),
        Column("Invoice date"),
        Column("Invoice Value", PAISE),
        Column("Place Of Supply"),
        Column("Reverse Charge"),
        _DIFFERENTIAL_RATE_COLUMN,
        Column("Invoice Type"),
        Column("E-Commerce GSTIN"),
        *_RATE_COLUMNS,
    ],
    "b2cs": [
        Column("Type"),
        Column("Place Of Supply"),
        _DIFFERENTIAL_RATE_COLUMN,
        *_RATE_COLUMNS,
        Column("E-Commerce GSTIN"),
    ],
    "cdnr": [
        *_RECIPIENT_COLUMNS,
        Column("Note Number"),
        Column("Note Date"),
        Column("Note Type"),
        Column("Place Of Supply"),
        Column("Reverse Charge"),
        Column("Note Supply Type"),
        Column("Note Value", PAISE),
        _DIFFERENTIAL_RATE_COLUMN,
        *_RATE_COLUMNS,
    ],
    "exemp": [
        Column("Description", LONG_TEXT),
        *create_amount_columns(
            "Nil Rated Supplies",
            "Exempted(other than nil rated/non GST supply)",
            "Non-GST Supplies",
        ),
    ],
    "hsn(b2b)": _HSN_COLUMNS,
    "hsn(b2c)": _HSN_COLUMNS,
    "docs": [
        Column("Nature of Document", LONG_TEXT),
        Column("Sr. No. From"),
        Column("Sr. No. To"),
        Column("Total Number", NUMBER, is_summed=True),
        Column("Cancelled", NUMBER, is_summed=True),
    ],
}
