"""Past calls, played through the real dialogue so that their leads and appointments are real."""

from dataclasses import dataclass
from datetime import timedelta
from random import Random
from uuid import uuid4

import time_machine
from sqlalchemy import update

from dev.demo.team import DemoTeam
from sunporch.calls.configuration import get_config, list_line_numbers
from sunporch.calls.events import CallEvent
from sunporch.calls.webhooks import handle_call_event
from sunporch.clock import get_current_time
from sunporch.database import db
from sunporch.notifications.models import Notification, NotificationKind

SECONDS_PER_TURN = 14


@dataclass(frozen=True)
class DemoCall:
    hours_ago: float
    from_number: str | None
    script: str
    """The caller's utterances, separated by "|"."""
    voicemail_transcript: str | None = None


# New callers rotate through three reps and the manager, so the eighth goes to the manager.
DEMO_CALLS = [
    DemoCall(
        116.4,
        "+15205550171",
        "Sure do.|Three hundred-ish.|It's south facing, no trees.|This is Henry Albright."
        "|2207 East Quail Run in Gilbert.|Anything next week?|The last one.|Sounds good.",
    ),
    DemoCall(97.7, "+15205550172", "No, we rent.|About ninety.|I think so."),
    DemoCall(
        67.2,
        "+15205550173",
        "Me and the bank.|150 to 200.|Oh, plenty.|Rosa Delgado.|88 West Agave Drive."
        "|Do you have anything next Saturday?|The second one.|Yes, book it.",
    ),
    DemoCall(51.9, "+15205550174", "Yes.|Under a hundred.|Not really, lots of shade."),
    DemoCall(45.3, None, "Who is this?"),
    DemoCall(27.6, "+15205550175", "I do.|One seventy five.|Yeah.|Curtis Bell."),
    DemoCall(
        19.1,
        "+15205550176",
        "Yep.|$260|Pretty much all day.|My name's Mei Tanaka.|914 Ironwood Court."
        "|None of those.|I'm traveling.|No, sorry.|Those don't work either.",
    ),
    DemoCall(
        5.8,
        "+15205550177",
        "Can I talk to a real person?",
        "Hi, this is Frank on Palo Verde. One of your reps left a flyer. Call me after 5, thanks.",
    ),
    DemoCall(
        1.55,
        "+15205550178",
        "Yeah, we do.|Around two twenty.|All day.|It's Grace Lindqvist.|5 Ocotillo Place."
        "|The second one.|Yes, please.",
    ),
]


def seed_calls(demo: DemoTeam, random: Random) -> None:
    (line_number,) = list_line_numbers(demo.team)
    config = get_config(demo.team)
    config.line_number, config.enabled = line_number, True
    db.session.add(config)
    now = get_current_time()
    for call in DEMO_CALLS:
        with time_machine.travel(now - timedelta(hours=call.hours_ago)):
            play_call(call, line_number, random)
    db.session.execute(
        update(Notification)
        .filter_by(team_id=demo.team.id, kind=NotificationKind.NEW_LEAD)
        .where(Notification.created_at < now - timedelta(hours=6))
        .values(read_at=now)
    )


def play_call(call: DemoCall, line_number: str, random: Random) -> None:
    call_id = str(uuid4())

    def apply_event(event_type: str, data: dict[str, object]) -> None:
        event = CallEvent.model_validate({"type": event_type, "data": {"callId": call_id} | data})
        handle_call_event(event.root)

    utterances = call.script.split("|")
    duration_sec = SECONDS_PER_TURN * len(utterances) + random.randint(5, 25)
    apply_event("call.started", {"from": call.from_number, "to": line_number})
    for utterance in utterances:
        apply_event("call.speech", {"text": utterance})
    apply_event(
        "call.ended",
        {"durationSec": duration_sec, "voicemailTranscript": call.voicemail_transcript},
    )
