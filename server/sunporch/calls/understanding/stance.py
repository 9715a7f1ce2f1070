"""Decides whether the caller accepts or rejects each time that they mention."""

import re
from collections.abc import Sequence
from enum import Enum, auto

from sunporch.calls.understanding.text import compile_phrases
from sunporch.calls.understanding.time_filter import Mention


class Stance(Enum):
    ACCEPTED = auto()  # "Thursday works"
    NAMED = auto()  # "Thursday, I guess"
    REJECTED = auto()  # "I can't do Thursday"
    UNKNOWN = auto()  # "Thursday is my birthday"


_GOOD = (
    r"(?:good|great|fine|perfect(?:ly)?|ok|okay|alright|all right|best|better|ideal|easier|easiest"
    r"|doable|open|awesome|wonderful|lovely|fantastic|excellent|nice|convenient|free|cool|possible"
    r"|clear$|easy|winner|preferable|acceptable|suitable|workable)"
)
# "*" stands for the mention. Acceptance must be adjacent to it.
_ACCEPTANCE = re.compile(
    r"\*(?: (?:one|slot|option|time|is|are|will|would|should|could|does|be|sounds?|seems|looks"
    rf"|the|just|pretty|much|way|\w+ly))* (?:{_GOOD}|works"
    r"|(?<=d )work|(?<=ll )(?:work|do)|suits?|fits?|beats|it is$|(?:i|we) (?:can|could) do$"
    r"|please$)\b"
    r"|\b(?:(?:will|can|could)(?: \w+ly)? (?:take|do|make)|(?:how|what) about|go (?:with|for)"
    r"|how is|prefer|down for|book|(?:has|have) to be(?= \*| the)|that leaves"
    r"|(?:am|are|is|be)(?: both| all| \w+ly)? "
    r"(?:free|available|home|off))(?: (?:me|us|it|for|the|that|on|at|in))* \*"
)
_PROPOSAL = re.compile(
    r"(?:\blet us(?: just)? (?:do|go|say|try|make|take|plan|shoot|aim|get|knock|stick|set|meet)"
    r"|\b(?:can|could) (?:squeeze|fit)|\bsend (?:him|her|them|someone|somebody)"
    r"|(?:^ ?|\b(?:you|y'all|him|her|them|(?:can|could) \w+) )(?:come|(?:stop|swing|drop) by))"
    r"(?: (?:it|that|the|on|at|in|by|for|with|out|over|up|done))* \*"
)
_REJECTION = compile_phrases(
    r"not|never|nothing|neither|nor|no good|no way|no go|doubt\w*|wish|unlikely|hardly|unable",
    r"except|(?:any\w*|every\w*)(?: \w+)? but|besides|(?:other|rather) than|instead of",
    r"busy|booked|tied up|unavailable|away|gone|travel\w*|vacation|conflicts?",
    r"(?:(?<=\* )|(?:am|is|are|be|both|all|also|going|rules?|\w+ly) )out|out of (?!the way)\w+",
    r"full|packed|swamped|slammed|taken|crazy|hectic|(?<=\* )is off|problem|unfortunately",
    r"bad|tough|hard|tricky|rough|tight|difficult|impossible|terrible|awful|wors[et]|iffy",
    r"inconvenient|hate|skip|avoid|forget|cancel|scratch|pass",
    r"(?:too|a bit|a little|is|kind of|pretty|really|rather|so) (?:early|late|soon|far)",
    r"(?:(?<=\* )|(?:is|be|way) )too \w+",
    r"(?:i|we)(?: both| \w+ly)? work|(?:at|have|to go to|have to|got to) work|working",
    r"(?:i|we) (?:\w+ )?(?:have|got) (?!to\b|got\b|time|the\b)\w+",
)
# Negative wording with a positive meaning.
AVAILABILITY_IDIOM = compile_phrases(
    r"(?:i|we) (?:do not|am not|are not) (?:have to |have )?(?:work|working|busy)|why not",
    r"why do not (?:we|you)|no (?:problem|worries)|not (?:a problem|bad|mind)|can not wait",
    r"if (?:\w+ ){1,2}not too much trouble|works out|do not see why not",
    r"(?:(?:have|got) )+nothing(?: else)?(?: going on| planned| on)|work(?:ing)? from home",
    r"not have (?:anything|a thing|plans)(?: else)?(?: going on| planned| to do)?",
    r"not (?:\w+ ){1,3}anywhere|least bad",
)
_CONCLUSION = re.compile(r", ?that (?:one|works)$")
_BARE_NO = compile_phrases(r"no|nope|nah")
# A later clause about the other slots, or a condition, does not reject the mention.
_UNRELATED_CLAUSE = compile_phrases(r"(?<=the )(?:others?|rest)|otherwise|assuming|provided")
_CLAUSE_BOUNDARY = re.compile(
    r",|(?<!thing)(?<!day)(?<!time)(?<!any) but\b"
    r"|\b(?:so|because|since|cause|though|as long as|that way|(?<!is )when)\b"
)
# Where the next clause starts when the transcript has no punctuation.
_PREDICATE = re.compile(
    r"(?: (?:one|slot|option|time|really|definitely|probably|just|both))*"
    r"(?: (?:is|are|does|do|will|would|should|could|sounds?))?(?: not| no)?(?: going to| be)?"
    rf" (?:{_GOOD}|works?|out|bad|tough|hard|too \w+)(?: (?:for (?:me|us)|{_GOOD}|either))*\b"
    r"|(?: one)?(?: no)+\b"
)
_CONTRAST = re.compile(r"(?: one)? (?:not|rather than|instead of) (?:on |the |at )?")
_LIST_CONTINUATION = re.compile(
    r"(?:,? \*(?=,? and))?(?: one)?,? (?:or|and|nor) (?:on |the |at )?\*"
)
_COMPARISON = re.compile(r"\b(?:than|over|after|before|until|till|past) (?:on |the |at )?$")
# A clause with any other word may be about something else: "I take my mom to dialysis on Thursday".
_CHOICE_WORDS = compile_phrases(
    r"the|that|this|an?|one|ones|it|i|we|me|us|you|your|my|those|them|there|guys|y'all|sir|ma'am",
    r"slots?|options?|choice|times?|appointments?|spots?|openings?|availability|day|bet",
    r"at|on|in|for|of|with|about|around|to(?= be \*| go| do| take| book| come| say| need)",
    r"then|and|or|if",
    r"oh|well|so|yes|yeah|yep|yup|correct|sure|please",
    r"thanks|thank|sorry|right|hey|gosh|see|know|mean",
    r"maybe|perhaps|just|only|still|all|either|more|most|instead|ahead|up|by|kind|as",
    r"(?:probab|definite|actual|real|preferab|ideal|honest|usual|certain|absolute|like|possib)ly",
    r"no(?= (?:i|let|the|make|how|can)\b)",
    r"whichever|suits?|sounds?|wide|an hour|little|bit|wife's|husband's",
    r"am|is|are|be|do|does|will|would|can|could|should|might|have|has|got|let|going|go|get",
    r"think|thinking|guess|suppose|reckon|say|said|mentioned|offered|hoping|leaning|towards?|was",
    r"take|book|pick|choose|rather|like|love|want|need|schedule|put|pencil|give|sign|set|down",
    r"make|come|try|swing|manage|work|works|stick|shoot|lock|grab|available|chance|way|off",
    r"else|another|other|different|believe|looks|seems|both|here|home|out(?=$)|after all",
    r"(?:wife|husband) (?:says|said|likes|prefers)|anyways?|soon",
    rf"any|anything|anytime|something|sometime|early|late|later|earlier|sooner|whatever|{_GOOD}",
)


def find_stances(text: str, mentions: Sequence[Mention]) -> list[Stance]:
    """Return the stance of each mention, judged from the clause that contains it."""
    boundaries = [0, *(offset for item in mentions for offset in (item.start, item.end)), len(text)]
    gaps = [text[start:end] for start, end in zip(boundaries[::2], boundaries[1::2], strict=True)]
    stances: list[Stance] = []
    leading_text = _CLAUSE_BOUNDARY.split(gaps[0])[-1]
    for mention_count, gap in enumerate(gaps[1:], start=1):
        is_last = mention_count == len(mentions)
        if not is_last and _LIST_CONTINUATION.match("*".join(gaps[mention_count:])):
            continue
        trailing_text, next_leading_text = (gap, "") if is_last else _split_gap(gap)
        # The items of a list ("Wednesday or Friday") share one stance.
        stances += [_read_stance(leading_text, trailing_text)] * (mention_count - len(stances))
        leading_text = next_leading_text
    return stances


def _split_gap(gap: str) -> tuple[str, str]:
    """Divide the text between two mentions into the parts that belong to each."""
    boundaries = list(_CLAUSE_BOUNDARY.finditer(gap))
    if boundaries:
        next_leading_text = gap[boundaries[-1].end() :]
        # In "Friday is fine but I'm away until Monday" the objection also concerns Friday.
        is_objection = "but" in boundaries[-1][0] and not _CONTRAST.fullmatch(next_leading_text)
        return gap if is_objection else gap[: boundaries[-1].start()], next_leading_text
    if predicate := _PREDICATE.match(gap):
        return predicate[0], gap[predicate.end() :]
    # In "Thursday I'm busy Friday" the rejection could belong to either mention.
    return "" if _CONTRAST.fullmatch(gap) else f",{gap}", gap


def _read_stance(leading_text: str, trailing_text: str) -> Stance:
    own_clause, *later_clauses = _CLAUSE_BOUNDARY.split(trailing_text)
    clause = AVAILABILITY_IDIOM.sub("free", f"{leading_text}*{own_clause}")
    later_text = AVAILABILITY_IDIOM.sub(
        "free", ",".join(text for text in later_clauses if not _UNRELATED_CLAUSE.search(text))
    )
    if _REJECTION.search(clause) or _COMPARISON.search(leading_text):
        return Stance.REJECTED
    is_accepted = _ACCEPTANCE.search(clause) or _PROPOSAL.search(clause)
    has_trailing_no = _BARE_NO.search(f"{clause},{later_text}", clause.index("*"))
    if has_trailing_no or _REJECTION.search(later_text):
        return Stance.UNKNOWN if is_accepted else Stance.REJECTED
    if is_accepted or _CONCLUSION.search(f",{later_text}"):
        return Stance.ACCEPTED
    return Stance.UNKNOWN if re.search(r"\w", _CHOICE_WORDS.sub("", clause)) else Stance.NAMED
