"""Gateways that keep what they send in memory, newest first, for the dev console."""

from collections import deque
from email.message import EmailMessage
from uuid import UUID, uuid4

from sunporch.clock import get_current_time
from sunporch.gateways.interfaces import GatewayError, Gateways, PermanentGatewayError, PushData

MAX_RECORD_COUNT = 500
REJECTED_PHONE = "+14805550001"
FAILING_PHONE = "+14805550002"

SentRecord = dict[str, object]


class RecordingGateway:
    is_connected = True

    def __init__(self) -> None:
        self.records: deque[SentRecord] = deque(maxlen=MAX_RECORD_COUNT)

    def add_record(self, record: SentRecord) -> None:
        self.records.appendleft(record | {"id": uuid4(), "at": get_current_time().isoformat()})


class FakeTelephonyGateway(RecordingGateway):
    def send_sms(self, to: str, body: str, *, message_id: UUID, from_number: str | None) -> str:
        if to == REJECTED_PHONE:
            raise PermanentGatewayError("The fake gateway rejects REJECTED_PHONE")
        if to == FAILING_PHONE:
            raise GatewayError("The fake gateway fails for FAILING_PHONE")
        self.add_record({"messageId": message_id, "from": from_number, "to": to, "body": body})
        return f"fake-{message_id.hex}"

    def list_line_numbers(self, team_id: UUID) -> list[str]:
        """Derive the line from the team's id, so that it is the same after a restart."""
        return [f"+14808{team_id.int % 1_000_000:06}"]


class FakePushSender(RecordingGateway):
    def send(
        self, push_token: str, title: str, body: str, *, platform: str | None, data: PushData
    ) -> None:
        content = {"title": title, "body": body, "data": data}
        self.add_record({"to": push_token, "pushToken": push_token, **content})


class FakeMailer(RecordingGateway):
    def send_email(self, message: EmailMessage) -> None:
        self.add_record(
            {
                "messageId": message["Message-ID"],
                "to": message["To"],
                "subject": message["Subject"],
                "text": read_body(message, "plain"),
                "html": read_body(message, "html"),
            }
        )


def read_body(message: EmailMessage, subtype: str) -> str | None:
    part = message.get_body([subtype])
    return str(part.get_content()) if part else None


def create_fake_gateways() -> Gateways:
    return Gateways(FakeTelephonyGateway(), FakePushSender(), FakeMailer())
