from datetime import timedelta

from sunporch.sequences.scheduler import run_scheduler
from sunporch.worker.job import Job

JOBS = [Job(run_scheduler, timedelta(minutes=5))]
