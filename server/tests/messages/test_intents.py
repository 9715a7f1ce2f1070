import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from sunporch.messages.channels import Channel
from sunporch.messages.intents import Intent, classify_message, extract_email_reply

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


def test_request_to_stop_emailing_opts_out_of_email():
    assert classify_message("Hi Dana,\nPlease stop emailing me.", Channel.EMAIL) is Intent.OPT_OUT


@seed(2)
@given(body=st.text(), channel=st.sampled_from(Channel))
def test_stop_on_its_own_line_opts_out_after_any_text(body, channel):
    assert classify_message(f"{body}.\nPlease stop", channel) is Intent.OPT_OUT


@pytest.mark.parametrize(
    "trailer",
    [
        "> Unsubscribe: https://example.com",
        "On Fri, Jan 8, 2027 at 9:00 AM Dana <dana@example.com> wrote:\nUnsubscribe",
        "On Fri, Jan 8, 2027 at 9:00 AM Dana at Mesa Solar\r\n<dana@example.com> wrote:\r\nHi",
        "-----Original Message-----\nUnsubscribe",
        "________________________________\nFrom: Dana\nUnsubscribe",
        "Sent from my iPhone\n\n> Unsubscribe",
    ],
)
def test_extract_email_reply_drops_quoted_original(trailer):
    assert extract_email_reply(f"Friday works.\n\n{trailer}") == "Friday works."
