"""What the agent says."""

from collections.abc import Sequence
from datetime import date, datetime

from sunporch.calls.understanding.confirmation import CONFIRMATION_QUESTION
from sunporch.calls.understanding.numbers import format_ordinal

NOTICE = "I'm an automated assistant, and this call is transcribed."
ASK_NAME = "What's your name?"
ASK_ADDRESS = "What's the address of the home?"
ASK_PHONE = "What's the best number to reach you?"
QUALIFIED = "Great, let's set up a visit."
NOT_UNDERSTOOD = "Sorry, I didn't catch that."
NO_MATCHING_SLOT = "I don't have anything then."
SLOT_TAKEN = "Sorry, that time is no longer free."

YES_NO_HINT = "Say yes or no, or press 1 for yes and 2 for no."
AMOUNT_HINT = "A rough number is fine, or use your keypad."
ADDRESS_HINT = "Please start with the house number."
PHONE_HINT = "Please include the area code, or use your keypad."
SLOT_HINT = "Say a day, or press 1 for the first time and 2 for the second."

CALLBACK = "I'll have someone from our team call you back about a visit. Thanks, and goodbye."
NO_SLOT = f"I couldn't find a time that works. {CALLBACK}"
UNQUALIFIED = (
    "Thanks for your answers. It sounds like we may not be the right fit just now, "
    "but we appreciate your call. Goodbye."
)
VOICEMAIL = "Please leave your name, number and a message after the tone, and we'll call you back."


def format_slot(start: datetime, today: date) -> str:
    """Return "tomorrow at 10 AM", or "Monday the 25th at 5:30 PM" from a week ahead."""
    day_count = (start.date() - today).days
    weekday = f"{start:%A}" if day_count < 7 else f"{start:%A} the {format_ordinal(start.day)}"
    day = {0: "today", 1: "tomorrow"}.get(day_count, weekday)
    return f"{day} at {format_time(start)}"


def format_time(start: datetime) -> str:
    return f"{start:%I:%M %p}".removeprefix("0").replace(":00", "")


def format_offer(rep_name: str, starts: Sequence[datetime], today: date) -> str:
    *first_slots, last_slot = (format_slot(start, today) for start in starts)
    return f"{rep_name} can come {', '.join(first_slots)}, or {last_slot}. Which works for you?"


def format_confirmation(rep_name: str, start: datetime, today: date) -> str:
    return f"{rep_name} can be there {format_slot(start, today)}. {CONFIRMATION_QUESTION}"


def format_booking(rep_name: str, start: datetime, today: date) -> str:
    return f"You're booked. {rep_name} will see you {format_slot(start, today)}. Goodbye."
