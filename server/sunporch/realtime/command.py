import asyncio

import click
from flask.cli import ScriptInfo, pass_script_info

from sunporch.realtime.server import RealtimeServer, open_listener


@click.command("run-realtime")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8001, show_default=True)
@pass_script_info
def run_realtime_command(script_info: ScriptInfo, host: str, port: int) -> None:
    """Serve the WebSocket that tells phones when their team's data changes."""
    listener = open_listener(host, port)
    asyncio.run(RealtimeServer(script_info.load_app()).serve_forever(listener))
