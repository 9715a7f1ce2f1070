"""What a signed-in user does to their own account.

A wrong password or code is a 422 here, because a 401 would end the caller's valid session.
"""

from werkzeug.security import generate_password_hash

from sunporch.auth.codes import InvalidCodeError, consume_code, verify_code
from sunporch.auth.models import AuthSession
from sunporch.auth.passwords import InvalidPasswordError, verify_password
from sunporch.auth.schemas import EmailVerificationRequest, PasswordUpdate
from sunporch.auth.sessions import revoke_sessions
from sunporch.errors import InvalidFieldError
from sunporch.sync.versioning import lock_team
from sunporch.teams.models import Member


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
