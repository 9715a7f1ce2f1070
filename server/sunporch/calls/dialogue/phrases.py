"""The agent's prompts and their formatting."""

from collections.abc import Sequence
from datetime import date, datetime

from sunporch.calls.understanding.confirmation import CONFIRMATION_QUESTION
from sunporch.calls.understanding.intents import (
    is_hold_request,
    is_identity_question,
    is_repeat_request,
    is_sales_question,
)
from sunporch.calls.understanding.numbers import format_ordinal

NOTICE = "I'm an automated assistant, and this call is transcribed."
ASK_NAME = "What's your name?"
ASK_ADDRESS = "What's the address of the home?"
ASK_PHONE = "What's the best number to reach you?"
THANKS = "Thanks."
QUALIFIED = "Great, let's set up a visit."
NOT_UNDERSTOOD = "Sorry, I didn't catch that."
NOT_HEARD = "Sorry, I didn't hear anything."
IDENTITY = "I'm an automated assistant."
HOLD_ACKNOWLEDGED = "Take your time."
QUESTION_DEFERRED = "Someone from our team can go over that with you."
RETRIES_EXHAUSTED = "Let's have someone from our team help you."
NO_MATCHING_SLOT = "I don't have anything then."
SLOT_TAKEN = "Sorry, that time is no longer free."

YES_NO_HINT = "Say yes or no, or press 1 for yes and 2 for no."
AMOUNT_HINT = "A rough number is fine, or use your keypad."
ADDRESS_HINT = "Please say the house number and the street."
PHONE_HINT = "Please include the area code, or use your keypad."
SLOT_HINT = "Say a time, or press 1 for the first one, 2 for the second, and so on."

FAREWELL = "No problem. Thanks for calling, and goodbye."
CALLBACK = "I'll have someone from our team call you back about a visit. Thanks, and goodbye."
NO_SLOT = f"I couldn't find a time that works. {CALLBACK}"
UNQUALIFIED = (
    "Thanks for your answers. It sounds like we may not be the right fit just now, "
    "but we appreciate your call. Goodbye."
)
VOICEMAIL = "Please leave your name, number and a message after the tone, and we'll call you back."


def format_greeting(greeting: str) -> str:
    """End the team's `greeting` with punctuation, so that speech synthesis pauses after it."""
    return f"{greeting}{'.' if greeting[-1].isalnum() else ''} {NOTICE}"


def select_retry_preface(utterance: str) -> str:
    """Return what the agent says about `utterance` before it repeats its prompt."""
    if not utterance.strip():
        return NOT_HEARD
    if is_repeat_request(utterance):
        return ""
    if is_identity_question(utterance):
        return IDENTITY
    if is_hold_request(utterance):
        return HOLD_ACKNOWLEDGED
    return QUESTION_DEFERRED if is_sales_question(utterance) else NOT_UNDERSTOOD


def format_slot(start: datetime, today: date) -> str:
    """Return "tomorrow at 10 AM", or "Monday the 25th at 5:30 PM" from a week ahead."""
    day_count = (start.date() - today).days
    weekday = f"{start:%A}" if day_count < 7 else f"{start:%A} the {format_ordinal(start.day)}"
    day = {0: "today", 1: "tomorrow"}.get(day_count, weekday)
    return f"{day} at {format_time(start)}"


def format_time(start: datetime) -> str:
    return f"{start:%I:%M %p}".removeprefix("0").replace(":00", "")


def format_offer(rep_name: str, starts: Sequence[datetime], today: date) -> str:
    """Name the day once if all of `starts` share it: "Friday at 10 AM, 2 PM, or 5:30 PM"."""
    options = [format_slot(start, today) for start in starts]
    if starts[0].date() == starts[-1].date():
        options[1:] = map(format_time, starts[1:])
    return f"{rep_name} can come {', '.join(options[:-1])}, or {options[-1]}. Which works for you?"


def format_confirmation(rep_name: str, start: datetime, today: date) -> str:
    return f"{rep_name} can be there {format_slot(start, today)}. {CONFIRMATION_QUESTION}"


def format_booking(rep_name: str, start: datetime, today: date) -> str:
    return f"You're booked. {rep_name} will see you {format_slot(start, today)}. Goodbye."
