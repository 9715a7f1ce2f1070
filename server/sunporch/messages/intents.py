"""Classification of a homeowner's inbound message."""

from enum import Enum, auto

from sunporch.messages.channels import Channel
from sunporch.messages.opt_out_requests import is_opt_out_request, normalize_words


class Intent(Enum):
    OPT_OUT = auto()
    OPT_IN = auto()
    HELP = auto()
    REPLY = auto()


SMS_KEYWORD_INTENTS = {"start": Intent.OPT_IN, "unstop": Intent.OPT_IN, "help": Intent.HELP}


def classify_message(body: str, channel: Channel) -> Intent:
    if is_opt_out_request(body, channel):
        return Intent.OPT_OUT
    if channel is Channel.EMAIL:
        return Intent.REPLY
    return SMS_KEYWORD_INTENTS.get(normalize_words(body), Intent.REPLY)
