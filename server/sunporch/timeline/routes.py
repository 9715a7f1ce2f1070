from uuid import UUID

from sunporch.api.pagination import Page, PageQuery
from sunporch.api.routing import Access, ApiBlueprint
from sunporch.teams.models import Member
from sunporch.timeline import notes, queries
from sunporch.timeline.schemas import NoteCreate, TimelineEntryResponse

blueprint = ApiBlueprint("timeline", __name__)


@blueprint.operation("GET", "/leads/<uuid:lead_id>/timeline", Access.MEMBER)
def list_timeline_entries(
    member: Member, lead_id: UUID, query: PageQuery
) -> Page[TimelineEntryResponse]:
    """List a lead's history, newest first."""
    page = queries.list_timeline_entries(member, lead_id, query)
    items = queries.build_entry_responses(member.team_id, page.items)
    return Page[TimelineEntryResponse](items=items, next_cursor=page.next_cursor)


@blueprint.operation("POST", "/leads/<uuid:lead_id>/notes", Access.MEMBER, status=201)
def create_lead_note(member: Member, lead_id: UUID, body: NoteCreate) -> TimelineEntryResponse:
    """Add a note to a lead's timeline."""
    entry = notes.create_note(member, lead_id, body)
    return queries.build_entry_responses(member.team_id, [entry])[0]
