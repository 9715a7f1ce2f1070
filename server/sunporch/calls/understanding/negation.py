"""The polarity of topic phrases, after any negation around them."""

import re

from sunporch.calls.understanding.topics import Lexicon

NEGATION = r"(?:not|never|none|nothing(?! but)|hardly|barely|rarely|scarcely|zero|very little)"

_NEGATOR = (
    rf"\b(?:{NEGATION}|no|without|no longer|stopped|quit|done|anything but|free of|used to|not too"
    r"|not (?:think|believe|say|call) (?:that )?(?:i|we|it|there))"
)
_ADJACENT_NEGATION = re.compile(
    rf"{_NEGATOR}(?: (?:is|are|gets?|have|has|got|see|pay|been|any|anything|much|many|an?|lot|of"
    r"|speck|bit|lick|spot|ounce"
    r"|think|really|single|even|ever|in the|very|that|all|real|big|tall|direct|major|other))* $"
)
# These words start another clause, so nothing negates "own" in "not renting we own it".
_DISTANT_NEGATION = re.compile(
    rf"{_NEGATOR}(?: (?!(?:i|we|it|they|there|just|still"
    r"|yet|shade|trees?|how|with|since)\b)\w+){1,5} $"
)
# A phrase with its own degree is a separate statement: "not much, mostly shade".
_DEGREE = re.compile(r"mostly|only|little|more")
_NEGATED_PREDICATE = re.compile(
    r" (?:(?:is|are|does|do|can|has|have) (?:not|never)|(?:never|hardly|barely|rarely) (?:ever )?"
    r"(?:hit|reach|get|touch|shine|block|shade|cover|come|make))"
)


def find_lexicon_polarities(text: str, lexicon: Lexicon) -> set[bool]:
    """Return the answers that the lexicon's phrases in `text` imply."""
    pattern = re.compile(f"(?P<denying>{lexicon.denying.pattern})|{lexicon.affirming.pattern}")
    polarities = set()
    is_negated = False
    previous_end = 0
    for match in pattern.finditer(text):
        # In "no trees blocking the sun" the first negation also covers the later phrases.
        continues_phrase = text[previous_end : match.start()].strip() in ("", "or", "to", "the")
        is_negated = bool(
            (is_negated and continues_phrase)
            or (_ADJACENT_NEGATION.search(text, 0, match.start()) and not _DEGREE.match(match[0]))
            or _NEGATED_PREDICATE.match(text, match.end())
        )
        polarities.add((match["denying"] is None) != is_negated)
        # A negation further back may or may not cover the phrase.
        if not is_negated and _DISTANT_NEGATION.search(text, 0, match.start()):
            polarities |= {True, False}
        previous_end = match.end()
    return polarities
