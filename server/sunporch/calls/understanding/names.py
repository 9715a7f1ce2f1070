"""A caller's name inside a sentence."""

import re
from itertools import takewhile

from sunporch.calls.understanding.corrections import VALUE_CORRECTION, split_corrections
from sunporch.calls.understanding.text import (
    compile_phrases,
    normalize_utterance,
    restore_case,
)
from sunporch.calls.understanding.vocabulary import COMMON_WORDS

_MAX_WORD_COUNT = 5
# Members of COMMON_WORDS that are accepted as the last word of a name.
_COMMON_WORD_SURNAMES = {"house", "good", "fine", "roof", "her"}

_NAME_WORD = re.compile(r"[^\W\d_]{1,30}(?:['_][^\W\d_]{2,30}){0,2}")
# A word spelled letter by letter, or a pause inside the name.
_INTERRUPTION = re.compile(r"(?<!['’])\b[A-Za-z](?:[- ][A-Za-z]\b){2,}|(?<=\w), u[hm],(?= [A-Z])")
_ABBREVIATION_PERIOD = re.compile(r"\b(mrs?|ms|dr|st|[a-z])\.", re.IGNORECASE)
_TITLE = compile_phrases(r"(?:mr|mrs|ms|miss|mister|missus|dr|doctor|pastor|reverend)(?= \w)")
_REFUSAL = compile_phrases(
    r"(?:rather|prefer|do|will|am|can) not|why|who is|your (?:name|business)"
)
_FIRST_NAME_LABEL = compile_phrases(r"first(?: name(?: is)?| is)")
_LAST_NAME_LABEL = compile_phrases(r"(?:last name|surname|family name)(?: is)?")
# Ordered from the most to the least explicit.
_INTRODUCTIONS = [
    compile_phrases(r"names|name (?:is|would be)|^my name(?! is)"),
    compile_phrases(
        r"(?:this(?: here)?|it|that) (?:is|would be|will be)|(?:speaking|talking) (?:with|to)"
    ),
    compile_phrases(r"i am(?: called)?|we are|under|down(?: as)?|put|you (?:have )?got|i said"),
]
_NICKNAME_INTRODUCTION = compile_phrases(r"calls? me|go by")
_LEADING_FILLER = re.compile(
    r"^(?:[ ,]|(?:yes|yeah|yep|sure(?: thing)?|okay|ok|oh|well|so|hi|hello|hey|just|like|actually"
    r"|right|alright|certainly|absolutely"
    r"|sorry|of course|no problem|good (?:morning|afternoon|evening))\b)+"
)
_STATEMENT = re.compile(
    r"\b(?:(?:sorry,? )?(?P<subject>it|that|i|we) (?:is|am|are)|sorry,?)"
    r" (?P<predicate>(?:(?!sorry)[^,])+)"
)
_PARTICIPLE = re.compile(r"\w{4,}(?<!sterl)(?:ing|[^mr]ed|ous)")


def parse_name(utterance: str) -> str | None:
    """Return the name that the caller gives, capitalized and without a title."""
    source = _ABBREVIATION_PERIOD.sub(r"\1 ", _INTERRUPTION.sub(" ", utterance))
    # Normalization splits on hyphens, so an underscore holds a double-barrelled name together.
    text = _TITLE.sub("", normalize_utterance(re.sub(r"(?<=\w)-(?=\w)", "_", source)))
    parts = split_corrections(_STATEMENT.sub(_remove_remark, text).strip(" ,"), VALUE_CORRECTION)
    names = (_find_labelled_name(part) or _find_unlabelled_name(part) for part in reversed(parts))
    words = next(filter(None, names), [])
    if len("".join(words)) < 2:
        return None
    return " ".join(restore_case(word.replace("_", "-"), utterance) for word in words)


def _remove_remark(match: re.Match[str]) -> str:
    """After a full name, "it's loud in here" is a remark unless it gives another full name."""
    words = _read_name(match["predicate"])
    earlier_name = _find_unlabelled_name(match.string[: match.start()])
    is_name = words == match["predicate"].split() and (len(words) > 1 or not match["subject"])
    is_remark = len(earlier_name) > 1 and not is_name and set(words).isdisjoint(earlier_name)
    return "" if words and is_remark else match[0]


def _find_labelled_name(text: str) -> list[str]:
    last_name = _read_name_after(_LAST_NAME_LABEL, text)
    if not last_name:
        return _read_name_after(_FIRST_NAME_LABEL, text)
    other_text = _LAST_NAME_LABEL.sub(",", text).replace(" ".join(last_name), ",")
    first_name = _read_name_after(_FIRST_NAME_LABEL, text) or _find_unlabelled_name(other_text)
    return first_name + last_name


def _find_unlabelled_name(text: str) -> list[str]:
    candidates = [_read_name_after(introduction, text) for introduction in _INTRODUCTIONS]
    if not _REFUSAL.search(text):
        candidates += [_read_name(clause) for clause in text.split(",")]
    candidates.append(_read_name_after(_NICKNAME_INTRODUCTION, text))
    names = [words for words in candidates if words]
    # "It's Dana, Dana Ortiz" repeats the name in a longer form.
    return max((words for words in names if set(names[0]) <= set(words)), key=len, default=[])


def _read_name_after(label: re.Pattern[str], text: str) -> list[str]:
    names = (_read_name(text[match.end() :]) for match in label.finditer(text))
    return next((words for words in names if words), [])


def _read_name(text: str) -> list[str]:
    clause_words = _LEADING_FILLER.sub("", text).split(",")[0].split()
    words = list(takewhile(_is_name_word, clause_words))
    if words and " ".join(clause_words[len(words) :]) in _COMMON_WORD_SURNAMES:
        words = clause_words
    # "I am driving" and "Will you repeat it" hold one word that could otherwise be a name.
    if len(words) == 1 and (
        _PARTICIPLE.fullmatch(words[0]) or {"you", "me"} & {*clause_words[1:2]}
    ):
        return []
    words = words[1:] if len(words) > 2 and words[0] in words[1:] else words
    return words if len(words) <= _MAX_WORD_COUNT and words != ["do"] else []


def _is_name_word(word: str) -> bool:
    return bool(_NAME_WORD.fullmatch(word)) and word not in COMMON_WORDS
