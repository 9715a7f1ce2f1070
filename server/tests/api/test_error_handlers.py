from io import BytesIO
from unittest.mock import Mock

import pytest

from dev.database import connect_to_cluster, get_database_name
from sunporch.api.parsing import MAX_BODY_BYTES
from sunporch.app import create_app
from sunporch.context import get_gateways

WRITE_PATH = "/notifications/read"


def test_unknown_path_returns_error_body(client):
    response = client.get("/unknown")

    assert response.status_code == 404
    assert set(response.json) == {"code", "message", "detail", "fields"}


@pytest.mark.parametrize("body", ["{", "[]", '{"ids": ["\\ud800"]}', "[" * 100_000], ids=len)
def test_malformed_json_returns_422(rep_client, body):
    assert rep_client.post(WRITE_PATH, data=body).status_code == 422


def test_body_over_limit_returns_413(rep_client):
    assert rep_client.post(WRITE_PATH, data=b" " * (MAX_BODY_BYTES + 1)).status_code == 413


def test_truncated_body_returns_retryable_status(rep_client):
    response = rep_client.post(
        WRITE_PATH, input_stream=BytesIO(b'{"ids"'), environ_overrides={"CONTENT_LENGTH": "100"}
    )

    assert response.status_code == 503


def test_unreachable_database_returns_503(app, settings, tmp_path):
    database_url = f"postgresql:///sunporch?host={tmp_path}"
    offline_app = create_app(
        settings.model_copy(update={"database_url": database_url}), get_gateways()
    )

    assert offline_app.test_client().get("/health").status_code == 503


def test_unexpected_exception_is_not_disclosed(rep_client, monkeypatch):
    failing_service = Mock(side_effect=RuntimeError("internal state"))
    monkeypatch.setattr("sunporch.notifications.service.list_notifications", failing_service)

    response = rep_client.get("/notifications")

    assert response.status_code == 500
    assert "internal state" not in response.text


def test_request_succeeds_after_pooled_connections_are_terminated(client, settings):
    client.get("/health")
    with connect_to_cluster(settings.database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity "
            "WHERE datname = %s AND usename = current_user",
            [get_database_name(settings.database_url)],
        )

    assert client.get("/health").status_code == 200
