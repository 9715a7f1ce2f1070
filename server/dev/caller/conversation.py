"""The voice half of the fake gateway: it posts call events to the real, signed webhook."""

from random import randrange
from uuid import uuid4

from pydantic import Field

from dev.webhooks import post_webhook
from sunporch.api.schemas import RequestSchema
from sunporch.calls.dialogue.state import Step
from sunporch.calls.models import CallAgentConfig
from sunporch.calls.qualify_rule import Condition, parse_qualify_rule
from sunporch.errors import InvalidInputError


def generate_phone() -> str:
    return f"+1928555{randrange(10_000):04}"


class CallerProfile(RequestSchema):
    to: str
    from_number: str = Field(default_factory=generate_phone, alias="from")
    name: str = "Nora Castillo"
    address: str = Field(default_factory=lambda: f"{randrange(100, 10_000)} Mesquite Lane")
    slot: str = "The first one"
    """What the caller says when asked to choose a time."""


def post_call_event(event_type: str, call_id: str, data: dict[str, object]) -> Step | None:
    """Return what the agent asks for next, or None if it has stopped listening."""
    response = post_webhook("/webhooks/calls", event_type, {"callId": call_id} | data)
    reply = response.get_json()
    if response.status_code != 200:
        raise InvalidInputError(reply["message"], detail=reply["detail"])
    return Step(reply["expectedInputType"]) if reply["action"] == "listen" else None


def start_call(profile: CallerProfile) -> tuple[str, Step | None]:
    call_id = str(uuid4())
    data: dict[str, object] = {"from": profile.from_number, "to": profile.to}
    return call_id, post_call_event("call.started", call_id, data)


def play_qualified_call(profile: CallerProfile, config: CallAgentConfig) -> str:
    """Give the answers that the team's rule requires, hang up, and return the gateway's call id."""
    question_count = len(config.questions)
    conditions = parse_qualify_rule(config.qualify_rule, question_count)
    answers = (build_qualifying_answer(conditions.get(index)) for index in range(question_count))
    utterances = {
        Step.NAME: f"It's {profile.name}.",
        Step.ADDRESS: f"We're at {profile.address}.",
        Step.PHONE: generate_phone(),
        Step.SLOT: profile.slot,
        Step.CONFIRMATION: "Yes, please.",
    }
    call_id, step = start_call(profile)
    while step:
        text = next(answers) if step == Step.QUESTION else utterances[step]
        step = post_call_event("call.speech", call_id, {"text": text})
    post_call_event("call.ended", call_id, {"durationSec": 112})
    return call_id


def build_qualifying_answer(condition: Condition | None) -> str:
    if condition is None:
        return "Yes."
    if condition.is_numeric:
        return f"About {condition.threshold:,.10g}."
    return f"{condition.requirement.title()}."
