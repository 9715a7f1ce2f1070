"""Appointments and tasks that agree with the stages of the demo leads."""

from datetime import datetime, time, timedelta
from itertools import count, cycle
from random import Random
from uuid import uuid4

from sqlalchemy import select

from dev.demo.leads import DAY_COUNT
from dev.demo.team import DemoTeam
from sunporch.appointments.models import DEFAULT_DURATION, Appointment, AppointmentStatus, BookedBy
from sunporch.appointments.service import add_appointment, update_status
from sunporch.clock import get_current_time
from sunporch.database import db
from sunporch.leads.models import SIGNED_STAGES, Lead, Stage
from sunporch.tasks.schemas import TaskCreate, TaskUpdate
from sunporch.tasks.service import create_lead_task, create_task, update_task
from sunporch.teams.models import Member
from sunporch.timeline.models import TimelineEntry

APPOINTMENT_TIMES = [time(10), time(13), time(16, 30), time(18)]
EVENING_START = time(16, 30)
FEATURED_APPOINTMENTS = {
    "Marisol Vega": (time(17, 30), BookedBy.REP),
    "Tom Okafor": (time(19), BookedBy.AGENT),
}
NEXT_STEPS = {
    Stage.INTERESTED: "Get the last 12 power bills",
    Stage.APPOINTMENT_SET: "Check the roof on satellite",
    Stage.PROPOSAL_SENT: "Go over financing options",
    Stage.SIGNED: "Schedule the site survey",
    Stage.PERMITTING: "Send the HOA approval form",
    Stage.INSTALLED: "Ask for referrals",
}


def seed_calendar(demo: DemoTeam, random: Random) -> None:
    for member in demo.members:
        statement = select(Lead).filter_by(owner_id=member.id).order_by(Lead.created_at.desc())
        leads = list(db.session.scalars(statement))
        seed_past_appointments(
            member, [lead for lead in leads if lead.name not in FEATURED_APPOINTMENTS], random
        )
        seed_upcoming_appointments(member, leads, random)
        seed_tasks(member, leads)
    seed_overdue_callback(demo.manager)


def get_local_time(member: Member, day_offset: int, time_of_day: time) -> datetime:
    zone = member.team.zone_info
    today = get_current_time().astimezone(zone).date()
    return datetime.combine(today + timedelta(days=day_offset), time_of_day, zone)


def get_upcoming_time(member: Member, time_of_day: time) -> datetime:
    """Return a future time today. Late in the day, the evening is scaled into what remains."""
    day_end = get_local_time(member, 1, time())
    evening_duration = day_end - get_local_time(member, 0, EVENING_START)
    scale = min(1, (day_end - get_current_time()) / evening_duration)
    exact_time = day_end - (day_end - get_local_time(member, 0, time_of_day)) * scale
    rounded_time = exact_time + (day_end - exact_time) % timedelta(minutes=15)
    return min(rounded_time, day_end - timedelta(seconds=1))


def list_appointment_starts(member: Member, day_offset: int) -> list[datetime]:
    starts = [get_local_time(member, day_offset, time_of_day) for time_of_day in APPOINTMENT_TIMES]
    return [start for start in starts if start.isoweekday() in member.work_days]


def get_stage_entry_time(lead: Lead, stage: Stage) -> datetime:
    statement = select(TimelineEntry.at).where(
        TimelineEntry.lead_id == lead.id, TimelineEntry.payload["to"].astext == stage.value
    )
    return db.session.scalars(statement).one()


def seed_appointment(
    lead: Lead, start: datetime, booked_by: BookedBy = BookedBy.REP
) -> Appointment:
    appointment = Appointment(
        start=start,
        end=start + DEFAULT_DURATION,
        booked_by=booked_by,
        created_at=get_stage_entry_time(lead, Stage.APPOINTMENT_SET),
    )
    add_appointment(appointment, lead, lead.owner_id if booked_by == BookedBy.REP else None)
    return appointment


def seed_past_appointments(member: Member, leads: list[Lead], random: Random) -> None:
    """A proposal follows a completed appointment. Some leads in Appointment Set had a no-show."""
    now = get_current_time()
    free_starts = [
        start
        for offset in range(-DAY_COUNT, 1)
        for start in list_appointment_starts(member, offset)
    ]
    for lead in leads:
        if lead.stage in {Stage.PROPOSAL_SENT, *SIGNED_STAGES}:
            status, latest = AppointmentStatus.DONE, get_stage_entry_time(lead, Stage.PROPOSAL_SENT)
        elif lead.stage == Stage.APPOINTMENT_SET and random.random() < 0.4:
            status, latest = AppointmentStatus.NO_SHOW, now
        else:
            continue
        earliest = get_stage_entry_time(lead, Stage.APPOINTMENT_SET)
        if starts := [
            start for start in free_starts if earliest < start < latest - DEFAULT_DURATION
        ]:
            appointment = seed_appointment(lead, random.choice(starts[-4:]))
            free_starts.remove(appointment.start)
            update_status(member, appointment, status, appointment.end)


def seed_upcoming_appointments(member: Member, leads: list[Lead], random: Random) -> None:
    # Tomorrow at 10:00 stays free for a demo call to book.
    starts = (
        start
        for day_offset in count(1 if member.is_manager else 0)
        for start in list_appointment_starts(member, day_offset)[1:]
        if start > get_current_time() and random.random() < 0.6
    )
    for lead in leads:
        if lead.name in FEATURED_APPOINTMENTS:
            time_of_day, booked_by = FEATURED_APPOINTMENTS[lead.name]
            seed_appointment(lead, get_upcoming_time(member, time_of_day), booked_by)
        elif lead.stage == Stage.APPOINTMENT_SET:
            seed_appointment(lead, next(starts))


def seed_tasks(member: Member, leads: list[Lead]) -> None:
    oldest_lead_by_stage = {lead.stage: lead for lead in leads if lead.stage in NEXT_STEPS}
    for lead, day_offset in zip(oldest_lead_by_stage.values(), cycle([1, 0, 3, -1, 6, -2])):
        due_at = (
            get_local_time(member, day_offset, time(11))
            if day_offset
            else get_upcoming_time(member, member.work_end)
        )
        body = TaskCreate(
            id=uuid4(),
            lead_id=lead.id,
            title=NEXT_STEPS[lead.stage],
            due_at=due_at,
            created_at=lead.stage_changed_at,
        )
        task = create_task(member, body)
        if day_offset < 0:
            update_task(member, task.id, TaskUpdate(completed_at=max(task.due_at, task.created_at)))


def seed_overdue_callback(manager: Member) -> None:
    lead = db.session.scalars(select(Lead).filter_by(owner_id=manager.id, name="Priya Nair")).one()
    task = create_lead_task(lead, f"Call back {lead.name}", "Qualified, no time worked")
    task.due_at = get_local_time(manager, -1, time(18, 40))
