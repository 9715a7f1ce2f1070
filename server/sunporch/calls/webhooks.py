"""Applies the gateway's call events."""

from collections.abc import Iterator
from contextlib import contextmanager

import structlog
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from sunporch.calls.assignment import DatabaseDirectory
from sunporch.calls.dialogue import phrases
from sunporch.calls.dialogue.machine import Dialogue
from sunporch.calls.dialogue.state import Caller, DialogueState, EndReason, Speaker
from sunporch.calls.events import (
    AnyCallEvent,
    CallEndedEvent,
    CallSpeechEvent,
    CallStartedData,
    CallStartedEvent,
)
from sunporch.calls.models import Call, CallAgentConfig
from sunporch.calls.outcomes import build_timeline_payload, create_voicemail_task, record_outcome
from sunporch.calls.schemas import AgentReplyResponse, CallAction
from sunporch.clock import get_current_time
from sunporch.database import db
from sunporch.sync.versioning import lock_team
from sunporch.timeline.service import update_timeline_payload

logger = structlog.get_logger()


def handle_call_event(event: AnyCallEvent) -> AgentReplyResponse:
    call = _lock_call(event.data.call_id)
    if isinstance(event, CallEndedEvent):
        if call:
            end_call(call, event.data.duration_sec, event.data.voicemail_transcript)
        return AgentReplyResponse(speech_text="", action=CallAction.HANGUP)

    if isinstance(event, CallStartedEvent):
        call = call or _start_call(event.data)
    elif call and call.outcome is None:
        if isinstance(event, CallSpeechEvent):
            _handle_speech(call, event.data.text)
        else:
            with _resume_dialogue(call) as dialogue:
                dialogue.send_to_voicemail()

    if call is None:
        logger.warning("call_not_routed", event_type=event.type)
        return AgentReplyResponse(speech_text=phrases.VOICEMAIL, action=CallAction.VOICEMAIL)
    return AgentReplyResponse.from_state(DialogueState.model_validate(call.dialogue))


def end_call(call: Call, duration_sec: int | None, voicemail_transcript: str | None = None) -> None:
    """Close `call` under the team lock. An outcome that the dialogue reached is kept."""
    if call.outcome is None:
        with _resume_dialogue(call) as dialogue:
            dialogue.state.end_reason = EndReason.CALLER_HUNG_UP
    call.has_ended = True
    if duration_sec is not None:
        call.duration_sec = duration_sec
    if voicemail_transcript and not call.voicemail_transcript:
        call.voicemail_transcript = voicemail_transcript
        create_voicemail_task(call, voicemail_transcript)
    update_timeline_payload(call.id, build_timeline_payload(call))


def _lock_call(gateway_call_id: str) -> Call | None:
    is_call = Call.gateway_call_id == gateway_call_id
    team_id = db.session.scalar(select(Call.team_id).where(is_call))
    if team_id is None:
        return None
    lock_team(team_id)
    return db.session.scalar(select(Call).options(joinedload(Call.team)).where(is_call))


def _start_call(data: CallStartedData) -> Call | None:
    config = db.session.scalar(select(CallAgentConfig).filter_by(line_number=data.to))
    if config is None:
        return None
    lock_team(config.team_id)
    # The same event under another webhook-id may have committed while this one awaited the lock.
    if existing_call := _lock_call(data.call_id):
        return existing_call
    state = DialogueState(
        questions=config.questions,
        qualify_rule=config.qualify_rule,
        caller=Caller(phone=data.from_number),
    )
    call = Call(
        team_id=config.team_id,
        gateway_call_id=data.call_id,
        from_number=data.from_number,
        dialogue=state.model_dump(mode="json"),
    )
    db.session.add(call)
    db.session.flush()
    with _resume_dialogue(call) as dialogue:
        if config.enabled:
            dialogue.greet_caller(config.greeting)
        else:
            dialogue.send_to_voicemail()
    return call


def _handle_speech(call: Call, utterance: str) -> None:
    try:
        with db.session.begin_nested(), _resume_dialogue(call) as dialogue:
            dialogue.handle_utterance(utterance)
    except Exception:
        # Whatever failed, the caller must be able to leave a message.
        logger.exception("call_turn_failed", call_id=str(call.id))
        with _resume_dialogue(call) as dialogue:
            dialogue.state.add_turn(Speaker.CALLER, utterance)
            dialogue.send_to_voicemail()


@contextmanager
def _resume_dialogue(call: Call) -> Iterator[Dialogue]:
    """Yield the call's unfinished dialogue, then store its state and any outcome."""
    now = get_current_time()
    state = DialogueState.model_validate(call.dialogue)
    directory = DatabaseDirectory(call.team, call.assignee_id)
    yield Dialogue(state, directory, now.astimezone(call.team.zone_info))

    call.dialogue = state.model_dump(mode="json")
    call.last_event_at = now
    call.duration_sec = max(0, round((now - call.started_at).total_seconds()))
    if state.end_reason:
        record_outcome(call, state, directory)
    if directory.assignee_id != call.assignee_id:
        call.assignee_id = directory.assignee_id
        call.assignment_version = lock_team(call.team_id)
