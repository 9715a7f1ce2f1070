from sqlalchemy import func, select

from dev.demo.seed import seed_demo_team
from dev.fakes import create_fake_gateways
from sunporch.auth.models import User
from sunporch.database import Base, db
from sunporch.teams.models import Member, Role, Team
from tests.client import create_client
from tests.factories.leads import create_lead
from tests.factories.teams import create_member, create_team
from tests.helpers import count_records, list_records


def list_non_empty_table_names():
    return [
        table.name
        for table in Base.metadata.sorted_tables
        if db.session.scalar(select(func.count()).select_from(table))
    ]


def test_delete_account_erases_user(manager, rep, rep_client):
    email = rep.user.email

    assert rep_client.delete("/me").status_code == 204
    assert count_records(User, email=email) == 0


def test_delete_account_erases_name_in_every_team(manager, rep, rep_client):
    former_membership = create_member(create_team(), user=rep.user, active=False)

    rep_client.delete("/me")

    assert rep.display_name == former_membership.display_name == "Former member"


def test_reassignment_alert_omits_deleted_name(manager_client, rep, rep_client):
    create_lead(rep)

    rep_client.delete("/me")

    notifications = manager_client.get("/notifications")
    assert len(notifications.json["items"]) == 1
    assert "Luis" not in notifications.text


def test_delete_account_of_only_member_deletes_team(manager_client):
    assert manager_client.delete("/me").status_code == 204
    assert (count_records(Team), count_records(User)) == (0, 0)


def test_deleting_team_retains_only_rows_that_belong_to_no_team(app):
    app.extensions["gateways"] = create_fake_gateways()
    seed_demo_team()
    client = create_client(list_records(Member, role=Role.MANAGER)[0])

    client.delete("/me?deleteTeam=true")

    assert set(list_non_empty_table_names()) <= {"default_line_opt_outs", "users"}
