"""The dev entry point, `python -m dev`: API, worker and realtime server in one process."""

import asyncio
import logging
import socket
from threading import Thread

import click
import psutil
from flask import Flask
from werkzeug.serving import is_running_from_reloader, run_simple

from dev.app import create_dev_app
from dev.database import drop_database, get_database_url, prepare_database
from dev.demo.seed import seed_demo_team
from dev.demo.team import DEMO_ACCOUNTS, DEMO_PASSWORD
from sunporch.logs import configure_logging
from sunporch.realtime.server import RealtimeServer
from sunporch.worker.scheduler import start_scheduler

LOOPBACK_ADDRESS = "127.0.0.1"


@click.command()
@click.option("--port", default=8000, help="API port. The realtime server uses the next port.")
@click.option("--lan", is_flag=True, help="Accept connections from phones on the local network.")
@click.option("--reload", is_flag=True, help="Restart when a source file changes.")
@click.option("--database-suffix", help="Append a suffix to the name of the database.")
@click.option("--reset", is_flag=True, help="Drop the database first.")
@click.option("--seed/--no-seed", default=True, help="Create the demo team if it is missing.")
def main(
    port: int, lan: bool, reload: bool, database_suffix: str | None, reset: bool, seed: bool
) -> None:
    # A line per request would scroll Expo's QR code out of the shared terminal.
    configure_logging(logging.WARNING)
    logging.getLogger("werkzeug").setLevel(logging.ERROR)
    database_url = get_database_url(database_suffix)
    bind_host = "0.0.0.0" if lan else LOOPBACK_ADDRESS
    public_host = find_lan_address() if lan else LOOPBACK_ADDRESS
    app = create_dev_app(database_url, public_host, port)

    # With --reload, the first process only supervises a child process that serves.
    if not is_running_from_reloader():
        set_up_database(database_url, reset=reset)
        if seed:
            with app.app_context():
                seed_demo_team()
            print_demo_accounts()
        click.echo(f"Dev console: http://{public_host}:{port}/dev")
    if is_running_from_reloader() or not reload:
        start_scheduler(app)
        start_realtime_thread(app, bind_host, port + 1)
    run_simple(bind_host, port, app, threaded=True, use_reloader=reload)


def find_lan_address() -> str:
    addresses = (
        address.address
        for interface_addresses in psutil.net_if_addrs().values()
        for address in interface_addresses
        if address.family == socket.AF_INET and address.broadcast
    )
    return next(addresses, LOOPBACK_ADDRESS)


def set_up_database(database_url: str, *, reset: bool) -> None:
    if reset:
        drop_database(database_url)
    prepare_database(database_url)


def print_demo_accounts() -> None:
    click.echo(f'Test logins, all with the password "{DEMO_PASSWORD}":')
    for account in DEMO_ACCOUNTS:
        click.echo(f"  {account.email} ({account.role})")


def start_realtime_thread(app: Flask, host: str, port: int) -> None:
    coroutine = RealtimeServer(app).serve_forever(socket.create_server((host, port)))
    Thread(target=asyncio.run, args=[coroutine], daemon=True).start()


if __name__ == "__main__":
    main()
