from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from sunporch.api.pagination import PageQuery, RecordPage, fetch_page
from sunporch.leads.access import get_lead
from sunporch.teams.models import Member
from sunporch.timeline.models import TimelineEntry


def list_timeline_entries(
    member: Member, lead_id: UUID, query: PageQuery
) -> RecordPage[TimelineEntry]:
    statement = (
        select(TimelineEntry)
        .filter_by(lead_id=get_lead(member, lead_id).id)
        .options(joinedload(TimelineEntry.actor).load_only(Member.display_name))
    )
    return fetch_page(statement, TimelineEntry.at, query)
