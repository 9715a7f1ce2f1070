"""The timeline entry and the alert that follow a change to an appointment."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sunporch.appointments.models import Appointment
from sunporch.notifications.models import NotificationKind
from sunporch.notifications.service import create_notifications
from sunporch.teams.models import Member
from sunporch.timeline.models import TimelineEntryType
from sunporch.timeline.service import add_timeline_entry


class AppointmentAction(StrEnum):
    """Includes every `AppointmentStatus` value, for a change to that status."""

    BOOKED = "booked"
    RESCHEDULED = "rescheduled"
    DELETED = "deleted"
    SCHEDULED = "scheduled"
    DONE = "done"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"


# Only the actions that change the rep's schedule.
ALERT_VERBS = {
    AppointmentAction.BOOKED: "booked",
    AppointmentAction.RESCHEDULED: "moved",
    AppointmentAction.DELETED: "removed",
    AppointmentAction.SCHEDULED: "restored",
    AppointmentAction.CANCELLED: "cancelled",
}


def record_action(
    appointment: Appointment,
    action: AppointmentAction,
    actor_id: UUID | None,
    *,
    at: datetime | None = None,
    start: datetime | None = None,
    is_superseded: bool = False,
) -> None:
    """An `actor_id` of None is the call agent. `start` defaults to the appointment's."""
    payload = {
        "appointmentId": appointment.id,
        "action": action,
        "start": start or appointment.start,
        "byId": actor_id or "agent",
        "superseded": is_superseded,
    }
    add_timeline_entry(
        appointment.lead, TimelineEntryType.APPOINTMENT, payload, actor_id=actor_id, at=at
    )


def notify_rep(appointment: Appointment, action: AppointmentAction, actor: Member) -> None:
    """Notify the rep that another member changed their calendar."""
    if actor.id == appointment.rep_id or action not in ALERT_VERBS:
        return
    start = appointment.start.astimezone(actor.team.zone_info)
    start_text = f"{start:%a, %b} {start.day} at {start.hour % 12 or 12}:{start:%M %p %Z}"
    create_notifications(
        appointment.team_id,
        [appointment.rep_id],
        NotificationKind.APPOINTMENT,
        title=f"{actor.display_name} {ALERT_VERBS[action]} an appointment",
        body=f"{appointment.lead.display_name} · {start_text}",
        lead_id=appointment.lead_id,
    )
