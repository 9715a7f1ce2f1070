import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from sunporch.messages.channels import Channel
from sunporch.messages.intents import Intent, classify_message

OPT_OUT_KEYWORDS = ["STOP", "STOPALL", "QUIT", "END", "CANCEL", "REVOKE", "OPT OUT", "UNSUBSCRIBE"]
punctuation = st.text(alphabet=" .,!?\"'*()-\n🛑", max_size=5)


@seed(1)
@given(
    keyword=st.sampled_from(OPT_OUT_KEYWORDS),
    change_case=st.sampled_from([str.upper, str.lower, str.title]),
    prefix=punctuation,
    suffix=punctuation,
)
def test_keyword_opts_out_in_any_case_and_with_punctuation(keyword, change_case, prefix, suffix):
    assert classify_message(prefix + change_case(keyword) + suffix, Channel.SMS) is Intent.OPT_OUT


@pytest.mark.parametrize(
    "body",
    [
        "opt-out",
        "stop all",
        "STOP STOP STOP",
        "Please stop",
        "can you please stop",
        "Stop. We went with another company",
        "not interested stop",
        "stop texting me",
        "Stop calling and texting me!",
        "quit bothering us",
        "please stop sending me these",
        "Stop with the texts",
        "Don’t text me again",
        "do not contact me",
        "Do not contact",
        "stop sending texts to my phone",
        "Do not call or text this number",
        "dont send me any more messages",
        "I don't want these texts",
        "I no longer wish to be contacted",
        "no more texts please",
        "Take me off your list",
        "remove me",
        "Remove my number from your marketing list",
        "lose my number",
        "leave me alone",
        "cancel please",
        "I told you to stop",
        "I'm not interested please stop",
        "If you don't stop texting me I'll report it",
        "enough with the damn texts",
        "get me off this list",
        "I'd like to opt out",
        "how do I unsubscribe",
        "Sorry, wrong number",
        "How do I stop these?",
        "Stopppp",
        "unsub",
        "Stop2end",
        "I already told you to stop",
        "you need to stop",
        "How many times do I have to say stop",
        "These texts need to stop",
        "How do I make these texts stop",
        "make it stop",
        "Cease and desist",
        "Go away",
        "leave us the hell alone",
        "Put me on your do not call list",
        "How do I get off this list?",
        "Please take her number off your list.",
        "Can I be removed from these texts",
        "not interested remove me",
        "I'm blocking this number",
        "please refrain from contacting me",
        "We decided against solar. Please stop following up.",
        "Stop texting my mom she is 90",
        "I'd rather not get texts",
        "No thanks, and no need to text again",
        "I never gave you permission to text me",
        "Opt out please and thank you",
    ],
)
def test_plain_request_opts_out(body):
    assert classify_message(body, Channel.SMS) is Intent.OPT_OUT


@pytest.mark.parametrize(
    "body",
    [
        "Can you stop by at 5?",
        "Stop by tomorrow",
        "I need to cancel my appointment",
        "Cancel, I'm sick today. Friday?",
        "End of the month works",
        "When can you start?",
        "Start now please",
        "Can you help me read my bill?",
        "Don't stop texting me, I'm just slow",
        "Don't text me before 9",
        "Don't email me, text is better",
        "Don't call, text me",
        "Why do you never text me back",
        "Can I opt out of the battery?",
        "Take me off Tuesday and put me on Friday",
        "I want to stop paying so much",
        "I'd love to stop sending money to APS",
        "Don't contact my HOA yet",
        "Don't bother coming, it's raining. Friday?",
        "Don't lose my number!",
        "I don't want to unsubscribe",
        "Did you lose my number? Haven't heard back",
        "Why did you stop texting me?",
        "Your texts don't bother me",
        "Don't text me the quote, email it",
        "Don't text me on Sundays",
        "Don't send anything to the HOA yet",
        "Can you remove my email and use my wife's",
        "These rate hikes have to stop",
        "The inverter keeps beeping, how do I make it stop?",
        "We go away next week",
        "No need to text back",
        "Take the garage off the list",
        "What do I get from the system each month",
        "Got your text to stop by",
        "I don't want you to stop",
        "Let me know when you can stop",
        "Yes",
        "👍",
        "",
    ],
)
def test_ordinary_text_is_a_reply(body):
    assert classify_message(body, Channel.SMS) is Intent.REPLY


@pytest.mark.parametrize(
    ("body", "expected_intent"),
    [("START", Intent.OPT_IN), ("unstop.", Intent.OPT_IN), ("Help?", Intent.HELP)],
)
def test_classify_message_recognizes_other_keywords(body, expected_intent):
    assert classify_message(body, Channel.SMS) is expected_intent


@pytest.mark.parametrize("reaction", ["Liked", "Removed a like from", "Reacted 👍 to", "👍 to"])
def test_reaction_that_quotes_the_opt_out_notice_is_a_reply(reaction):
    body = f"{reaction} “Hi Elena\nMesa Solar: Reply STOP to opt out.”"

    assert classify_message(body, Channel.SMS) is Intent.REPLY


def test_sms_keyword_in_an_email_is_a_reply():
    assert classify_message("Start", Channel.EMAIL) is Intent.REPLY


def test_request_to_stop_emailing_opts_out_of_email():
    assert classify_message("Hi Dana,\nPlease stop emailing me.", Channel.EMAIL) is Intent.OPT_OUT


@seed(2)
@given(body=st.text(), channel=st.sampled_from(Channel))
def test_stop_on_its_own_line_opts_out_after_any_text(body, channel):
    assert classify_message(f"{body}.\nPlease stop", channel) is Intent.OPT_OUT
