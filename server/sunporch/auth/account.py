"""Password change, email verification and deletion of the caller's account.

A wrong password or code is a 422 here, because a 401 would end the caller's valid session.
"""

from sqlalchemy import delete, select
from werkzeug.security import generate_password_hash

from sunporch.api.models import IdempotencyRecord
from sunporch.auth.codes import InvalidCodeError, consume_code, verify_code
from sunporch.auth.models import AuthSession, EmailCode, User
from sunporch.auth.passwords import InvalidPasswordError, verify_password
from sunporch.auth.schemas import EmailVerificationRequest, PasswordUpdate
from sunporch.auth.sessions import revoke_sessions
from sunporch.database import db
from sunporch.errors import InvalidFieldError
from sunporch.sync.versioning import lock_team
from sunporch.teams.members import find_longest_serving_teammate
from sunporch.teams.models import Member
from sunporch.teams.removal import leave_team
from sunporch.teams.schemas import DepartureQuery

DELETED_MEMBER_NAME = "Former member"


def check_current_password(member: Member, body: PasswordUpdate) -> None:
    user = member.get_user()
    if not user.has_password:
        return
    try:
        verify_password(user.email, body.current_password)
    except InvalidPasswordError as error:
        raise InvalidFieldError(
            "currentPassword",
            "That’s not your current password.",
            detail="currentPassword is wrong",
        ) from error


def update_password(member: Member, auth_session: AuthSession, new_password: str) -> None:
    member.get_user().password_hash = generate_password_hash(new_password)
    revoke_sessions(member, AuthSession.id != auth_session.id)
    # A revoked device must not continue to receive the member's alerts.
    if member.push_token != auth_session.push_token:
        member.push_token = None
    publish_user_change(member)


def check_verification_code(member: Member, body: EmailVerificationRequest) -> None:
    try:
        verify_code(member.get_user().email, body.code)
    except InvalidCodeError as error:
        raise InvalidFieldError("code", error.message, detail=error.detail) from error


def verify_email(member: Member, code: str) -> None:
    user = member.get_user()
    consume_code(user.email, code)
    user.email_verified = True
    publish_user_change(member)


def publish_user_change(member: Member) -> None:
    """Make `GET /sync` deliver the member again, since its response includes fields of the user."""
    member.sync_version = lock_team(member.team_id)


def delete_account(member: Member, query: DepartureQuery) -> None:
    user = member.get_user()
    # Precedes the reassignment, whose alerts would copy the name.
    anonymize_memberships(user)
    is_only_member = find_longest_serving_teammate(member) is None
    leave_team(member, query.successor_id, may_delete_team=query.delete_team or is_only_member)
    db.session.execute(delete(EmailCode).filter_by(email=user.email))
    db.session.execute(delete(User).filter_by(id=user.id))


def anonymize_memberships(user: User) -> None:
    for membership in db.session.scalars(select(Member).filter_by(user_id=user.id)).all():
        membership.display_name = DELETED_MEMBER_NAME
        db.session.execute(delete(IdempotencyRecord).filter_by(member_id=membership.id))
