import socket
from unittest.mock import Mock

import psycopg
import pytest
from werkzeug.test import Client

from dev.__main__ import load_app
from dev.database import create_database, get_database_url, prepare_database
from dev.options import DevOptions
from dev.startup import check_ports_free


def build_options(port=8000):
    return DevOptions(port, lan=False, reload=True, database_suffix=None, reset=False, seed=False)


@pytest.fixture
def failing_start(monkeypatch):
    monkeypatch.setattr("dev.startup.start_app", Mock(side_effect=SyntaxError))


def test_unreachable_database_exits_with_instruction(tmp_path):
    with pytest.raises(SystemExit, match="start it, or set DATABASE_URL"):
        prepare_database(f"postgresql:///sunporch?host={tmp_path}")


def test_malformed_database_url_exits_with_variable_name(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "sunporch")

    with pytest.raises(SystemExit, match="DATABASE_URL"):
        get_database_url()


def test_role_without_createdb_exits_with_instruction():
    connection = Mock(info=Mock(user="dana"))
    connection.execute.side_effect = psycopg.errors.InsufficientPrivilege

    with pytest.raises(SystemExit, match='ALTER ROLE "dana" CREATEDB'):
        create_database(connection, "sunporch")


def test_port_in_use_exits_with_port_number():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]

        with pytest.raises(SystemExit, match=f"Port {port} is in use"):
            check_ports_free(build_options(port))


def test_missing_package_exits_with_instruction(monkeypatch):
    error = ModuleNotFoundError(name="flask_cors")
    monkeypatch.setattr("dev.startup.start_app", Mock(side_effect=error))

    with pytest.raises(SystemExit, match="npm run install:server"):
        load_app(build_options())


@pytest.mark.usefixtures("failing_start")
def test_failed_first_start_raises():
    with pytest.raises(SyntaxError):
        load_app(build_options())


@pytest.mark.usefixtures("failing_start")
def test_failed_reload_serves_503(monkeypatch):
    monkeypatch.setattr("dev.__main__.is_running_from_reloader", lambda: True)

    assert Client(load_app(build_options())).get("/health").status_code == 503
