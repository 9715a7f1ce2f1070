from datetime import timedelta
from unittest.mock import Mock

from sunporch.worker.job import Job


def create_job(error=None):
    return Job(Mock(__name__="run_sample_job", side_effect=error), timedelta(minutes=5))


def run_worker_once(app):
    return app.test_cli_runner().invoke(args=["run-worker", "--once"])


def test_run_once_exits_with_0_after_all_jobs_succeed(app):
    assert run_worker_once(app).exit_code == 0


def test_run_once_exits_with_1_after_job_failure(app, monkeypatch):
    monkeypatch.setattr("sunporch.worker.scheduler.JOBS", [create_job(RuntimeError())])

    assert run_worker_once(app).exit_code == 1


def test_job_failure_does_not_prevent_later_jobs(app, monkeypatch):
    later_job = create_job()
    monkeypatch.setattr("sunporch.worker.scheduler.JOBS", [create_job(RuntimeError()), later_job])

    run_worker_once(app)

    later_job.function.assert_called_once()
