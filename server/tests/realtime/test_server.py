import asyncio
import json
import socket
from contextlib import ExitStack, suppress
from threading import Thread

import pytest
from sqlalchemy import text
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from sunporch.auth.sessions import revoke_sessions
from sunporch.database import db
from sunporch.realtime.server import UNAUTHORIZED_CLOSE_CODE, RealtimeServer
from sunporch.sync.versioning import lock_team
from tests.factories.teams import create_team

RECEIVE_TIMEOUT_SECONDS = 15


def run_until_cancelled(runner, task):
    with runner, suppress(asyncio.CancelledError):
        runner.get_loop().run_until_complete(task)


@pytest.fixture
def open_socket(app):
    """Start a realtime server, and return a function that connects to it with a token."""
    listener = socket.create_server(("127.0.0.1", 0))
    url = f"ws://127.0.0.1:{listener.getsockname()[1]}"
    runner = asyncio.Runner(loop_factory=asyncio.new_event_loop)
    task = runner.get_loop().create_task(RealtimeServer(app).serve_forever(listener))
    thread = Thread(target=run_until_cancelled, args=(runner, task))
    thread.start()

    with ExitStack() as exit_stack:

        def connect_with_token(token):
            connection = exit_stack.enter_context(connect(url, proxy=None))
            connection.send(json.dumps({"token": token}))
            return connection

        yield connect_with_token
    task.get_loop().call_soon_threadsafe(task.cancel)
    thread.join()


@pytest.fixture
def rep_socket(open_socket, rep_client):
    connection = open_socket(rep_client.create_token())
    receive_message(connection)
    return connection


def receive_message(connection):
    return json.loads(connection.recv(RECEIVE_TIMEOUT_SECONDS))


def receive_close_code(connection):
    with pytest.raises(ConnectionClosed) as exception_info:
        receive_message(connection)
    return exception_info.value.rcvd.code


def commit_team_change(team):
    version = lock_team(team.id)
    db.session.commit()
    return version


def test_socket_receives_current_version_on_connect(open_socket, team, rep_client):
    connection = open_socket(rep_client.create_token())

    assert receive_message(connection) == {"version": team.sync_version}


def test_socket_receives_version_after_team_change(rep_socket, team):
    version = commit_team_change(team)

    assert receive_message(rep_socket) == {"version": version}


def test_socket_receives_nothing_for_another_team(rep_socket, team):
    commit_team_change(create_team())
    version = commit_team_change(team)

    assert receive_message(rep_socket) == {"version": version}


def test_socket_receives_nothing_when_teammate_connects(rep_socket, open_socket, team, rep_client):
    receive_message(open_socket(rep_client.create_token()))
    version = commit_team_change(team)

    assert receive_message(rep_socket) == {"version": version}


def test_invalid_token_closes_socket(open_socket):
    assert receive_close_code(open_socket("a.b.c")) == UNAUTHORIZED_CLOSE_CODE


def test_revocation_closes_socket(rep_socket, rep):
    revoke_sessions(rep)
    db.session.commit()

    assert receive_close_code(rep_socket) == UNAUTHORIZED_CLOSE_CODE


def test_change_is_delivered_after_database_connection_loss(rep_socket, team):
    db.session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
        )
    )
    version = commit_team_change(team)

    assert receive_message(rep_socket) == {"version": version}
