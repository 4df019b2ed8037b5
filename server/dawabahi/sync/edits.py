"""Last write wins, field by field, so that the result does not depend on the order of arrival."""

from dataclasses import dataclass, field
from uuid import UUID

from dawabahi.core.models import JsonObject
from dawabahi.sync.references import EditVersion
from dawabahi.sync.validation import ValidChange


@dataclass
class MergedRecord:
    """The columns to write to one record for the edits of one push."""

    values: JsonObject
    # The stored `edited_at` and `edit_change_id`, which apply to a field without a version.
    creation_version: EditVersion = (None, None)
    stored_field_versions: JsonObject = field(default_factory=dict)
    new_field_versions: JsonObject = field(default_factory=dict)

    def _get_stored_version(self, name: str) -> EditVersion:
        if name not in self.stored_field_versions:
            return self.creation_version
        edited_at, change_id = self.stored_field_versions[name]
        return edited_at, UUID(change_id)

    def _is_latest_edit(self, change: ValidChange, name: str) -> bool:
        # One push comes from one device, so of its edits capped to one time the last sent wins.
        if name in self.new_field_versions:
            return bool(change.edited_at >= self.new_field_versions[name][0])
        edited_at, change_id = self._get_stored_version(name)
        return change_id is None or (change.edited_at, change.id) > (edited_at, change_id)

    def apply_edit(self, change: ValidChange, edited_values: JsonObject) -> None:
        """Take each of `edited_values` whose field has no later edit."""
        for name, value in edited_values.items():
            if self._is_latest_edit(change, name):
                self.values[name] = value
                self.new_field_versions[name] = (change.edited_at, change.id)
        if self.new_field_versions:
            self.values["field_versions"] = self.stored_field_versions | self.new_field_versions
