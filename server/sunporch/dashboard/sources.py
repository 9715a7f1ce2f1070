"""The table, member column and time column of each metric."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, FromClause, Label, Select, func, join, select, true
from sqlalchemy.orm import InstrumentedAttribute

from sunporch.appointments.models import Appointment, AppointmentStatus
from sunporch.dashboard.periods import PeriodRange, get_period_range
from sunporch.dashboard.schemas import DashboardQuery
from sunporch.knocks.models import Interest, Knock
from sunporch.leads.models import Lead, Stage
from sunporch.teams.models import Member, Team
from sunporch.teams.scope import resolve_scope

COMMISSION_RATE = func.coalesce(Member.commission_rate, Team.default_commission_rate)
# Rounded per deal, so that the lines of a statement add up to its total.
DEAL_COMMISSION = func.round(func.coalesce(Lead.deal_value, 0) * COMMISSION_RATE, 2)


@dataclass(frozen=True)
class ReportFilter:
    team_id: UUID
    member_id: UUID | None
    """None for the whole team."""
    period_range: PeriodRange


@dataclass(frozen=True, eq=False)
class MetricSource:
    table: FromClause
    member_column: InstrumentedAttribute[Any]
    time_column: InstrumentedAttribute[Any]
    condition: ColumnElement[bool]
    aggregates: list[Label[Any]]
    """Each is labelled with its field of `Metrics`."""


KNOCKS = MetricSource(
    table=Knock.__table__,
    member_column=Knock.rep_id,
    time_column=Knock.created_at,
    condition=true(),
    aggregates=[
        func.count().label("knock_count"),
        func.count().filter(Knock.interest != Interest.NOT_HOME).label("answered_knock_count"),
        func.count().filter(Knock.interest == Interest.INTERESTED).label("interested_knock_count"),
    ],
)

NEW_LEADS = MetricSource(
    table=Lead.__table__,
    member_column=Lead.owner_id,
    time_column=Lead.created_at,
    condition=Lead.imported_at.is_(None),
    aggregates=[func.count().label("lead_count")],
)

BOOKED_APPOINTMENTS = MetricSource(
    table=Appointment.__table__,
    member_column=Appointment.rep_id,
    time_column=Appointment.created_at,
    condition=Appointment.status != AppointmentStatus.CANCELLED,
    aggregates=[func.count().label("appointment_count")],
)

SIGNED_DEALS = MetricSource(
    # With an inner join to members, PostgreSQL also scans the index of every credited lead.
    table=join(Lead, Team).outerjoin(Member, Lead.credited_member_id == Member.id),
    member_column=Lead.credited_member_id,
    time_column=Lead.credited_at,
    condition=Lead.credit_suspended_at.is_(None),
    aggregates=[
        func.count().label("signed_count"),
        func.coalesce(func.sum(DEAL_COMMISSION), 0).label("commission"),
        func.coalesce(func.sum(DEAL_COMMISSION).filter(Lead.stage == Stage.LOST), 0).label(
            "lost_commission"
        ),
    ],
)

METRIC_SOURCES = (KNOCKS, NEW_LEADS, BOOKED_APPOINTMENTS, SIGNED_DEALS)


def resolve_report_filter(member: Member, query: DashboardQuery) -> ReportFilter:
    period_range = get_period_range(query.period, member.team.zone_info)
    return ReportFilter(member.team_id, resolve_scope(member, query), period_range)


def select_source_rows(
    source: MetricSource,
    *,
    team_id: UUID | ColumnElement[UUID],
    member_id: UUID | ColumnElement[UUID] | None,
    start: datetime | ColumnElement[datetime],
    end: datetime | ColumnElement[datetime],
) -> Select[*tuple[Any, ...]]:
    """Return the FROM and WHERE clauses. The caller adds the columns."""
    statement = (
        select()
        .select_from(source.table)
        .where(
            source.time_column.parent.entity.team_id == team_id,
            source.time_column >= start,
            source.time_column < end,
            source.condition,
        )
    )
    return statement if member_id is None else statement.where(source.member_column == member_id)
