from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select, update

from sunporch.api.pagination import PageQuery, RecordPage, fetch_page
from sunporch.clock import get_current_time
from sunporch.context import get_gateways
from sunporch.database import db
from sunporch.notifications.models import Notification, NotificationKind, PushStatus
from sunporch.sync.versioning import lock_team
from sunporch.teams.models import Member, Role


def create_notifications(
    team_id: UUID,
    recipient_ids: Iterable[UUID],
    kind: NotificationKind,
    *,
    title: str,
    body: str,
    lead_id: UUID | None = None,
    include_managers: bool = False,
) -> None:
    """Store one alert per active recipient. The worker pushes them after the commit."""
    is_recipient = Member.id.in_(recipient_ids)
    condition = is_recipient | (Member.role == Role.MANAGER) if include_managers else is_recipient
    recipients = db.session.scalars(
        select(Member).where(Member.team_id == team_id, Member.active, condition)
    )
    for recipient in recipients:
        push_status = get_initial_push_status(recipient, kind)
        db.session.add(
            Notification(
                team_id=team_id,
                recipient_id=recipient.id,
                lead_id=lead_id,
                kind=kind,
                title=title,
                body=body,
                push_status=push_status,
                push_due_at=get_current_time() if push_status == PushStatus.PENDING else None,
            )
        )


def get_initial_push_status(recipient: Member, kind: NotificationKind) -> PushStatus:
    if kind in recipient.muted_notification_kinds:
        return PushStatus.MUTED
    if recipient.push_token and get_gateways().push_sender.is_connected:
        return PushStatus.PENDING
    return PushStatus.FAILED


def list_notifications(member: Member, query: PageQuery) -> RecordPage[Notification]:
    statement = select(Notification).filter_by(recipient_id=member.id)
    return fetch_page(statement, Notification.created_at, query)


def mark_notifications_read(member: Member, notification_ids: list[UUID]) -> None:
    db.session.execute(
        update(Notification)
        .filter_by(recipient_id=member.id, read_at=None)
        .where(Notification.id.in_(notification_ids))
        .values(read_at=get_current_time(), sync_version=lock_team(member.team_id))
    )
