"""Session tokens. A token names an `AuthSession` row, which decides whether it is valid."""

from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token
from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.orm import joinedload

from sunporch.auth.models import AuthSession
from sunporch.clock import get_current_time
from sunporch.database import db
from sunporch.errors import UnauthorizedError
from sunporch.sync.versioning import lock_team
from sunporch.teams.models import Member

SESSION_IDLE_TIMEOUT = timedelta(days=30)
# Limits `last_used_at` updates, so that most GET requests write nothing.
LAST_USED_RESOLUTION = timedelta(minutes=10)
TEAM_ID_CLAIM = "team_id"

IS_SESSION_VALID: ColumnElement[bool] = Member.active & (
    AuthSession.last_used_at
    > bindparam("idle_cutoff", callable_=lambda: get_current_time() - SESSION_IDLE_TIMEOUT)
)

# Built once, because every authenticated request executes it.
LOAD_SESSION_STATEMENT = (
    select(AuthSession, Member)
    .join(Member)
    .options(joinedload(Member.team, innerjoin=True), joinedload(Member.user, innerjoin=True))
    .where(AuthSession.id == bindparam("session_id"), IS_SESSION_VALID)
)


class InvalidSessionError(UnauthorizedError):
    def __init__(self, detail: str) -> None:
        super().__init__("Please sign in again.", detail=detail)


def create_session(member: Member) -> AuthSession:
    auth_session = AuthSession(member_id=member.id)
    db.session.add(auth_session)
    db.session.flush()
    return auth_session


def encode_session_token(session_id: UUID, team_id: UUID) -> str:
    token: str = create_access_token(
        identity=str(session_id),
        additional_claims={TEAM_ID_CLAIM: str(team_id)},
        expires_delta=False,
    )
    return token


def load_session(session_id: UUID) -> tuple[AuthSession, Member]:
    """Return a valid session with its member, and extend its lifetime."""
    row = db.session.execute(LOAD_SESSION_STATEMENT, {"session_id": session_id}).one_or_none()
    if row is None:
        raise InvalidSessionError("The session is revoked or expired")
    auth_session, member = row
    now = get_current_time()
    if now - auth_session.last_used_at > LAST_USED_RESOLUTION:
        db.session.execute(update(AuthSession).filter_by(id=session_id).values(last_used_at=now))
    return auth_session, member


def revoke_sessions(member: Member, *conditions: ColumnElement[bool]) -> None:
    """Revoke the member's sessions that match `conditions`, or all of them."""
    # The lock's notification makes the realtime process close the revoked sockets.
    lock_team(member.team_id)
    db.session.execute(delete(AuthSession).where(AuthSession.member_id == member.id, *conditions))


def log_out_all_devices(member: Member) -> None:
    revoke_sessions(member)
    member.push_token = None
