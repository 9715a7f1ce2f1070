"""Word tables from USPS Publication 28, in lower case."""

from importlib.resources import files


def _load_street_suffixes() -> dict[str, str]:
    """Read appendix C1. Each line holds a standard abbreviation followed by its variants."""
    lines = files("sunporch.addresses").joinpath("street_suffixes.txt").read_text().splitlines()
    return {variant: words[0] for words in map(str.split, lines) for variant in words}


STREET_SUFFIXES = _load_street_suffixes()

DIRECTIONALS = {
    "north": "n",
    "south": "s",
    "east": "e",
    "west": "w",
    "northeast": "ne",
    "northwest": "nw",
    "southeast": "se",
    "southwest": "sw",
}

ORDINALS = {
    "first": "1st",
    "second": "2nd",
    "third": "3rd",
    "fourth": "4th",
    "fifth": "5th",
    "sixth": "6th",
    "seventh": "7th",
    "eighth": "8th",
    "ninth": "9th",
    "tenth": "10th",
    "eleventh": "11th",
    "twelfth": "12th",
}

ABBREVIATIONS = STREET_SUFFIXES | DIRECTIONALS | ORDINALS | {"saint": "st"}

STATE_PATTERN = (
    "al|alabama|ak|alaska|az|arizona|ar|arkansas|ca|california|co|colorado|ct|connecticut|"
    "de|delaware|dc|d c|district of columbia|fl|florida|ga|georgia|hi|hawaii|id|idaho|"
    "il|illinois|in|indiana|ia|iowa|ks|kansas|ky|kentucky|la|louisiana|me|maine|md|maryland|"
    "ma|massachusetts|mi|michigan|mn|minnesota|ms|mississippi|mo|missouri|mt|montana|"
    "ne|nebraska|nv|nevada|nh|new hampshire|nj|new jersey|nm|new mexico|ny|new york|"
    "nc|north carolina|nd|north dakota|oh|ohio|ok|oklahoma|or|oregon|pa|pennsylvania|"
    "pr|puerto rico|ri|rhode island|sc|south carolina|sd|south dakota|tn|tennessee|tx|texas|"
    "ut|utah|vt|vermont|va|virginia|wa|washington|wv|west virginia|wi|wisconsin|wy|wyoming"
)


def abbreviate_word(word: str) -> str:
    return ABBREVIATIONS.get(word, word)
