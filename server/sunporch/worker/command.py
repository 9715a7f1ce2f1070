import signal

import click
from flask.cli import ScriptInfo, pass_script_info

from sunporch.worker.scheduler import run_all_jobs, start_scheduler
from sunporch.worker.shutdown import shutdown_requested


@click.command("run-worker")
@click.option("--once", is_flag=True, help="Run every job once, then exit.")
@pass_script_info
def run_worker_command(script_info: ScriptInfo, once: bool) -> None:
    """Run the sequence scheduler and deliver texts, emails and pushes."""
    app = script_info.load_app()
    if once:
        raise SystemExit(0 if run_all_jobs(app) else 1)
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: shutdown_requested.set())
    scheduler = start_scheduler(app)
    shutdown_requested.wait()
    scheduler.shutdown()
