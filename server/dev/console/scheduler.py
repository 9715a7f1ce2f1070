"""A scheduler and delivery pass as of a chosen time."""

import time
from datetime import datetime

from sunporch.messages.channels import Channel
from sunporch.messages.delivery import DeliveryPass
from sunporch.messages.models import Message
from sunporch.messages.queues import Queue, open_queue_locks
from sunporch.sequences.scheduler import schedule_team
from sunporch.teams.models import Team

LOCK_POLL_INTERVAL_SECONDS = 0.05


def run_scheduler_at(team: Team, at: datetime) -> None:
    """An `at` without an offset is read in the team's time zone."""
    now = at if at.tzinfo else at.replace(tzinfo=team.zone_info)
    with open_queue_locks() as locks:
        # Without the locks, the running worker would check these messages against the real time.
        for channel in Channel:
            while not locks.try_acquire_lock(Queue(team.id, channel)):
                time.sleep(LOCK_POLL_INTERVAL_SECONDS)
        schedule_team(team.id, now)
        DeliveryPass(locks, lambda: now).drain_queues(Message.team_id == team.id)
