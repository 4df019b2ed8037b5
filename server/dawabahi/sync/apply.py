"""Writes a list of admitted changes with a few statements per table."""

from collections import defaultdict
from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import Table, select

from dawabahi.core.models import JsonObject
from dawabahi.stock.settlement import settle_counts
from dawabahi.sync.change_types import SettleFunction
from dawabahi.sync.ledgers import LEDGERS_BY_TABLE
from dawabahi.sync.models import AppliedChange
from dawabahi.sync.references import EditVersion
from dawabahi.sync.rows import EditRow, NewRow, RecordKey, Row, TransitionRow
from dawabahi.sync.tables import SYNCED_TABLES, get_table_rules
from dawabahi.sync.validation import ValidChange
from dawabahi.sync.writer import StoreWriter, match_any

ChangeRow = tuple[ValidChange, Row]


def _get_column_values(change: ValidChange, row: Row, table: Table) -> JsonObject:
    """Return the columns that `row` sets. A nested model is serialised when it is bound."""
    values = row.__dict__.copy()
    for name in values.keys() - row.model_fields_set:
        del values[name]
    rules = get_table_rules(table)
    if rules.is_authored and not isinstance(row, TransitionRow):
        values["created_by"] = change.author_id
    if rules.is_editable:
        values.update(edited_at=change.edited_at, edit_change_id=change.id)
    return values


def _is_later_edit(change: ValidChange, stored_version: EditVersion) -> bool:
    edited_at, change_id = stored_version
    return change_id is None or (change.edited_at, change.id) > (edited_at, change_id)


def _write_edits(
    writer: StoreWriter,
    table: Table,
    edits: list[tuple[ValidChange, EditRow]],
    stored_versions: Mapping[RecordKey, EditVersion],
    inserted_ids: set[UUID],
) -> None:
    """Merge the edits of each record in the order sent, since they come from one device."""
    new_rows: dict[UUID, JsonObject] = {}
    updates: dict[UUID, JsonObject] = {}
    for change, row in edits:
        values = _get_column_values(change, row, table)
        stored_version = stored_versions.get((table.name, row.id))
        if stored_version is None and row.id not in inserted_ids and row.id not in new_rows:
            new_rows[row.id] = values
            continue
        # A losing edit still writes the sequence number, so its device gets the current row back.
        merged_row = new_rows.get(row.id) or updates.setdefault(row.id, {"id": row.id})
        if stored_version is None or _is_later_edit(change, stored_version):
            merged_row.update(
                (name, value) for name, value in values.items() if name not in row.creation_fields
            )
    writer.insert_rows(table, new_rows.values())
    writer.update_rows(table, updates.values())


def _write_transitions(
    writer: StoreWriter, table: Table, transitions: list[tuple[ValidChange, TransitionRow]]
) -> None:
    updates: dict[UUID, JsonObject] = {row.id: {"id": row.id} for _, row in transitions}
    statement = select(table).where(
        table.c.store_id == writer.store_id, match_any(table.c.id, updates)
    )
    records = {record["id"]: record for record in writer.connection.execute(statement).mappings()}
    for change, row in transitions:
        update = updates[row.id]
        if records[row.id][row.author_column] is None and row.author_column not in update:
            update.update(_get_column_values(change, row, table))
            update[row.author_column] = change.author_id
    writer.update_rows(table, updates.values())


def _write_table(
    writer: StoreWriter,
    table: Table,
    change_rows: list[ChangeRow],
    stored_versions: Mapping[RecordKey, EditVersion],
) -> None:
    new_rows = [
        _get_column_values(change, row, table)
        for change, row in change_rows
        if isinstance(row, NewRow)
    ]
    if ledger := LEDGERS_BY_TABLE.get(table):
        ledger.append_entries(writer, new_rows)
        return

    skipped_ids = set(writer.insert_rows(table, new_rows))
    # The sender of a skipped row holds its own version, so it must download the stored one.
    writer.update_rows(table, ({"id": record_id} for record_id in skipped_ids))

    edits = [(change, row) for change, row in change_rows if isinstance(row, EditRow)]
    if edits:
        _write_edits(writer, table, edits, stored_versions, {row["id"] for row in new_rows})
    transitions = [(change, row) for change, row in change_rows if isinstance(row, TransitionRow)]
    if transitions:
        _write_transitions(writer, table, transitions)


def _settle_documents(writer: StoreWriter, changes: list[ValidChange]) -> None:
    source_ids: dict[SettleFunction, set[UUID]] = defaultdict(set)
    for change in changes:
        if change.change_type.settle:
            source_ids[change.change_type.settle] |= change.payload.get_source_ids()
    for settle, ids in source_ids.items():
        settle(writer, ids)


def apply_changes(
    writer: StoreWriter,
    changes: list[ValidChange],
    stored_versions: Mapping[RecordKey, EditVersion],
) -> None:
    rows_by_table: dict[Table, list[ChangeRow]] = defaultdict(list)
    for change in changes:
        for row in change.rows:
            rows_by_table[row.record_class.__table__].append((change, row))

    for table in SYNCED_TABLES:
        if table in rows_by_table:
            _write_table(writer, table, rows_by_table[table], stored_versions)
    _settle_documents(writer, changes)
    settle_counts(writer)
    writer.insert_rows(AppliedChange.__table__, ({"id": change.id} for change in changes))
