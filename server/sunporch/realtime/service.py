from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from pydantic import ValidationError
from sqlalchemy import select

from sunporch.api.schemas import RequestSchema
from sunporch.auth.models import AuthSession
from sunporch.auth.sessions import IS_SESSION_VALID, TEAM_ID_CLAIM
from sunporch.database import db
from sunporch.teams.models import Member, Team


class AuthenticationMessage(RequestSchema):
    token: str


@dataclass
class Subscription:
    session_id: UUID
    team_id: UUID
    sent_version: int | None = None


def parse_subscription(message: str | bytes) -> Subscription | None:
    """Return None unless `message` carries a correctly signed token."""
    try:
        claims = decode_token(AuthenticationMessage.model_validate_json(message).token)
    except (ValidationError, JWTExtendedException, PyJWTError):
        return None
    return Subscription(UUID(claims["sub"]), UUID(claims[TEAM_ID_CLAIM]))


def get_versions_by_session(session_ids: Collection[UUID]) -> dict[UUID, int]:
    """Return the team's version for each session that is still valid."""
    rows = db.session.execute(
        select(AuthSession.id, Team.sync_version)
        .join_from(AuthSession, Member)
        .join(Member.team)
        .where(AuthSession.id.in_(session_ids), IS_SESSION_VALID)
    )
    return {row.id: row.sync_version for row in rows}
