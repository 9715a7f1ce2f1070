"""Identification of the caller: a member by Bearer token, or the gateway by signature."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from flask import request
from flask_jwt_extended import get_jwt, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from pydantic import TypeAdapter

from sunporch.api.fields import Timestamp
from sunporch.api.operation import Access
from sunporch.api.parsing import parse_header
from sunporch.auth.models import AuthSession
from sunporch.auth.sessions import TEAM_ID_CLAIM, InvalidSessionError, load_session
from sunporch.clock import get_current_time
from sunporch.context import get_settings
from sunporch.errors import NotFoundError, UnauthorizedError
from sunporch.gateways.signatures import InvalidSignatureError, verify_signature
from sunporch.sync.versioning import lock_team
from sunporch.teams.models import Member
from sunporch.teams.scope import require_manager

# Greater than the app's 15-second request timeout, which bounds the latency in a measurement.
CLOCK_OFFSET_TOLERANCE = timedelta(seconds=20)
TIMESTAMP_ADAPTER: TypeAdapter[datetime] = TypeAdapter(Timestamp)


@dataclass(frozen=True)
class Principal:
    auth_session: AuthSession
    member: Member


def authenticate_member(access: Access) -> Principal:
    return load_principal(read_token_claims(), access)


def authenticate_writer(access: Access) -> Principal:
    """Acquire the team lock first, so that a concurrent removal or role change is observed."""
    claims = read_token_claims()
    try:
        lock_team(UUID(claims[TEAM_ID_CLAIM]))
    except NotFoundError as error:
        raise InvalidSessionError(error.detail) from error
    return load_principal(claims, access)


def read_token_claims() -> dict[str, Any]:
    # Flask-JWT-Extended reports some failures as 422, on which the app drops a queued write.
    try:
        verify_jwt_in_request()
    except (JWTExtendedException, PyJWTError) as error:
        raise InvalidSessionError(f"Invalid Authorization header: {error}") from error
    return get_jwt()


def load_principal(claims: dict[str, Any], access: Access) -> Principal:
    auth_session, member = load_session(UUID(claims["sub"]))
    if access == Access.MANAGER:
        require_manager(member)
    return Principal(auth_session, member)


def update_clock_offset(auth_session: AuthSession) -> None:
    """Keep the offset stable under varying latency, which would reorder a device's writes."""
    client_time = parse_header("X-Client-Time", TIMESTAMP_ADAPTER)
    measured_offset = get_current_time() - client_time if client_time else timedelta(0)
    if abs(measured_offset - auth_session.clock_offset) > CLOCK_OFFSET_TOLERANCE:
        auth_session.clock_offset = measured_offset


def verify_gateway_request() -> str:
    """Return the `webhook-id` of a correctly signed request."""
    try:
        return verify_signature(get_settings().gateway_secret, request.headers, request.get_data())
    except InvalidSignatureError as error:
        raise UnauthorizedError("The signature is not valid.", detail=str(error)) from error
