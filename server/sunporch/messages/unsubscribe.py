"""The unsubscribe link of homeowner emails."""

import re
from dataclasses import dataclass, replace
from secrets import token_hex
from uuid import UUID

from sqlalchemy import select

from sunporch.context import get_settings
from sunporch.database import db
from sunporch.messages.channels import Channel
from sunporch.messages.models import UnsubscribeToken
from sunporch.messages.opt_outs import find_opted_out_addresses, set_opt_out
from sunporch.sync.versioning import lock_team
from sunporch.teams.models import Team

TOKEN_PATTERN = re.compile(r"[0-9a-f]{32}")


@dataclass(frozen=True)
class Subscription:
    team_id: UUID
    team_name: str
    email: str
    is_opted_out: bool


def create_unsubscribe_url(team_id: UUID, email: str) -> str:
    """Reuse the address's token if it has one. Call this under the team lock."""
    record = db.session.scalar(select(UnsubscribeToken).filter_by(team_id=team_id, email=email))
    if record is None:
        record = UnsubscribeToken(team_id=team_id, email=email, token=token_hex(16))
        db.session.add(record)
    return f"{get_settings().public_url}/unsubscribe/{record.token}"


def find_subscription(token: str) -> Subscription | None:
    if not TOKEN_PATTERN.fullmatch(token):
        return None
    record = db.session.scalar(select(UnsubscribeToken).filter_by(token=token))
    if record is None:
        return None
    return Subscription(
        team_id=record.team_id,
        team_name=db.session.get_one(Team, record.team_id).name,
        email=record.email,
        is_opted_out=bool(find_opted_out_addresses(record.team_id, [record.email])),
    )


def cancel_subscription(token: str) -> Subscription | None:
    subscription = find_subscription(token)
    if subscription is None or subscription.is_opted_out:
        return subscription
    lock_team(subscription.team_id)
    set_opt_out(subscription.team_id, Channel.EMAIL, subscription.email, is_opted_out=True)
    return replace(subscription, is_opted_out=True)
