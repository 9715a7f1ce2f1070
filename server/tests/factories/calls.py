from dataclasses import dataclass, field
from uuid import uuid4

from sunporch.calls.configuration import get_config
from sunporch.calls.dialogue.state import Caller, CallOutcome, DialogueState
from sunporch.calls.models import Call
from sunporch.database import assign_attributes
from tests.client import ApiClient
from tests.helpers import list_records, save_record

LINE_NUMBER = "+14805550100"
CALLER_PHONE = "+14805550142"
QUALIFYING_ANSWERS = ("Yeah, we do.", "Around two twenty.", "All day.")
CALLER_DETAILS = ("It's Grace Lindqvist.", "We're at 5 Ocotillo Place.")
FIRST_SLOT_BOOKING = ("The first one.", "Yes, please.")


def create_call_agent(team, **overrides):
    config = get_config(team)
    assign_attributes(config, {"line_number": LINE_NUMBER, "enabled": True} | overrides)
    return save_record(config)


def create_call(team, **overrides):
    state = DialogueState(questions=[], qualify_rule="", caller=Caller())
    defaults = {
        "gateway_call_id": str(uuid4()),
        "outcome": CallOutcome.ABANDONED,
        "has_ended": True,
        "dialogue": state.model_dump(mode="json"),
    }
    return save_record(Call(team_id=team.id, **defaults | overrides))


@dataclass
class PhoneCall:
    """Posts one call's webhooks. Each method returns the agent's reply."""

    client: ApiClient
    from_number: str | None = CALLER_PHONE
    call_id: str = field(default_factory=lambda: str(uuid4()))

    def post_event(self, event_type, webhook_id=None, **data):
        response = self.client.post_webhook(
            "/webhooks/calls", event_type, {"callId": self.call_id} | data, webhook_id=webhook_id
        )
        assert response.status_code == 200, response.json
        return response.json

    def dial_line(self, line_number=LINE_NUMBER):
        return self.post_event("call.started", **{"from": self.from_number, "to": line_number})

    def say_utterances(self, *utterances):
        return [self.post_event("call.speech", text=text) for text in utterances][-1]

    def end_call(self, **data):
        return self.post_event("call.ended", **{"durationSec": 112} | data)

    def get_record(self):
        (call,) = list_records(Call, gateway_call_id=self.call_id)
        return call


def start_call(client, *utterances, from_number=CALLER_PHONE):
    phone_call = PhoneCall(client, from_number)
    phone_call.dial_line()
    if utterances:
        phone_call.say_utterances(*utterances)
    return phone_call
