"""The scheduler run: enroll quiet leads, then queue a message for each due step."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, and_, exists, func, select
from sqlalchemy.orm import joinedload

from sunporch.clock import get_current_time
from sunporch.context import get_settings
from sunporch.database import db
from sunporch.messages.models import Message, MessageOrigin
from sunporch.messages.opt_outs import apply_opt_outs
from sunporch.sequences.models import (
    Enrollment,
    EnrollmentStatus,
    Sequence,
    SequenceKind,
    SequenceStep,
)
from sunporch.sequences.progress import find_skip_reason, skip_step
from sunporch.sequences.re_engagement import BATCH_SIZE, enroll_quiet_leads
from sunporch.sequences.send_window import (
    get_next_window_start,
    get_window_start,
    is_in_send_window,
)
from sunporch.sequences.step_messages import queue_step_messages
from sunporch.sync.versioning import team_transaction
from sunporch.teams.models import Team
from sunporch.worker.shutdown import shutdown_requested

logger = structlog.get_logger()


def run_scheduler() -> None:
    for team_id in list_teams_to_schedule(get_current_time()):
        if shutdown_requested.is_set():
            return
        try:
            schedule_team(team_id, get_current_time())
        except Exception:
            # One team's failure must not delay the other teams.
            db.session.rollback()
            logger.exception("team_scheduling_failed", team_id=str(team_id))


def list_teams_to_schedule(now: datetime) -> list[UUID]:
    has_due_step = exists().where(Enrollment.team_id == Sequence.team_id, build_due_filter(now))
    return list(
        db.session.scalars(
            select(Sequence.team_id)
            .where(Sequence.active, (Sequence.kind == SequenceKind.RE_ENGAGEMENT) | has_due_step)
            .distinct()
        )
    )


def schedule_team(team_id: UUID, now: datetime) -> None:
    enroll_quiet_leads(team_id, now)
    team = db.session.get_one(Team, team_id)
    if not is_in_send_window(now, team.zone_info):
        return
    # The ids are read once, so that a send that fails during this run waits for the next run.
    enrollment_ids = db.session.scalars(
        select(Enrollment.id)
        .where(Enrollment.team_id == team_id, build_queueable_filter(now))
        .order_by(Enrollment.due_at, Enrollment.delay_started_at)
    )
    for batch_ids in list(enrollment_ids.partitions(BATCH_SIZE)):
        with team_transaction(team_id):
            queue_due_steps(team, batch_ids, now)


def build_due_filter(now: datetime) -> ColumnElement[bool]:
    return (Enrollment.status == EnrollmentStatus.ACTIVE) & (Enrollment.due_at <= now)


def build_queueable_filter(now: datetime) -> ColumnElement[bool]:
    return and_(
        build_due_filter(now),
        Enrollment.sequence.has(Sequence.active),
        ~exists().where(Message.enrollment_id == Enrollment.id, Message.is_ready),
    )


def queue_due_steps(team: Team, enrollment_ids: Collection[UUID], now: datetime) -> None:
    enrollments = db.session.scalars(
        select(Enrollment)
        .where(Enrollment.id.in_(enrollment_ids), build_queueable_filter(now))
        .options(joinedload(Enrollment.lead), joinedload(Enrollment.sequence))
        .order_by(Enrollment.due_at, Enrollment.delay_started_at)
    ).all()
    apply_opt_outs(team.id, [enrollment.lead for enrollment in enrollments])
    due_steps = [
        (enrollment, step)
        for enrollment in enrollments
        if (step := skip_to_sendable_step(enrollment, now))
    ]
    remaining_count = max(0, get_settings().daily_message_limit - count_daily_messages(team, now))
    queue_step_messages(team, due_steps[:remaining_count], now)
    for enrollment, _ in due_steps[remaining_count:]:
        enrollment.due_at = get_next_window_start(now, team.zone_info)


def skip_to_sendable_step(enrollment: Enrollment, now: datetime) -> SequenceStep | None:
    """Skip the due steps that the lead must not get, and return the due step after them."""
    while (step := enrollment.next_step) and enrollment.due_at <= now:
        reason = find_skip_reason(enrollment.lead, step.channel)
        if reason is None:
            return step
        skip_step(enrollment, step, reason, now)
    return None


def count_daily_messages(team: Team, now: datetime) -> int:
    """Count the sequence messages sent in today's window or waiting to be sent."""
    window_start = get_window_start(now.astimezone(team.zone_info).date(), team.zone_info)
    return db.session.scalars(
        select(func.count()).where(
            Message.team_id == team.id,
            Message.origin == MessageOrigin.SEQUENCE,
            Message.is_ready | (Message.sent_at >= window_start),
        )
    ).one()
