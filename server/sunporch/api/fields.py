"""Field types shared by request and response schemas."""

import re
from datetime import UTC, datetime, time, timedelta
from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated, TypeVar

from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    Field,
    PlainSerializer,
    ValidationInfo,
    WithJsonSchema,
)

from sunporch.api.validation import FieldValueError
from sunporch.clock import get_current_time

CLOCK_OFFSET_KEY = "clock_offset"
E164_PATTERN = re.compile(r"\+[1-9][0-9]{6,14}")
MIN_TIMESTAMP = datetime(1900, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(2200, 1, 1, tzinfo=UTC)

ValueT = TypeVar("ValueT")


def reject_null(value: ValueT | None) -> ValueT:
    if value is None:
        raise FieldValueError("This is required.", detail="must not be null")
    return value


def validate_phone(phone: str) -> str:
    if not E164_PATTERN.fullmatch(phone):
        raise FieldValueError("Enter a valid phone number.", detail="must be in E.164 format")
    return phone


def normalize_email(email: str) -> str:
    try:
        validated_email = validate_email(email, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise FieldValueError("Enter a valid email address.", detail=str(error)) from error
    return f"{validated_email.local_part}@{validated_email.ascii_domain}".lower()


def round_to_cents(amount: Decimal) -> Decimal:
    return amount.quantize(Decimal("0.01"), ROUND_HALF_UP)


def round_rate(rate: Decimal) -> Decimal:
    return rate.quantize(Decimal("0.000001"), ROUND_HALF_UP)


def normalize_timestamp(timestamp: datetime) -> datetime:
    if not MIN_TIMESTAMP <= timestamp < MAX_TIMESTAMP:
        raise FieldValueError(
            "Check the date.",
            detail=f"year must be between {MIN_TIMESTAMP.year} and {MAX_TIMESTAMP.year - 1}",
        )
    return timestamp.astimezone(UTC)


def correct_client_timestamp(timestamp: datetime, info: ValidationInfo) -> datetime:
    """Convert device time to server time. A past event cannot be later than now."""
    clock_offset: timedelta = (info.context or {}).get(CLOCK_OFFSET_KEY, timedelta(0))
    return max(MIN_TIMESTAMP, min(timestamp + clock_offset, get_current_time()))


def validate_time_of_day(time_of_day: time) -> time:
    if time_of_day.tzinfo or time_of_day.second or time_of_day.microsecond:
        raise FieldValueError("Choose a time of day.", detail="must be in HH:MM format")
    return time_of_day


# A PATCH field that may be absent but not null: `name: Omittable[Name] = None`.
Omittable = Annotated[ValueT | None, AfterValidator(reject_null)]

Name = Annotated[str, Field(min_length=1, max_length=120)]
ShortText = Annotated[str, Field(max_length=300)]
LongText = Annotated[str, Field(max_length=5000)]
Phone = Annotated[str, AfterValidator(validate_phone)]
Email = Annotated[str, Field(max_length=254), AfterValidator(normalize_email)]

# Decimal on the server, a number in JSON. Sums in responses use it, because they have no bound.
DecimalNumber = Annotated[
    Decimal, PlainSerializer(float, when_used="json"), WithJsonSchema({"type": "number"})
]
Money = Annotated[DecimalNumber, Field(ge=0, le=100_000_000), AfterValidator(round_to_cents)]
Rate = Annotated[DecimalNumber, Field(ge=0, le=1), AfterValidator(round_rate)]

Timestamp = Annotated[AwareDatetime, AfterValidator(normalize_timestamp)]
ClientTimestamp = Annotated[Timestamp, AfterValidator(correct_client_timestamp)]
TimeOfDay = Annotated[
    time,
    AfterValidator(validate_time_of_day),
    PlainSerializer(lambda time_of_day: f"{time_of_day:%H:%M}", when_used="json"),
    WithJsonSchema({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"}),
]
