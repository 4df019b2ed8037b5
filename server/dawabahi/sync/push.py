import logging
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import DataError, IntegrityError
from sqlalchemy.orm import Session

from dawabahi.core.clock import get_current_instant
from dawabahi.stores.models import Member
from dawabahi.stores.sequence import take_next_sequence
from dawabahi.sync.apply import apply_changes
from dawabahi.sync.errors import ChangeError
from dawabahi.sync.models import AppliedChange
from dawabahi.sync.references import KnownRecords
from dawabahi.sync.schemas import Change, ChangeResult
from dawabahi.sync.validation import Sender, ValidChange, validate_change
from dawabahi.sync.writer import StoreWriter

logger = logging.getLogger(__name__)

Results = dict[UUID, ChangeResult]


def _create_applied_result(change_id: UUID, sequence: int) -> ChangeResult:
    return ChangeResult(id=change_id, status="applied", sequence=sequence)


def _create_error_result(change_id: UUID, error: ChangeError) -> ChangeResult:
    return ChangeResult(
        id=change_id,
        status="refused" if error.http_status else "waiting",
        http_status=error.http_status,
        code=error.code,
        detail=error.detail,
    )


def _load_sender(session: Session, member: Member, changes: list[Change]) -> Sender:
    staff_ids: frozenset[UUID] = frozenset()
    if any(change.author_id != member.id for change in changes):
        statement = select(Member.id).filter_by(store_id=member.store_id, role="staff")
        staff_ids = frozenset(session.scalars(statement))
    return Sender(member.id, member.is_owner, staff_ids)


def _load_earlier_results(writer: StoreWriter, changes: list[Change]) -> Results:
    change_ids = [change.id for change in changes]
    applied_changes = writer.find_rows(AppliedChange.__table__, change_ids, "sequence")
    return {
        change_id: _create_applied_result(change_id, sequence)
        for change_id, (sequence,) in applied_changes.items()
    }


def _apply_in_savepoint(writer: StoreWriter, changes: list[ValidChange]) -> Results:
    results: Results = {}
    admitted_changes = []
    with writer.connection.begin_nested():
        records = KnownRecords(writer, changes)
        for change in changes:
            try:
                records.admit_change(change)
            except ChangeError as error:
                results[change.id] = _create_error_result(change.id, error)
            else:
                admitted_changes.append(change)
                results[change.id] = _create_applied_result(change.id, writer.sequence)
        apply_changes(writer, admitted_changes, records.stored_versions)
    return results


def _apply_isolating_errors(writer: StoreWriter, changes: list[ValidChange]) -> Results:
    """Apply `changes` together, or one at a time if the database rejects a value among them."""
    try:
        return _apply_in_savepoint(writer, changes)
    except (DataError, IntegrityError) as error:
        if len(changes) == 1:
            change_id = changes[0].id
            detail = f"The database rejected change {change_id}: {type(error.orig).__name__}"
            logger.warning(detail)
            refusal = ChangeError(422, "invalid_change", detail)
            return {change_id: _create_error_result(change_id, refusal)}
    results: Results = {}
    for change in changes:
        results |= _apply_isolating_errors(writer, [change])
    return results


def _validate_changes(
    changes: list[Change], sender: Sender
) -> tuple[dict[UUID, ValidChange], Results]:
    """Return the valid changes and the results of the others. The first of a repeated id counts."""
    server_time = get_current_instant()
    valid_changes: dict[UUID, ValidChange] = {}
    results: Results = {}
    for change in changes:
        if change.id not in results and change.id not in valid_changes:
            try:
                valid_changes[change.id] = validate_change(change, sender, server_time)
            except ChangeError as error:
                results[change.id] = _create_error_result(change.id, error)
    return valid_changes, results


def push_changes(
    session: Session, member: Member, changes: list[Change]
) -> tuple[list[ChangeResult], bool]:
    """Apply each change at most once. Return their results, and whether any row was written."""
    # Validation precedes the store's lock, so that it overlaps the writes of another push.
    valid_changes, results = _validate_changes(changes, _load_sender(session, member, changes))
    sequence = take_next_sequence(session, member.store_id)
    writer = StoreWriter(session.connection(), member.store_id, sequence)

    results |= _load_earlier_results(writer, changes)
    new_changes = [change for change in valid_changes.values() if change.id not in results]
    if new_changes:
        results |= _apply_isolating_errors(writer, new_changes)

    has_written = any(result.sequence == sequence for result in results.values())
    return [results[change.id] for change in changes], has_written
