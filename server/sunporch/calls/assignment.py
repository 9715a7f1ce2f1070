"""Selects a caller's assignee and queries that member's availability."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select

from sunporch.appointments.models import (
    DEFAULT_DURATION,
    MAX_DURATION,
    Appointment,
    AppointmentStatus,
)
from sunporch.calls.dialogue.machine import Availability
from sunporch.calls.dialogue.state import Caller, Step
from sunporch.calls.models import Call
from sunporch.calls.slots import MAX_NOTICE, WorkingHours, list_free_slots
from sunporch.clock import get_current_time
from sunporch.database import db
from sunporch.leads.duplicates import find_duplicate_lead
from sunporch.leads.models import Lead
from sunporch.teams.models import Member, Role, Team


@dataclass
class DatabaseDirectory:
    """A read-only TeamDirectory. `assignee_id` is the member selected for a new caller."""

    team: Team
    assignee_id: UUID | None = None

    def find_lead(self, caller: Caller) -> Lead | None:
        return find_duplicate_lead(self.team.id, address=caller.address, phone=caller.phone)

    def find_stored_details(self, caller: Caller) -> set[Step]:
        lead = self.find_lead(caller)
        return {step for step in (Step.NAME, Step.ADDRESS) if lead and getattr(lead, step)}

    def find_availability(self, caller: Caller) -> Availability:
        if lead := self.find_lead(caller):
            member = db.session.get_one(Member, lead.owner_id)
            free_slots = self._list_member_slots(member)
        else:
            member, free_slots = self.choose_assignee()
        return Availability(
            rep_name=member.display_name.split()[0],
            free_slots=free_slots,
            has_appointment=lead is not None and _has_future_appointment(lead),
        )

    def choose_assignee(self) -> tuple[Member, list[datetime]]:
        """Return the member for a new caller, with that member's free slots."""
        # A caller keeps the member whose times were offered, as long as that member has any.
        members = sorted(
            _list_members_in_rotation(self.team.id),
            key=lambda member: member.id != self.assignee_id,
        )
        for member in members:
            if free_slots := self._list_member_slots(member):
                self.assignee_id = member.id
                return member, free_slots
        manager = next(member for member in members if member.is_manager)
        self.assignee_id = manager.id
        return manager, []

    def _list_member_slots(self, member: Member) -> list[datetime]:
        now = get_current_time()
        busy_intervals = db.session.execute(
            select(Appointment.start, Appointment.end).where(
                Appointment.rep_id == member.id,
                Appointment.status == AppointmentStatus.SCHEDULED,
                Appointment.start < now + MAX_NOTICE + DEFAULT_DURATION,
                Appointment.start > now - MAX_DURATION,
            )
        )
        hours = WorkingHours(
            member.work_days, member.work_start, member.work_end, self.team.zone_info
        )
        return list_free_slots(hours, [(start, end) for start, end in busy_intervals], now)


def _list_members_in_rotation(team_id: UUID) -> Sequence[Member]:
    """Order the active members by their last call lead. Reps precede managers in a tie."""
    last_assignment_version = (
        select(func.max(Call.assignment_version))
        .where(Call.assignee_id == Member.id)
        .scalar_subquery()
    )
    return db.session.scalars(
        select(Member)
        .where(Member.team_id == team_id, Member.active)
        .order_by(
            last_assignment_version.nulls_first(),
            Member.role == Role.MANAGER,
            Member.created_at,
            Member.id,
        )
    ).all()


def _has_future_appointment(lead: Lead) -> bool:
    is_future_appointment = exists().where(
        Appointment.lead_id == lead.id,
        Appointment.status == AppointmentStatus.SCHEDULED,
        Appointment.start > get_current_time(),
    )
    return bool(db.session.scalar(select(is_future_appointment)))
