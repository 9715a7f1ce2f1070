"""Automatic enrollment of leads that have had no contact for a sequence's `quiet_days`."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, false, func, select

from sunporch.clock import get_current_time
from sunporch.database import db
from sunporch.leads.models import Lead, Stage
from sunporch.sequences.models import Enrollment, EnrollmentStatus, Sequence, SequenceKind
from sunporch.sequences.progress import start_enrollment
from sunporch.sequences.schemas import AudienceResponse
from sunporch.sync.versioning import team_transaction

MIN_RE_ENGAGEMENT_INTERVAL = timedelta(days=30)
# Bounds how long the team lock delays a rep's write.
BATCH_SIZE = 200


def build_quiet_lead_filter(team_id: UUID, quiet_days: int, now: datetime) -> ColumnElement[bool]:
    has_enrollment = exists().where(Enrollment.lead_id == Lead.id)
    return and_(
        Lead.team_id == team_id,
        Lead.last_contact_at <= now - timedelta(days=quiet_days),
        Lead.stage.not_in([Stage.LOST, Stage.INSTALLED]),
        Lead.imported_at.is_(None) | (Lead.last_contact_at > Lead.imported_at),
        ~has_enrollment.where(Enrollment.status == EnrollmentStatus.ACTIVE),
        ~has_enrollment.where(
            Enrollment.kind == SequenceKind.RE_ENGAGEMENT,
            Enrollment.enrolled_at > now - MIN_RE_ENGAGEMENT_INTERVAL,
        ),
    )


def count_audience(team_id: UUID, quiet_days: int) -> AudienceResponse:
    can_text = Lead.phone.is_not(None) & Lead.sms_consent & ~Lead.opted_out_sms
    can_email = Lead.email.is_not(None) & ~Lead.opted_out_email
    lead_count, reachable_count = db.session.execute(
        select(func.count(), func.count().filter(can_text | can_email))
        .select_from(Lead)
        .where(build_quiet_lead_filter(team_id, quiet_days, get_current_time()))
    ).one()
    return AudienceResponse(lead_count=lead_count, reachable_count=reachable_count)


def enroll_quiet_leads(team_id: UUID, now: datetime) -> None:
    """A lead that qualifies for several sequences gets the one with the most `quiet_days`."""
    sequences = db.session.scalars(
        select(Sequence)
        .filter_by(team_id=team_id, kind=SequenceKind.RE_ENGAGEMENT, active=True)
        .order_by(Sequence.quiet_days.desc(), Sequence.created_at)
    )
    for sequence in sequences.all():
        lead_ids = db.session.scalars(select(Lead.id).where(build_audience_filter(sequence, now)))
        for batch_ids in list(lead_ids.partitions(BATCH_SIZE)):
            with team_transaction(team_id):
                # The sequence or the leads may have changed before the lock was acquired.
                leads = db.session.scalars(
                    select(Lead).where(Lead.id.in_(batch_ids), build_audience_filter(sequence, now))
                )
                for lead in leads.all():
                    start_enrollment(lead, sequence, now)


def build_audience_filter(sequence: Sequence, now: datetime) -> ColumnElement[bool]:
    if not sequence.active or sequence.quiet_days is None:
        return false()
    return build_quiet_lead_filter(sequence.team_id, sequence.quiet_days, now)
