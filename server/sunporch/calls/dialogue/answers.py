"""Reads the reply to a qualifying question and checks it against the question's condition."""

import re

from sunporch.calls.dialogue.state import Answer
from sunporch.calls.qualify_rule import Condition
from sunporch.calls.understanding.amounts import Bound, parse_amount
from sunporch.calls.understanding.negation import find_lexicon_polarities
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
_BILL_STATEMENT = re.compile(r"(?<!gas )(?<!water )\bbill(?:'s|s? (?:is|are|runs?|averages?))\b.*")


def read_answer(utterance: str, question: str, condition: Condition | None) -> Answer | None:
    """Return None if the reply is unclear. Without a condition, any words are an answer."""
    if condition is None:
        return Answer(question=question, text=utterance) if normalize_utterance(utterance) else None
    if condition.is_numeric:
        return _read_amount(utterance, question, condition)
    return _read_yes_no(utterance, question, condition)


def find_unprompted_answer(
    utterance: str, question: str, condition: Condition | None
) -> Answer | None:
    """Return the answer to `question` if a reply to another prompt states it explicitly."""
    if condition is None:
        return None
    text = normalize_utterance(utterance)
    if condition.is_numeric:
        match = _BILL_STATEMENT.search(text) if _is_bill_question(question) else None
        return _read_amount(match[0], question, condition) if match else None
    topic = find_topic(question)
    polarities = find_lexicon_polarities(text, topic.statements) if topic else set()
    is_stated = polarities == {parse_yes_no(utterance, question)}
    return _read_yes_no(utterance, question, condition) if is_stated else None


def _is_bill_question(question: str) -> bool:
    return "bill" in question.lower()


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
        label=f"Bill {text}" if _is_bill_question(question) else None,
        passed=condition.accepts_answer(amount),
    )
