"""Counts from several features, for the app's More screen and setup checklist."""

from sqlalchemy import ColumnElement, func, select

from sunporch.calls.models import Call, CallAgentConfig
from sunporch.clock import get_current_time
from sunporch.dashboard.periods import Period, get_period_range
from sunporch.database import TeamRecord, db
from sunporch.invites.models import Invite
from sunporch.sequences.models import Enrollment, EnrollmentStatus, Sequence
from sunporch.teams.models import Member, Team
from sunporch.teams.schemas import TeamOverviewResponse


def get_team_overview(team: Team) -> TeamOverviewResponse:
    def count_records(model: type[TeamRecord], condition: ColumnElement[bool]) -> int:
        statement = select(func.count()).where(model.team_id == team.id, condition)
        return db.session.scalars(statement).one()

    today = get_period_range(Period.TODAY, team.zone_info)
    call_agent = db.session.get(CallAgentConfig, team.id)
    return TeamOverviewResponse(
        member_count=count_records(Member, Member.active.is_(True)),
        pending_invite_count=count_records(Invite, Invite.expires_at > get_current_time()),
        active_sequence_count=count_records(Sequence, Sequence.active.is_(True)),
        active_enrollment_count=count_records(
            Enrollment, Enrollment.status == EnrollmentStatus.ACTIVE
        ),
        today_call_count=count_records(Call, Call.started_at >= today.start),
        call_agent_enabled=call_agent is not None and call_agent.enabled,
        call_agent_line_number=call_agent.line_number if call_agent else None,
    )
