"""Writes a list of admitted changes with a few statements per table."""

from collections import defaultdict
from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import Table, select

from dawabahi.core.models import JsonObject
from dawabahi.stock.settlement import settle_counts
from dawabahi.sync.change_types import SettleFunction
from dawabahi.sync.edits import MergedRecord
from dawabahi.sync.ledgers import LEDGERS_BY_TABLE
from dawabahi.sync.models import AppliedChange
from dawabahi.sync.references import EditVersion
from dawabahi.sync.rows import EditRow, NewRow, RecordKey, Row, TransitionRow
from dawabahi.sync.tables import INTERNAL_COLUMN_NAMES, SYNCED_TABLES, get_table_rules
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


def _write_edits(
    writer: StoreWriter,
    table: Table,
    edits: list[tuple[ValidChange, EditRow]],
    stored_versions: Mapping[RecordKey, EditVersion],
    inserted_ids: set[UUID],
) -> None:
    edited_ids = {row.id for _, row in edits}
    stored_ids = {key for key in edited_ids if (table.name, key) in stored_versions}
    stored_rows = writer.find_rows(table, stored_ids, "field_versions") if stored_ids else {}
    # A losing edit still writes the sequence number, so its device gets the current row back.
    stored_records = {key: MergedRecord({"id": key}) for key in edited_ids & inserted_ids} | {
        key: MergedRecord({"id": key}, stored_versions[table.name, key], field_versions or {})
        for key, (field_versions,) in stored_rows.items()
    }
    new_records: dict[UUID, MergedRecord] = {}
    for change, row in edits:
        values = _get_column_values(change, row, table)
        if record := stored_records.get(row.id) or new_records.get(row.id):
            fixed_names = {"id", *INTERNAL_COLUMN_NAMES, *row.creation_fields}
            record.apply_edit(
                change, {name: value for name, value in values.items() if name not in fixed_names}
            )
        else:
            new_records[row.id] = MergedRecord(values)
    writer.insert_rows(table, (record.values for record in new_records.values()))
    writer.update_rows(table, (record.values for record in stored_records.values()))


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
