from datetime import datetime
from uuid import UUID

from pydantic import Field

from sunporch.addresses.schemas import Address
from sunporch.api.fields import ClientTimestamp, LongText, ShortText
from sunporch.api.schemas import RequestSchema, ResponseSchema
from sunporch.clock import get_current_time


class DoNotKnockAddressCreate(RequestSchema):
    id: UUID
    address: Address
    note: LongText | None = None
    created_at: ClientTimestamp = Field(default_factory=get_current_time)


class DoNotKnockBulkCreate(RequestSchema):
    addresses: list[ShortText] = Field(min_length=1, max_length=5000)
    """One address per item. A remark after it is added to its note. Blank items are ignored."""
    note: ShortText | None = None


class DoNotKnockAddressResponse(ResponseSchema):
    id: UUID
    address: str
    note: str
    added_by_id: UUID
    created_at: datetime


class DoNotKnockBulkResponse(ResponseSchema):
    added_count: int
    duplicate_count: int
    rejected_addresses: list[str]
    """The items that have no house number and street, and so could never match a door."""
