from decimal import Decimal

import pytest

from sunporch.leads.models import Lead
from sunporch.teams.models import Role, Team
from tests.factories.appointments import create_appointment
from tests.factories.leads import create_knock, create_lead
from tests.factories.tasks import create_task
from tests.factories.teams import create_manager, create_member, create_team
from tests.helpers import count_records


@pytest.fixture
def remove_rep(manager, manager_client, rep):
    return lambda: manager_client.delete(f"/members/{rep.id}?toMemberId={manager.id}")


@pytest.fixture(params=["removal", "/me/membership", "/me"])
def end_membership(request, remove_rep, rep_client):
    """Each way in which the membership of `rep` ends."""
    return remove_rep if request.param == "removal" else lambda: rep_client.delete(request.param)


def test_ending_membership_transfers_records(manager, rep, end_membership):
    lead = create_lead(rep)
    appointment = create_appointment(lead)
    task = create_task(rep)

    end_membership()

    assert {lead.owner_id, appointment.rep_id, task.assignee_id} == {manager.id}


def test_ending_membership_revokes_session(rep_client, end_membership):
    end_membership()

    assert rep_client.get("/me").status_code == 401


def test_ending_membership_clears_push_token(rep, end_membership):
    rep.push_token = "device-token"

    end_membership()

    assert rep.push_token is None


def test_ending_membership_retains_team_figures(manager_client, rep, rep_client, end_membership):
    rep.commission_rate = Decimal("0.1")
    create_knock(rep)
    lead = create_lead(rep, deal_value=30000)
    rep_client.patch(f"/leads/{lead.id}/stage", json={"stage": "signed"})

    end_membership()

    dashboard = manager_client.get("/dashboard?period=today&scope=team").json
    assert (dashboard["knockCount"], dashboard["commission"]) == (1, 3000)


@pytest.mark.parametrize(
    ("get_new_owner_id", "status"),
    [
        pytest.param(lambda rep: "", 422, id="missing"),
        pytest.param(lambda rep: rep.id, 422, id="same_member"),
        pytest.param(lambda rep: create_member(rep.team, active=False).id, 422, id="inactive"),
        pytest.param(lambda rep: create_member(create_team()).id, 404, id="other_team"),
    ],
)
def test_remove_member_rejects_invalid_new_owner(manager_client, rep, get_new_owner_id, status):
    response = manager_client.delete(f"/members/{rep.id}?toMemberId={get_new_owner_id(rep)}")

    assert (response.status_code, rep.active) == (status, True)


@pytest.mark.parametrize(
    "url_template", ["/me", "/me/membership", "/members/{manager.id}?toMemberId={rep.id}"]
)
def test_last_manager_needs_successor_or_confirmation(manager, manager_client, rep, url_template):
    response = manager_client.delete(url_template.format(manager=manager, rep=rep))

    assert (response.status_code, response.json["code"]) == (422, "last_manager")


def test_successor_becomes_manager_and_receives_leads(manager, manager_client, rep):
    lead = create_lead(manager)

    manager_client.delete(f"/me/membership?successorId={rep.id}")

    assert (rep.role, lead.owner_id, manager.active) == (Role.MANAGER, rep.id, False)


def test_rep_cannot_name_successor(team, manager, rep_client):
    response = rep_client.delete(f"/me/membership?successorId={create_member(team).id}")

    assert response.status_code == 403


def test_last_manager_deletes_team_with_confirmation(manager_client, rep):
    create_lead(rep)

    manager_client.delete("/me/membership?deleteTeam=true")

    assert (count_records(Team), count_records(Lead)) == (0, 0)


def test_deleting_team_revokes_sessions_of_teammates(manager_client, rep_client):
    manager_client.delete("/me/membership?deleteTeam=true")

    assert rep_client.get("/me").status_code == 401


def test_team_is_not_deleted_while_another_manager_remains(team, manager_client):
    create_manager(team)

    manager_client.delete("/me/membership?deleteTeam=true")

    assert count_records(Team) == 1
