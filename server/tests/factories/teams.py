from uuid import uuid4

from sunporch.auth.models import User
from sunporch.teams.models import Member, Role, Team
from tests.helpers import save_record


def create_team(**overrides):
    return save_record(Team(**{"name": "Mesa Solar", "time_zone": "America/Phoenix"} | overrides))


def create_user(**overrides):
    defaults = {"email": f"{uuid4().hex}@example.com", "email_verified": True}
    return save_record(User(**defaults | overrides))


def create_member(team, *, user=None, **overrides):
    defaults = {"role": Role.REP, "display_name": "Luis Ortega"}
    user = user or create_user()
    return save_record(Member(team_id=team.id, user_id=user.id, **defaults | overrides))


def create_manager(team, **overrides):
    return create_member(team, **{"role": Role.MANAGER, "display_name": "Dana Reed"} | overrides)
