from datetime import datetime, timedelta
from uuid import UUID

from sunporch.api.pagination import RecordPage, fetch_page
from sunporch.appointments.activity import AppointmentAction, notify_rep, record_action
from sunporch.appointments.models import (
    DEFAULT_DURATION,
    MAX_DURATION,
    Appointment,
    AppointmentStatus,
    BookedBy,
)
from sunporch.appointments.schemas import AppointmentCreate, AppointmentQuery, AppointmentUpdate
from sunporch.database import db, find_team_record, get_team_record
from sunporch.errors import InvalidFieldError
from sunporch.leads.access import get_lead_for_attachment
from sunporch.leads.attachments import require_attachment_access, select_attachments
from sunporch.leads.contact import record_contact
from sunporch.leads.models import Lead, Stage
from sunporch.leads.stages import change_stage
from sunporch.sync.models import RecordType
from sunporch.sync.tombstones import add_tombstone
from sunporch.teams.models import Member

STAGES_ADVANCED_BY_BOOKING = {
    BookedBy.REP: {Stage.KNOCKED, Stage.INTERESTED},
    BookedBy.AGENT: {Stage.KNOCKED, Stage.INTERESTED, Stage.LOST},
}


def get_appointment(member: Member, appointment_id: UUID) -> Appointment:
    appointment = get_team_record(Appointment, member.team_id, appointment_id, label="appointment")
    require_attachment_access(member, appointment.rep_id, label="appointment")
    return appointment


def list_appointments(member: Member, query: AppointmentQuery) -> RecordPage[Appointment]:
    statement = select_attachments(Appointment, Appointment.rep_id, member, query)
    if query.ends_after:
        # The redundant bound on `start` lets the index skip earlier appointments.
        statement = statement.where(
            Appointment.end > query.ends_after, Appointment.start > query.ends_after - MAX_DURATION
        )
    if query.starts_before:
        statement = statement.where(Appointment.start < query.starts_before)
    return fetch_page(statement, Appointment.start, query, descending=False)


def create_appointment(member: Member, body: AppointmentCreate) -> Appointment:
    if find_team_record(Appointment, member.team_id, body.id):
        return get_appointment(member, body.id)
    lead = get_lead_for_attachment(member, body.lead_id, "an appointment")
    end = body.end or body.start + DEFAULT_DURATION
    validate_duration(body.start, end)
    appointment = Appointment(id=body.id, start=body.start, end=end, created_at=body.created_at)
    add_appointment(appointment, lead, member.id)
    # If the id was an alias, `get_lead_for_attachment` has already notified the owner.
    if lead.id == body.lead_id:
        notify_rep(appointment, AppointmentAction.BOOKED, member)
    return appointment


def book_appointment(lead: Lead, start: datetime) -> Appointment:
    """Book as the call agent. The caller checks availability and notifies the owner."""
    appointment = Appointment(start=start, end=start + DEFAULT_DURATION, booked_by=BookedBy.AGENT)
    add_appointment(appointment, lead, actor_id=None)
    return appointment


def add_appointment(appointment: Appointment, lead: Lead, actor_id: UUID | None) -> None:
    appointment.team_id = lead.team_id
    appointment.rep_id = lead.owner_id
    appointment.lead = lead
    db.session.add(appointment)
    db.session.flush()
    if lead.stage in STAGES_ADVANCED_BY_BOOKING[appointment.booked_by]:
        change_stage(lead, Stage.APPOINTMENT_SET, actor_id=actor_id, at=appointment.created_at)
    record_action(appointment, AppointmentAction.BOOKED, actor_id, at=appointment.created_at)


def update_appointment(
    member: Member, appointment_id: UUID, body: AppointmentUpdate
) -> Appointment:
    appointment = get_appointment(member, appointment_id)
    if body.start or body.end:
        update_times(member, appointment, body)
    if body.status:
        update_status(member, appointment, body.status, body.updated_at)
    return appointment


def update_times(member: Member, appointment: Appointment, body: AppointmentUpdate) -> None:
    start = body.start or appointment.start
    end = body.end or start + (appointment.end - appointment.start)
    validate_duration(start, end)
    action, at = AppointmentAction.RESCHEDULED, body.updated_at
    # Both times are claimed as one field: values from two writes could end before they start.
    if not appointment.claim_field("start", at):
        record_action(appointment, action, member.id, at=at, start=start, is_superseded=True)
    elif (start, end) != (appointment.start, appointment.end):
        appointment.start, appointment.end = start, end
        record_action(appointment, action, member.id, at=at)
        notify_rep(appointment, action, member)


def update_status(
    member: Member, appointment: Appointment, status: AppointmentStatus, at: datetime
) -> None:
    action = AppointmentAction(status)
    if not appointment.claim_field("status", at):
        record_action(appointment, action, member.id, at=at, is_superseded=True)
    elif status != appointment.status:
        appointment.status = status
        record_action(appointment, action, member.id, at=at)
        notify_rep(appointment, action, member)
        if status == AppointmentStatus.DONE:
            record_contact(appointment.lead, at)


def delete_appointment(member: Member, appointment_id: UUID) -> None:
    appointment = get_appointment(member, appointment_id)
    record_action(appointment, AppointmentAction.DELETED, member.id)
    notify_rep(appointment, AppointmentAction.DELETED, member)
    add_tombstone(RecordType.APPOINTMENT, appointment, appointment.rep_id)
    db.session.delete(appointment)


def validate_duration(start: datetime, end: datetime) -> None:
    if not timedelta(0) < end - start <= MAX_DURATION:
        raise InvalidFieldError(
            "end",
            "Choose an end time after the start, within 24 hours.",
            detail=f"end must be after start by at most {MAX_DURATION}, got {end - start}",
        )
