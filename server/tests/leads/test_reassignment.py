import pytest

from sunporch.leads.reassignment import reassign_member_records
from sunporch.notifications.models import Notification
from sunporch.sync.models import Tombstone
from tests.client import create_client
from tests.factories.appointments import create_appointment
from tests.factories.leads import create_lead
from tests.factories.tasks import create_task
from tests.factories.teams import create_member, create_team
from tests.helpers import count_queries, count_records, list_records


@pytest.fixture
def new_owner(team):
    return create_member(team, display_name="Keisha Monroe")


@pytest.fixture(params=["one lead", "all leads"])
def reassignment_path(request, rep):
    lead = create_lead_with_records(rep)
    is_single = request.param == "one lead"
    return f"/leads/{lead.id}/reassign" if is_single else f"/members/{rep.id}/reassign"


def create_lead_with_records(owner):
    lead = create_lead(owner)
    create_appointment(lead)
    create_task(owner, lead_id=lead.id)
    return lead


def reassign_all_leads(client, from_member, to_member):
    return client.post(f"/members/{from_member.id}/reassign", json={"toMemberId": to_member.id})


def test_previous_owner_pulls_tombstones(reassignment_path, new_owner, rep_client, manager_client):
    cursor = rep_client.get("/sync").json["cursor"]

    manager_client.post(reassignment_path, json={"toMemberId": new_owner.id})

    tombstones = rep_client.get(f"/sync?cursor={cursor}").json["tombstones"]
    assert {tombstone["type"] for tombstone in tombstones} == {"lead", "appointment", "task"}


def test_new_owner_pulls_lead_with_appointments_and_tasks(
    reassignment_path, new_owner, manager_client
):
    client = create_client(new_owner)
    cursor = client.get("/sync").json["cursor"]

    manager_client.post(reassignment_path, json={"toMemberId": new_owner.id})

    page = client.get(f"/sync?cursor={cursor}").json
    assert [len(page[name]) for name in ("leads", "appointments", "tasks")] == [1, 1, 1]


def test_removed_member_cannot_be_the_new_owner(reassignment_path, team, manager_client):
    body = {"toMemberId": create_member(team, active=False).id}

    assert manager_client.post(reassignment_path, json=body).status_code == 422


def test_member_of_another_team_cannot_be_the_new_owner(reassignment_path, manager_client):
    body = {"toMemberId": create_member(create_team()).id}

    assert manager_client.post(reassignment_path, json=body).status_code == 404


def test_reassigning_one_lead_leaves_the_others(rep, new_owner, manager_client):
    lead, other_lead = create_lead(rep), create_lead(rep)

    response = manager_client.post(f"/leads/{lead.id}/reassign", json={"toMemberId": new_owner.id})

    assert (response.json["ownerId"], other_lead.owner_id) == (str(new_owner.id), rep.id)


def test_reassigning_one_lead_alerts_new_owner_and_manager(rep, new_owner, manager, manager_client):
    lead = create_lead(rep)

    manager_client.post(f"/leads/{lead.id}/reassign", json={"toMemberId": new_owner.id})

    notifications = list_records(Notification, lead_id=lead.id)
    assert {record.recipient_id for record in notifications} == {new_owner.id, manager.id}


def test_bulk_reassignment_returns_the_lead_count(rep, new_owner, manager_client):
    for _ in range(3):
        create_lead(rep)

    assert reassign_all_leads(manager_client, rep, new_owner).json == {"leadCount": 3}


def test_bulk_reassignment_sends_one_alert_per_recipient(rep, new_owner, manager, manager_client):
    for _ in range(3):
        create_lead(rep)

    reassign_all_leads(manager_client, rep, new_owner)

    alerts = [(record.recipient_id, record.title) for record in list_records(Notification)]
    assert sorted(alerts) == sorted(
        (member.id, "3 leads reassigned") for member in (new_owner, manager)
    )


def test_reassigning_no_leads_sends_no_alert(rep, new_owner, manager_client):
    response = reassign_all_leads(manager_client, rep, new_owner)

    assert (response.json, count_records(Notification)) == ({"leadCount": 0}, 0)


def test_reassigning_to_the_same_member_returns_422(rep, manager_client):
    assert reassign_all_leads(manager_client, rep, rep).status_code == 422


def test_departure_also_transfers_open_tasks_without_a_lead(rep, new_owner, manager):
    open_task = create_task(rep)
    completed_task = create_task(rep, completed_at=rep.created_at)

    reassign_member_records(manager, rep, new_owner)

    assert (open_task.assignee_id, completed_task.assignee_id) == (new_owner.id, rep.id)


def test_departure_gives_the_new_owner_no_tombstone(rep, new_owner, manager):
    create_lead_with_records(rep)

    reassign_member_records(manager, rep, new_owner)

    assert count_records(Tombstone, member_id=new_owner.id) == 0


def test_update_with_owner_id_reassigns_the_lead(rep, new_owner, manager_client):
    response = manager_client.patch(f"/leads/{create_lead(rep).id}", json={"ownerId": new_owner.id})

    assert response.json["ownerId"] == str(new_owner.id)


def test_update_with_owner_id_returns_403_for_rep(rep, new_owner, rep_client):
    response = rep_client.patch(f"/leads/{create_lead(rep).id}", json={"ownerId": new_owner.id})

    assert response.status_code == 403


def test_query_count_does_not_grow_with_lead_count(rep, new_owner, manager_client):
    def count_reassignment_queries(lead_count):
        for _ in range(lead_count):
            create_lead_with_records(rep)
        return count_queries(lambda: reassign_all_leads(manager_client, rep, new_owner))

    assert count_reassignment_queries(5) == count_reassignment_queries(1)
