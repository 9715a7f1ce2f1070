"""Execution of every feature's jobs."""

import structlog
from apscheduler.schedulers.background import BackgroundScheduler
from flask import Flask
from sqlalchemy.exc import OperationalError

from sunporch.api.jobs import JOBS as API_JOBS
from sunporch.auth.jobs import JOBS as AUTH_JOBS
from sunporch.calls.jobs import JOBS as CALL_JOBS
from sunporch.clock import get_current_time
from sunporch.messages.jobs import JOBS as MESSAGE_JOBS
from sunporch.notifications.jobs import JOBS as NOTIFICATION_JOBS
from sunporch.sequences.jobs import JOBS as SEQUENCE_JOBS
from sunporch.worker.job import Job

# Jobs that queue messages and pushes precede the jobs that deliver them.
JOBS = [*SEQUENCE_JOBS, *CALL_JOBS, *MESSAGE_JOBS, *NOTIFICATION_JOBS, *AUTH_JOBS, *API_JOBS]

logger = structlog.get_logger()


def run_job(app: Flask, job: Job) -> bool:
    """Return whether the job succeeded. A failed job runs again after its interval."""
    with structlog.contextvars.bound_contextvars(job=job.function.__name__):
        try:
            with app.app_context():
                job.function()
        except OperationalError as error:
            logger.error("database_unavailable", error=str(error))
            return False
        except Exception:
            logger.exception("job_failed")
            return False
    return True


def run_all_jobs(app: Flask) -> bool:
    """Run each job once, in order, and return whether all of them succeeded."""
    results = [run_job(app, job) for job in JOBS]
    return all(results)


def start_scheduler(app: Flask) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for job in JOBS:
        scheduler.add_job(
            run_job,
            "interval",
            args=(app, job),
            seconds=job.interval.total_seconds(),
            next_run_time=get_current_time(),
        )
    scheduler.start()
    return scheduler
