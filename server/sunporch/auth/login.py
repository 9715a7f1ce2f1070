"""Sign-in by password, by code or by resetting the password, and sign-out."""

from dataclasses import dataclass

from werkzeug.security import generate_password_hash

from sunporch.auth import rate_limits
from sunporch.auth.codes import consume_code, verify_code
from sunporch.auth.models import AuthSession
from sunporch.auth.passwords import InvalidPasswordError, verify_password
from sunporch.auth.schemas import LoginRequest, PasswordResetRequest
from sunporch.auth.sessions import (
    create_session,
    encode_session_token,
    log_out_all_devices,
    revoke_sessions,
)
from sunporch.auth.users import find_active_member, verify_email_ownership
from sunporch.database import db
from sunporch.errors import ForbiddenError, InvalidFieldError
from sunporch.sync.versioning import lock_team
from sunporch.teams.models import Member, Team


@dataclass(frozen=True)
class LoginResult:
    token: str
    member: Member
    team: Team
    password_revoked: bool


def log_in_member(body: LoginRequest, client_network: str) -> LoginResult:
    if body.code:
        return log_in_with_code(body.email, body.code, client_network)
    return log_in_with_password(body.email, require_password(body), client_network)


def log_in_with_password(email: str, password: str, client_network: str) -> LoginResult:
    with rate_limits.limit_failures(rate_limits.LOGIN_FAILURES_PER_IP, client_network):
        verified_hash = verify_password(email, password)
    member = lock_membership(email)
    # A password that was revoked during the slow comparison must not start a session.
    if member.get_user().password_hash != verified_hash:
        raise InvalidPasswordError()
    return start_session(member)


def log_in_with_code(email: str, code: str, client_network: str) -> LoginResult:
    member = redeem_code(email, code, client_network)
    password_revoked = verify_email_ownership(member.get_user())
    if password_revoked:
        log_out_all_devices(member)
    return start_session(member, password_revoked=password_revoked)


def reset_password(body: PasswordResetRequest, client_network: str) -> LoginResult:
    member = redeem_code(body.email, body.code, client_network)
    user = member.get_user()
    user.email_verified = True
    user.password_hash = generate_password_hash(body.password)
    log_out_all_devices(member)
    return start_session(member)


def log_out_device(member: Member, auth_session: AuthSession) -> None:
    revoke_sessions(member, AuthSession.id == auth_session.id)
    member.push_token = None


def require_password(body: LoginRequest) -> str:
    if not body.password:
        raise InvalidFieldError(
            "password", "Enter a password.", detail="password or code is required"
        )
    return body.password


def redeem_code(email: str, code: str, client_network: str) -> Member:
    with rate_limits.limit_failures(rate_limits.LOGIN_FAILURES_PER_IP, client_network):
        verify_code(email, code)
    member = lock_membership(email)
    consume_code(email, code)
    return member


def lock_membership(email: str) -> Member:
    """Return the active member under the team lock, which every credential change holds."""
    member = find_active_member(email)
    if member is not None:
        lock_team(member.team_id)
        db.session.expire_all()
    if member is None or not member.active:
        raise ForbiddenError(
            "You’re not on a team. Start one, or join with an invite.",
            detail="email has no active membership; send the same credentials to /auth/signup",
            code="no_team",
        )
    return member


def start_session(member: Member, *, password_revoked: bool = False) -> LoginResult:
    token = encode_session_token(create_session(member).id, member.team_id)
    return LoginResult(token, member, member.team, password_revoked)
