"""Rule-based classification of a homeowner's inbound message. English only."""

import re
import unicodedata
from enum import Enum, auto

from sunporch.messages.channels import Channel


class Intent(Enum):
    OPT_OUT = auto()
    OPT_IN = auto()
    HELP = auto()
    REPLY = auto()


FILLER_WORDS = re.compile(
    r"\b(?:please|pls|plz|just|now|thanks|thank you|thx|sorry|damn|freaking|fucking)\b"
)
NEGATED_VERB = re.compile(
    r"(?<!if you )\b(?:dont|do not) (?:want to )?(?:stop|remove|take|lose|forget|unsubscribe|opt)\b"
)
CLAUSE_SEPARATOR = re.compile(r"[.,;:!?\n–—]| - ")

# These keywords count only as the whole message: "Cancel, I'm sick" is about an appointment.
OPT_OUT_KEYWORDS = re.compile(r"(?:stop|quit|end|cancel|revoke|optout|unsubscribe)+(?:all)?")
KEYWORD_INTENTS = {"start": Intent.OPT_IN, "unstop": Intent.OPT_IN, "help": Intent.HELP}

OPT_OUT_CLAUSE = re.compile(
    r"(?:(?:i said|i \w+ you to|no|ok|(?:im |were )?not interested|(?:can|could|will|would) you) )?"
    r"stop(?: ?all| it| this)?"
    r"|opt ?out|remove(?: me| us)?|(?:(?:you have|you got|this is) the )?wrong number"
)

# First line of the quoted original, as Gmail, Apple Mail and Outlook write it.
QUOTED_EMAIL_START = re.compile(
    r"^(?:>|On [^\n]{1,200}(?:\n[^\n]{0,200})?wrote:|-{2,10} ?Original Message|_{10}|From: )",
    re.MULTILINE,
)
EMAIL_SIGNATURE_START = re.compile(r"^(?:-- ?$|Sent from my )", re.MULTILINE)


def compile_opt_out_request(channel_word: str) -> re.Pattern[str]:
    """Match a plain request to stop, where `channel_word` is the channel's verb and noun."""
    verb = rf"(?:{channel_word}|message|msg|contact|bother|spam|write to|reach out to)"
    gerund = (
        rf"(?:(?:{channel_word}|messag|contact|bother|bugg|spamm|harass|send|writ)ing|reaching out)"
    )
    noun = rf"(?:{channel_word}|message|msg|communication|contact|spam)s?"
    determiners = r"(?:(?:with|all|any|of|the|these|those|this|your|more|further|future) ){0,3}"
    other_verb = r"(?:\w+ (?:me |us )?(?:or |and )|call(?:ing)? )?"
    recipient = r"(?:me|us|(?:my|our|this) (?:phone number|number|phone|name|email|address|info))"
    time_limit = r"(?:before|after|until|till|during|while|when|at work|so|today|tonight)"
    # Excludes "don't contact my HOA", "stop sending money to APS" and "don't text me before 9".
    target = (
        rf"(?:$| (?:{recipient}|{determiners}{noun}|these|those|them|this|again|any ?more)\b"
        rf"(?! {time_limit}\b))"
    )
    requests = [
        rf"(?:stop|quit|cease) {other_verb}{gerund}{target}",
        rf"(?:stop|quit|cease|end|cancel|discontinue) {determiners}{noun}",
        rf"(?<!you )(?<!i )(?:dont|do not|never) (?:ever )?{other_verb}{verb}{target}",
        rf"(?:dont|do not|never) send (?:me |us )?(?:{determiners}{noun}|anything|any ?more)",
        rf"(?:dont|do not|no longer) (?:want|wish) (?:to (?:get|receive) )?{determiners}{noun}",
        rf"(?:dont|do not|no longer) (?:want|wish) (?:you to {verb}|you {gerund})",
        rf"(?:dont|do not|no longer) (?:want|wish) to be (?:{channel_word}|contact|messag)ed",
        r"(?:dont|do not|no longer) (?:want|wish) to hear from you",
        rf"no (?:more|further) (?:{noun}|{gerund})",
        rf"enough {determiners}{noun}",
        rf"(?:take|get|remove|delete) {recipient} (?:off|from) (?:\w+ ){{0,3}}(?:lists?|database)",
        r"(?:take|remove) (?:me|us) (?:off|from)(?: this)?$",
        r"(?:remove|delete|lose|forget) (?:my|our|this) (?:phone )?(?:number|info)",
        r"leave (?:me|us) alone",
        r"(?:unsubscribe|opt (?:me|us) out)",
        rf"(?:to opt|opting) out(?:$| of {determiners}{noun})",
        r"(?:revoke|withdraw) (?:my )?consent",
    ]
    return re.compile(rf"\b(?:{'|'.join(requests)})\b")


# "Don't email me, text is better", sent as a text, must not opt out of texts.
OPT_OUT_REQUESTS = {
    Channel.SMS: compile_opt_out_request("text|txt"),
    Channel.EMAIL: compile_opt_out_request("email|e mail|mail"),
}


def normalize_words(text: str) -> str:
    """Return the lowercase words of `text`, without punctuation, separated by single spaces."""
    folded_text = re.sub(r"['’]", "", unicodedata.normalize("NFKC", text).casefold())
    return " ".join(re.findall(r"[^\W_]+", folded_text))


def is_opt_out_clause(clause: str, channel: Channel) -> bool:
    # "Don't lose my number" becomes "negated my number", which matches no request.
    words = NEGATED_VERB.sub("negated", normalize_words(clause))
    return bool(OPT_OUT_CLAUSE.fullmatch(words) or OPT_OUT_REQUESTS[channel].search(words))


def is_opt_out(body: str, channel: Channel) -> bool:
    text = FILLER_WORDS.sub("", body.casefold())
    if OPT_OUT_KEYWORDS.fullmatch(normalize_words(text).replace(" ", "")):
        return True
    return any(is_opt_out_clause(clause, channel) for clause in CLAUSE_SEPARATOR.split(text))


def classify_message(body: str, channel: Channel) -> Intent:
    if is_opt_out(body, channel):
        return Intent.OPT_OUT
    return KEYWORD_INTENTS.get(normalize_words(body), Intent.REPLY)


def extract_email_reply(body: str) -> str:
    """Drop the signature and the quoted original, whose footer contains "Unsubscribe"."""
    reply = QUOTED_EMAIL_START.split(body.replace("\r\n", "\n"), maxsplit=1)[0]
    return EMAIL_SIGNATURE_START.split(reply, maxsplit=1)[0].strip()
