from werkzeug.datastructures import FileStorage

from sunporch.api.routing import Access, ApiBlueprint
from sunporch.imports import service
from sunporch.imports.schemas import ImportBatchCreate, ImportBatchResponse, ImportPreviewResponse
from sunporch.teams.models import Member

blueprint = ApiBlueprint("imports", __name__)


@blueprint.operation("POST", "/imports/preview", Access.MANAGER, read_only=True)
def preview_import(file: FileStorage) -> ImportPreviewResponse:
    """Read a CSV or XLSX file and suggest a column mapping. Nothing is stored."""
    return service.build_preview(file.read())


@blueprint.operation("POST", "/imports/batches", Access.MANAGER)
def import_batch(member: Member, body: ImportBatchCreate) -> ImportBatchResponse:
    """Create or merge one lead per row. Sending a row again changes nothing."""
    return service.import_batch(member, body)
