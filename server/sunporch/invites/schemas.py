from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AliasPath, Field

from sunporch.api.fields import Email
from sunporch.api.schemas import RequestSchema, ResponseSchema

InviteToken = Annotated[str, Field(min_length=1, max_length=200)]


class InviteCreate(RequestSchema):
    id: UUID
    email: Email


class InvitePreviewRequest(RequestSchema):
    invite_token: InviteToken


class InviteResponse(ResponseSchema):
    """Excludes the token, which proves access to the invited mailbox."""

    id: UUID
    email: str
    created_at: datetime
    expires_at: datetime


class InvitePreviewResponse(ResponseSchema):
    email: str
    team_name: str = Field(validation_alias=AliasPath("team", "name"))
    inviter_name: str = Field(validation_alias=AliasPath("inviter", "display_name"))
