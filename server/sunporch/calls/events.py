"""The bodies of `POST /webhooks/calls`."""

from typing import Annotated, Literal

from pydantic import AfterValidator, Field, RootModel

from sunporch.api.fields import E164_PATTERN, LongText, Phone, ShortText
from sunporch.api.schemas import RequestSchema


def discard_withheld_number(number: str | None) -> str | None:
    """Carriers report a withheld number as null, an empty string or a word such as "anonymous"."""
    return number if number and E164_PATTERN.fullmatch(number) else None


class CallData(RequestSchema):
    call_id: ShortText = Field(min_length=1)


class CallStartedData(CallData):
    from_number: Annotated[ShortText | None, AfterValidator(discard_withheld_number)] = Field(
        default=None, alias="from"
    )
    to: Phone


class CallSpeechData(CallData):
    text: LongText


class CallEndedData(CallData):
    duration_sec: int | None = Field(default=None, ge=0, le=86_400)
    voicemail_transcript: LongText | None = None


class CallStartedEvent(RequestSchema):
    type: Literal["call.started"]
    data: CallStartedData


class CallSpeechEvent(RequestSchema):
    type: Literal["call.speech"]
    data: CallSpeechData


class CallFailedEvent(RequestSchema):
    type: Literal["call.failed"]
    data: CallData


class CallEndedEvent(RequestSchema):
    type: Literal["call.ended"]
    data: CallEndedData


AnyCallEvent = CallStartedEvent | CallSpeechEvent | CallFailedEvent | CallEndedEvent


class CallEvent(RootModel[AnyCallEvent]):
    root: AnyCallEvent = Field(discriminator="type")
