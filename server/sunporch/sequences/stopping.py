from datetime import datetime

from sqlalchemy import select

from sunporch.database import db
from sunporch.leads.models import Lead
from sunporch.sequences.models import Enrollment, EnrollmentStatus, StopReason
from sunporch.timeline.models import TimelineEntryType
from sunporch.timeline.service import add_timeline_entry

EVENTS = {
    EnrollmentStatus.ACTIVE: "started",
    EnrollmentStatus.COMPLETED: "completed",
    EnrollmentStatus.STOPPED: "stopped",
}


def add_enrollment_entry(enrollment: Enrollment, at: datetime | None = None) -> None:
    """Record the enrollment's current status on its lead's timeline."""
    payload = {
        "event": EVENTS[enrollment.status],
        "sequenceName": enrollment.sequence.name,
        "stopReason": enrollment.stop_reason,
    }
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
    """Stop the lead's active enrollment, if any. Delivery then withdraws its queued message."""
    if enrollment := find_active_enrollment(lead):
        mark_enrollment_stopped(enrollment, reason)
