"""What the sync code needs to know about each table, derived from the models."""

from dataclasses import dataclass
from functools import cache

from sqlalchemy import Table

from dawabahi.core.models import SyncedRecord
from dawabahi.metadata import metadata

# Columns that the server maintains. Devices neither send nor download them.
INTERNAL_COLUMN_NAMES = frozenset(
    {"store_id", "sequence", "edited_at", "edit_change_id", "field_versions"}
)

_SYNCED_TABLE_NAMES = {
    mapper.class_.__tablename__
    for mapper in SyncedRecord.registry.mappers
    if issubclass(mapper.class_, SyncedRecord)
}

# A referenced table precedes the tables that reference it.
SYNCED_TABLES = [table for table in metadata.sorted_tables if table.name in _SYNCED_TABLE_NAMES]


@dataclass(frozen=True)
class TableRules:
    table_name_by_reference: dict[str, str]
    required_column_names: frozenset[str]
    is_editable: bool
    is_authored: bool


@cache
def get_table_rules(table: Table) -> TableRules:
    required_column_names = {
        column.name for column in table.columns if not column.nullable and not column.server_default
    }
    return TableRules(
        table_name_by_reference={
            key.parent.name: key.column.table.name
            for key in table.foreign_keys
            if key.column.name == "id"
        },
        required_column_names=frozenset(required_column_names - INTERNAL_COLUMN_NAMES),
        is_editable="edited_at" in table.columns,
        is_authored="created_by" in table.columns,
    )
