"""Creates the records of a finished dialogue: lead, appointment, task, alert, timeline entry."""

from typing import Any

from sunporch.appointments.service import book_appointment
from sunporch.calls.assignment import DatabaseDirectory
from sunporch.calls.dialogue.phrases import format_time
from sunporch.calls.dialogue.state import DialogueState, EndReason
from sunporch.calls.models import Call
from sunporch.leads.contact import record_contact
from sunporch.leads.drafts import LeadDraft
from sunporch.leads.intake import create_or_merge_lead
from sunporch.leads.models import Lead, LeadSource
from sunporch.notifications.models import NotificationKind
from sunporch.notifications.service import create_notifications
from sunporch.tasks.service import create_automatic_task, create_lead_task
from sunporch.timeline.models import TimelineEntryType
from sunporch.timeline.service import add_timeline_entry

CALLBACK_REASONS = {EndReason.NO_SLOT, EndReason.HAS_APPOINTMENT, EndReason.VOICEMAIL}

_SUMMARIES = {
    EndReason.NO_SLOT: "Qualified, but no time worked",
    EndReason.HAS_APPOINTMENT: "Called again and already has an appointment",
    EndReason.UNQUALIFIED: "Called, but didn’t qualify",
    EndReason.VOICEMAIL: "Their call went to voicemail",
    EndReason.CALLER_DECLINED: "Called, but didn’t want a visit",
    EndReason.CALLER_HUNG_UP: "Called and hung up before booking",
}


def record_outcome(call: Call, state: DialogueState, directory: DatabaseDirectory) -> None:
    """Call once, in the transaction in which the dialogue checked availability and ended."""
    call.outcome = state.outcome
    if not (state.caller.phone or state.caller.address):
        return
    existing_lead = directory.find_lead(state.caller)
    lead = call.lead = _save_lead(state, existing_lead, directory)
    record_contact(lead)
    add_timeline_entry(lead, TimelineEntryType.CALL, build_timeline_payload(call), entry_id=call.id)
    if state.end_reason == EndReason.BOOKED:
        call.appointment = book_appointment(lead, state.offered_slots[0])
    elif state.end_reason in CALLBACK_REASONS:
        _create_callback_task(lead, _summarize_call(state))
    if existing_lead is None or call.appointment:
        _notify_owner(lead, _summarize_call(state), is_new_lead=existing_lead is None)


def create_voicemail_task(call: Call, transcript: str) -> None:
    """Create a task for the voicemail of `call`, unless `record_outcome` created one."""
    if call.lead is None:
        # The caller withheld the number, so only `transcript` can contain contact details.
        assignee, _ = DatabaseDirectory(call.team).choose_assignee()
        create_automatic_task(assignee, "Voicemail from a private number", transcript)
    elif call.dialogue["end_reason"] not in CALLBACK_REASONS:
        _create_callback_task(call.lead, _SUMMARIES[EndReason.VOICEMAIL])


def build_timeline_payload(call: Call) -> dict[str, Any]:
    return {
        "callId": call.id,
        "outcome": call.outcome,
        "durationSec": call.duration_sec,
        "transcript": call.transcript,
        "voicemailTranscript": call.voicemail_transcript,
    }


def _save_lead(state: DialogueState, lead: Lead | None, directory: DatabaseDirectory) -> Lead:
    caller = state.caller
    if lead and not (caller.name or caller.address):
        return lead
    draft = LeadDraft(
        owner_id=lead.owner_id if lead else directory.choose_assignee()[0].id,
        source=LeadSource.INBOUND_CALL,
        name=caller.name,
        phone=caller.phone,
        address=caller.address,
        sms_consent=state.is_qualified and state.end_reason != EndReason.CALLER_DECLINED,
    )
    return create_or_merge_lead(directory.team.id, draft, actor_id=None).lead


def _summarize_call(state: DialogueState) -> str:
    if state.end_reason in _SUMMARIES:
        return _SUMMARIES[state.end_reason]
    start = state.offered_slots[0]
    return f"The call agent booked {start:%a, %b} {start.day} at {format_time(start)}"


def _create_callback_task(lead: Lead, note: str) -> None:
    create_lead_task(lead, f"Call back {lead.display_name}", note)


def _notify_owner(lead: Lead, summary: str, *, is_new_lead: bool) -> None:
    create_notifications(
        lead.team_id,
        [lead.owner_id],
        NotificationKind.NEW_LEAD if is_new_lead else NotificationKind.APPOINTMENT,
        title=f"{'New lead' if is_new_lead else 'New appointment'}: {lead.display_name}",
        body=f"{summary}.",
        lead_id=lead.id,
        include_managers=is_new_lead,
    )
