"""The steps that ask for the caller's name, address and callback number."""

from collections.abc import Callable
from dataclasses import dataclass

from sunporch.calls.dialogue import phrases
from sunporch.calls.dialogue.state import Caller, Step
from sunporch.calls.understanding.addresses import parse_spoken_address
from sunporch.calls.understanding.names import parse_name
from sunporch.calls.understanding.phones import parse_phone


@dataclass(frozen=True)
class DetailStep:
    prompt: str
    parse_detail: Callable[[str], str | None]
    hint: str = ""


# Each step's value names the attribute of Caller that it fills.
DETAIL_STEPS = {
    Step.NAME: DetailStep(phrases.ASK_NAME, parse_name),
    Step.ADDRESS: DetailStep(phrases.ASK_ADDRESS, parse_spoken_address, phrases.ADDRESS_HINT),
    Step.PHONE: DetailStep(phrases.ASK_PHONE, parse_phone, phrases.PHONE_HINT),
}


def add_unprompted_detail(caller: Caller, utterance: str) -> None:
    """Store a number or an address that `utterance` gives before the agent asks for it."""
    # The digits of a phone number would also parse as a house number.
    if phone := parse_phone(utterance):
        caller.phone = caller.phone or phone
    elif address := parse_spoken_address(utterance):
        caller.address = caller.address or address
