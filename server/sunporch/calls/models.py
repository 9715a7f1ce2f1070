from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sunporch.database import Base


class CallAgentConfig(Base):
    __tablename__ = "call_agent_configs"

    team_id: Mapped[UUID] = mapped_column(
        ForeignKey("teams.id", ondelete="CASCADE"), primary_key=True
    )
    line_number: Mapped[str | None] = mapped_column(unique=True)
    greeting: Mapped[str]
    questions: Mapped[list[str]] = mapped_column(ARRAY(Text))
    qualify_rule: Mapped[str]
    enabled: Mapped[bool]
