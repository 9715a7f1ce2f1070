from sqlalchemy import select

from sunporch.api.routing import Access, ApiBlueprint
from sunporch.api.schemas import ResponseSchema
from sunporch.database import db

blueprint = ApiBlueprint("health", __name__)


class HealthResponse(ResponseSchema):
    status: str


@blueprint.operation("GET", "/health", Access.PUBLIC)
def get_health() -> HealthResponse:
    """Respond with 200 when the database answers, and with 503 otherwise."""
    db.session.execute(select(1))
    return HealthResponse(status="ok")
