from uuid import UUID

from sunporch.api.pagination import Page
from sunporch.api.routing import Access, ApiBlueprint
from sunporch.appointments import service
from sunporch.appointments.schemas import (
    AppointmentCreate,
    AppointmentQuery,
    AppointmentResponse,
    AppointmentUpdate,
)
from sunporch.teams.models import Member

blueprint = ApiBlueprint("appointments", __name__)


@blueprint.operation("GET", "/appointments", Access.MEMBER)
def list_appointments(member: Member, query: AppointmentQuery) -> Page[AppointmentResponse]:
    """List appointments, earliest first."""
    return Page[AppointmentResponse].model_validate(service.list_appointments(member, query))


@blueprint.operation("POST", "/appointments", Access.MEMBER, status=201)
def create_appointment(member: Member, body: AppointmentCreate) -> AppointmentResponse:
    """Book an appointment for the lead's owner. It may overlap another."""
    return AppointmentResponse.model_validate(service.create_appointment(member, body))


@blueprint.operation("GET", "/appointments/<uuid:appointment_id>", Access.MEMBER)
def get_appointment(member: Member, appointment_id: UUID) -> AppointmentResponse:
    """Return one appointment."""
    return AppointmentResponse.model_validate(service.get_appointment(member, appointment_id))


@blueprint.operation("PATCH", "/appointments/<uuid:appointment_id>", Access.MEMBER)
def update_appointment(
    member: Member, appointment_id: UUID, body: AppointmentUpdate
) -> AppointmentResponse:
    """Reschedule an appointment or set its status. The later `updatedAt` wins each of the two."""
    appointment = service.update_appointment(member, appointment_id, body)
    return AppointmentResponse.model_validate(appointment)


@blueprint.operation("DELETE", "/appointments/<uuid:appointment_id>", Access.MEMBER)
def delete_appointment(member: Member, appointment_id: UUID) -> None:
    """Delete an appointment. To keep it on the calendar, set its status to `cancelled` instead."""
    service.delete_appointment(member, appointment_id)
