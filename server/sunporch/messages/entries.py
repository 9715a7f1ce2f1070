"""A message's timeline entry, which shares its id."""

from uuid import UUID

from sunporch.messages.models import Message
from sunporch.timeline.models import TimelineEntryType
from sunporch.timeline.service import add_timeline_entry, update_timeline_payload


def build_payload(message: Message) -> dict[str, object]:
    return {
        "channel": message.channel,
        "direction": message.direction,
        "subject": message.subject,
        "body": message.body,
        "status": message.status,
        "providerId": message.provider_id,
    }


def add_message_entry(message: Message, actor_id: UUID | None = None) -> None:
    if message.lead:
        add_timeline_entry(
            message.lead,
            TimelineEntryType.MESSAGE,
            build_payload(message),
            actor_id=actor_id,
            at=message.at,
            entry_id=message.id,
        )


def update_message_entry(message: Message) -> None:
    update_timeline_payload(message.id, build_payload(message))
