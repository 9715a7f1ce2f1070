from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from pydantic import computed_field

from sunporch.api.fields import DecimalNumber
from sunporch.api.pagination import Page, PageQuery
from sunporch.api.schemas import ResponseSchema
from sunporch.dashboard.periods import Period
from sunporch.leads.models import Stage
from sunporch.teams.scope import ScopeQuery


class DashboardQuery(ScopeQuery):
    period: Period = Period.TODAY


class CommissionStatementQuery(DashboardQuery, PageQuery):
    pass


class Metrics(ResponseSchema):
    knock_count: int = 0
    answered_knock_count: int = 0
    interested_knock_count: int = 0
    lead_count: int = 0
    """Leads created in the period, without imported ones."""
    appointment_count: int = 0
    """Appointments booked in the period and not cancelled."""
    signed_count: int = 0
    commission: DecimalNumber = Decimal(0)
    lost_commission: DecimalNumber = Decimal(0)
    """The part of `commission` that is on deals since lost."""

    @computed_field(alias="conversionRate")
    def conversion_rate(self) -> float | None:
        """`signedCount / leadCount`, which can exceed 1. Null when `leadCount` is 0."""
        return self.signed_count / self.lead_count if self.lead_count else None


class TimeSeriesPoint(Metrics):
    date: date
    hour: int | None
    """The hour of `date` in the team's time zone, or null if the point is the whole day."""


class RepMetrics(Metrics):
    member_id: UUID
    display_name: str
    active: bool


class DashboardResponse(Metrics):
    time_series: list[TimeSeriesPoint]
    """One point per hour for `today`, otherwise one per day. Oldest first."""
    rep_metrics: list[RepMetrics]
    """The members in scope. A removed member is listed if they have metrics in the period."""


class CommissionLine(ResponseSchema):
    lead_id: UUID
    lead_name: str
    address: str
    stage: Stage
    member_id: UUID
    """The member who earned the credit, who may no longer own the lead."""
    member_name: str
    signed_at: datetime
    deal_value: DecimalNumber | None
    commission_rate: DecimalNumber
    commission: DecimalNumber


class CommissionStatementResponse(Page[CommissionLine]):
    """The totals cover the whole period, not only this page."""

    first_date: date
    last_date: date
    signed_count: int
    total_deal_value: DecimalNumber
    commission: DecimalNumber
    lost_commission: DecimalNumber
