"""Gateways that record what they are given. Setting `error` makes their sends raise it."""

from dataclasses import dataclass, field
from email.message import EmailMessage
from uuid import UUID


@dataclass(frozen=True)
class SentSms:
    to: str
    body: str
    message_id: UUID
    from_number: str | None


@dataclass(frozen=True)
class SentPush:
    push_token: str
    title: str
    body: str
    platform: str | None
    data: dict


@dataclass
class FakeTelephonyGateway:
    is_connected: bool = True
    error: BaseException | None = None
    sent_messages: list[SentSms] = field(default_factory=list)
    line_numbers_by_team: dict[UUID, list[str]] = field(default_factory=dict)

    def send_sms(self, to, body, *, message_id, from_number):
        if self.error:
            raise self.error
        self.sent_messages.append(SentSms(to, body, message_id, from_number))
        return f"provider-{message_id}"

    def list_line_numbers(self, team_id):
        if self.error:
            raise self.error
        return self.line_numbers_by_team.get(team_id, [])


@dataclass
class FakePushSender:
    is_connected: bool = True
    error: BaseException | None = None
    sent_messages: list[SentPush] = field(default_factory=list)

    def send(self, push_token, title, body, *, platform, data):
        if self.error:
            raise self.error
        self.sent_messages.append(SentPush(push_token, title, body, platform, data))


@dataclass
class FakeMailer:
    error: BaseException | None = None
    sent_messages: list[EmailMessage] = field(default_factory=list)

    def send_email(self, message):
        if self.error:
            raise self.error
        self.sent_messages.append(message)
