import re
from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from benchmarks.understanding import (
    AMOUNT_QUESTION,
    CONFIRMATION_QUESTION,
    OFFERED_SLOTS,
    TODAY,
    Utterance,
    Verdict,
    parse_utterance,
    score_utterance,
)
from sunporch.calls.configuration import DEFAULT_QUESTIONS
from sunporch.calls.dialogue.phrases import format_slot
from sunporch.calls.understanding.amounts import Amount, parse_amount
from sunporch.calls.understanding.confirmation import parse_confirmation
from sunporch.calls.understanding.slot_choice import parse_slot_choice
from tests.calls.understanding.utterances import UTTERANCES

SEED = 5
WORDS = sorted({word for utterance in UTTERANCES for word in utterance.text.split()})

texts = st.lists(
    st.sampled_from(WORDS) | st.integers().map(str) | st.text(max_size=6), max_size=10
).map(" ".join)
# Half hours from 08:00 to 19:30 within a week, so that a weekday names one date.
slots = st.builds(
    lambda day_count, half_hour_count: (
        datetime(2027, 1, 12, 8, tzinfo=UTC)
        + timedelta(days=day_count, minutes=30 * half_hour_count)
    ),
    st.integers(0, 6),
    st.integers(0, 23),
)
offers = st.lists(slots, min_size=2, max_size=3, unique=True).map(sorted)
rejections = st.sampled_from(["not {}", "I can't do {}", "{} doesn't work", "anything but {}"])


@seed(SEED)
@settings(max_examples=1000, deadline=None)
@given(
    st.sampled_from(["yes_no", "amount", "name", "address", "phone", "slot"]),
    texts,
    st.sampled_from([*DEFAULT_QUESTIONS, CONFIRMATION_QUESTION]),
)
def test_any_text_gives_a_value_that_fits_a_lead(utterance_type, text, question):
    label = parse_utterance(Utterance(utterance_type, text, None, question))

    assert len(str(label)) <= 120


@seed(SEED)
@given(st.integers(10, 99_999), st.sampled_from(["{}", "${:,}", "about {:,} dollars a month"]))
def test_written_amount_is_read_exactly(value, template):
    assert parse_amount(template.format(value), AMOUNT_QUESTION) == Amount(value)


@seed(SEED)
@given(offers, st.data())
def test_repeating_an_offered_slot_selects_it(offer, data):
    slot = data.draw(st.sampled_from(offer))

    assert parse_slot_choice(format_slot(slot, TODAY), offer, TODAY) == slot


@seed(SEED)
@given(offers, rejections, st.data())
def test_rejecting_a_slot_selects_none(offer, template, data):
    utterance = template.format(format_slot(data.draw(st.sampled_from(offer)), TODAY))

    assert parse_slot_choice(utterance, offer, TODAY) not in offer


@seed(SEED)
@given(slots.filter(lambda slot: slot != OFFERED_SLOTS[0]))
def test_yes_with_another_time_does_not_confirm(other_slot):
    utterance = f"Yes, {format_slot(other_slot, TODAY)}"

    assert parse_confirmation(utterance, OFFERED_SLOTS[0], TODAY) is not True


@pytest.mark.parametrize("template", ["{}", "um well {}"])
def test_dropping_punctuation_never_reverses_an_answer(template):
    variants = [
        replace(utterance, text=template.format(re.sub(r"[.,?!]", "", utterance.text)))
        for utterance in UTTERANCES
        if utterance.type in ("yes_no", "slot") and not utterance.text.isdecimal()
    ]

    assert [item.text for item in variants if score_utterance(item) is Verdict.WRONG] == []
