"""What the server needs from outside services."""

from dataclasses import dataclass
from email.message import EmailMessage
from typing import Protocol
from uuid import UUID

PushData = dict[str, str | None]


class GatewayError(Exception):
    """A temporary failure: the same request may succeed later."""


class PermanentGatewayError(GatewayError):
    """The recipient or push token was rejected, so a retry cannot succeed."""


class TelephonyGateway(Protocol):
    @property
    def is_connected(self) -> bool: ...

    def send_sms(
        self, to: str, body: str, *, message_id: UUID, from_number: str | None
    ) -> str | None:
        """Return the provider's id, if any. A `from_number` of None selects the default line."""

    def list_line_numbers(self, team_id: UUID) -> list[str]: ...


class PushSender(Protocol):
    @property
    def is_connected(self) -> bool: ...

    def send(
        self, push_token: str, title: str, body: str, *, platform: str | None, data: PushData
    ) -> None: ...


class Mailer(Protocol):
    def send_email(self, message: EmailMessage) -> None:
        """Send `message`, adding the From, Date and Message-ID headers that it lacks."""


@dataclass(frozen=True)
class Gateways:
    telephony: TelephonyGateway
    push_sender: PushSender
    mailer: Mailer
