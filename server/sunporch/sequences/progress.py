"""Moving an enrollment through its sequence. Call these under the team lock."""

from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import all_, select, update

from sunporch.database import db
from sunporch.leads.models import Lead
from sunporch.messages.channels import Channel
from sunporch.messages.opt_outs import has_opted_out
from sunporch.sequences.models import Enrollment, EnrollmentStatus, Sequence, SequenceStep
from sunporch.sequences.stopping import add_enrollment_entry, end_enrollments
from sunporch.timeline.models import TimelineEntryType
from sunporch.timeline.service import add_timeline_entry


class SkipReason(StrEnum):
    NO_ADDRESS = "no_address"
    OPTED_OUT = "opted_out"
    NO_CONSENT = "no_consent"
    REJECTED = "rejected"


def get_contact_address(lead: Lead, channel: Channel) -> str | None:
    return lead.phone if channel is Channel.SMS else lead.email


def find_skip_reason(lead: Lead, channel: Channel) -> SkipReason | None:
    """Return why `lead` must not get a message on `channel`, or None if it may."""
    if not get_contact_address(lead, channel):
        return SkipReason.NO_ADDRESS
    if has_opted_out(lead, channel):
        return SkipReason.OPTED_OUT
    if channel is Channel.SMS and not lead.sms_consent:
        return SkipReason.NO_CONSENT
    return None


def start_enrollment(
    lead: Lead, sequence: Sequence, now: datetime, enrollment_id: UUID | None = None
) -> Enrollment:
    """`lead` must have no active enrollment."""
    enrollment = Enrollment(
        id=enrollment_id or uuid4(),
        team_id=lead.team_id,
        lead=lead,
        sequence=sequence,
        kind=sequence.kind,
        status=EnrollmentStatus.ACTIVE,
        enrolled_at=now,
        processed_step_ids=[],
        delay_started_at=now,
        due_at=now + timedelta(hours=sequence.steps[0].delay_hours),
    )
    db.session.add(enrollment)
    add_enrollment_entry(enrollment, now)
    return enrollment


def advance_enrollment(enrollment: Enrollment, step_id: UUID, now: datetime) -> None:
    """Mark a step as processed. The next step's delay runs from `now`, however late that is."""
    if enrollment.status is not EnrollmentStatus.ACTIVE or step_id in enrollment.processed_step_ids:
        return
    enrollment.processed_step_ids = [*enrollment.processed_step_ids, step_id]
    enrollment.delay_started_at = now
    if next_step := enrollment.next_step:
        enrollment.due_at = now + timedelta(hours=next_step.delay_hours)
    else:
        enrollment.status = EnrollmentStatus.COMPLETED
        # The offset sorts this timeline entry after the last step's.
        add_enrollment_entry(enrollment, now + timedelta(milliseconds=1))


def skip_step(
    enrollment: Enrollment, step: SequenceStep, reason: SkipReason, now: datetime
) -> None:
    payload = {
        "sequenceName": enrollment.sequence.name,
        "stepOrder": step.order,
        "channel": step.channel,
        "reason": reason,
    }
    # The offset sorts the steps that one scheduler run skips.
    at = now + timedelta(microseconds=step.order)
    add_timeline_entry(enrollment.lead, TimelineEntryType.STEP_SKIPPED, payload, at=at)
    advance_enrollment(enrollment, step.id, now)


def reschedule_enrollments(sequence: Sequence) -> None:
    """Apply edited steps to the active enrollments, in SQL because there can be thousands."""
    remaining_delays = (
        select(SequenceStep.delay_hours)
        .where(
            SequenceStep.sequence_id == sequence.id,
            SequenceStep.id != all_(Enrollment.processed_step_ids),
        )
        .correlate(Enrollment)
    )
    next_delay_hours = remaining_delays.order_by(SequenceStep.order).limit(1).scalar_subquery()
    db.session.execute(
        update(Enrollment)
        .filter_by(sequence_id=sequence.id, status=EnrollmentStatus.ACTIVE)
        .where(remaining_delays.exists())
        .values(due_at=Enrollment.delay_started_at + next_delay_hours * timedelta(hours=1))
        .execution_options(synchronize_session=False)
    )
    end_enrollments(sequence, ~remaining_delays.exists(), stop_reason=None)
