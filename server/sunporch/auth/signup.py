"""Sign-up: a new user, or one who has no team, starts a team or accepts an invite."""

from werkzeug.security import generate_password_hash

from sunporch.auth import rate_limits
from sunporch.auth.codes import consume_code, verify_code
from sunporch.auth.login import LoginResult, require_password, start_session
from sunporch.auth.models import User
from sunporch.auth.passwords import InvalidPasswordError, verify_password
from sunporch.auth.schemas import SignupRequest
from sunporch.auth.users import find_active_member, find_user, verify_email_ownership
from sunporch.database import db
from sunporch.errors import InvalidFieldError
from sunporch.invites.service import consume_invite
from sunporch.teams.members import add_member
from sunporch.teams.models import Role, Team

ACCOUNT_EXISTS_MESSAGE = "That email already has an account. Sign in instead."
MEMBERSHIP_EXISTS_MESSAGE = (
    "That email is already on a team. Sign in and leave it in Settings, then open the invite again."
)


def sign_up_member(body: SignupRequest, client_network: str) -> LoginResult:
    rate_limits.commit_attempt(rate_limits.SIGNUPS_PER_IP, client_network)
    verify_credentials(body)
    # Hashing is slow, so it precedes the team lock.
    password_hash = generate_password_hash(body.password) if body.password else None
    if body.invite_token:
        team, role = consume_invite(body.invite_token, body.email), Role.REP
    else:
        team, role = create_team(body), Role.MANAGER
    reject_active_member(body)
    if body.code:
        consume_code(body.email, body.code)
    user = save_user(body, password_hash)
    return start_session(add_member(team, user, role, body.display_name))


def verify_credentials(body: SignupRequest) -> None:
    """An existing account needs its password, unless a code or an invite proves the mailbox."""
    if body.code:
        verify_code(body.email, body.code)
        return
    password = require_password(body)
    if body.invite_token or find_user(body.email) is None:
        return
    # Comes first, so that sign-up cannot be used to test an active member's password.
    reject_active_member(body)
    try:
        verify_password(body.email, password)
    except InvalidPasswordError as error:
        raise InvalidFieldError(
            "email", ACCOUNT_EXISTS_MESSAGE, detail="email is already registered"
        ) from error


def reject_active_member(body: SignupRequest) -> None:
    if find_active_member(body.email):
        message = MEMBERSHIP_EXISTS_MESSAGE if body.invite_token else ACCOUNT_EXISTS_MESSAGE
        raise InvalidFieldError("email", message, detail="email already has an active membership")


def create_team(body: SignupRequest) -> Team:
    if body.team_name is None:
        raise InvalidFieldError(
            "teamName", "Enter a team name.", detail="teamName is required without inviteToken"
        )
    if body.time_zone is None:
        raise InvalidFieldError(
            "timeZone", "Choose a time zone.", detail="timeZone is required without inviteToken"
        )
    team = Team(name=body.team_name, time_zone=body.time_zone)
    db.session.add(team)
    db.session.flush()
    return team


def save_user(body: SignupRequest, password_hash: str | None) -> User:
    user = find_user(body.email) or User(email=body.email)
    if body.code or body.invite_token:
        verify_email_ownership(user)
    if password_hash:
        user.password_hash = password_hash
    db.session.add(user)
    db.session.flush()
    return user
