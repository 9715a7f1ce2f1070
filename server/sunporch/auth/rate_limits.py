"""Fixed-window rate limits, counted in the database so that all API processes share them."""

import math
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert

from sunporch.auth.digests import compute_digest
from sunporch.auth.models import RateLimitCounter
from sunporch.clock import get_current_time
from sunporch.database import db
from sunporch.errors import RateLimitError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta

    def build_key(self, subject: str) -> str:
        return compute_digest(f"{self.name}:{subject}")


SHORT_WINDOW = timedelta(minutes=15)
DAILY_WINDOW = timedelta(days=1)

PASSWORD_FAILURES_PER_EMAIL = RateLimit("password_failures_per_email", 10, SHORT_WINDOW)
CODES_PER_EMAIL = RateLimit("codes_per_email", 5, SHORT_WINDOW)
DAILY_CODES_PER_EMAIL = RateLimit("daily_codes_per_email", 20, DAILY_WINDOW)
# The limits per IP address allow for 100 reps on one Wi-Fi network.
LOGIN_FAILURES_PER_IP = RateLimit("login_failures_per_ip", 200, SHORT_WINDOW)
CODES_PER_IP = RateLimit("codes_per_ip", 300, SHORT_WINDOW)
SIGNUPS_PER_IP = RateLimit("signups_per_ip", 500, SHORT_WINDOW)
INVITES_PER_TEAM = RateLimit("invites_per_team", 200, DAILY_WINDOW)


def count_attempt(limit: RateLimit, subject: str) -> None:
    """Raise `RateLimitError` if this attempt by `subject` exceeds `limit`."""
    now = get_current_time()
    window_end = now + limit.window
    is_expired = RateLimitCounter.expires_at <= now
    attempt_count, expires_at = db.session.execute(
        insert(RateLimitCounter)
        .values(key=limit.build_key(subject), attempt_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    ).one()
    if attempt_count > limit.max_attempt_count:
        raise RateLimitError(
            f"Too many tries. Try again in {format_delay(expires_at - now)}.",
            detail=f"{limit.name} allows {limit.max_attempt_count} attempts in {limit.window}",
            retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
        )


def commit_attempt(limit: RateLimit, subject: str) -> None:
    """Count an attempt and commit, so that it remains counted if the request fails.

    Call it before the request changes other rows or acquires the team lock.
    """
    count_attempt(limit, subject)
    db.session.commit()


@contextmanager
def limit_failures(limit: RateLimit, subject: str) -> Iterator[None]:
    """Count the block as an attempt only if it raises. Commits like `commit_attempt`."""
    # Counting in advance keeps concurrent attempts within the limit.
    commit_attempt(limit, subject)
    yield
    db.session.execute(
        update(RateLimitCounter)
        .filter_by(key=limit.build_key(subject))
        .values(attempt_count=RateLimitCounter.attempt_count - 1)
    )
    db.session.commit()


def format_delay(delay: timedelta) -> str:
    if delay > timedelta(hours=1):
        return f"{math.ceil(delay / timedelta(hours=1))} hours"
    if delay > timedelta(minutes=1):
        return f"{math.ceil(delay / timedelta(minutes=1))} minutes"
    return "a minute"
