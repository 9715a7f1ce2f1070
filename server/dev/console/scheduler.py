"""A scheduler and delivery pass as of a chosen time."""

import time
from datetime import datetime

from sunporch.messages.delivery import deliver_batch, try_delivery_lock
from sunporch.sequences.scheduler import schedule_team
from sunporch.teams.models import Team

LOCK_POLL_INTERVAL_SECONDS = 0.05


def run_scheduler_at(team: Team, at: datetime) -> None:
    """An `at` without an offset is read in the team's time zone."""
    now = at if at.tzinfo else at.replace(tzinfo=team.zone_info)
    while not try_scheduler_pass(team, now):
        time.sleep(LOCK_POLL_INTERVAL_SECONDS)


def try_scheduler_pass(team: Team, now: datetime) -> bool:
    # Without the lock, the running worker would check these messages against the real time.
    with try_delivery_lock(team.id) as is_acquired:
        if is_acquired:
            schedule_team(team.id, now)
            while deliver_batch(team.id, now):
                continue
        return is_acquired
