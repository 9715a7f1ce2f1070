"""Text normalization and the phrases that every parser treats alike."""

import re
import unicodedata

RewriteRules = list[tuple[re.Pattern[str], str]]


def compile_phrases(*phrases: str) -> re.Pattern[str]:
    """Compile regular expressions into one alternation that matches whole words only."""
    return re.compile(rf"(?<!\w)(?:{'|'.join(phrases)})(?!\w)")


def compile_rules(*rules: tuple[str, str]) -> RewriteRules:
    """Compile (pattern, replacement) pairs for apply_rules."""
    return [(re.compile(pattern), replacement) for pattern, replacement in rules]


def apply_rules(rules: RewriteRules, text: str) -> str:
    """Apply each substitution in order."""
    for pattern, replacement in rules:
        text = pattern.sub(replacement, text)
    return text


# Speech recognizers omit apostrophes and punctuation unpredictably.
_REWRITE_RULES = compile_rules(
    (r"[‘’`]", "'"),
    # A keypad entry may end with the pound key.
    (r"(?<=\d)#\s*$", ""),
    (r"\b(and|the|a|i|to|is)(?:,? \1\b)+(?!')", r"\1"),
    (r"\b(?:uh[- ]?huh|m+[- ]?hm+)\b", "yes"),
    (r"\b(?:n?uh-uh|nuh uh|mm-mm)\b|^uh uh\W*$", "no"),
    (r"\b(?:u+h+|u+h?m+|erm?|a+h+|h+m+|m{2,}|eh|o{2,}h|oof|ugh|y'know)\b", ""),
    (r"\b(?:what )?the (?:heck|hell)\b|\b(?:darn|dang|damn|oh (?:boy|gosh|shoot))\b", ""),
    (r"\b(?:can'?t|cannot)\b", "can not"),
    (r"\bwon'?t\b", "will not"),
    (r"\bain'?t\b", "is not"),
    (r"\b(do|does|did|is|are|was|were|has|have|had|would|could|should)n'?t\b", r"\1 not"),
    (r"\blet'?s\b", "let us"),
    (r"\b(it|that|there|what|who|he|she|how)'?s\b", r"\1 is"),
    (r"\b(one|whichever|whatever|nothing|sun|shade|roof|name)'s\b", r"\1 is"),
    (r"'s(?= the\b)", " is"),
    (r"\bi'?m\b", "i am"),
    (r"\b(?:alrighty|m?kay|okey doke\w*|okie dokie)\b|^k$", "okay"),
    (r"\b(i|we|you|they)'?ve\b", r"\1 have"),
    (r"\bill\b", "i will"),
    (r"\bid\b", "i would"),
    (r"'re\b", " are"),
    (r"'ll\b", " will"),
    (r"'d\b", " would"),
    (r"\b(?:dunno|idk)\b", "do not know"),
    # These farewells would otherwise be read as times.
    (r"\bhave a (?:good|great|nice|blessed|lovely) (?:day|night|evening|afternoon|weekend)", "bye"),
    (r"\b(?:see|talk to) you later|\bgood ?night\b", "bye"),
    (r"\b100 ?%", "100 percent"),
    (r" (?:am|is|are) the ones? (?:who|that)(?= owns?\b)", ""),
    (r"\bgonna\b", "going to"),
    (r"\bgotta\b", "have to"),
    (r"\bwanna\b", "want to"),
    (r"\blemme\b", "let me"),
    (r"\bgimme\b", "give me"),
    (r"\b(kind|sort)a\b", r"\1 of"),
    (r"(?<![a-z])([ap])[. ] ?m\b\.?", r"\1m"),
    (r"(?<=\d)([ap]m)\b", r" \1"),
    (r"\bo'? ?clock\b", "oclock"),
    (r"(?<=\d),(?=\d{3}\b)", ""),
    (r"(?<=\d) ?[-–] ?(?=\$?\d)", "-"),
    (r"(?<=[a-z])-|-(?=[a-z])", " "),
    (r"[;!?—–]| - |[.:](?!\d)|(?<!\d)[.:]", ","),
    (r"[^\w$#%'.:,/-]", " "),
    (r" *,[ ,]*", ", "),
    (r" +", " "),
)

PRAISE = (
    r"fine|good|great|perfect|excellent|awesome|wonderful|lovely|fantastic|terrific|ideal"
    r"|super(?! \w)|dandy|swell|golden"
)
OPENING_FILLER = re.compile(
    r"^(?:(?:well|oh|so|okay|ok|alright|honestly|i mean|sorry|ha|are you kidding(?: me)?),? )+"
    r"(?=\w)(?!then$)"
)
UNCERTAINTY = compile_phrases(
    r"not (?:\w+ ){0,3}(?:sure|certain|positive)|unsure|(?:no|any) (?:idea|clue)|beats me",
    r"not (?:really |even |actually |honestly )?(?:know|remember|recall|tell|decide)",
    r"can not say(?! (?:i|we|it|that) )",
    r"(?:hard|tough|difficult) (?:to (?:say|tell|choose|pick)|call|choice|decision)",
    r"could not say|who knows|good question|i forget",
)
DEFERRAL = compile_phrases(
    r"(?:hold|hang) on|(?:1|one|a|2|two) (?:secs?|seconds?|2nd|moment|minutes?)",
    r"(?:let me|have to|need to|should|will|better|want to) (?:\w+ ){0,2}(?:check|ask|think|look)",
    r"(?:get|grab|find|pull up) my (?:calendar|schedule|planner)|let me see$",
    r"(?:let me|have to|need to|want to|should) (?:talk|speak|run (?:it|that))",
    r"call (?:you )?back|get back to you|let you know|(?:decide|confirm) later",
)
_VISIT_INSTRUCTION = re.compile(
    r",? (?:(?:but|and|just|please) )*"
    r"(?:(?:(?:tell|have|ask|warn|let) (?:him|her|them)|do not|(?:make|be) sure|use)"
    r"(?: (?!come|but)\w+){0,3} (?:knock(?! on my)|ring|park|(?:side|back|front) door|gate|dogs?)"
    r"|(?:i|we) have (?:got )?\w+ dogs?(?=,|$| by| so))\b"
)


def normalize_utterance(utterance: str) -> str:
    """Lowercase, expand contractions, drop filler sounds and turn punctuation into commas."""
    text = unicodedata.normalize("NFKC", utterance).lower()
    return apply_rules(_REWRITE_RULES, text).strip(" ,")


def remove_visit_instructions(text: str) -> str:
    """The negation in "just don't ring the bell" concerns neither the time nor the booking."""
    return _VISIT_INSTRUCTION.sub(",", text).strip(",")


def restore_case(word: str, utterance: str) -> str:
    """Capitalize a word, keeping mixed case such as McKay if the utterance has it."""
    for match in re.finditer(rf"(?<!\w){re.escape(word)}(?!\w)", utterance, re.IGNORECASE):
        if not match[0].islower() and not utterance.isupper():
            return match[0]
    return word if word[:1].isdigit() else word.title()
