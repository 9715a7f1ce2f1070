from sunporch.api.routing import Access, ApiBlueprint
from sunporch.dashboard import commission, service
from sunporch.dashboard.schemas import (
    CommissionStatementQuery,
    CommissionStatementResponse,
    DashboardQuery,
    DashboardResponse,
)
from sunporch.teams.models import Member

blueprint = ApiBlueprint("dashboard", __name__)


@blueprint.operation("GET", "/dashboard", Access.MEMBER)
def get_dashboard(member: Member, query: DashboardQuery) -> DashboardResponse:
    """Return the metrics of a period, in total, over time and per member."""
    return service.get_dashboard(member, query)


@blueprint.operation("GET", "/dashboard/commission", Access.MEMBER)
def get_commission_statement(
    member: Member, query: CommissionStatementQuery
) -> CommissionStatementResponse:
    """List the deals that make up the period's commission, most recently signed first."""
    return commission.get_commission_statement(member, query)
