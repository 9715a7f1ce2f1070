"""The team lock, and the version that it stamps on rows that devices cache."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import BigInteger, event, text
from sqlalchemy.orm import Mapped, Session, mapped_column

from sunporch.database import TeamRecord, commit_transaction, db
from sunporch.errors import NotFoundError

TEAM_CHANGES_CHANNEL = "team_changes"
LOCKED_VERSIONS_KEY = "locked_team_versions"

# PostgreSQL delivers the notification only if the transaction commits.
LOCK_TEAM_STATEMENT = text(
    "UPDATE teams SET sync_version = sync_version + 1 WHERE id = :team_id "
    f"RETURNING sync_version, pg_notify('{TEAM_CHANGES_CHANNEL}', CAST(id AS text))"
)


class SynchronizedRecord(TeamRecord):
    """A row that `GET /sync` delivers. A bulk UPDATE must set `sync_version` itself."""

    __abstract__ = True

    sync_version: Mapped[int] = mapped_column(BigInteger)


def lock_team(team_id: UUID) -> int:
    """Lock the team row until the transaction ends, and return the transaction's version.

    The lock makes versions commit in order. Load the rows to change after acquiring it.
    """
    locked_versions: dict[UUID, int] = db.session.info.setdefault(LOCKED_VERSIONS_KEY, {})
    if team_id not in locked_versions:
        version = db.session.connection().scalar(LOCK_TEAM_STATEMENT, {"team_id": team_id})
        if version is None:
            raise NotFoundError(
                "That team no longer exists.", detail=f"Team {team_id} does not exist"
            )
        locked_versions[team_id] = version
    return locked_versions[team_id]


@contextmanager
def team_transaction(team_id: UUID) -> Iterator[None]:
    """Run a block outside a request as one transaction under the team lock."""
    # Committing first expires the rows that were loaded without the lock.
    db.session.commit()
    try:
        lock_team(team_id)
        yield
        commit_transaction()
    finally:
        db.session.rollback()


@event.listens_for(db.session, "before_flush")
def stamp_changed_records(session: Session, *_: object) -> None:
    for record in [*session.new, *session.dirty]:
        if isinstance(record, SynchronizedRecord) and session.is_modified(record):
            record.sync_version = lock_team(record.team_id)


@event.listens_for(db.session, "after_commit")
@event.listens_for(db.session, "after_rollback")
def clear_locked_versions(session: Session) -> None:
    session.info.pop(LOCKED_VERSIONS_KEY, None)
