"""Creating, reading, editing and deleting sequences."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, func, select

from sunporch.api.pagination import Page, PageQuery, fetch_page
from sunporch.clock import get_current_time
from sunporch.database import assign_attributes, db, find_team_record, get_team_record
from sunporch.errors import InvalidFieldError, InvalidInputError, NotFoundError
from sunporch.sequences.models import (
    Enrollment,
    EnrollmentStatus,
    Sequence,
    SequenceKind,
    StopReason,
)
from sunporch.sequences.progress import reschedule_enrollments
from sunporch.sequences.schemas import SequenceCreate, SequenceResponse, SequenceUpdate
from sunporch.sequences.steps import replace_steps
from sunporch.sequences.stopping import end_enrollments
from sunporch.teams.models import Member

MAX_SEQUENCE_COUNT = 100


def select_sequences(team_id: UUID) -> Select[Sequence]:
    return select(Sequence).filter_by(team_id=team_id, deleted_at=None)


def get_sequence(member: Member, sequence_id: UUID) -> Sequence:
    sequence = get_team_record(Sequence, member.team_id, sequence_id, label="sequence")
    if sequence.deleted_at:
        raise NotFoundError(
            "That sequence was deleted.", detail=f"Sequence {sequence_id} was deleted"
        )
    return sequence


def list_sequences(member: Member, query: PageQuery) -> Page[SequenceResponse]:
    statement = select_sequences(member.team_id)
    page = fetch_page(statement, Sequence.created_at, query, descending=False)
    responses = build_sequence_responses(page.items)
    return Page[SequenceResponse](items=responses, next_cursor=page.next_cursor)


def create_sequence(member: Member, body: SequenceCreate) -> Sequence:
    if find_team_record(Sequence, member.team_id, body.id):
        return get_sequence(member, body.id)
    check_sequence_limit(member.team_id)
    sequence = Sequence(
        team_id=member.team_id, created_at=get_current_time(), **body.model_dump(exclude={"steps"})
    )
    normalize_quiet_days(sequence)
    replace_steps(sequence, body.steps)
    db.session.add(sequence)
    db.session.flush()
    return sequence


def update_sequence(member: Member, sequence_id: UUID, body: SequenceUpdate) -> Sequence:
    sequence = get_sequence(member, sequence_id)
    assign_attributes(sequence, body.get_changes(exclude={"steps"}))
    normalize_quiet_days(sequence)
    if body.steps:
        replace_steps(sequence, body.steps)
        reschedule_enrollments(sequence)
    return sequence


def delete_sequence(member: Member, sequence_id: UUID) -> None:
    sequence = get_sequence(member, sequence_id)
    sequence.deleted_at = get_current_time()
    sequence.active = False
    end_enrollments(sequence, stop_reason=StopReason.SEQUENCE_DELETED)


def check_sequence_limit(team_id: UUID) -> None:
    statement = select_sequences(team_id).with_only_columns(func.count(Sequence.id))
    if db.session.scalars(statement).one() >= MAX_SEQUENCE_COUNT:
        raise InvalidInputError(
            f"A team can have {MAX_SEQUENCE_COUNT} sequences. Delete one first.",
            detail=f"Team {team_id} already has {MAX_SEQUENCE_COUNT} sequences",
        )


def normalize_quiet_days(sequence: Sequence) -> None:
    if sequence.kind is SequenceKind.FOLLOW_UP:
        sequence.quiet_days = None
    elif sequence.quiet_days is None:
        raise InvalidFieldError(
            "quietDays",
            "Choose how many days without contact to wait.",
            detail="quietDays is required when kind is re_engagement",
        )


def build_sequence_responses(sequences: Collection[Sequence]) -> list[SequenceResponse]:
    rows = db.session.execute(
        select(
            Enrollment.sequence_id,
            func.count(),
            func.count().filter(Enrollment.status == EnrollmentStatus.ACTIVE),
            func.count().filter(Enrollment.has_reply),
        )
        .where(Enrollment.sequence_id.in_(sequence.id for sequence in sequences))
        .group_by(Enrollment.sequence_id)
    )
    responses = {sequence.id: SequenceResponse.model_validate(sequence) for sequence in sequences}
    for sequence_id, enrolled_count, active_count, replied_count in rows:
        response = responses[sequence_id]
        response.enrolled_count = enrolled_count
        response.active_count = active_count
        response.replied_count = replied_count
    return list(responses.values())


def build_sequence_response(sequence: Sequence) -> SequenceResponse:
    return build_sequence_responses([sequence])[0]
