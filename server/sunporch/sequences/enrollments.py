"""The enrollment actions of a member."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from sunporch.api.pagination import Page, fetch_page
from sunporch.clock import get_current_time
from sunporch.database import db, find_team_record, get_team_record
from sunporch.leads.access import get_lead
from sunporch.sequences.models import Enrollment, EnrollmentStatus, StopReason
from sunporch.sequences.progress import start_enrollment
from sunporch.sequences.schemas import EnrollmentCreate, EnrollmentQuery, EnrollmentResponse
from sunporch.sequences.send_window import get_earliest_send_time, is_in_send_window
from sunporch.sequences.service import get_sequence
from sunporch.sequences.stopping import find_active_enrollment, mark_enrollment_stopped
from sunporch.teams.models import Member


def get_enrollment(member: Member, enrollment_id: UUID) -> Enrollment:
    """Raise `ForbiddenError` unless the member may open the enrollment's lead."""
    enrollment = get_team_record(Enrollment, member.team_id, enrollment_id, label="sequence")
    get_lead(member, enrollment.lead_id)
    return enrollment


def list_enrollments(member: Member, query: EnrollmentQuery) -> Page[EnrollmentResponse]:
    lead = get_lead(member, query.lead_id)
    statement = (
        select(Enrollment).filter_by(lead_id=lead.id).options(joinedload(Enrollment.sequence))
    )
    page = fetch_page(statement, Enrollment.enrolled_at, query)
    responses = [build_enrollment_response(member, enrollment) for enrollment in page.items]
    return Page[EnrollmentResponse](items=responses, next_cursor=page.next_cursor)


def create_enrollment(member: Member, body: EnrollmentCreate) -> Enrollment:
    if find_team_record(Enrollment, member.team_id, body.id):
        return get_enrollment(member, body.id)
    lead = get_lead(member, body.lead_id)
    sequence = get_sequence(member, body.sequence_id)
    if active_enrollment := find_active_enrollment(lead):
        # Restarting the running sequence would repeat the steps that it has sent.
        if active_enrollment.sequence_id == sequence.id:
            return active_enrollment
        mark_enrollment_stopped(active_enrollment, StopReason.REPLACED)
    enrollment = start_enrollment(lead, sequence, get_current_time(), body.id)
    db.session.flush()
    return enrollment


def stop_enrollment_manually(member: Member, enrollment_id: UUID) -> Enrollment:
    enrollment = get_enrollment(member, enrollment_id)
    if enrollment.status is EnrollmentStatus.ACTIVE:
        mark_enrollment_stopped(enrollment, StopReason.MANUAL)
    return enrollment


def get_next_run_time(enrollment: Enrollment, zone: ZoneInfo) -> datetime:
    now = get_current_time()
    if enrollment.due_at <= now and is_in_send_window(now, zone):
        return enrollment.due_at
    return get_earliest_send_time(max(enrollment.due_at, now), zone)


def build_enrollment_response(member: Member, enrollment: Enrollment) -> EnrollmentResponse:
    sequence, next_step = enrollment.sequence, enrollment.next_step
    return EnrollmentResponse(
        id=enrollment.id,
        lead_id=enrollment.lead_id,
        sequence_id=sequence.id,
        sequence_name=sequence.name,
        step_count=len(sequence.steps),
        status=enrollment.status,
        stop_reason=enrollment.stop_reason,
        paused=next_step is not None and not sequence.active,
        next_step_order=next_step.order if next_step else None,
        next_step_channel=next_step.channel if next_step else None,
        next_run_at=get_next_run_time(enrollment, member.team.zone_info) if next_step else None,
        enrolled_at=enrollment.enrolled_at,
    )
