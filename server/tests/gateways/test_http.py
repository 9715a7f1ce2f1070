import time
from dataclasses import dataclass, field
from threading import Thread
from uuid import uuid4

import pytest
from werkzeug import Request, Response
from werkzeug.serving import make_server

from sunporch.gateways import http
from sunporch.gateways.http import HttpPushSender, HttpTelephonyGateway
from sunporch.gateways.interfaces import GatewayError, PermanentGatewayError
from tests.client import GATEWAY_SECRET
from tests.gateways.reference import call_reference_library

MESSAGE_ID = uuid4()


@dataclass
class LoopbackGateway:
    """A WSGI application that records requests and returns `status` and `body`."""

    url: str = ""
    status: int = 200
    body: str = '{"providerId": "SM1", "lineNumbers": ["+14805550100"]}'
    delay_seconds: float = 0
    requests: list[Request] = field(default_factory=list)

    def __call__(self, environ, start_response):
        request = Request(environ)
        request.get_data()
        self.requests.append(request)
        time.sleep(self.delay_seconds)
        return Response(self.body, self.status)(environ, start_response)


@pytest.fixture
def gateway():
    application = LoopbackGateway()
    server = make_server("127.0.0.1", 0, application)
    application.url = f"http://127.0.0.1:{server.port}/gateway"
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    yield application
    server.shutdown()


def send_sms(url):
    adapter = HttpTelephonyGateway(url, GATEWAY_SECRET)
    return adapter.send_sms("+14805550142", "Hi José", message_id=MESSAGE_ID, from_number=None)


def send_push(url):
    adapter = HttpPushSender(url, GATEWAY_SECRET)
    adapter.send("token-1", "New lead", "Grace called", platform="ios", data={"kind": "new_lead"})


def read_verified_payload(request):
    return call_reference_library(
        "verify", secret=GATEWAY_SECRET, body=request.data.decode(), headers=dict(request.headers)
    )


def test_send_sms_posts_a_signed_message(gateway):
    provider_id = send_sms(gateway.url)

    [request] = gateway.requests
    assert (request.method, request.path, provider_id) == ("POST", "/gateway/messages", "SM1")
    assert read_verified_payload(request) == {
        "messageId": str(MESSAGE_ID),
        "from": None,
        "to": "+14805550142",
        "body": "Hi José",
    }


def test_send_push_posts_a_signed_message(gateway):
    send_push(gateway.url)

    assert read_verified_payload(gateway.requests[0]) == {
        "pushToken": "token-1",
        "platform": "ios",
        "title": "New lead",
        "body": "Grace called",
        "data": {"kind": "new_lead"},
    }


def test_list_line_numbers_queries_by_team(gateway):
    team_id = uuid4()

    line_numbers = HttpTelephonyGateway(gateway.url, GATEWAY_SECRET).list_line_numbers(team_id)

    assert line_numbers == ["+14805550100"]
    assert gateway.requests[0].full_path == f"/gateway/lines?teamId={team_id}"


@pytest.mark.parametrize(
    ("send_message", "status", "expected_error"),
    [
        (send_sms, 422, PermanentGatewayError),
        (send_sms, 302, GatewayError),
        (send_sms, 410, GatewayError),
        (send_sms, 429, GatewayError),
        (send_sms, 500, GatewayError),
        (send_push, 410, PermanentGatewayError),
        (send_push, 422, GatewayError),
    ],
)
def test_status_decides_whether_failure_is_permanent(gateway, send_message, status, expected_error):
    gateway.status = status

    with pytest.raises(GatewayError) as error_info:
        send_message(gateway.url)

    assert error_info.type is expected_error


@pytest.mark.parametrize(
    ("body", "expected_provider_id"), [("", None), ("{}", None), ('{"providerId": 7}', "7")]
)
def test_send_sms_accepts_a_missing_or_numeric_provider_id(gateway, body, expected_provider_id):
    gateway.body = body

    assert send_sms(gateway.url) == expected_provider_id


def test_send_sms_fails_on_a_success_response_that_is_not_json(gateway):
    gateway.body = "<html>Maintenance</html>"

    with pytest.raises(GatewayError, match="SendSmsResult"):
        send_sms(gateway.url)


def test_send_sms_fails_after_the_timeout(gateway, monkeypatch):
    monkeypatch.setattr(http, "REQUEST_TIMEOUT_SECONDS", 0.05)
    gateway.delay_seconds = 1

    with pytest.raises(GatewayError, match="Timeout"):
        send_sms(gateway.url)


@pytest.mark.parametrize("send_message", [send_sms, send_push])
def test_unconfigured_adapter_fails_its_sends(send_message):
    with pytest.raises(GatewayError, match="not set"):
        send_message(None)
