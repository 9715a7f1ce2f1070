from contextlib import suppress
from datetime import timedelta

from sqlalchemy import select

from sunporch.calls.models import Call
from sunporch.calls.webhooks import end_call
from sunporch.clock import get_current_time
from sunporch.database import db
from sunporch.errors import NotFoundError
from sunporch.sync.versioning import team_transaction
from sunporch.worker.job import Job

IDLE_TIMEOUT = timedelta(minutes=10)


def close_stale_calls() -> None:
    """End the calls whose `call.ended` event never arrived, as of their last event."""
    is_stale = ~Call.has_ended & (Call.last_event_at < get_current_time() - IDLE_TIMEOUT)
    for team_id in db.session.scalars(select(Call.team_id).where(is_stale).distinct()).all():
        # NotFoundError means that the team was deleted, and its calls with it.
        with suppress(NotFoundError), team_transaction(team_id):
            statement = select(Call).where(Call.team_id == team_id, is_stale)
            for call in db.session.scalars(statement).all():
                end_call(call, call.duration_sec)


JOBS = [Job(close_stale_calls, timedelta(minutes=1))]
