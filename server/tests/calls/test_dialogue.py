import pytest

from sunporch.calls.configuration import DEFAULT_QUESTIONS
from sunporch.calls.dialogue import phrases
from sunporch.calls.dialogue.state import Caller, EndReason, Speaker, Step
from tests.calls.dialogue_runner import PRE_OFFER_ANSWERS, FakeDirectory, run_dialogue
from tests.factories.calls import CALLER_DETAILS, QUALIFYING_ANSWERS


def test_agent_speaks_in_the_documented_order():
    state = run_dialogue(*PRE_OFFER_ANSWERS, "Tomorrow's good.", "Yes.")

    assert [turn.text for turn in state.turns if turn.speaker == Speaker.AGENT] == [
        "Thanks for calling. I'm an automated assistant, and this call is transcribed. "
        "Do you own your home?",
        "About how much is your monthly power bill?",
        "Does your roof get good sun?",
        "Great, let's set up a visit. What's your name?",
        "Thanks. What's the address of the home?",
        "Thanks. Dana can come tomorrow at 10 AM, Thursday at 2 PM, or Friday at 5:30 PM. "
        "Which works for you?",
        "Dana can be there tomorrow at 10 AM. Shall I book it?",
        "You're booked. Dana will see you tomorrow at 10 AM. Goodbye.",
    ]


@pytest.mark.parametrize(
    "answers", [("We rent", "200", "Yes"), ("Yes", "Sixty", "Yes"), ("Yes", "200", "Not really")]
)
def test_one_failed_condition_disqualifies(answers):
    assert run_dialogue(*answers).end_reason == EndReason.UNQUALIFIED


def test_question_without_a_condition_keeps_the_answer_as_spoken():
    state = run_dialogue("A neighbor.", questions=["How did you hear of us?"], qualify_rule="")

    assert (state.answers[0].text, state.step) == ("A neighbor.", Step.NAME)


@pytest.mark.parametrize("answer_count", range(len(PRE_OFFER_ANSWERS) + 2))
@pytest.mark.parametrize(("silence_count", "expected"), [(2, None), (3, EndReason.VOICEMAIL)])
def test_every_step_is_asked_again_twice_before_voicemail(answer_count, silence_count, expected):
    answers = (*PRE_OFFER_ANSWERS, "The first one")[:answer_count]

    assert run_dialogue(*answers, *[""] * silence_count).end_reason == expected


def test_retry_count_restarts_at_each_step():
    assert run_dialogue("", "", "Yes", "", "").end_reason is None


@pytest.mark.parametrize(
    ("utterance", "expected_preface"),
    [
        ("Can you repeat that?", ""),
        ("Hello?", ""),
        ("", phrases.NOT_HEARD),
        ("Purple", phrases.NOT_UNDERSTOOD),
        ("Are you a real person?", phrases.IDENTITY),
        ("Hang on a second", phrases.HOLD_ACKNOWLEDGED),
        ("How much does it cost?", phrases.QUESTION_DEFERRED),
    ],
)
def test_repeated_prompt_has_a_preface_that_fits_the_utterance(utterance, expected_preface):
    preface, _ = run_dialogue(utterance).turns[-1].text.split(DEFAULT_QUESTIONS[0])

    assert preface.strip() == expected_preface


@pytest.mark.parametrize(("greeting", "expected"), [("Welcome", "Welcome."), ("Hi!", "Hi!")])
def test_greeting_ends_with_punctuation(greeting, expected):
    assert phrases.format_greeting(greeting) == f"{expected} {phrases.NOTICE}"


def test_keypad_entries_may_end_with_the_pound_key():
    state = run_dialogue("1#", "180#", "1#", *CALLER_DETAILS, "2#", "1#")

    assert state.end_reason == EndReason.BOOKED


@pytest.mark.parametrize(
    ("utterances", "expected"),
    [
        (["Yes, and the bill is about 250"], ["Yes", "$250"]),
        (["We do, the bill's 250 and we get lots of sun"], ["Yes", "$250", "Yes"]),
        (["Yes, for 25 years"], ["Yes"]),
        (["Yes, since 2015, and the bill is huge"], ["Yes"]),
        (["Yes", "Yeah, about 200"], ["Yes", "$200"]),
    ],
)
def test_only_an_explicit_statement_answers_the_next_question(utterances, expected):
    assert [answer.text for answer in run_dialogue(*utterances).answers] == expected


@pytest.mark.parametrize(
    ("utterances", "expected"),
    [
        (["Yes", "Actually, we rent"], "No"),
        (["No", "Sorry, I meant yes, we own it"], "Yes"),
        (["Yes", "My tenants pay it"], "Yes"),
    ],
)
def test_only_a_correction_replaces_an_earlier_answer(utterances, expected):
    assert run_dialogue(*utterances).answers[0].text == expected


@pytest.mark.parametrize(
    "utterance",
    [
        "Yes, I wasn't interested before",
        "Yes, my husband's not interested but I am",
        "Yes, I'm not interested in a battery",
    ],
)
def test_past_or_partial_disinterest_does_not_end_the_call(utterance):
    assert run_dialogue(utterance).end_reason is None


def test_disinterest_answers_a_question_about_interest():
    questions = ["Are you interested in a battery?"]

    assert run_dialogue("Not interested", questions=questions, qualify_rule="").step == Step.NAME


def test_correction_after_the_offer_disqualifies():
    assert run_dialogue(*PRE_OFFER_ANSWERS, "Wait, we rent").end_reason == EndReason.UNQUALIFIED


@pytest.mark.parametrize(
    ("utterance", "expected"),
    [
        ("I'm Ann Lee and I live at 12 Oak Street", {"address": "12 Oak Street"}),
        ("Ann Lee, 602 555 0177", {"phone": "+16025550177"}),
    ],
)
def test_detail_given_with_the_name_is_stored(utterance, expected):
    state = run_dialogue(*QUALIFYING_ANSWERS, utterance, caller=Caller())

    assert state.caller == Caller(name="Ann Lee", **expected)


@pytest.mark.parametrize("answer_count", range(len(PRE_OFFER_ANSWERS) + 2))
@pytest.mark.parametrize(
    ("utterance", "expected"),
    [
        ("Sorry, wrong number", EndReason.CALLER_DECLINED),
        ("I'm not interested", EndReason.CALLER_DECLINED),
        ("I'll call you back", EndReason.CALLER_HUNG_UP),
        ("Goodbye", EndReason.CALLER_HUNG_UP),
    ],
)
def test_caller_can_end_the_call_at_every_step(answer_count, utterance, expected):
    answers = (*PRE_OFFER_ANSWERS, "The first one")[:answer_count]

    assert run_dialogue(*answers, utterance).end_reason == expected


@pytest.mark.parametrize("answer_count", range(len(PRE_OFFER_ANSWERS) + 1))
def test_person_request_goes_to_voicemail(answer_count):
    state = run_dialogue(*PRE_OFFER_ANSWERS[:answer_count], "Can I talk to a real person?")

    assert state.end_reason == EndReason.VOICEMAIL


@pytest.mark.parametrize(
    ("stored_details", "expected"),
    [
        ({Step.NAME}, Step.ADDRESS),
        ({Step.ADDRESS}, Step.NAME),
        ({Step.NAME, Step.ADDRESS}, Step.SLOT),
    ],
)
def test_stored_details_are_not_asked_for(stored_details, expected):
    assert (
        run_dialogue(*QUALIFYING_ANSWERS, directory=FakeDirectory(stored_details)).step == expected
    )


def test_withheld_number_is_asked_for():
    assert run_dialogue(*PRE_OFFER_ANSWERS, caller=Caller()).step == Step.PHONE
