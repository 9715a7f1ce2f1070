"""Decides whether the caller accepts or rejects each time that they mention."""

import re
from collections.abc import Sequence
from enum import Enum, auto
from itertools import filterfalse

from sunporch.calls.understanding.text import PRAISE, compile_phrases
from sunporch.calls.understanding.time_filter import Mention


class Stance(Enum):
    ACCEPTED = auto()  # "Thursday works"
    NAMED = auto()  # "Thursday, I guess"
    REJECTED = auto()  # "I can't do Thursday"
    UNKNOWN = auto()  # "Thursday is my birthday"


_GOOD = (
    rf"(?:{PRAISE}|perfectly|ok|okay|alright|all right|best|better|eas(?:y|ier|iest)|safe(?:r|st)"
    r"|doable|open|nice|convenient|free|cool|possible|clear$|winner|ticket|preferable|acceptable"
    r"|suitable|workable)"
)
# "*" stands for the mention. Acceptance must be adjacent to it.
_ACCEPTANCE = re.compile(
    r"\*(?: (?:one|slot|option|time|is|are|will|would|should|could|does|be|sounds?|seems|looks"
    r"|the|just|pretty|much|way|even|far|going to|a (?:whole )?(?:lot|little|bit)|\w+ly))*"
    rf" (?:{_GOOD}|works|(?:gives?|lets) (?:me|us)|makes (?:\w+ ){{0,2}}sense"
    r"|(?<=ld |ll )(?:work|do)|suits?|fits?|beats|it is$|(?:i|we) (?:can|could) do$"
    r"|please)\b"
    r"|\b(?:(?:will|can|could|able to)(?: \w+ly)? (?:take|do|make|come)|go (?:with|for)"
    r"|(?:how|how is|what) about|how is|prefer|hoping|down for|book|that leaves"
    r"|(?:has|have|needs?) to be(?= \*| the| that| an? )"
    r"|(?:am|are|is|be)(?: both| all| \w+ly)? "
    r"(?:free|available|home|off))(?: (?:me|us|it|for|an?|the|that|on|at|in))* \*"
)
_PROPOSAL = re.compile(
    r"(?:\b(?:(?:i|we) (?:will|would|can|could)|let (?:us|me)|as well)(?: just| \w+ly)?"
    r" (?:do|go|say|try|make|take|plan|shoot|aim|opt|get|snag|knock|stick|set|meet|squeeze|fit"
    r"|swing|live|be happy)|\b(?:put|pencil|sign|count|save) (?:me|us)"
    r"|\b(?:send|have) (?:him|her|them|someone|somebody)"
    r"|(?:^ ?|\b(?:just|please|you|y'all|him|her|them|(?:can|could) \w+) )"
    r"(?:come|(?:stop|swing|drop) by))"
    r"(?: (?:it|that|the|on|at|in|by|for|with|out|over|up|down|done|here))* \*"
)
UNAVAILABILITY = compile_phrases(
    r"not|never|nothing|neither|nor|no good|no way|no go|doubt\w*|wish|unlikely|hardly|unable",
    r"except|(?:any\w*|every\w*)(?: \w+)? but|besides|(?:other|rather) than|instead of",
    r"busy|booked|tied up|unavailable|(?<!can get )away|gone|travel\w*|vacation|conflicts?",
    r"(?:(?<=\* )|(?:am|is|are|be|both|all|also|going|rules?|\w+ly) )out",
    r"full|packed|swamped|slammed|taken|crazy|hectic|(?<=\* )is off|problem|unfortunately",
    r"bad|tough|hard|tricky|rough|tight|difficult|impossible|terrible|awful|wors[et]|iffy",
    r"inconvenient|hate|skip|avoid|forget|cancel|scratch|pass|nightmare|disaster|mess",
    r"(?:too|a bit|a little|is|kind of|pretty|really|rather|so) (?:early|late|soon|far)",
    r"(?:(?<=\* )|(?:is|be|way) )too \w+|out of (?!the way|work)\w+",
    r"(?:i|we)(?: both| \w+ly)? work|(?:at|have|to go to|have to|got to) work|working",
)
_REJECTION = compile_phrases(
    UNAVAILABILITY.pattern, r"(?:i|we) (?:\w+ )?(?:have|got) (?!to\b|got\b|time|the\b)\w+"
)
# Negative wording with a positive meaning.
AVAILABILITY_IDIOM = compile_phrases(
    r"(?:i|we) (?:do not|am not|are not) (?:have to |have )?(?:work|working|busy)|why not",
    r"why do not (?:we|you)|do not see why not|(?:no|not \w+ of a) reason not to",
    r"(?:have )?no (?:problem|worries|trouble|bother)|not (?:(?:see )?a problem|bad|mind|hurt)",
    r"not too (?:much trouble|early|late|soon|dark)|works out|can not wait",
    r"(?:(?:have|got) )+nothing(?: else)?(?: going on| planned| on|(?= \*))|work(?:ing)? from home",
    r"not (?:have|doing) (?:anything|a thing)(?: else)?(?: going on| planned| to do)?",
    r"(?:(?:have |got )*no|not (?:see|have)(?: any)?) (?:conflicts?|plans|meetings|class|school)",
    r"not (?:\w+ ){1,3}anywhere|least bad",
)
_PRESENCE = compile_phrases(
    r"(?:am|are|is|be|\w+'s|gets?|day)(?: both| all| \w+ly)? (?:home|off|free|around)"
    r"(?! to| sick| from (?!work|school))"
)
# Without one of these, a negative clause after an acceptance is the reason for the choice.
_RETRACTION = compile_phrases(
    r"but|except|(?:al)?though|however|only|oh|unfortunately|too bad|if \w+ (?:was|were|did|had)",
    r"(?:can|will) not(?: \w+ it)?$",
)
_OBJECTION = re.compile(r"\bbut (?:i|we|my \w+) (?:am|are|is|has|have|will be) (?!free|home|fine)")
# The last clause decides in "I work from five on Thursday, so that one".
_CONCLUSION = re.compile(
    rf"(?:, that (?:one|works)|\bso,? (?:let us do )?that(?: one)?(?: works| is {_GOOD})?"
    r"|\bbut (?:i|we) will take it)$"
)
_BARE_NO = compile_phrases(r"no(?! sense| point| need| use)|nope|nah")
# A later clause about the other slots, or a condition, does not reject the mention.
_UNRELATED_CLAUSE = compile_phrases(r"(?<=the )(?:others?|rest)|otherwise|assuming|provided")
_CLAUSE_BOUNDARY = re.compile(
    r",(?! that is (?:when|my(?! \w+ day))\b)|(?<!thing)(?<!day)(?<!time)(?<!any) but\b"
    r"|\b(?:so|because|since|cause|though|as long as|that way|(?<!is )when|while|if|once)\b"
    r"|\b(?:after|before|and)(?= (?:i|we|it|he|she|they|get|be|(?:the|my) \w+ \w+)\b)"
)
_SUBJECT = re.compile(r"(?=\b(?:i|we|he|she|let us|(?:it|that) is)\b)")
# Where the next clause starts when the transcript has no punctuation.
_PREDICATE = re.compile(
    r"(?: (?:one|slot|option|time|really|definitely|probably|just|both))*"
    r"(?: (?:is|are|does|do|will|would|should|could|sounds?))?(?: not| no)?(?: going to| be)?"
    rf" (?:{_GOOD}|works?|out|bad|tough|hard|too \w+)(?: (?:for (?:me|us)|{_GOOD}|either))*\b"
    r"|(?: one)?(?: no)+\b"
)
_CONTRAST = re.compile(r"(?: one)? (?:not|(?:rather )?than|over|instead of) (?:on |the |at )?")
_LIST_CONTINUATION = re.compile(
    r"(?:,? \*(?=,? and))?(?: one)?,? (?:or|and|nor) (?:on |the |at )?\*"
)
# In "tomorrow is out and so is Thursday" the second mention has the stance of the first.
_SAME_STANCE = re.compile(
    r"\b(?:(?:so|as) (?:is|are|does)|same (?:with|(?:goes )?for)) (?:the )?\*"
    r"|(?:,|\band) (?:the )?\*(?: one)?,? (?:too|as well|either)(?:,|$)"
)
_COMPARISON = re.compile(r"\b(?:than|over|after|before|until|till|past) (?:on |the |at )?$")
# A clause with any other word may be about something else: "I take my mom to dialysis on Thursday".
_CHOICE_WORDS = compile_phrases(
    r"the|that|this|an?|one|ones|it|i|we|me|us|you|your|my|those|them|there",
    r"guys|y'all|sir|ma'am|dear|dude|man",
    r"slots?|options?|choice|times?|appointments?|spots?|openings?|availability|day|bet",
    r"at|on|in|for|of|with|about|around|to(?= be \*| go| do| take| book| come| say| need)",
    r"then|and|or|oh|well|so|yes|yeah|yep|yup|correct|sure|please",
    r"thanks|thank|sorry|right|hey|gosh|see|know|mean",
    r"maybe|perhaps|just|only|very|pretty|still|all|either|more|most|instead|ahead|up|by|kind|as",
    r"(?:probab|definite|actual|real|preferab|ideal|honest|usual|certain|absolute|like|possib)ly",
    r"no(?= (?:i|let|the|make|how|can)\b)",
    r"whichever|suits?|sounds?|wide|an hour|little|bit|wife's|husband's",
    r"am|is|are|be|do|does|will|would|can|could|should|might|have|has|got|let|going|go|get",
    r"think|thinking|guess|suppose|reckon|say|said|mentioned|offered|gave|had|suggested|was",
    r"hoping|leaning|towards?|vote|reserve|interested|preference|quiet",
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
        is_same = stances and _SAME_STANCE.search(f"{gaps[len(stances)]}*{trailing_text}")
        stance = stances[-1] if is_same else _read_stance(leading_text, trailing_text)
        # The items of a list ("Wednesday or Friday") share one stance.
        stances += [stance] * (mention_count - len(stances))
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
    return "" if _CONTRAST.fullmatch(gap) else gap, gap


def _read_stance(leading_text: str, trailing_text: str) -> Stance:
    if _CONCLUSION.search(trailing_text):
        return Stance.ACCEPTED
    earlier_text, clause, later_text = _split_clause(leading_text, trailing_text)
    if _REJECTION.search(earlier_text + clause) or _COMPARISON.search(leading_text):
        return Stance.REJECTED
    has_trailing_no = _BARE_NO.search(f"{clause},{later_text}", clause.index("*"))
    has_later_rejection = _REJECTION.search(later_text)
    has_objection = _OBJECTION.search(trailing_text)
    if _is_accepted(clause):
        is_retracted = has_objection or (has_later_rejection and _RETRACTION.search(trailing_text))
        return Stance.UNKNOWN if has_trailing_no or is_retracted else Stance.ACCEPTED
    if has_trailing_no or has_later_rejection:
        return Stance.REJECTED
    has_other_words = re.search(r"\w", _CHOICE_WORDS.sub("", clause))
    is_unfamiliar = has_other_words and not _PRESENCE.search(clause)
    return Stance.UNKNOWN if is_unfamiliar or has_objection else Stance.NAMED


def _split_clause(leading_text: str, trailing_text: str) -> tuple[str, str, str]:
    """Return the text before the mention's clause, the clause, and the related text after it."""
    own_text, *later_clauses = _CLAUSE_BOUNDARY.split(trailing_text)
    text = AVAILABILITY_IDIOM.sub("free", f"{leading_text}*{own_text}")
    later_text = AVAILABILITY_IDIOM.sub(
        "free", ",".join(filterfalse(_UNRELATED_CLAUSE.search, later_clauses))
    )
    statement = next(part for part in _SUBJECT.split(text) if "*" in part)
    earlier_text, _, next_statement = text.partition(statement)
    # A new subject follows the clause in "ten is good I have class", but not in "ten I have class".
    if _is_accepted(statement):
        return earlier_text, statement.rstrip(), f"{next_statement},{later_text}"
    return earlier_text, statement + next_statement, later_text


def _is_accepted(clause: str) -> bool:
    return any(pattern.search(clause.rstrip()) for pattern in (_ACCEPTANCE, _PROPOSAL))
