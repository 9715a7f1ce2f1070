"""A queue is a team's ready messages on one channel. One worker at a time sends from it."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Connection, Select, func, select

from sunporch.database import db
from sunporch.messages.channels import Channel
from sunporch.messages.models import Message, MessageOrigin


@dataclass(frozen=True)
class Queue:
    team_id: UUID
    channel: Channel


class QueueLocks:
    """Reentrant advisory locks on a separate connection.

    PostgreSQL releases them as soon as their worker exits, which a lease would not do. Row locks
    would make a receipt or a lead's deletion wait for the gateway while holding the team lock.
    """

    def __init__(self, connection: Connection) -> None:
        self.connection = connection

    def try_acquire_lock(self, queue: Queue) -> bool:
        statement = select(func.pg_try_advisory_lock(build_lock_key(queue)))
        return bool(self.connection.scalar(statement))

    def release_lock(self, queue: Queue) -> None:
        self.connection.execute(select(func.pg_advisory_unlock(build_lock_key(queue))))


def build_lock_key(queue: Queue) -> ColumnElement[int]:
    return func.hashtextextended(f"message_queue:{queue.team_id}:{queue.channel}", 0)


@contextmanager
def open_queue_locks() -> Iterator[QueueLocks]:
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        try:
            yield QueueLocks(connection)
        finally:
            # The locks would otherwise return to the pool with the connection.
            if not connection.invalidated:
                connection.execute(select(func.pg_advisory_unlock_all()))


def list_ready_queues(*conditions: ColumnElement[bool]) -> list[Queue]:
    """Queues with an immediate text come first. The random order prevents starvation."""
    rows = db.session.execute(
        select(Message.team_id, Message.channel)
        .where(Message.is_ready, *conditions)
        .group_by(Message.team_id, Message.channel)
        .order_by(func.bool_and(Message.origin == MessageOrigin.SEQUENCE), func.random())
    )
    return [Queue(row.team_id, row.channel) for row in rows]


def select_queued_ids(queue: Queue) -> Select[UUID]:
    """An immediate text precedes a backlog of sequence steps."""
    return (
        select(Message.id)
        .filter_by(team_id=queue.team_id, channel=queue.channel)
        .where(Message.is_ready)
        .order_by(Message.origin == MessageOrigin.SEQUENCE, Message.at)
    )
