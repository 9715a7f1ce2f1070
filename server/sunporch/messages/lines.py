"""A team texts from its call agent's line if it has one, else from the gateway's default line."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import InstrumentedAttribute

from sunporch.calls.models import CallAgentConfig
from sunporch.database import db


def find_team_line_number(team_id: UUID) -> str | None:
    return db.session.scalar(select(CallAgentConfig.line_number).filter_by(team_id=team_id))


def find_line_team_id(line_number: str) -> UUID | None:
    return db.session.scalar(select(CallAgentConfig.team_id).filter_by(line_number=line_number))


def uses_default_line(team_id: UUID | InstrumentedAttribute[UUID]) -> ColumnElement[bool]:
    return ~exists().where(
        CallAgentConfig.team_id == team_id, CallAgentConfig.line_number.is_not(None)
    )
