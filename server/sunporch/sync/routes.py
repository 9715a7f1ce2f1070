from sunporch.api.routing import Access, ApiBlueprint
from sunporch.auth.models import AuthSession
from sunporch.sync import service
from sunporch.sync.schemas import SyncQuery, SyncResponse
from sunporch.teams.models import Member

blueprint = ApiBlueprint("sync", __name__)


@blueprint.operation("GET", "/sync", Access.MEMBER)
def pull_changes(auth_session: AuthSession, member: Member, query: SyncQuery) -> SyncResponse:
    """Get the caller's records that changed after `cursor`. Repeat while `hasMore` is true."""
    return service.pull_changes(auth_session.id, member, query)
