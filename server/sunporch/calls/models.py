from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunporch.appointments.models import Appointment
from sunporch.calls.dialogue.state import CallOutcome
from sunporch.clock import get_current_time
from sunporch.database import Base, TeamRecord
from sunporch.leads.models import Lead
from sunporch.teams.models import Team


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


class Call(TeamRecord):
    __tablename__ = "calls"
    __table_args__ = (
        Index(None, "team_id", "started_at", "id"),
        Index(None, "team_id", "outcome", "started_at", "id"),
        Index(None, "assignee_id", "assignment_version"),
        Index(None, "last_event_at", postgresql_where=text("NOT has_ended")),
    )

    gateway_call_id: Mapped[str] = mapped_column(unique=True)
    # Null if the caller withheld the number.
    from_number: Mapped[str | None]
    started_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_event_at: Mapped[datetime] = mapped_column(default=get_current_time)
    has_ended: Mapped[bool] = mapped_column(default=False)
    duration_sec: Mapped[int] = mapped_column(default=0)
    # Null until the dialogue ends.
    outcome: Mapped[CallOutcome | None]
    # A serialized DialogueState.
    dialogue: Mapped[dict[str, Any]]
    voicemail_transcript: Mapped[str | None]
    lead_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("leads.id", ondelete="SET NULL"), index=True
    )
    appointment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("appointments.id", ondelete="SET NULL"), index=True
    )
    # The member chosen for a new caller, and the team's sync_version then, which orders choices.
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="SET NULL"))
    assignment_version: Mapped[int | None] = mapped_column(BigInteger)

    team: Mapped[Team] = relationship()
    lead: Mapped[Lead | None] = relationship()
    appointment: Mapped[Appointment | None] = relationship()

    @property
    def turns(self) -> list[dict[str, str]]:
        return list(self.dialogue["turns"])

    @property
    def answers(self) -> list[dict[str, Any]]:
        return list(self.dialogue["answers"])

    @property
    def caller_name(self) -> str:
        spoken_name: str = self.dialogue["caller"]["name"]
        return (self.lead.name if self.lead else "") or spoken_name

    @property
    def transcript(self) -> str:
        lines = [f"{turn['speaker'].title()}: {turn['text']}" for turn in self.turns]
        if self.voicemail_transcript:
            lines.append(f"Voicemail: {self.voicemail_transcript}")
        return "\n".join(lines)
