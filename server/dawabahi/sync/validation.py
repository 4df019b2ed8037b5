"""Checks of a single change that need no stored record."""

from dataclasses import dataclass
from uuid import UUID

from pydantic import ValidationError

from dawabahi.sync.change_types import ChangeType, Payload
from dawabahi.sync.errors import ChangeError
from dawabahi.sync.ledger_rows import LedgerRow
from dawabahi.sync.registry import CHANGE_TYPES
from dawabahi.sync.rows import RecordKey, Row
from dawabahi.sync.schemas import Change
from dawabahi.sync.tables import get_table_rules

PAYLOAD_VERSION = 1
MAX_ROWS_PER_CHANGE = 6000


@dataclass(frozen=True)
class Sender:
    user_id: UUID
    is_owner: bool
    # Past and present staff of the store.
    staff_ids: frozenset[UUID]


@dataclass(frozen=True)
class ValidChange:
    id: UUID
    change_type: ChangeType
    payload: Payload
    rows: list[Row]
    references: set[RecordKey]
    author_id: UUID
    has_owner_rights: bool
    edited_at: int


def _parse_payload(change_type: ChangeType, payload: object) -> Payload:
    try:
        return change_type.payload_class.model_validate(payload)
    except ValidationError as error:
        first_error = error.errors(include_input=False)[0]
        location = ".".join(["payload", *map(str, first_error["loc"])])
        raise ChangeError(422, "invalid_change", f"{location}: {first_error['msg']}") from error


def _check_rows(payload: Payload, rows: list[Row]) -> None:
    if len(rows) > MAX_ROWS_PER_CHANGE:
        detail = f"The change has {len(rows)} rows; the limit is {MAX_ROWS_PER_CHANGE}"
        raise ChangeError(422, "change_too_large", detail)
    source_ids = payload.get_source_ids()
    for row in rows:
        if isinstance(row, LedgerRow) and row.source_id not in source_ids:
            detail = f"sourceId {row.source_id} is not a document of this change"
            raise ChangeError(422, "invalid_change", detail)


def _collect_references(rows: list[Row]) -> set[RecordKey]:
    references: set[RecordKey] = set()
    for row in rows:
        rules = get_table_rules(row.record_class.__table__)
        for column_name, table_name in rules.table_name_by_reference.items():
            if (record_id := row.__dict__.get(column_name)) is not None:
                references.add((table_name, record_id))
        references.update(row.list_embedded_references())
    return references


def validate_change(change: Change, sender: Sender, server_time: int) -> ValidChange:
    """Return the change with its payload parsed, or raise `ChangeError`."""
    if change.author_id != sender.user_id and not sender.is_owner:
        detail = f"Only author {change.author_id} or the owner may send this change"
        raise ChangeError(None, "other_author", detail)
    change_type = CHANGE_TYPES.get(change.type)
    if change_type is None or change.version != PAYLOAD_VERSION:
        detail = f"Change type {change.type!r} version {change.version} is not supported"
        raise ChangeError(422, "unsupported_change", detail)
    # A change that staff made keeps their rights when the owner's session uploads it.
    has_owner_rights = sender.is_owner and change.author_id not in sender.staff_ids
    if change_type.is_owner_only and not has_owner_rights:
        raise ChangeError(403, "owner_only", f"Change type {change.type} needs the owner role")

    payload = _parse_payload(change_type, change.payload)
    rows = list(payload.list_rows())
    _check_rows(payload, rows)
    return ValidChange(
        id=change.id,
        change_type=change_type,
        payload=payload,
        rows=rows,
        references=_collect_references(rows),
        author_id=change.author_id,
        has_owner_rights=has_owner_rights,
        edited_at=min(change.edited_at, server_time),
    )
