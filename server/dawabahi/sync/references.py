"""Checks of a change against the store's records."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from uuid import UUID

from sqlalchemy import exists, select

from dawabahi.metadata import metadata
from dawabahi.stores.models import StoreCounters
from dawabahi.sync.errors import ChangeError
from dawabahi.sync.ledger_rows import LedgerRow
from dawabahi.sync.rows import EditRow, NewRow, RecordKey, Row
from dawabahi.sync.tables import get_table_rules
from dawabahi.sync.validation import ValidChange
from dawabahi.sync.writer import StoreWriter, match_any

# The time and id of the change that created a record. Both are None for a table without edits.
EditVersion = tuple[int | None, UUID | None]


def get_record_key(row: Row) -> RecordKey:
    return row.record_class.__table__.name, row.id


def _can_create(row: Row) -> bool:
    """Return False for a row that only makes sense on a record that exists."""
    if isinstance(row, EditRow):
        required_names = get_table_rules(row.record_class.__table__).required_column_names
        return row.is_creatable and required_names <= row.model_fields_set
    return isinstance(row, NewRow)


def _group_ids_by_table(keys: Iterable[RecordKey]) -> dict[str, list[UUID]]:
    ids_by_table: dict[str, list[UUID]] = defaultdict(list)
    for table_name, record_id in keys:
        ids_by_table[table_name].append(record_id)
    return ids_by_table


class KnownRecords:
    """The records that a batch of changes names, loaded with at most two queries per table."""

    def __init__(self, writer: StoreWriter, changes: list[ValidChange]) -> None:
        self._writer = writer
        self._connection = writer.connection
        self._store_id = writer.store_id
        written_keys = {
            get_record_key(row)
            for change in changes
            for row in change.rows
            if not isinstance(row, NewRow) or row.on_conflict == "refuse"
        }
        referenced_keys = set[RecordKey]().union(*(change.references for change in changes))
        self.stored_versions = dict(self._load_versions(written_keys))
        self._missing_keys = written_keys.difference(self.stored_versions)
        self._missing_keys.update(self._find_missing_keys(referenced_keys - written_keys))

    def _find_missing_keys(self, keys: set[RecordKey]) -> Iterator[RecordKey]:
        for table_name, ids in _group_ids_by_table(keys).items():
            for record_id in self._writer.find_missing_ids(metadata.tables[table_name], ids):
                yield table_name, record_id

    def _load_versions(self, keys: set[RecordKey]) -> Iterator[tuple[RecordKey, EditVersion]]:
        for table_name, ids in _group_ids_by_table(keys).items():
            table = metadata.tables[table_name]
            versions = self._writer.find_rows(table, ids, "edited_at", "edit_change_id")
            for record_id, version in versions.items():
                yield (table_name, record_id), version

    def _is_in_other_store(self, key: RecordKey) -> bool:
        table_name, record_id = key
        columns = metadata.tables[table_name].c
        other_store_ids = select(StoreCounters.store_id).where(
            StoreCounters.store_id != self._store_id
        )
        # An array of store ids lets the query use the primary key.
        is_stored = exists().where(
            match_any(columns.store_id, self._connection.scalars(other_store_ids).all()),
            columns.id == record_id,
        )
        return bool(self._connection.scalar(select(is_stored)))

    def _check_existing_row(self, change: ValidChange, row: Row) -> None:
        if isinstance(row, NewRow) and row.on_conflict == "refuse":
            table_name, record_id = get_record_key(row)
            raise ChangeError(422, "already_exists", f"{table_name} {record_id} already exists")
        if isinstance(row, EditRow) and not change.has_owner_rights:
            for field_name in row.owner_only_fields & row.model_fields_set:
                raise ChangeError(403, "owner_only", f"Changing {field_name} needs the owner role")

    def admit_change(self, change: ValidChange) -> None:
        """Raise `ChangeError` unless the change can be written after those admitted before it."""
        created_keys: set[RecordKey] = set()
        needed_keys = change.references & self._missing_keys
        for row in change.rows:
            if isinstance(row, LedgerRow):
                continue
            row.check_records(self._connection, self._store_id, change.author_id)
            key = get_record_key(row)
            if key not in self._missing_keys:
                self._check_existing_row(change, row)
            elif not _can_create(row):
                needed_keys.add(key)
            else:
                created_keys.add(key)

        if missing_keys := needed_keys - created_keys:
            table_name, record_id = min(missing_keys)
            if self._is_in_other_store((table_name, record_id)):
                detail = f"{table_name} {record_id} does not belong to store {self._store_id}"
                raise ChangeError(403, "other_store", detail)
            raise ChangeError(None, "missing_reference", f"{table_name} {record_id} is not stored")
        self._missing_keys -= created_keys
