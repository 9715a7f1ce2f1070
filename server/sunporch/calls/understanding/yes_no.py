"""Yes-or-no answers.

Evidence is read in order of strength: yes, no and direct statements, then hints, then short
replies such as "it does". The strongest evidence present decides, and only if all of it agrees.
"""

import re

from sunporch.calls.understanding.corrections import split_corrections
from sunporch.calls.understanding.negation import NEGATION, find_lexicon_polarities
from sunporch.calls.understanding.text import (
    DEFERRAL,
    OPENING_FILLER,
    PRAISE,
    UNCERTAINTY,
    compile_phrases,
    normalize_utterance,
)
from sunporch.calls.understanding.topics import find_topic
from sunporch.calls.understanding.vocabulary import COMMON_WORDS

KEYPAD_ANSWERS = {"1": True, "one": True, "2": False, "two": False}

# "Yeah, no" opens both a yes and a no. It means no only if nothing after it decides.
_MIXED_OPENER = re.compile(
    r"^yeah,? (?:well,? )?(?:no|nah)"
    r"(?=,|$| (?:we|i|it|not|that|there|my|sorry|thanks|for sure|\w+ly)\b)"
)
# The "yes" with which a caller opens a call answers nothing.
_GREETING = re.compile(
    r"^(?:(?:hi|hello),? )?(?:yes|yeah),? (?=hi\b|hello\b|i (?:am|was) (?:just )?calling)"
)
# After an answer, a question about its relevance or doubt about a detail leaves it valid.
_FOLLOW_UP = re.compile(
    r"(?<!why),? (?:why(?: do.*)?|(?:does|would|will|is) that (?:matter|(?:be )?a problem)"
    rf"|i (?:do|am|can) (?:{UNCERTAINTY.pattern})"
    r" (?:(?:for )?how (?:long|many)|which|if that)\b.*)$"
)
_CLAUSE_BOUNDARY = compile_phrases(
    r"(?<!thing )but|although|though|except|other than|apart from|unless|because",
    r"good (?:morning|afternoon|evening|grief|lord)(?! sun)|you know(?! it$)|no offense",
)
_NON_ANSWER = compile_phrases(
    UNCERTAINTY.pattern,
    DEFERRAL.pattern,
    r"depends|yes and no(?! mortgage| shade| trees)|half and half|50 50|fifty fifty|so so",
    r"what (?:do you mean|counts)|what$|^why (?!not)\w+|not comfortable|your concern",
    r"(?:rather|prefer|want) not (?:to )?(?:say|answer)|your business",
    r"(?:does|would|will) (?:that|it) (?:count|matter)|not (?:hear|catch|understand|get that)",
    r"(?:never|not) (?:really )?(?:looked|checked|noticed|thought|been up|paid (?:\w+ )?attention)",
    r"^(?:do|does|is|am|are|can|will|would|should) (?:i|we|you|it|my|this|that|there|an?|\w+ing)",
    r"^(?:what|who|how|which|where|when(?! it)|define)",
    r"not (?:want to )?(?:say|answer)\w*(?: that)?$",
)
_HEDGE = compile_phrases(
    r"maybe|perhaps|possibly|might|could be|wish",
    r"nearly bought|theirs|an hour|minutes|hope (?!so)\w+",
    r"sometimes|somewhat|partly|partially|half|if(?! you ask| that is what| that counts)",
    r"(?:kind|sort) of(?=,|$)|(?:parts?|some) of (?:it|the)|one side",
)
_AFFIRMING_IDIOM = compile_phrases(
    r"no (?:problems?|doubt|worries|question|complaints|issues?|objections?|conflicts?)",
    r"no (?:shortage|lack|reason not to|sweat|kidding|changes|trouble)",
    r"you could say (?:that|so)|without a doubt|not (?:too |half )?bad|do not mind",
    r"(?:do not see )?why not|(?:can|could) not (?:wait|complain|hurt)",
    r"(?:no|nah),? (?:yeah|yes)|last (?:time )?i checked",
    r"guilty|not (?:see )?a problem|could not be better|you would not believe|you know it$",
)
_DENYING_IDIOM = compile_phrases(
    r"^yeah,? (?:i|we|it|that|let us)(?: do| does| is| can| will)? not"
    r"(?=$| (?:going to )?work| make)",
    # The lookahead tells the reply "not really, lots of shade" from "not really sunny".
    r"^(?:yeah,? |no,? )*(?:(?:hardly|barely)(?: any| ever| at all)?"
    r"|not (?:really|exactly|currently|anymore|yet|me|quite|at all|right now"
    r"|(?:so |very |too )?much|a (?:whole )?(?:lot|ton)|great|good|enough|particularly))"
    r"(?=,|$| (?:i|we|it|there|my|the|our|rent\w*|leas\w*|big|pretty|lots|too|mostly|just)\b)",
    r"(?:absolutely|definitely|certainly|of course|probably|afraid|guess|sure) not(?=,|$)",
    r"(?:yeah,? )?(?:i )?(?:do|would) not (?:really )?(?:think|believe|say) so",
    r"(?:love|like|could|if i) (?:to )?(?:say|said) yes|not a chance(?! of)|would not say that$",
    r"can not say (?:that )?(?:i|we|it) \w+|no good|less than|next to no\w*|not in the \w+st",
    r"doubt (?:it|that)|far from it|(?:yeah,? )?(?:i|we|sure) wish(?=,|$)",
    r"(?:no|nah|nope),? (?:i am|we are) (?:good|fine|okay|all set)",
)
_YES_WORD = compile_phrases(
    r"yes+|yeah?|yah?|yeh|yep|yup|yessir|yessiree|aye|s[ií]|affirmative|indeed|you bet(?:cha)?",
    r"^(?:sure|absolutely|definitely|certainly|of course|correct)(?!,? (?:\w+ )?not)"
    r"(?=,|$| (?:i|we|it|that|thing|do|does|am|are|enough|please|thanks?|why)\b)",
    r"^(?:i|we|it) (?:sure |would )?(?:do|does|should|(?:think|say|believe) so)"
    r"(?=,| (?:and|me|my|we|i|it|there|the|since|now|for|with)\b)",
)
# In "no trees" the word negates a noun. In "no trees everywhere" it is the answer.
_NEGATED_NOUN = (
    r" (?:(?:real|big|tall|direct|major|other) )?"
    r"(?:shade|shading|shadows?|trees?|obstructions?"
    r"|buildings?|sun\w*|light|mortgage|landlord|renters)\b"
    r"(?! (?:everywhere|all over|covers?|blocks?|shade|are|owns|does|most|all day)\b)"
)
_NO_WORD = compile_phrases(
    rf"(?<!am )(?<!have )(?<!not say )no+(?!{_NEGATED_NOUN}| longer| one)",
    r"nope|nah|naw|negative|negatory|wrong(?! number)|incorrect",
)
_WORD_AFTER_NO = r"\w+ly|do|will|way|lots|trees|renting|leasing"
# Before an unfamiliar word, "no" may be a determiner and not the answer: "no sweat".
_AMBIGUOUS_NO = re.compile(
    rf"no(?!{_NEGATED_NOUN}) (?!(?:{'|'.join(sorted(COMMON_WORDS))}|{_WORD_AFTER_NO})\b)"
)
_AUXILIARY = r"(?:do|does|am|are|is|have|has|should|will|would|can)"
_REPLY_START = (
    rf"(?:^|,) ?(?:(?:i|we|you|it|that|me|my|and|wife|husband|both|{_AUXILIARY}|be|gets?"
    r"|sounds|think|believe|guess|proud|happy|glad|to"
    r"|say|all(?= good)|pretty(?: much)?|very|almost|just|oh|well|sorry|sure"
    r"|please|afraid|for|rather(?: you did)?|better|let us|\w+ly) )*"
)
_DISPRAISE = (
    r"terrible|poor(?:ly)?|bad|awful|lousy|doubtful|used to|someday|only (?:for )?a (?:little|bit)"
)
_SHORT_DENIAL = re.compile(rf"{_REPLY_START}(?:{NEGATION}|{_DISPRAISE})\b[^,]*")
_SHORT_AGREEMENT = re.compile(
    rf"{_REPLY_START}(?:{PRAISE}|sure(?! is)|absolutely|definitely|certainly|of course|totally"
    r"|exactly|correct|true|naturally|obviously"
    r"|(?:all )?right(?! now)|alright|ok|okay|decent|pretty well"
    r"|roger|bingo|you got it|big time|seems (?:to|like it)"
    r"|(?:more|better) than|as far as i know"
    r"|(?:think|believe|guess|suppose|say|reckon|hope|assume|imagine|afraid) so"
    r"|(?:guess|suppose|probably|mostly|very)$"
    r"|much|for the most part|plenty|tons?|lots|a (?:whole )?(?:lot|ton)|loads|always"
    r"|all (?:day|afternoon|year|the time)|most (?:of the (?:day|time|year)|days|definitely)"
    r"|(?:100|(?:a|one) hundred) percent|too much|(?:more than )?enough|like crazy|and then some"
    r"|a (?:good|decent|fair) (?:amount|bit)|fair share|quite a (?:bit|lot)"
    rf"|(?<=\w ){_AUXILIARY}(?: \w+ly)?(?=,|$| (?:now|since|for)\b))\b"
)
_SHORT_PRAISE = re.compile(rf"{_REPLY_START}(?:{PRAISE}|plenty(?! of))\b")
_COMPLETE_AGREEMENT = re.compile(
    rf"{_SHORT_AGREEMENT.pattern}"
    r"(?=,| (?:i|we|it|there|the|my|our|until|now|since|got|even|despite)\b)"
)
_FINAL_DENIAL = re.compile(
    rf"\b(?:i|we|it|roof) (?:\w+ly )?{_AUXILIARY} not$|\bnot (?:really|here)$"
)
_FINAL_AGREEMENT = re.compile(
    r"(?:^|,)(?![^,]*\b(?:not|doubt)\b)[^,]*\b(?:(?:i|we) do|it does|gets (?:plenty|lots|tons))$"
)
_REASON = re.compile(r"(?:(?<=not )|(?<=not much ))(?:on|with|since|in this|at th\w+)\b.*")
_DENIAL_WORDS = compile_phrases(
    rf"{NEGATION}|{_AUXILIARY}|{PRAISE}|{_DISPRAISE}|i|we|it|that|this|me|my|us|you|the|an?|of",
    r"\w+ly|at|all|so|too|as|very|pretty|almost|just|much|lot|whole|ton|any|enough|best|greatest",
    r"yet|anymore|now|right|moment|time|day|then|one|quite|ever|please|sorry|afraid|thanks?|sir",
    r"did|works|gets?|say|think|believe|suppose|like|want|need|rather|better|let",
    r"going|to|work|make|sounds?|be|ready|okay|with",
    r"interested|for|oh|well|sure|ma'am|here|there|up|either|after",
)


def parse_yes_no(utterance: str, question: str = "") -> bool | None:
    """Return the answer to a yes-or-no question."""
    text = normalize_utterance(_remove_repeated_question(utterance, question))
    if text in KEYPAD_ANSWERS:
        return KEYPAD_ANSWERS[text]
    text = _FOLLOW_UP.sub("", _GREETING.sub("", OPENING_FILLER.sub("", text)))
    corrected_text = _MIXED_OPENER.sub("", split_corrections(text)[-1]).strip(" ,")
    if _NON_ANSWER.search(corrected_text):
        return None
    if _AMBIGUOUS_NO.match(corrected_text) and not _AFFIRMING_IDIOM.search(text):
        is_supported = _find_polarities(corrected_text.removeprefix("no "), question) == {False}
        return False if is_supported else None
    polarities = _find_polarities(corrected_text, question) or _find_polarities(
        _MIXED_OPENER.sub("no", text), question
    )
    return polarities.pop() if len(polarities) == 1 else None


def _remove_repeated_question(utterance: str, question: str) -> str:
    """In "Good sun? Hardly." the first sentence only repeats words of `question`."""
    opening_text, _, reply = utterance.partition("?")
    is_repetition = reply.strip() and _split_words(opening_text) <= _split_words(question)
    return reply if is_repetition else utterance


def _split_words(text: str) -> set[str]:
    return set(re.findall(r"\w+", text.lower()))


def _find_polarities(text: str, question: str) -> set[bool]:
    topic = find_topic(question)
    text = topic.ignored.sub(",", text) if topic else text
    explicit, text = _consume_explicit_answers(_CLAUSE_BOUNDARY.sub(",", text).replace(" ,", ","))
    stated = find_lexicon_polarities(text, topic.statements) if topic else set()
    hinted = find_lexicon_polarities(text, topic.hints) if topic else set()
    if not explicit:
        polarities = stated or hinted or _read_reply(text, question)
        # A tree in "we get a lot, the trees are in back" does not make the answer no.
        if polarities and not stated and _COMPLETE_AGREEMENT.search(text):
            polarities.add(True)
        if polarities and _FINAL_DENIAL.search(text):
            polarities.add(False)
        return set() if _HEDGE.search(text) else polarities
    # "No, that's perfect" is not a refusal, and "Yeah, I don't" is not a yes.
    if _SHORT_PRAISE.search(text) or _FINAL_AGREEMENT.search(text):
        explicit.add(True)
    has_denial = _has_short_denial(text, question) or _FINAL_DENIAL.search(text)
    if has_denial and not (stated or hinted):
        explicit.add(False)
    return explicit | stated


def _consume_explicit_answers(text: str) -> tuple[set[bool], str]:
    """Return the polarities of yes, no and their idioms, and the text without them."""
    polarities = set()
    for pattern, polarity in [
        (_AFFIRMING_IDIOM, True),
        (_DENYING_IDIOM, False),
        (_YES_WORD, True),
        (_NO_WORD, False),
    ]:
        text, match_count = pattern.subn(",", text)
        if match_count:
            polarities.add(polarity)
    return polarities, text


def _read_reply(text: str, question: str) -> set[bool]:
    if _SHORT_DENIAL.search(text):
        has_agreement = _SHORT_AGREEMENT.search(_SHORT_DENIAL.sub(",", text))
        return {False} if _has_short_denial(text, question) and not has_agreement else set()
    return {True} if _SHORT_AGREEMENT.search(text) or _FINAL_AGREEMENT.search(text) else set()


def _has_short_denial(text: str, question: str) -> bool:
    """A negation with words that are not in the question ("I'm not an expert") denies nothing."""
    return any(
        _split_words(_DENIAL_WORDS.sub("", _REASON.sub("", clause))) <= _split_words(question)
        for clause in _SHORT_DENIAL.findall(text)
    )
