from datetime import timedelta

from sqlalchemy import delete

from sunporch.api.models import IdempotencyRecord, WebhookReceipt
from sunporch.clock import get_current_time
from sunporch.database import db
from sunporch.worker.job import Job

# Longer than a session's idle timeout, since an outbox resumes after the next sign-in.
STORED_RESPONSE_RETENTION = timedelta(days=60)


def delete_expired_responses() -> None:
    cutoff = get_current_time() - STORED_RESPONSE_RETENTION
    for model in (IdempotencyRecord, WebhookReceipt):
        db.session.execute(delete(model).where(model.created_at < cutoff))
    db.session.commit()


JOBS = [Job(delete_expired_responses, timedelta(hours=1))]
