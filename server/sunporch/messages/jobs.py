from sunporch.worker.job import Job

JOBS: list[Job] = []
