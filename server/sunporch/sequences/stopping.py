"""Ending enrollments. Call these under the team lock."""

from datetime import datetime

from sqlalchemy import ColumnElement, func, insert, literal, select, update
from sqlalchemy.dialects.postgresql import JSONB

from sunporch.clock import get_current_time
from sunporch.database import db
from sunporch.leads.models import Lead
from sunporch.sequences.models import Enrollment, EnrollmentStatus, Sequence, StopReason
from sunporch.timeline.models import TimelineEntry, TimelineEntryType
from sunporch.timeline.service import add_timeline_entry

EVENTS = {
    EnrollmentStatus.ACTIVE: "started",
    EnrollmentStatus.COMPLETED: "completed",
    EnrollmentStatus.STOPPED: "stopped",
}


def build_entry_payload(
    sequence: Sequence, status: EnrollmentStatus, stop_reason: StopReason | None
) -> dict[str, str | None]:
    return {"event": EVENTS[status], "sequenceName": sequence.name, "stopReason": stop_reason}


def add_enrollment_entry(enrollment: Enrollment, at: datetime | None = None) -> None:
    """Record the enrollment's current status on its lead's timeline."""
    payload = build_entry_payload(enrollment.sequence, enrollment.status, enrollment.stop_reason)
    add_timeline_entry(enrollment.lead, TimelineEntryType.ENROLLMENT, payload, at=at)


def mark_enrollment_stopped(enrollment: Enrollment, reason: StopReason) -> None:
    enrollment.status = EnrollmentStatus.STOPPED
    enrollment.stop_reason = reason
    add_enrollment_entry(enrollment)


def find_active_enrollment(lead: Lead) -> Enrollment | None:
    return db.session.scalar(
        select(Enrollment).filter_by(lead_id=lead.id, status=EnrollmentStatus.ACTIVE)
    )


def stop_enrollment(lead: Lead, reason: StopReason) -> None:
    """Stop the lead's active enrollment, if any. Delivery then cancels its queued message."""
    if enrollment := find_active_enrollment(lead):
        mark_enrollment_stopped(enrollment, reason)


def end_enrollments(
    sequence: Sequence, *conditions: ColumnElement[bool], stop_reason: StopReason | None
) -> None:
    """Stop the matching active enrollments, or complete them if `stop_reason` is None.

    This is one statement, because a re-engagement sequence can hold most of a team's leads.
    """
    status = EnrollmentStatus.STOPPED if stop_reason else EnrollmentStatus.COMPLETED
    ended_enrollments = (
        update(Enrollment)
        .filter_by(sequence_id=sequence.id, status=EnrollmentStatus.ACTIVE)
        .where(*conditions)
        .values(status=status, stop_reason=stop_reason)
        .returning(Enrollment.team_id, Enrollment.lead_id)
        .cte()
    )
    entries = select(
        func.gen_random_uuid(),
        ended_enrollments.c.team_id,
        ended_enrollments.c.lead_id,
        literal(TimelineEntryType.ENROLLMENT.value),
        literal(get_current_time()),
        literal(build_entry_payload(sequence, status, stop_reason), JSONB),
    )
    column_names = ["id", "team_id", "lead_id", "type", "at", "payload"]
    db.session.execute(insert(TimelineEntry).from_select(column_names, entries))
