"""Lists of leads: the flat list and the board."""

from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import ColumnElement, Text, func, select, true
from sqlalchemy.dialects.postgresql import array

from sunporch.api.pagination import PageCursor, RecordPage, encode_cursor, fetch_page
from sunporch.database import db
from sunporch.leads.models import Lead, Stage
from sunporch.leads.schemas import (
    LeadQuery,
    LeadResponse,
    PipelineQuery,
    PipelineResponse,
    PipelineStageResponse,
)
from sunporch.leads.search import build_search_condition
from sunporch.teams.models import Member
from sunporch.teams.scope import resolve_scope

STAGE_PAGE_SIZE = 20
ALL_STAGES = func.unnest(array(list(Stage), type_=Text)).table_valued("stage").render_derived()
RESPONSE_COLUMNS = [Lead.__table__.c[name] for name in LeadResponse.model_fields]


def list_leads(member: Member, query: LeadQuery) -> RecordPage[Lead]:
    statement = select(Lead).where(build_lead_filter(member, query))
    if query.stage:
        statement = statement.filter_by(stage=query.stage)
    return fetch_page(statement, Lead.stage_changed_at, query)


def get_pipeline(member: Member, query: PipelineQuery) -> PipelineResponse:
    condition = build_lead_filter(member, query)
    columns = {stage: PipelineStageResponse(stage=stage) for stage in Stage}
    totals = select(Lead.stage, func.count(), func.sum(Lead.deal_value)).group_by(Lead.stage)
    for stage, lead_count, total_deal_value in db.session.execute(totals.where(condition)):
        columns[stage].lead_count = lead_count
        columns[stage].total_deal_value = total_deal_value or Decimal(0)
    for lead in list_first_leads_of_stages(condition):
        column = columns[lead.stage]
        column.items.append(lead)
        if len(column.items) == STAGE_PAGE_SIZE < column.lead_count:
            cursor = PageCursor(timestamp=lead.stage_changed_at, id=lead.id)
            column.next_cursor = encode_cursor(cursor)
    return PipelineResponse(stages=list(columns.values()))


def list_first_leads_of_stages(condition: ColumnElement[bool]) -> Sequence[LeadResponse]:
    """Fetch the first page of every stage with one query, in the order of `list_leads`."""
    page = (
        select(*RESPONSE_COLUMNS)
        .where(condition, Lead.stage == ALL_STAGES.c.stage)
        .order_by(Lead.stage_changed_at.desc(), Lead.id.desc())
        .limit(STAGE_PAGE_SIZE)
        .lateral()
    )
    statement = (
        select(page)
        .join_from(ALL_STAGES, page, true())
        .order_by(page.c.stage_changed_at.desc(), page.c.id.desc())
    )
    return [LeadResponse.model_validate(row._asdict()) for row in db.session.execute(statement)]


def build_lead_filter(member: Member, query: PipelineQuery) -> ColumnElement[bool]:
    owner_id = resolve_scope(member, query)
    in_scope = Lead.owner_id == owner_id if owner_id else Lead.team_id == member.team_id
    return in_scope & build_search_condition(query.q)
