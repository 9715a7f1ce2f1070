"""Last-write-wins conflict resolution, per field."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

from sqlalchemy.orm import Mapped, mapped_column

from sunporch.clock import get_current_time


@dataclass(frozen=True)
class WriteResult:
    """The values of a write that differed from the stored ones, by attribute name."""

    applied_changes: dict[str, Any] = field(default_factory=dict)
    superseded_changes: dict[str, Any] = field(default_factory=dict)


class FieldTimestampsMixin:
    """Stores when each field was last edited. A field that was never edited accepts any write."""

    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    field_timestamps: Mapped[dict[str, Any]] = mapped_column(default=dict)

    def has_newer_write(self, field_name: str, written_at: datetime) -> bool:
        timestamp = self.field_timestamps.get(field_name)
        return timestamp is not None and datetime.fromisoformat(timestamp) > written_at

    def claim_field(self, field_name: str, written_at: datetime) -> bool:
        """Record a write to `field_name`, or return False if a newer one supersedes it."""
        if self.has_newer_write(field_name, written_at):
            return False
        self.field_timestamps = self.field_timestamps | {field_name: written_at.isoformat()}
        self.updated_at = max(self.updated_at, written_at)
        return True

    def apply_write(self, values: dict[str, Any], written_at: datetime) -> WriteResult:
        """Assign each of `values` that has no newer write."""
        result = WriteResult()
        for field_name, value in values.items():
            is_claimed = self.claim_field(field_name, written_at)
            if value == getattr(self, field_name):
                continue
            if is_claimed:
                setattr(self, field_name, value)
                result.applied_changes[field_name] = value
            else:
                result.superseded_changes[field_name] = value
        return result
