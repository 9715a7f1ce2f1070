"""Six-digit codes that prove access to a mailbox."""

import secrets
from datetime import timedelta

from sqlalchemy import case, delete, update

from sunporch.auth import rate_limits
from sunporch.auth.digests import compute_digest
from sunporch.auth.emails import send_email_after_commit
from sunporch.auth.models import EmailCode
from sunporch.clock import get_current_time
from sunporch.database import db
from sunporch.errors import UnauthorizedError

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


class InvalidCodeError(UnauthorizedError):
    code = "invalid_code"

    def __init__(self) -> None:
        message = "That code is wrong or has expired. Check it, or send a new one."
        super().__init__(
            message,
            detail=f"code is wrong, expired, used, or has had {MAX_ATTEMPT_COUNT} attempts",
            fields={"code": message},
        )


def send_code(email: str, client_network: str) -> None:
    """Replace the code of `email`. No user is looked up, so the response cannot reveal one."""
    rate_limits.count_attempt(rate_limits.CODES_PER_IP, client_network)
    # The row lock on this counter also serializes concurrent requests for one email.
    rate_limits.count_attempt(rate_limits.CODES_PER_EMAIL, email)
    rate_limits.count_attempt(rate_limits.DAILY_CODES_PER_EMAIL, email)
    code = f"{secrets.randbelow(1_000_000):06}"
    db.session.merge(
        EmailCode(
            email=email,
            digest=compute_code_digest(email, code),
            failed_attempt_count=0,
            expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    send_email_after_commit(
        email,
        f"{code} is your Sunporch code",
        "code",
        code=code,
        lifetime_minutes=CODE_LIFETIME_MINUTES,
    )


def verify_code(email: str, code: str) -> None:
    """Raise `InvalidCodeError` unless `code` is valid. Commits, so that a failure is counted."""
    is_match = EmailCode.digest == compute_code_digest(email, code)
    is_valid = db.session.scalar(
        update(EmailCode)
        .where(
            EmailCode.email == email,
            EmailCode.expires_at > get_current_time(),
            EmailCode.failed_attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(failed_attempt_count=EmailCode.failed_attempt_count + case((is_match, 0), else_=1))
        .returning(is_match)
    )
    db.session.commit()
    if not is_valid:
        raise InvalidCodeError()


def consume_code(email: str, code: str) -> None:
    """Delete a code that `verify_code` accepted. A rollback leaves it usable."""
    deleted_email = db.session.scalar(
        delete(EmailCode)
        .filter_by(email=email, digest=compute_code_digest(email, code))
        .returning(EmailCode.email)
    )
    if deleted_email is None:
        raise InvalidCodeError()


def compute_code_digest(email: str, code: str) -> str:
    return compute_digest(f"{email}:{code}")
