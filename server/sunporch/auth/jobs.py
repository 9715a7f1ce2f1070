from datetime import timedelta

from sqlalchemy import delete

from sunporch.auth.models import AuthSession, EmailCode, RateLimitCounter
from sunporch.auth.sessions import SESSION_IDLE_TIMEOUT
from sunporch.clock import get_current_time
from sunporch.database import db
from sunporch.worker.job import Job


def delete_expired_credentials() -> None:
    now = get_current_time()
    for model in (RateLimitCounter, EmailCode):
        db.session.execute(delete(model).where(model.expires_at <= now))
    db.session.execute(
        delete(AuthSession).where(AuthSession.last_used_at <= now - SESSION_IDLE_TIMEOUT)
    )
    db.session.commit()


JOBS = [Job(delete_expired_credentials, timedelta(hours=1))]
