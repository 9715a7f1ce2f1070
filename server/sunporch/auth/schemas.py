import re
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from sunporch.api.fields import Email, Name
from sunporch.api.schemas import RequestSchema
from sunporch.api.validation import FieldValueError
from sunporch.invites.schemas import InviteToken
from sunporch.teams.schemas import AccountResponse
from sunporch.teams.time_zones import TimeZoneName


def validate_code(code: str) -> str:
    if not re.fullmatch("[0-9]{6}", code):
        raise FieldValueError("Enter the 6-digit code.", detail="must be 6 digits")
    return code


Code = Annotated[str, AfterValidator(validate_code)]
Password = Annotated[str, StringConstraints(strip_whitespace=False, max_length=128)]
NewPassword = Annotated[Password, StringConstraints(min_length=8)]


class CodeRequest(RequestSchema):
    email: Email


class LoginRequest(RequestSchema):
    email: Email
    password: Password | None = None
    """Required without `code`."""
    code: Code | None = None


class SignupRequest(LoginRequest):
    password: NewPassword | None = None
    """Required without `code`."""
    display_name: Name
    team_name: Name | None = None
    """Required without `inviteToken`."""
    time_zone: TimeZoneName | None = None
    """Required without `inviteToken`."""
    invite_token: InviteToken | None = None


class PasswordResetRequest(RequestSchema):
    email: Email
    code: Code
    password: NewPassword


class PasswordUpdate(RequestSchema):
    current_password: Password = ""
    """Required if the account has a password."""
    new_password: NewPassword


class EmailVerificationRequest(RequestSchema):
    code: Code


class SessionResponse(AccountResponse):
    token: str
    password_revoked: bool
    """Whether this sign-in was the email's first verification, and removed the password."""
