"""The SQLAlchemy extension, model base classes and transaction helpers."""

import enum
from collections.abc import Callable
from datetime import datetime
from typing import Any, ClassVar, TypeVar
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from sunporch.errors import NotFoundError

AFTER_COMMIT_KEY = "after_commit_callbacks"
# With TCP keepalives, each end detects a failed host within a minute. At the system's default of
# two hours, a job would wait that long for its result, and a dead client would keep a team lock.
CONNECTION_PARAMETERS: dict[str, Any] = {
    "connect_timeout": 5,
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "tcp_user_timeout": 30_000,
    "options": (
        "-c timezone=UTC -c tcp_keepalives_idle=15 -c tcp_keepalives_interval=5 "
        "-c tcp_user_timeout=30000"
    ),
}


def get_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [item.value for item in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        enum.Enum: Enum(enum.Enum, native_enum=False, length=32, values_callable=get_enum_values),
    }


class TeamRecord(Base):
    """A row that belongs to one team and is deleted with it."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id", ondelete="CASCADE"), sort_order=-1)


db = SQLAlchemy(metadata=Base.metadata)

TeamRecordT = TypeVar("TeamRecordT", bound=TeamRecord)


def find_team_record(
    model: type[TeamRecordT], team_id: UUID, record_id: UUID
) -> TeamRecordT | None:
    record = db.session.get(model, record_id)
    return record if record and record.team_id == team_id else None


def get_team_record(
    model: type[TeamRecordT], team_id: UUID, record_id: UUID, *, label: str
) -> TeamRecordT:
    """Raise `NotFoundError` for an unknown id or another team's. `label` is shown to the user."""
    record = find_team_record(model, team_id, record_id)
    if record is None:
        raise NotFoundError(
            f"That {label} no longer exists.",
            detail=f"{model.__name__} {record_id} does not exist in team {team_id}",
        )
    return record


def assign_attributes(record: Base, values: dict[str, Any]) -> None:
    for attribute_name, value in values.items():
        setattr(record, attribute_name, value)


def run_after_commit(callback: Callable[[], None]) -> None:
    """Defer a network call until `commit_transaction` has released the transaction's locks."""
    db.session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


def commit_transaction() -> None:
    callbacks = db.session.info.pop(AFTER_COMMIT_KEY, [])
    db.session.commit()
    for callback in callbacks:
        callback()


def begin_snapshot() -> None:
    """Commit, then start a transaction whose queries all read the same snapshot."""
    db.session.commit()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
