"""IANA time zones. The server lists them because Hermes lacks `Intl.supportedValuesOf`."""

from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from typing import Annotated
from zoneinfo import ZoneInfo, available_timezones

from pydantic import AfterValidator

from sunporch.api.validation import FieldValueError
from sunporch.clock import get_current_time

# The other prefixes, such as Etc/ and US/, hold only fixed offsets and legacy aliases.
GEOGRAPHIC_AREAS = frozenset(
    {"Africa", "America", "Asia", "Atlantic", "Australia", "Europe", "Indian", "Pacific"}
)


@dataclass(frozen=True)
class TimeZone:
    name: str
    utc_offset_minutes: int


@cache
def get_time_zone_names() -> set[str]:
    return available_timezones() - {"localtime", "Factory"}


def validate_time_zone_name(name: str) -> str:
    if name not in get_time_zone_names():
        raise FieldValueError("Choose a time zone.", detail="must be an IANA time zone name")
    return name


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone_name)]


@cache
def load_geographic_zones() -> list[ZoneInfo]:
    return [
        ZoneInfo(name)
        for name in sorted(get_time_zone_names())
        if name.partition("/")[0] in GEOGRAPHIC_AREAS
    ]


def list_time_zones() -> list[TimeZone]:
    return [TimeZone(zone.key, get_utc_offset_minutes(zone)) for zone in load_geographic_zones()]


def get_utc_offset_minutes(zone: ZoneInfo) -> int:
    utc_offset = get_current_time().astimezone(zone).utcoffset() or timedelta(0)
    return utc_offset // timedelta(minutes=1)
