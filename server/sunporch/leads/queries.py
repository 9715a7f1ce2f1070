"""Lists of leads: the flat list and the board."""

from decimal import Decimal

from sqlalchemy import ColumnElement, func, select

from sunporch.api.pagination import PageQuery, RecordPage, fetch_page
from sunporch.database import db
from sunporch.leads.models import Lead, Stage
from sunporch.leads.schemas import (
    LeadQuery,
    PipelineQuery,
    PipelineResponse,
    PipelineStageResponse,
)
from sunporch.leads.search import build_search_condition
from sunporch.teams.models import Member
from sunporch.teams.scope import resolve_scope

FIRST_STAGE_PAGE = PageQuery(limit=20)


def list_leads(member: Member, query: LeadQuery) -> RecordPage[Lead]:
    statement = select(Lead).where(build_lead_filter(member, query))
    if query.stage:
        statement = statement.filter_by(stage=query.stage)
    return fetch_page(statement, Lead.stage_changed_at, query)


def get_pipeline(member: Member, query: PipelineQuery) -> PipelineResponse:
    condition = build_lead_filter(member, query)
    totals = {
        stage: (lead_count, total_deal_value)
        for stage, lead_count, total_deal_value in db.session.execute(
            select(Lead.stage, func.count(), func.sum(Lead.deal_value))
            .where(condition)
            .group_by(Lead.stage)
        )
    }
    stages = []
    for stage in Stage:
        lead_count, total_deal_value = totals.get(stage, (0, None))
        statement = select(Lead).where(condition, Lead.stage == stage)
        page = fetch_page(statement, Lead.stage_changed_at, FIRST_STAGE_PAGE)
        stages.append(
            PipelineStageResponse(
                stage=stage,
                lead_count=lead_count,
                total_deal_value=total_deal_value or Decimal(0),
                items=page.items,
                next_cursor=page.next_cursor,
            )
        )
    return PipelineResponse(stages=stages)


def build_lead_filter(member: Member, query: PipelineQuery) -> ColumnElement[bool]:
    owner_id = resolve_scope(member, query)
    in_scope = Lead.owner_id == owner_id if owner_id else Lead.team_id == member.team_id
    return in_scope & build_search_condition(query.q)
