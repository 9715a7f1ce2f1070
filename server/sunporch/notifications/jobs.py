from datetime import timedelta

from sunporch.notifications.delivery import deliver_due_pushes
from sunporch.worker.job import Job

JOBS = [Job(deliver_due_pushes, timedelta(seconds=1))]
