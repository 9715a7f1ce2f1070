"""The dev entry point, `python -m dev`: API, worker and realtime server in one process."""

import traceback
from wsgiref.types import WSGIApplication

import click
from werkzeug.exceptions import ServiceUnavailable
from werkzeug.serving import is_running_from_reloader, run_simple

from dev.options import DevOptions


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
    options = DevOptions(port, lan, reload, database_suffix, reset, seed)
    run_simple(
        options.bind_host,
        port,
        load_app(options),
        threaded=True,
        use_reloader=reload,
        exclude_patterns=["*/server/tests/*", "*/server/benchmarks/*"],
    )


def load_app(options: DevOptions) -> WSGIApplication:
    """If a reload fails, serve 503 until the next change: exiting would also end Expo."""
    try:
        from dev.startup import start_app  # noqa: PLC0415

        return start_app(options)
    except Exception as error:
        if is_running_from_reloader():
            traceback.print_exc()
            return ServiceUnavailable("The reload failed. The server's terminal has the traceback.")
        if isinstance(error, ModuleNotFoundError) and "." not in str(error.name):
            raise SystemExit(f'{error}: run "npm run install:server".') from error
        raise


if __name__ == "__main__":
    main()
