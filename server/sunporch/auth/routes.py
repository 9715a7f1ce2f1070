from sunporch.api.routing import Access, ApiBlueprint
from sunporch.auth import account, codes, login, signup
from sunporch.auth.client_network import get_client_network
from sunporch.auth.models import AuthSession
from sunporch.auth.schemas import (
    CodeRequest,
    EmailVerificationRequest,
    LoginRequest,
    PasswordResetRequest,
    PasswordUpdate,
    SessionResponse,
    SignupRequest,
)
from sunporch.teams.models import Member
from sunporch.teams.schemas import AccountResponse, DepartureQuery

blueprint = ApiBlueprint("auth", __name__)


@blueprint.operation("POST", "/auth/code", Access.PUBLIC)
def send_code(body: CodeRequest) -> None:
    """Email a six-digit code, whether or not the address has an account."""
    codes.send_code(body.email, get_client_network())


@blueprint.operation("POST", "/auth/signup", Access.PUBLIC, status=201)
def sign_up_member(body: SignupRequest) -> SessionResponse:
    """Start a team as its manager, or join one as a rep by invite."""
    return SessionResponse.model_validate(signup.sign_up_member(body, get_client_network()))


@blueprint.operation("POST", "/auth/login", Access.PUBLIC)
def log_in_member(body: LoginRequest) -> SessionResponse:
    """Sign in. Valid credentials without a team get 403 `no_team`, and a code stays usable."""
    return SessionResponse.model_validate(login.log_in_member(body, get_client_network()))


@blueprint.operation("POST", "/auth/password-reset", Access.PUBLIC)
def reset_password(body: PasswordResetRequest) -> SessionResponse:
    """Replace a forgotten password, revoke the existing sessions and sign in."""
    return SessionResponse.model_validate(login.reset_password(body, get_client_network()))


@blueprint.operation("POST", "/auth/logout", Access.MEMBER)
def log_out_device(member: Member, auth_session: AuthSession) -> None:
    """Revoke the caller's session and clear the push token."""
    login.log_out_device(member, auth_session)


@blueprint.operation(
    "PUT", "/me/password", Access.MEMBER, precondition=account.check_current_password
)
def update_password(
    member: Member, auth_session: AuthSession, body: PasswordUpdate
) -> AccountResponse:
    """Set the caller's password and revoke their other sessions."""
    account.update_password(member, auth_session, body.new_password)
    return AccountResponse.from_member(member)


@blueprint.operation(
    "POST", "/me/email-verification", Access.MEMBER, precondition=account.check_verification_code
)
def verify_email(member: Member, body: EmailVerificationRequest) -> AccountResponse:
    """Verify the caller's email with a code from `POST /auth/code`."""
    account.verify_email(member, body.code)
    return AccountResponse.from_member(member)


@blueprint.operation("DELETE", "/me", Access.MEMBER)
def delete_account(member: Member, query: DepartureQuery) -> None:
    """Leave the team and erase the caller's personal details. A one-person team is deleted."""
    account.delete_account(member, query)
