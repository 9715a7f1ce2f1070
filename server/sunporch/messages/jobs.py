from datetime import timedelta

from sunporch.messages.delivery import deliver_messages
from sunporch.worker.job import Job

JOBS = [Job(deliver_messages, timedelta(seconds=1))]
