from collections.abc import Iterator

from flask import Response, stream_with_context

from sunporch.api.routing import Access, ApiBlueprint
from sunporch.dashboard.schemas import DashboardQuery
from sunporch.exports import service
from sunporch.teams.models import Member
from sunporch.teams.scope import ScopeQuery

CSV_MEDIA_TYPE = "text/csv"

blueprint = ApiBlueprint("exports", __name__)


@blueprint.operation("GET", "/exports/leads.csv", Access.MEMBER, media_type=CSV_MEDIA_TYPE)
def export_leads(member: Member, query: ScopeQuery) -> Response:
    """Stream leads as a CSV file that an import recognizes."""
    return build_csv_response("leads.csv", service.export_leads(member, query))


@blueprint.operation("GET", "/exports/knocks.csv", Access.MEMBER, media_type=CSV_MEDIA_TYPE)
def export_knocks(member: Member, query: ScopeQuery) -> Response:
    """Stream knocks as a CSV file."""
    return build_csv_response("knocks.csv", service.export_knocks(member, query))


@blueprint.operation("GET", "/exports/commission.csv", Access.MEMBER, media_type=CSV_MEDIA_TYPE)
def export_commission_statement(member: Member, query: DashboardQuery) -> Response:
    """Stream the commission statement of a period as a CSV file."""
    return build_csv_response("commission.csv", service.export_commission_statement(member, query))


def build_csv_response(file_name: str, chunks: Iterator[str]) -> Response:
    headers = {"Content-Disposition": f"attachment; filename={file_name}"}
    return Response(stream_with_context(chunks), mimetype=CSV_MEDIA_TYPE, headers=headers)
