"""Set-based statements on one store. A list of rows is bound as one JSON parameter."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator, Sequence
from dataclasses import dataclass
from functools import lru_cache
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    JSON,
    BigInteger,
    ColumnElement,
    Connection,
    Executable,
    Table,
    TableValuedAlias,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    column,
    except_all,
    func,
    literal,
    literal_column,
    null,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.sql.selectable import LateralFromClause

from dawabahi.core.models import JsonObject

STORE_ID_PARAMETER = bindparam("target_store_id", type_=Uuid)
SEQUENCE_PARAMETER = bindparam("new_sequence", type_=BigInteger)
JSON_PARAMETER = cast(bindparam("json_rows", type_=Text), JSON)
ID_LIST = func.json_array_elements_text(JSON_PARAMETER).table_valued("value").render_derived()
LISTED_ID = cast(ID_LIST.c.value, Uuid)
STATEMENT_CACHE_SIZE = 512


def match_any(
    id_column: ColumnElement[Any] | InstrumentedAttribute[Any], ids: Collection[UUID]
) -> ColumnElement[bool]:
    """Like `IN`, with one array parameter whatever the number of ids."""
    return id_column == any_(literal(list(ids), ARRAY(Uuid)))


def _select_json_rows(table: Table, column_names: Iterable[str]) -> TableValuedAlias:
    columns = [column(name, table.c[name].type) for name in column_names]
    json_rows = func.json_to_recordset(JSON_PARAMETER)
    return json_rows.table_valued(*columns).render_derived(with_types=True)


@lru_cache(STATEMENT_CACHE_SIZE)
def _build_insert(table: Table, column_names: tuple[str, ...]) -> Executable:
    """Insert the new rows, and select the ids of the others, which are normally none."""
    rows = select(_select_json_rows(table, column_names)).cte()
    inserted = (
        insert(table)
        .from_select(
            ["store_id", "sequence", *column_names],
            select(STORE_ID_PARAMETER, SEQUENCE_PARAMETER, *rows.c),
        )
        .on_conflict_do_nothing()
        .returning(table.c.id)
        .cte()
    )
    return except_all(select(rows.c.id), select(inserted.c.id))


def _select_stored_row(table: Table, record_id: ColumnElement[Any]) -> LateralFromClause:
    """Select the store's row `record_id`, to be joined to a list of ids.

    The limit keeps this one primary key lookup per id. For a plain join, PostgreSQL reads every row
    of the store whenever its statistics underestimate their number.
    """
    is_record = (table.c.store_id == STORE_ID_PARAMETER) & (table.c.id == record_id)
    return select(table).where(is_record).limit(literal_column("1")).lateral()


@lru_cache(STATEMENT_CACHE_SIZE)
def _build_update(table: Table, column_names: tuple[str, ...], is_increment: bool) -> Executable:
    """An upsert of the stored rows, because `UPDATE ... FROM` cannot use `_select_stored_row`."""
    rows = _select_json_rows(table, column_names)
    stored = _select_stored_row(table, rows.c.id)
    new_values: dict[str, ColumnElement[Any]] = {
        name: stored.c[name] + rows.c[name] if is_increment else rows.c[name]
        for name in column_names
        if name != "id"
    } | {"sequence": SEQUENCE_PARAMETER}
    new_rows = select(*(new_values.get(column.name, column) for column in stored.c))
    statement = insert(table).from_select(
        table.c.keys(), new_rows.select_from(rows.join(stored, true()))
    )
    return statement.on_conflict_do_update(
        constraint=table.primary_key, set_={name: statement.excluded[name] for name in new_values}
    )


@lru_cache(STATEMENT_CACHE_SIZE)
def _build_lookup(table: Table, column_names: tuple[str, ...]) -> Executable:
    stored = _select_stored_row(table, LISTED_ID)
    columns = [stored.c.get(name, null()) for name in column_names]
    return select(stored.c.id, *columns).select_from(ID_LIST.join(stored, true()))


@lru_cache(STATEMENT_CACHE_SIZE)
def _build_missing_lookup(table: Table) -> Executable:
    stored = _select_stored_row(table, LISTED_ID)
    return (
        select(LISTED_ID)
        .select_from(ID_LIST.outerjoin(stored, true()))
        .where(stored.c.id.is_(None))
    )


def _group_by_columns(
    rows: Iterable[JsonObject],
) -> Iterator[tuple[tuple[str, ...], list[JsonObject]]]:
    """Group rows that set the same columns, so that an absent column keeps its value or default."""
    groups: dict[tuple[str, ...], list[JsonObject]] = defaultdict(list)
    for row in rows:
        groups[tuple(row)].append(row)
    yield from groups.items()


@dataclass(frozen=True)
class StoreWriter:
    """Writes rows of the locked store `store_id`, and marks each with `sequence`."""

    connection: Connection
    store_id: UUID
    sequence: int

    def _bind_rows(self, rows: Collection[JsonObject | UUID]) -> JsonObject:
        return {
            "target_store_id": self.store_id,
            "new_sequence": self.sequence,
            "json_rows": to_json(rows).decode(),
        }

    def find_rows(
        self, table: Table, ids: Collection[UUID], *column_names: str
    ) -> dict[UUID, tuple[Any, ...]]:
        """Return `column_names` of each stored row of `ids`; one that `table` lacks is null."""
        rows = self.connection.execute(_build_lookup(table, column_names), self._bind_rows(ids))
        return {row[0]: row[1:] for row in rows}

    def find_missing_ids(self, table: Table, ids: Collection[UUID]) -> Sequence[UUID]:
        return self.connection.scalars(_build_missing_lookup(table), self._bind_rows(ids)).all()

    def insert_rows(self, table: Table, rows: Iterable[JsonObject]) -> list[UUID]:
        """Insert the rows whose id is new, and return the id of each row that was skipped."""
        skipped_ids: list[UUID] = []
        for column_names, group in _group_by_columns(rows):
            statement = _build_insert(table, column_names)
            skipped_ids += self.connection.scalars(statement, self._bind_rows(group))
        return skipped_ids

    def update_rows(
        self, table: Table, rows: Iterable[JsonObject], *, is_increment: bool = False
    ) -> None:
        """Set, or add to, each row's columns. A row with only an id is downloaded again."""
        for column_names, group in _group_by_columns(rows):
            statement = _build_update(table, column_names, is_increment)
            self.connection.execute(statement, self._bind_rows(group))
