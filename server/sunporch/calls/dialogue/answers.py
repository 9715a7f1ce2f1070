"""Reads the reply to a qualifying question and checks it against the question's condition."""

from sunporch.calls.dialogue.state import Answer
from sunporch.calls.qualify_rule import Condition
from sunporch.calls.understanding.amounts import Bound, parse_amount
from sunporch.calls.understanding.text import normalize_utterance
from sunporch.calls.understanding.topics import OWNERSHIP, SUN, Topic, find_topic, is_money_question
from sunporch.calls.understanding.yes_no import parse_yes_no

_LABELS: dict[tuple[Topic | None, bool], str] = {
    (OWNERSHIP, True): "Owns home",
    (OWNERSHIP, False): "Doesn’t own home",
    (SUN, True): "Sunny roof",
    (SUN, False): "Shaded roof",
}
_BOUND_PREFIXES = {Bound.BELOW: "under ", Bound.EXACT: "", Bound.ABOVE: "over "}


def read_answer(utterance: str, question: str, condition: Condition | None) -> Answer | None:
    """Return None if the reply is unclear. Without a condition, any words are an answer."""
    if condition is None:
        return Answer(question=question, text=utterance) if normalize_utterance(utterance) else None
    if condition.is_numeric:
        return _read_amount(utterance, question, condition)
    return _read_yes_no(utterance, question, condition)


def _read_yes_no(utterance: str, question: str, condition: Condition) -> Answer | None:
    is_yes = parse_yes_no(utterance, question)
    if is_yes is None:
        return None
    return Answer(
        question=question,
        text="Yes" if is_yes else "No",
        label=_LABELS.get((find_topic(question), is_yes)),
        passed=condition.accepts_answer(is_yes),
    )


def _read_amount(utterance: str, question: str, condition: Condition) -> Answer | None:
    amount = parse_amount(utterance, question)
    if amount is None:
        return None
    currency_symbol = "$" if is_money_question(question) else ""
    number = f"{amount.value:,.2f}".removesuffix(".00")
    text = f"{_BOUND_PREFIXES[amount.bound]}{currency_symbol}{number}"
    return Answer(
        question=question,
        text=text.capitalize(),
        label=f"Bill {text}" if "bill" in question.lower() else None,
        passed=condition.accepts_answer(amount),
    )
