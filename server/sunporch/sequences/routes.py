from uuid import UUID

from sunporch.api.pagination import Page, PageQuery
from sunporch.api.routing import Access, ApiBlueprint
from sunporch.sequences import enrollments, re_engagement, service
from sunporch.sequences.schemas import (
    AudienceQuery,
    AudienceResponse,
    EnrollmentCreate,
    EnrollmentQuery,
    EnrollmentResponse,
    SequenceCreate,
    SequenceResponse,
    SequenceUpdate,
)
from sunporch.teams.models import Member

blueprint = ApiBlueprint("sequences", __name__)


@blueprint.operation("GET", "/sequences", Access.MEMBER)
def list_sequences(member: Member, query: PageQuery) -> Page[SequenceResponse]:
    """List the team's sequences, oldest first."""
    return service.list_sequences(member, query)


@blueprint.operation("POST", "/sequences", Access.MANAGER, status=201)
def create_sequence(member: Member, body: SequenceCreate) -> SequenceResponse:
    """Create a sequence."""
    return service.build_sequence_response(service.create_sequence(member, body))


@blueprint.operation("GET", "/sequences/<uuid:sequence_id>", Access.MEMBER)
def get_sequence(member: Member, sequence_id: UUID) -> SequenceResponse:
    """Get a sequence with its steps."""
    return service.build_sequence_response(service.get_sequence(member, sequence_id))


@blueprint.operation("PATCH", "/sequences/<uuid:sequence_id>", Access.MANAGER)
def update_sequence(member: Member, sequence_id: UUID, body: SequenceUpdate) -> SequenceResponse:
    """Edit a sequence. `steps` replaces the list, and no lead gets a step twice."""
    return service.build_sequence_response(service.update_sequence(member, sequence_id, body))


@blueprint.operation("DELETE", "/sequences/<uuid:sequence_id>", Access.MANAGER)
def delete_sequence(member: Member, sequence_id: UUID) -> None:
    """Delete a sequence and stop its enrollments."""
    service.delete_sequence(member, sequence_id)


@blueprint.operation("GET", "/re-engagement/audience", Access.MANAGER)
def get_audience(member: Member, query: AudienceQuery) -> AudienceResponse:
    """Count the leads that a re-engagement sequence would enroll now."""
    return re_engagement.count_audience(member.team_id, query.quiet_days)


@blueprint.operation("GET", "/enrollments", Access.MEMBER)
def list_enrollments(member: Member, query: EnrollmentQuery) -> Page[EnrollmentResponse]:
    """List a lead's enrollments, newest first."""
    return enrollments.list_enrollments(member, query)


@blueprint.operation("POST", "/enrollments", Access.MEMBER, status=201)
def create_enrollment(member: Member, body: EnrollmentCreate) -> EnrollmentResponse:
    """Enroll a lead, replacing its active enrollment in another sequence."""
    enrollment = enrollments.create_enrollment(member, body)
    return enrollments.build_enrollment_response(member, enrollment)


@blueprint.operation("POST", "/enrollments/<uuid:enrollment_id>/stop", Access.MEMBER)
def stop_enrollment(member: Member, enrollment_id: UUID) -> EnrollmentResponse:
    """Stop an enrollment."""
    enrollment = enrollments.stop_enrollment_manually(member, enrollment_id)
    return enrollments.build_enrollment_response(member, enrollment)
