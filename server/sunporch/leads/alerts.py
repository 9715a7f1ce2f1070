"""Notifications about leads. One for a colleague of the owner names no detail of the lead."""

from sunporch.leads.models import Lead
from sunporch.notifications.models import NotificationKind
from sunporch.notifications.service import create_notifications
from sunporch.teams.models import Member


def notify_colleague_merge(member: Member, lead: Lead, typed_address: str) -> None:
    owner_name = lead.owner.display_name
    notify_owner(lead, f"{member.display_name} logged one of your leads")
    notify_colleague(
        member,
        f"{owner_name} already has this lead",
        f"What you logged at {typed_address.partition(',')[0]} was added to their lead.",
    )


def notify_forwarded_attachment(member: Member, lead: Lead, attachment_name: str) -> None:
    owner_name = lead.owner.display_name
    notify_owner(lead, f"{member.display_name} added {attachment_name} to your lead")
    notify_colleague(
        member,
        f"Passed to {owner_name}",
        f"You added {attachment_name} to a lead that {owner_name} already has, so it went to them.",
    )


def notify_owner(
    lead: Lead, title: str, kind: NotificationKind = NotificationKind.TEAMMATE_ACTIVITY
) -> None:
    create_notifications(
        lead.team_id, [lead.owner_id], kind, title=title, body=describe_lead(lead), lead_id=lead.id
    )


def notify_colleague(member: Member, title: str, body: str) -> None:
    create_notifications(
        member.team_id, [member.id], NotificationKind.TEAMMATE_ACTIVITY, title=title, body=body
    )


def notify_reassignment(
    from_member: Member, to_member: Member, lead_count: int, lead: Lead | None = None
) -> None:
    subject = lead.display_name if lead else f"{lead_count:,} lead{'s' if lead_count > 1 else ''}"
    create_notifications(
        to_member.team_id,
        [to_member.id],
        NotificationKind.REASSIGNMENT,
        title="Lead reassigned" if lead else f"{subject} reassigned",
        body=f"{subject} moved from {from_member.display_name} to {to_member.display_name}.",
        lead_id=lead.id if lead else None,
        include_managers=True,
    )


def describe_lead(lead: Lead) -> str:
    return f"{lead.name} · {lead.street_line}" if lead.name and lead.address else lead.display_name
