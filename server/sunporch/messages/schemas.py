from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import BeforeValidator, Field, RootModel

from sunporch.api.fields import Phone, ShortText
from sunporch.api.schemas import RequestSchema, ResponseSchema
from sunporch.messages.channels import MAX_BODY_LENGTHS, Channel
from sunporch.messages.models import Direction, FailureReason, MessageOrigin, MessageStatus


def sanitize_inbound_body(body: object) -> object:
    """Truncate and clean rather than reject, because a refused webhook could be an opt-out."""
    if not isinstance(body, str):
        return body
    return body.replace("\x00", "")[: MAX_BODY_LENGTHS[Channel.EMAIL]]


InboundBody = Annotated[str, BeforeValidator(sanitize_inbound_body)]


class TextCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    body: str = Field(min_length=1, max_length=MAX_BODY_LENGTHS[Channel.SMS])


class MessageResponse(ResponseSchema):
    id: UUID
    lead_id: UUID
    channel: Channel
    direction: Direction
    origin: MessageOrigin
    subject: str | None
    body: str
    status: MessageStatus
    failure_reason: FailureReason | None
    provider_id: str | None
    at: datetime


class InboundSms(RequestSchema):
    from_number: Phone = Field(alias="from")
    to: ShortText | None = None
    """Null, or a number that no team has used, means the default line."""
    body: InboundBody


class DeliveryReceipt(RequestSchema):
    message_id: UUID
    status: MessageStatus


class SmsReceivedEvent(RequestSchema):
    type: Literal["sms.received"]
    data: InboundSms


class SmsStatusEvent(RequestSchema):
    type: Literal["sms.status"]
    data: DeliveryReceipt


class SmsEvent(RootModel[SmsReceivedEvent | SmsStatusEvent]):
    root: SmsReceivedEvent | SmsStatusEvent = Field(discriminator="type")


class InboundEmail(RequestSchema):
    sender: ShortText = Field(alias="from")
    """An address, with or without a display name."""
    in_reply_to: ShortText | None = None
    """The In-Reply-To header."""
    body: InboundBody
    """The plain-text part."""


class EmailReceivedEvent(RequestSchema):
    type: Literal["email.received"]
    data: InboundEmail
