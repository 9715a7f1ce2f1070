from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunporch.clock import get_current_time
from sunporch.database import TeamRecord
from sunporch.teams.models import Member, Team


class Invite(TeamRecord):
    """An invite that nobody has accepted or revoked; either action deletes the row."""

    __tablename__ = "invites"
    __table_args__ = (UniqueConstraint("team_id", "email"),)

    email: Mapped[str]
    token_digest: Mapped[str] = mapped_column(unique=True)
    inviter_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]

    team: Mapped[Team] = relationship()
    inviter: Mapped[Member] = relationship()
