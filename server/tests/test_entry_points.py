"""The production commands of docs/deployment.md in child processes, with a real SMTP server."""

import json
import os
import re
import socket
import subprocess
import sys
from contextlib import ExitStack
from email import message_from_string, policy

import httpx
import pytest

from dev.database import SERVER_DIRECTORY
from tests.gateways.smtp_server import SmtpServer

API_ARGUMENTS = ["gunicorn", "sunporch.wsgi:app"]
WORKER_ARGUMENTS = ["flask", "--app", "sunporch.wsgi", "run-worker", "--once"]
REALTIME_ARGUMENTS = ["flask", "--app", "sunporch.wsgi", "run-realtime"]
MIGRATION_ARGUMENTS = ["alembic", "upgrade", "head"]
EMAIL = "dana@example.com"
TIMEOUT_SECONDS = 60


@pytest.fixture
def start_process(app, settings):
    """Return a function that runs a module with the test settings, and overrides, as variables."""
    values = settings.model_dump(exclude_none=True)
    environment = os.environ | {name.upper(): str(value) for name, value in values.items()}
    with ExitStack() as exit_stack:

        def start_module(arguments, **overrides):
            process = subprocess.Popen(
                [sys.executable, "-m", *arguments],
                cwd=SERVER_DIRECTORY,
                env=environment | overrides,
                stderr=subprocess.PIPE,
                text=True,
            )
            exit_stack.enter_context(process)
            exit_stack.callback(process.terminate)
            return process

        yield start_module


@pytest.fixture
def smtp_server():
    server = SmtpServer({})
    with server.process:
        yield server
        server.process.terminate()


@pytest.fixture
def api_process(start_process, smtp_server):
    smtp_url = f"smtp://127.0.0.1:{smtp_server.port}"
    return start_process([*API_ARGUMENTS, "--bind=127.0.0.1:0"], SMTP_URL=smtp_url)


@pytest.fixture
def api_client(api_process):
    matches = (re.search(r"http://127\.0\.0\.1:\d+", line) for line in api_process.stderr)
    base_url = next(match[0] for match in matches if match)
    with httpx.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
        yield client


def wait_for_exit(process):
    """Return the exit status and the log."""
    return process.wait(TIMEOUT_SECONDS), process.stderr.read()


def sign_up_by_code(api_client, smtp_server):
    api_client.post("/auth/code", json={"email": EMAIL}).raise_for_status()
    [event] = smtp_server.stop_and_read_events()
    mail_body = message_from_string(event["source"], policy=policy.default).get_body(["plain"])
    code = re.search(r"\b\d{6}\b", mail_body.get_content())[0]
    body = {"email": EMAIL, "code": code, "displayName": "Dana", "teamName": "Mesa Solar"}
    response = api_client.post("/auth/signup", json=body | {"timeZone": "America/Phoenix"})
    return code, response.raise_for_status().json()["token"]


def test_api_signs_up_by_emailed_code(api_client, smtp_server):
    _, token = sign_up_by_code(api_client, smtp_server)

    response = api_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["team"]["name"] == "Mesa Solar"


def test_api_logs_json_lines_without_credentials(api_process, api_client, smtp_server):
    code, token = sign_up_by_code(api_client, smtp_server)
    api_client.close()

    api_process.terminate()

    _, log = wait_for_exit(api_process)
    assert "request_completed" in [json.loads(line)["event"] for line in log.splitlines()]
    assert not re.search(rf"\b{code}\b|{token}|{EMAIL}", log)


def test_worker_pass_succeeds(start_process):
    assert wait_for_exit(start_process(WORKER_ARGUMENTS)) == (0, "")


def test_worker_logs_database_outage_without_traceback(start_process, tmp_path):
    process = start_process(WORKER_ARGUMENTS, DATABASE_URL=f"postgresql:///a?host={tmp_path}")

    _, log = wait_for_exit(process)

    assert {json.loads(line)["event"] for line in log.splitlines()} == {"database_unavailable"}


def test_realtime_reports_port_in_use(start_process):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]

        result = wait_for_exit(start_process([*REALTIME_ARGUMENTS, f"--port={port}"]))

    assert result == (1, f"Port {port} is in use: stop the process that listens on it.\n")


@pytest.mark.parametrize("arguments", [API_ARGUMENTS, WORKER_ARGUMENTS, MIGRATION_ARGUMENTS])
def test_missing_setting_ends_process_with_one_line(start_process, arguments):
    result = wait_for_exit(start_process(arguments, DATABASE_URL=""))

    assert result == (1, "Invalid environment variable DATABASE_URL: not set\n")


def test_migration_reports_unreachable_database_in_one_line(start_process, tmp_path):
    process = start_process(MIGRATION_ARGUMENTS, DATABASE_URL=f"postgresql:///a?host={tmp_path}")

    _, log = wait_for_exit(process)

    assert re.fullmatch(r"Cannot connect to DATABASE_URL: .+\n", log)
