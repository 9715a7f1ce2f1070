import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from sunporch.api.pagination import PageQuery, RecordPage, fetch_page
from sunporch.auth import rate_limits
from sunporch.auth.digests import compute_digest
from sunporch.auth.emails import send_email_after_commit
from sunporch.auth.users import find_active_member
from sunporch.clock import get_current_time
from sunporch.context import get_settings
from sunporch.database import db, find_team_record, get_team_record
from sunporch.errors import InvalidFieldError
from sunporch.invites.models import Invite
from sunporch.invites.schemas import InviteCreate
from sunporch.sync.versioning import lock_team
from sunporch.teams.models import Member, Team

INVITE_LIFETIME = timedelta(days=7)
TOKEN_BYTE_COUNT = 16


def list_invites(manager: Member, query: PageQuery) -> RecordPage[Invite]:
    return fetch_page(select(Invite).filter_by(team_id=manager.team_id), Invite.created_at, query)


def create_invite(manager: Member, body: InviteCreate) -> Invite:
    """Replace the team's previous invite to the same email, if there is one."""
    if existing_invite := find_team_record(Invite, manager.team_id, body.id):
        return existing_invite
    member = find_active_member(body.email)
    if member and member.team_id == manager.team_id:
        raise InvalidFieldError(
            "email",
            f"{member.display_name} is already on your team.",
            detail=f"email belongs to active member {member.id}",
        )
    db.session.execute(delete(Invite).filter_by(team_id=manager.team_id, email=body.email))
    invite = Invite(id=body.id, team_id=manager.team_id, email=body.email)
    send_invite(manager, invite)
    db.session.add(invite)
    db.session.flush()
    return invite


def resend_invite(manager: Member, invite_id: UUID) -> Invite:
    invite = get_team_record(Invite, manager.team_id, invite_id, label="invite")
    send_invite(manager, invite)
    return invite


def revoke_invite(manager: Member, invite_id: UUID) -> None:
    db.session.delete(get_team_record(Invite, manager.team_id, invite_id, label="invite"))


def send_invite(manager: Member, invite: Invite) -> None:
    """Give the invite a new token and expiry, and email its link."""
    rate_limits.count_attempt(rate_limits.INVITES_PER_TEAM, str(manager.team_id))
    # Hexadecimal, because mail clients drop a trailing "-" or "_" from a link.
    token = secrets.token_hex(TOKEN_BYTE_COUNT)
    invite.token_digest = compute_digest(token)
    invite.inviter_id = manager.id
    invite.expires_at = get_current_time() + INVITE_LIFETIME
    send_email_after_commit(
        invite.email,
        "You’re invited to a team on Sunporch",
        "invite",
        inviter_name=manager.display_name,
        team_name=manager.team.name,
        join_url=build_join_url(token),
        lifetime_days=INVITE_LIFETIME.days,
    )


def build_join_url(token: str) -> str:
    return f"{get_settings().public_url}/join/{token}"


def find_valid_invite(token: str) -> Invite | None:
    return db.session.scalar(
        select(Invite).where(
            Invite.token_digest == compute_digest(token), Invite.expires_at > get_current_time()
        )
    )


def get_valid_invite(token: str) -> Invite:
    invite = find_valid_invite(token)
    if invite is None:
        raise InvalidFieldError(
            "inviteToken",
            "That invite no longer works. Ask your manager to send a new one.",
            detail="inviteToken is unknown, expired, used or revoked",
        )
    return invite


def consume_invite(token: str, email: str) -> Team:
    """Delete the invite, and return its team under the team lock."""
    lock_team(get_valid_invite(token).team_id)
    # The invite may have been used or revoked while this transaction waited for the lock.
    invite = get_valid_invite(token)
    if invite.email != email:
        raise InvalidFieldError(
            "email",
            "Use the email address that the invite was sent to.",
            detail="email must equal the email of inviteToken",
        )
    team = invite.team
    db.session.delete(invite)
    return team
