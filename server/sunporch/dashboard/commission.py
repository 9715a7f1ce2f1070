"""The commission statement: one line per deal that was signed in the period."""

from typing import Any

from sqlalchemy import ColumnElement, Select, func

from sunporch.api.pagination import fetch_page
from sunporch.dashboard.schemas import (
    CommissionLine,
    CommissionStatementQuery,
    CommissionStatementResponse,
    DashboardQuery,
)
from sunporch.dashboard.sources import (
    COMMISSION_RATE,
    DEAL_COMMISSION,
    SIGNED_DEALS,
    ReportFilter,
    resolve_report_filter,
    select_source_rows,
)
from sunporch.database import begin_snapshot, db
from sunporch.leads.models import Lead
from sunporch.teams.models import Member

LINE_COLUMNS = (
    Lead.id.label("lead_id"),
    Lead.name.label("lead_name"),
    Lead.address,
    Lead.stage,
    Member.id.label("member_id"),
    Member.display_name.label("member_name"),
    Lead.credited_at.label("signed_at"),
    Lead.deal_value,
    COMMISSION_RATE.label("commission_rate"),
    DEAL_COMMISSION.label("commission"),
)
TOTAL_DEAL_VALUE = func.coalesce(func.sum(Lead.deal_value), 0).label("total_deal_value")


def list_commission_lines(member: Member, query: DashboardQuery) -> list[CommissionLine]:
    return fetch_lines(resolve_report_filter(member, query))


def get_commission_statement(
    member: Member, query: CommissionStatementQuery
) -> CommissionStatementResponse:
    report_filter = resolve_report_filter(member, query)
    signed_deals = select_signed_deals(report_filter)
    # A deal signed between two queries would otherwise be in the totals but not in the lines.
    begin_snapshot()
    page = fetch_page(signed_deals.add_columns(Lead), SIGNED_DEALS.time_column, query)
    totals_statement = signed_deals.add_columns(*SIGNED_DEALS.aggregates, TOTAL_DEAL_VALUE)
    bucket_starts = report_filter.period_range.bucket_starts
    return CommissionStatementResponse(
        items=fetch_lines(report_filter, Lead.id.in_([lead.id for lead in page.items])),
        next_cursor=page.next_cursor,
        first_date=bucket_starts[0].date(),
        last_date=bucket_starts[-1].date(),
        **db.session.execute(totals_statement).mappings().one(),
    )


def fetch_lines(
    report_filter: ReportFilter, *conditions: ColumnElement[bool]
) -> list[CommissionLine]:
    statement = (
        select_signed_deals(report_filter)
        .add_columns(*LINE_COLUMNS)
        .where(*conditions)
        .order_by(Lead.credited_at.desc(), Lead.id.desc())
    )
    return [CommissionLine.model_validate(row) for row in db.session.execute(statement)]


def select_signed_deals(report_filter: ReportFilter) -> Select[*tuple[Any, ...]]:
    return select_source_rows(
        SIGNED_DEALS,
        team_id=report_filter.team_id,
        member_id=report_filter.member_id,
        start=report_filter.period_range.start,
        end=report_filter.period_range.end,
    )
