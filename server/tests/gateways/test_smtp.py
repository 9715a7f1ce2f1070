"""The SMTP adapter against npm's smtp-server on loopback."""

import subprocess
from email import message_from_string, policy
from email.message import EmailMessage

import pytest

from sunporch.gateways.interfaces import GatewayError, PermanentGatewayError
from tests.factories.sequences import EMAIL, build_email_step, enroll_new_lead
from tests.gateways.smtp_server import MAIL_FROM, SmtpServer
from tests.messaging import run_worker_pass

CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=127.0.0.1 "
    "-addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out cert.pem"
)


@pytest.fixture(scope="module")
def certificate_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("certificate")
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=directory, check=True, capture_output=True)
    return directory


@pytest.fixture
def start_server(certificate_directory, monkeypatch):
    """Return a function that starts a server whose certificate is trusted."""
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_directory / "cert.pem"))
    keys = {name: (certificate_directory / f"{name}.pem").read_text() for name in ("key", "cert")}
    servers = []

    def start_with_options(**options):
        servers.append(SmtpServer(keys | options))
        return servers[-1]

    yield start_with_options
    for server in servers:
        with server.process:
            server.process.terminate()


def build_message(recipient=EMAIL):
    message = EmailMessage()
    message["To"] = recipient
    message["Subject"] = "Your code"
    message.set_content("123456")
    return message


def test_send_email_adds_missing_headers(start_server):
    server = start_server()

    server.create_mailer().send_email(build_message())

    [event] = server.stop_and_read_events()
    message = message_from_string(event["source"], policy=policy.default)
    assert (event["recipients"], message["From"]) == ([EMAIL], MAIL_FROM)
    assert message["Message-ID"].endswith("@sunporch.example.com>")
    assert message["Date"]


def test_email_step_arrives_with_both_parts_and_raw_unsubscribe_url(start_server, rep, mailer):
    server = start_server()
    mailer.send_email = server.create_mailer().send_email
    enroll_new_lead(rep, build_email_step(), name="José Peña")

    run_worker_pass()

    [event] = server.stop_and_read_events()
    parts = list(message_from_string(event["source"], policy=policy.default).iter_parts())
    assert [part.get_content_type() for part in parts] == ["text/plain", "text/html"]
    assert all("Hi José" in part.get_content() for part in parts)
    assert "\r\nList-Unsubscribe: <https://sunporch.example.com/unsubscribe/" in event["source"]


@pytest.mark.parametrize(("scheme", "is_implicit_tls"), [("smtp", False), ("smtps", True)])
def test_credentials_are_sent_over_tls(start_server, scheme, is_implicit_tls):
    server = start_server(secure=is_implicit_tls)

    server.create_mailer(f"{scheme}://mailer:p%40ss@").send_email(build_message())

    expected_event = {"type": "auth", "username": "mailer", "password": "p@ss", "secure": True}
    assert server.stop_and_read_events()[0] == expected_event


@pytest.mark.parametrize(
    ("scheme", "options"),
    [("smtp", {"disabledCommands": ["STARTTLS"]}), ("smtp", {}), ("smtps", {"secure": True})],
)
def test_credentials_are_withheld_without_verified_tls(start_server, monkeypatch, scheme, options):
    server = start_server(**options)
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(GatewayError):
        server.create_mailer(f"{scheme}://mailer:secret@").send_email(build_message())

    assert server.stop_and_read_events() == []


@pytest.mark.parametrize(
    ("sender", "recipient", "expected_error"),
    [
        (MAIL_FROM, "unknown@example.com", PermanentGatewayError),
        (MAIL_FROM, "filtered@example.com", PermanentGatewayError),
        (MAIL_FROM, "busy@example.com", GatewayError),
        (MAIL_FROM, "private@example.com", GatewayError),
        ("blocked@example.com", EMAIL, GatewayError),
    ],
)
def test_reply_code_decides_whether_failure_is_permanent(
    start_server, sender, recipient, expected_error
):
    mailer = start_server().create_mailer(mail_from=sender)

    with pytest.raises(GatewayError) as error_info:
        mailer.send_email(build_message(recipient))

    assert error_info.type is expected_error
