"""Preparation of the dev database, and the threads that replace the worker and realtime process."""

import asyncio
import logging
from threading import Thread

import click
from flask import Flask
from structlog.dev import ConsoleRenderer, plain_traceback
from werkzeug.serving import is_running_from_reloader

from dev.app import create_dev_app
from dev.database import drop_database, get_database_url, prepare_database
from dev.demo.seed import seed_demo_team
from dev.demo.team import DEMO_ACCOUNTS, DEMO_PASSWORD
from dev.options import DevOptions
from sunporch.logs import configure_logging
from sunporch.realtime.server import RealtimeServer, open_listener
from sunporch.worker.scheduler import start_scheduler


def start_app(options: DevOptions) -> Flask:
    # A line per request would scroll Expo's QR code out of the shared terminal.
    configure_logging(
        logging.WARNING, ConsoleRenderer(colors=False, exception_formatter=plain_traceback)
    )
    logging.getLogger("werkzeug").setLevel(logging.ERROR)
    database_url = get_database_url(options.database_suffix)
    app = create_dev_app(database_url, options.public_host, options.port)

    # With --reload, the first process only supervises a child process that serves.
    if not is_running_from_reloader():
        check_ports_free(options)
        set_up_database(app, database_url, options)
        click.echo(f"Dev console: http://{options.public_host}:{options.port}/dev")
    if is_running_from_reloader() or not options.reload:
        start_scheduler(app)
        start_realtime_thread(app, options)
    return app


def check_ports_free(options: DevOptions) -> None:
    """Exit before `--reset` drops the database of a server that is already running."""
    for port in (options.port, options.realtime_port):
        open_listener(options.bind_host, port).close()


def set_up_database(app: Flask, database_url: str, options: DevOptions) -> None:
    if options.reset:
        drop_database(database_url)
    prepare_database(database_url)
    if options.seed:
        with app.app_context():
            seed_demo_team()
        print_demo_accounts()


def print_demo_accounts() -> None:
    click.echo(f'Test logins, all with the password "{DEMO_PASSWORD}":')
    for account in DEMO_ACCOUNTS:
        click.echo(f"  {account.email} ({account.role})")


def start_realtime_thread(app: Flask, options: DevOptions) -> None:
    listener = open_listener(options.bind_host, options.realtime_port)
    coroutine = RealtimeServer(app).serve_forever(listener)
    Thread(target=asyncio.run, args=[coroutine], daemon=True).start()
