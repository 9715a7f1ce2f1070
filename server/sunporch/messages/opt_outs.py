"""Stored opt-outs, and the lead flags that mirror them. Call these under the team lock."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from sunporch.database import db
from sunporch.leads.models import Lead
from sunporch.messages.channels import Channel
from sunporch.messages.lines import uses_default_line
from sunporch.messages.models import DefaultLineOptOut, OptOut
from sunporch.timeline.models import TimelineEntryType
from sunporch.timeline.service import add_timeline_entry

ADDRESS_COLUMNS = {Channel.SMS: Lead.phone, Channel.EMAIL: Lead.email}


def apply_opt_outs(team_id: UUID, leads: Collection[Lead]) -> None:
    """Set each lead's opt-out flags from the opt-outs stored for its phone and email."""
    addresses = {address for lead in leads for address in (lead.phone, lead.email) if address}
    opted_out_addresses = find_opted_out_addresses(team_id, addresses)
    # The team's own copy of a default-line opt-out stays in force if the team later gets a line.
    insert_opt_outs(team_id, opted_out_addresses)
    for lead in leads:
        lead.opted_out_sms = lead.phone in opted_out_addresses
        lead.opted_out_email = lead.email in opted_out_addresses


def store_opt_outs(team_id: UUID, channel: Channel, addresses: Collection[str]) -> None:
    insert_opt_outs(team_id, addresses)
    apply_opt_outs(team_id, list_leads_by_address(team_id, channel, addresses))


def set_opt_out(team_id: UUID, channel: Channel, address: str, *, is_opted_out: bool) -> list[Lead]:
    """Apply a homeowner's own request, and return the team's leads that have `address`."""
    if is_opted_out:
        insert_opt_outs(team_id, [address])
    else:
        db.session.execute(delete(OptOut).filter_by(team_id=team_id, contact_address=address))
    leads = list_leads_by_address(team_id, channel, [address])
    for lead in leads:
        if has_opted_out(lead, channel) != is_opted_out:
            payload = {"channel": channel, "optedOut": is_opted_out}
            add_timeline_entry(lead, TimelineEntryType.OPT_OUT, payload)
    apply_opt_outs(team_id, leads)
    return leads


def has_opted_out(lead: Lead, channel: Channel) -> bool:
    return lead.opted_out_sms if channel is Channel.SMS else lead.opted_out_email


def find_opted_out_addresses(team_id: UUID, addresses: Collection[str]) -> set[str]:
    if not addresses:
        return set()
    team_opt_outs = select(OptOut.contact_address).where(
        OptOut.team_id == team_id, OptOut.contact_address.in_(addresses)
    )
    default_line_opt_outs = select(DefaultLineOptOut.phone).where(
        DefaultLineOptOut.phone.in_(addresses), uses_default_line(team_id)
    )
    return set(db.session.scalars(team_opt_outs.union_all(default_line_opt_outs)))


def list_leads_by_address(
    team_id: UUID, channel: Channel, addresses: Collection[str]
) -> list[Lead]:
    query = select(Lead).where(Lead.team_id == team_id, ADDRESS_COLUMNS[channel].in_(addresses))
    return list(db.session.scalars(query.order_by(Lead.created_at)))


def insert_opt_outs(team_id: UUID, addresses: Collection[str]) -> None:
    if addresses:
        rows = [{"team_id": team_id, "contact_address": address} for address in addresses]
        db.session.execute(insert(OptOut).on_conflict_do_nothing(), rows)
