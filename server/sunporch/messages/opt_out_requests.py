"""Rule-based recognition of a request to receive no more messages. English only.

A message is split into clauses of lowercase words. It is a request if one of its clauses is.
"""

import re
import unicodedata

from sunporch.messages.channels import Channel

# A reaction arrives as a text that quotes the original, including its "Reply STOP to opt out".
REACTION = re.compile(
    r"(?:Liked|Loved|Disliked|Laughed at|Emphasized|Questioned|Removed an? [\w ]+ from"
    r'|(?:Reacted)?\W+to) [“"]'
)
CLAUSE_SEPARATOR = re.compile(r"[.,;:!?\n–—]| - | but ")
FILLER_WORDS = re.compile(
    r"\b(?:please|pls|plz|kindly|just|now|already|immediately|seriously|sorry|dude|bro|guys"
    r"|(?:and )?(?:thanks|thank you|thx)|the (?:hell|heck|fuck)|damn|freaking|fucking)\b"
)
# "Don't lose my number" and "did you lose my number" request the opposite of their verb.
NON_IMPERATIVE_VERB = re.compile(
    r"\b(?:(?<!if you )(?:dont|do not)(?: want(?: you)? to)?|didnt mean to|did you|ill|i will)"
    r" (?:stop|quit|remove|take|lose|delete|forget|unsubscribe|opt)\b"
)

STOP = r"(?:s+t+o+p+|stpo)"
UNSUBSCRIBE = r"unsub(?:s?cribe)?"
SECOND_PERSON = r"(?:you|u|yall)"
CONTACT_DETAILS = r"(?:my|our|this|his|her) (?:(?:phone |cell )?number|phone|name|email|info)"
RECIPIENT = rf"(?:me|us|{CONTACT_DETAILS}|(?:my|our|this) address)"
REMOVAL = (
    rf"(?:(?:take|get|want|remove|delete) {RECIPIENT} (?:off|out of|from)"
    r"|(?:taken|get|want) off|removed? from)"
)
CONTACT_LIST = r"(?:\w+ ){0,3}(?:lists?|database|contacts|system|records)"
# "Remove my email and use my wife's" corrects a detail.
NOT_REPLACED = r"(?! from| and (?:use|add|put))"

# These count only as the whole message: "Cancel, I'm sick" is about an appointment.
KEYWORDS = re.compile(rf"(?:{STOP}|quit|end|cancel|revoke|optout|{UNSUBSCRIBE})+(?:all)?")
AMBIGUOUS_REQUEST = re.compile(
    r"no more|no texts|enough|quit it|knock it off|cut it out"
    r"|make it stop|this (?:has|needs) to stop"
)

# These count only as a whole clause: "Stop by at 5" and "we go away in July" are replies.
STOP_PREFIXES = [
    r"no|ok|okay|(?:im |were )?not interested|wrong number|.*\b(?:i said|have to say)",
    rf".*\b(?:told|asked|asking|want|need|like) {SECOND_PERSON}(?: \w+)? to",
    rf"(?:.*\b(?:so|and) )?{SECOND_PERSON} (?:can|should|must|need to|have to)",
    rf"(?:can|could|will|would) {SECOND_PERSON}",
]
CLAUSE_REQUESTS = [
    rf"(?:(?:{'|'.join(STOP_PREFIXES)}) )?{STOP}(?: ?all| it| this| ?(?:2|to) ?(?:end|quit))?",
    r"opt ?out|remove|cease and desist|cancel (?:my )?subscription",
    r"(?:(?:you|u) (?:have|got) (?:the )?|this is the )?wrong (?:number|person)",
    r"(?:(?:no|not interested) )?(?:(?:fuck|f|piss|buzz|screw) (?:off|you)|go away|get lost)",
]
CLAUSE_REQUEST = re.compile("|".join(CLAUSE_REQUESTS))

# These count anywhere in a clause.
REMOVAL_PHRASES = [
    rf"{REMOVAL} {CONTACT_LIST}",
    r"(?:take (?:me|us) off|remove (?:me|us))(?: (?:of |from )?(?:this|these))?$",
    rf"(?:remove|delete|lose|forget) {CONTACT_DETAILS}\b{NOT_REPLACED}",
    rf"(?:dont|do not) want to be on {CONTACT_LIST}",
    r"(?:do not (?:call|contact|text)|dnc) (?:list|registry)",
    r"block(?:ing|ed) (?:you|this number|your number)",
    r"leave (?:me|us|my family|me and my \w+) alone",
    rf"{UNSUBSCRIBE}|opt (?:me|us) out",
    r"(?:revoke|withdraw) (?:my )?consent",
]


def list_channel_phrases(channel_word: str) -> list[str]:
    """Return the phrases that name messages. `channel_word` is the channel's verb and noun."""
    verb = rf"(?:{channel_word}|message|msg|contact|bother|spam|write to|reach out(?: to)?)"
    stem = rf"(?:{channel_word}|messag|msg|contact|bother|bugg|spamm|harass|pester|solicit)"
    gerund = rf"(?:(?:{stem}|send|writ)ing?|reaching out(?: to)?|following up(?: with)?|blowing up)"
    determiner = r"(?:with|all|any|of|the|these|those|this|your|ur|more|anymore|further|future)"
    noun = rf"(?:{channel_word}|message|msg|communication|contact|spam|junk|crap|shit)s?"
    messages = rf"(?:(?:{determiner} ){{0,3}}(?:(?:call|email)s and )?{noun}|these(?: any ?more)?$)"
    other_verb = r"(?:\w+ (?:me |us )?(?:or |and )|call(?:ing)? )?"
    refusal = r"(?:(?:dont|do not|no longer) (?:want|wish|consent)|(?:rather|prefer) not)(?: to)?"
    # "Don't text me before 9" and "don't text me the quote" limit messages without ending them.
    limit = (
        r"(?:before|after|until|till|during|while|when|at (?:work|night)|so|today|tonight"
        r"|(?:this|next) (?:week|weekend|month|early|late)|on (?:\w+days?|weekends)|the)"
    )
    # Excludes "don't contact my HOA" and "stop sending money to APS".
    target = (
        rf"(?:$| (?:{RECIPIENT}|{messages}|these|those|them|again|any ?more|this$)\b"
        rf"(?! {limit}\b))"
    )
    # Excludes "don't send anything to the HOA".
    to_sender = rf"\b(?! yet| to (?!{RECIPIENT}))"
    # A preceding subject makes a statement: "you never text me", "your texts don't bother me".
    prohibition = r"(?<!\byou )(?<!\bi )(?<!texts )(?:dont|do not|never)(?: ever)?"
    return [
        rf"(?:{STOP}|you stopped|quit|cease|discontinue|refrain from) {other_verb}{gerund}{target}",
        rf"(?:{STOP}|quit|cease|end|cancel|discontinue|enough) {messages}",
        rf"(?:{STOP}|quit) {stem}ing (?:him|her|my (?:mom|mother|dad|father))",
        rf"{REMOVAL} {messages}",
        rf"make {messages} stop|{noun} (?:(?:needs? |have |has )?to|must) (?:stop|end)$",
        rf"{prohibition} {other_verb}{verb}{target}",
        rf"{prohibition} send (?:me |us )?(?:{messages}|anything|any ?more){to_sender}",
        rf"no (?:need|reason) to {verb} (?:me |us )?(?:again|any ?more)",
        rf"no (?:need|reason) to keep {gerund}{target}",
        rf"no (?:more|further) (?:{noun}|{gerund})|no solicit\w+",
        rf"{refusal} (?:(?:get |receive )?{messages}{to_sender}|be {stem}ed|hear from you)",
        rf"{refusal} you (?:to {verb}|{gerund}){target}",
        rf"(?:never gave|didnt give|did not give) (?:you )?(?:permission|consent) to {verb}",
        rf"(?:to opt|opting) out(?:$| of {messages})",
    ]


def compile_phrase_request(channel_word: str) -> re.Pattern[str]:
    return re.compile(rf"\b(?:{'|'.join(REMOVAL_PHRASES + list_channel_phrases(channel_word))})\b")


# "Don't email me, text is better", sent as a text, must not opt out of texts.
PHRASE_REQUESTS = {
    Channel.SMS: compile_phrase_request("text|txt"),
    Channel.EMAIL: compile_phrase_request("email|e mail|mail"),
}


def normalize_words(text: str) -> str:
    """Return the lowercase words of `text`, without punctuation, separated by single spaces."""
    folded_text = re.sub(r"['’]", "", unicodedata.normalize("NFKC", text).casefold())
    return " ".join(re.findall(r"[^\W_]+", folded_text))


def is_opt_out_request(body: str, channel: Channel) -> bool:
    if REACTION.match(body):
        return False
    text = FILLER_WORDS.sub("", body.casefold())
    words = normalize_words(text)
    if KEYWORDS.fullmatch(words.replace(" ", "")) or AMBIGUOUS_REQUEST.fullmatch(words):
        return True
    return any(is_opt_out_clause(clause, channel) for clause in CLAUSE_SEPARATOR.split(text))


def is_opt_out_clause(clause: str, channel: Channel) -> bool:
    # The replacement is a word that no pattern contains.
    words = NON_IMPERATIVE_VERB.sub("ignored", normalize_words(clause))
    return bool(CLAUSE_REQUEST.fullmatch(words) or PHRASE_REQUESTS[channel].search(words))
