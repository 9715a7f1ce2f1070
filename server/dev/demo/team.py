"""The demo team and its test logins."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal

from werkzeug.security import generate_password_hash

from sunporch.auth.digests import compute_digest
from sunporch.auth.models import User
from sunporch.clock import get_current_time
from sunporch.database import db
from sunporch.invites.models import Invite
from sunporch.invites.service import INVITE_LIFETIME
from sunporch.teams.models import Member, Role, Team

DEMO_PASSWORD = "sunny-porch"
DEMO_INVITE_TOKEN = "0123456789abcdef0123456789abcdef"


@dataclass(frozen=True)
class DemoAccount:
    email: str
    display_name: str
    role: Role
    commission_rate: Decimal | None = None


DEMO_ACCOUNTS = [
    DemoAccount("dana@example.com", "Dana Whitfield", Role.MANAGER),
    DemoAccount("luis@example.com", "Luis Ortega", Role.REP, Decimal("0.12")),
    DemoAccount("keisha@example.com", "Keisha Monroe", Role.REP),
    DemoAccount("tyler@example.com", "Tyler Brandt", Role.REP, Decimal("0.08")),
]


@dataclass(frozen=True)
class DemoTeam:
    team: Team
    members: list[Member]

    @property
    def manager(self) -> Member:
        return self.members[0]


def create_demo_team() -> DemoTeam:
    team = Team(
        name="Mesa Solar",
        time_zone="America/Phoenix",
        postal_address="1200 S Alma School Rd, Mesa, AZ 85210",
        default_commission_rate=Decimal("0.1"),
        created_at=get_current_time() - timedelta(days=45),
    )
    db.session.add(team)
    db.session.flush()
    password_hash = generate_password_hash(DEMO_PASSWORD)
    members = [
        Member(
            team_id=team.id,
            user=User(email=account.email, password_hash=password_hash, email_verified=True),
            display_name=account.display_name,
            role=account.role,
            commission_rate=account.commission_rate,
            created_at=team.created_at + timedelta(days=index),
            last_synced_at=get_current_time() - timedelta(minutes=17 * index),
        )
        for index, account in enumerate(DEMO_ACCOUNTS)
    ]
    db.session.add_all(members)
    db.session.flush()
    demo = DemoTeam(team, members)
    create_pending_invite(demo)
    return demo


def create_pending_invite(demo: DemoTeam) -> None:
    db.session.add(
        Invite(
            team_id=demo.team.id,
            inviter_id=demo.manager.id,
            email="sam@example.com",
            token_digest=compute_digest(DEMO_INVITE_TOKEN),
            expires_at=get_current_time() + INVITE_LIFETIME,
        )
    )
