"""Statements that answer the usual solar questions without a yes or a no."""

import re
from dataclasses import dataclass
from typing import Self

from sunporch.calls.understanding.text import compile_phrases, normalize_utterance


@dataclass(frozen=True)
class Lexicon:
    """Phrases that imply yes and phrases that imply no."""

    affirming: re.Pattern[str]
    denying: re.Pattern[str]

    def invert_polarity(self) -> Self:
        return type(self)(affirming=self.denying, denying=self.affirming)


@dataclass(frozen=True)
class Topic:
    """`statements` weigh as much as a yes or a no. `hints` count only if there is neither."""

    statements: Lexicon
    hints: Lexicon
    ignored: re.Pattern[str]

    def invert_polarity(self) -> Self:
        return type(self)(
            self.statements.invert_polarity(), self.hints.invert_polarity(), self.ignored
        )


_THIRD_PARTY = (
    r"(?:mom|mother|dad|father|parent|folk|son|daughter|kid|brother|sister|uncle|aunt|cousin"
    r"|grand\w+|in law|friend|boyfriend|girlfriend|buddy|roommate|neighbor|boss|employer|company"
    r"|landlord|landlady|ex|niece|nephew|someone else|somebody else)(?: in law)?"
)
_SPOUSE = r"(?<!ex )(?:wife|husband|spouse|partner)"
_DWELLING = r"(?:house|home|place|property|condo|townhouse|townhome)"
_SHADE = r"(?:shade|shading|shadows?)"
_TREES = r"(?:trees?|oaks?|pines?|maples?|redwoods?|palms?|branches|obstructions?|buildings?)"
_SUNLIGHT = r"(?:sun|sunlight|sunshine|light|exposure)"
_MUCH = r"(?:(?:lots?|tons?|plenty|loads|bunch) of|too (?:much|many)|full|constant)"

OWNERSHIP = Topic(
    statements=Lexicon(
        affirming=compile_phrases(
            rf"(?<!my )(?<!our )(?<!to )own(?! nothing| the (?!{_DWELLING}|whole))",
            rf"(?:{_SPOUSE}|i) (?:owns|does)|mine|ours",
            r"(?:(?<=i am )|(?<=we are )|(?<=i are )|(?<=been )|(?<=not )|(?<=, )|^)"
            r"(?:(?!my |not )\w+ ){0,2}"
            r"(?:home)?owners?(?!'| is| lives)",
            r"(?<=we )bought it|(?<=i )bought it",
            rf"belongs to (?:me|us|my {_SPOUSE})",
        ),
        denying=compile_phrases(
            rf"\w*owner is my {_THIRD_PARTY}|\w*owner's \w+",
            rf"{_THIRD_PARTY}s? (?:\w+ly )?(?:own|does|do|bought|(?:is|are) the \w*owners?)",
            rf"(?<!nobody )(?!{_SPOUSE}|\w+ly |i )\w+ owns|they own",
            rf"(?<!'s )(?<!from my ){_THIRD_PARTY}(?:'s|s'|s)(?: (?:{_DWELLING}|name)|(?=,|$))",
            rf"(?:belongs to|owned by) (?!me|us|(?:my )?{_SPOUSE})\w+",
            r"rent(?:s|ing|al|ers?)?|leas(?:e|ing)|sublet(?:ting)?|(?<!have )tenants?",
            r"(?<=we )sold it|(?<=i )sold it",
            rf"not (?:the|this) (?:{_DWELLING}|one)",
        ),
    ),
    hints=Lexicon(
        affirming=compile_phrases(
            r"owned|^owner|bought|purchased|inherited|built|closed|buying it|free and clear",
            r"(?:no |not have a )?mortgage",
            r"(?:not )?paid (?:it )?(?:off|for|up)|paying (?:\w+ ){1,2}off",
            rf"(?:my|our) (?:own )?(?:{_DWELLING}|names?)|the (?:deed|title)|paid cash|the bank",
            r"(?:i am|we are) the landlords?|have tenants",
            r"^since \d+$|^(?:for|going on|almost|over) (?:\w+ ){1,3}years(?: now)?$",
        ),
        denying=compile_phrases(
            r"(?:(?:live|living|stay|staying) (?:here )?with"
            rf"|calling for|would be) \w+ {_THIRD_PARTY}s?",
            r"landlord|landlady|apartment|house ?sitting|housing",
            r"(?<=is )(?:rented|leased)|sold|just live here",
            r"(?:hop\w+|want|plan\w*|like|love|looking|trying|about) to (?:own|buy)",
            r"(?:took|lost) it|section 8|property manager|on behalf of",
        ),
    ),
    ignored=compile_phrases(
        r"[^,]*(?:rent|lease|renting|leasing) to own",
        r"used to(?: own| rent|(?= sold))|(?<=the bank )(?:owns|does)",
        r"(?<=wish )(?:i|we|it) (?:did|could|owned)[^,]*|rent (?:\w+ ){0,4}(?:out|to)",
        r"have renters|(?:and|have) an?(?:other)? rental|was my \w+'s",
        r"(?:will|would|going to) own",
        r"^no(?=,? (?:i|we) (?:do not rent|own it))",
        r"^yeah(?=,? (?:so,? )?(?:i|we) (?:am |are )?(?:just |actually )?rent(?:ing)?$)",
    ),
)

SUN = Topic(
    statements=Lexicon(
        affirming=compile_phrases(
            rf"(?:{_MUCH}|good|great|enough|strong|decent)(?: \w+)? {_SUNLIGHT}",
            rf"{_SUNLIGHT} all day|sunny|more sun than shade|shade free",
            rf"{_SUNLIGHT} is (?:(?!not)\w+ )?(?:good|great|strong)|sunniest",
            rf"(?:{_SHADE}|{_TREES}|{_SUNLIGHT}) \w+ (?:not|never) "
            r"(?:\w+ ){1,4}(?:problem|issue)",
        ),
        denying=compile_phrases(
            rf"(?:little|poor|bad|minimal|limited|terrible) (?:\w+ )?{_SUNLIGHT}",
            rf"{_SUNLIGHT} is (?:(?!not)\w+ )?(?:poor|bad|minimal|limited|terrible|scarce|weak)",
            rf"only (?:\w+ ){{1,5}}hours?(?:(?: \w+){{0,3}} {_SUNLIGHT})?|more shade than sun",
            r"(?:block|cover|shade)s? (?:it|most|all of|the (?:roof|whole))",
            rf"(?:{_MUCH}|mostly|all|heavy|total)(?: in(?: the)?)? {_SHADE}",
            r"(?:mostly|totally|completely|heavily|really|very|pretty|too|all) shad(?:y|ed)",
            r"(?:(?<=it is )|(?<=roof is ))shad(?:y|ed)"
            r"(?! in| for| after| around| a (?:little|bit))",
        ),
    ),
    hints=Lexicon(
        affirming=compile_phrases(
            r"(?:(?<=gets )|(?<=get )|(?<=no )|(?<=but )"
            rf"|(?<=in the )|direct |much |any |sees? (?:the )?){_SUNLIGHT}",
            rf"{_SUNLIGHT}(?= (?:hits|shines|is (?:on|always|not)"
            r"|from|most|all|never|hardly|barely|does))",
            rf"{_SUNLIGHT}(?=.* {_SHADE})",
            r"bright|unobstructed|unshaded|exposed|open|clear|south\w*|desert|hot",
            r"bak(?:es|ed|ing)|blast(?:ed|s)|blazing|beats? down|scorch\w+|roast\w+|cook(?:s|ed)",
            r"morning (?:to|till|until)|(?:[6-9]|1[0-4]|six|seven|eight|nine|ten|twelve) hours",
            r"brutal|intense|hammered|pounded|sun ?(?:up|rise)|dawn|oven|fry an egg",
        ),
        denying=compile_phrases(
            rf"(?:only|block\w*|cover\w*|hid\w*) (?:\w+ ){{0,4}}{_SUNLIGHT}",
            rf"{_SHADE}|{_TREES}|shad(?:y|ed|es)",
            r"(?<!the )block(?:s|ed|ing)?|cover(?:s|ed|ing)|canopy",
            r"wood(?:s|ed)|forest|cave|dim|dark|gloomy|cloudy|foggy|north|in the way",
        ),
    ),
    ignored=compile_phrases(
        r"(?:a little(?: bit)?|(?<!quite )(?<!not )a (?:tiny )?bit"
        r"|a touch|some|slight|partial|partly)"
        rf"(?: of)?(?: \w+)? (?:{_SHADE}|{_TREES}|{_SUNLIGHT}|shad(?:y|ed))",
        rf"(?:one|1|a (?:small|little|tiny))(?: \w+)? {_TREES}",
        rf"(?<!very )(?:few|little|minimal|less|small|short|young) (?:{_SHADE}|{_TREES})",
        rf"{_TREES} (?:is|are) (?:\w+ )?(?:gone|small|short|low|far)|{_SHADE} only",
        rf"{_TREES} (?:\w+ )?(?:(?:came|cut|taken|blew) (?:down|out)|fell|died|removed|trimmed)",
        rf"(?:cut|took|removed|trimmed|cleared|got rid of)(?: \w+){{0,3}} {_TREES}",
    ),
)

SHADE = SUN.invert_polarity()
RENTING = OWNERSHIP.invert_polarity()

_TOPICS_BY_QUESTION_PATTERN = [
    (
        compile_phrases(
            rf"own (?:\w+ ){{0,3}}{_DWELLING}|own or rent|rent or own|(?:home ?)?owner"
        ),
        OWNERSHIP,
    ),
    (compile_phrases(r"rent(?:ing|er)?(?! or)"), RENTING),
    (compile_phrases(r"sun|sunny|sunlight|sunshine|(?:free|clear) (?:of|from) shade"), SUN),
    (compile_phrases(r"shade|shaded|shady"), SHADE),
]
_MONEY_QUESTION = compile_phrases(r"bills?|pay|spend|costs?|dollars|budget|income|payment")


def find_topic(question: str) -> Topic | None:
    """Return the topic of a yes-or-no question, if it is a known one."""
    text = normalize_utterance(question)
    return next(
        (topic for pattern, topic in _TOPICS_BY_QUESTION_PATTERN if pattern.search(text)), None
    )


def is_money_question(question: str) -> bool:
    """Return whether the question asks for an amount in dollars."""
    return bool(_MONEY_QUESTION.search(question.lower()))
