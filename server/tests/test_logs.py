from structlog.contextvars import merge_contextvars
from structlog.testing import capture_logs


def test_request_log_carries_response_request_id(client):
    with capture_logs([merge_contextvars]) as entries:
        response = client.get("/health")

    assert [entry["request_id"] for entry in entries] == [response.headers["X-Request-Id"]]


def test_request_log_omits_url_and_body(client):
    with capture_logs() as entries:
        client.post("/unsubscribe/secret-value?q=secret-value", json={"code": "secret-value"})

    assert entries
    assert "secret-value" not in str(entries)
