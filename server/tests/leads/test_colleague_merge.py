from uuid import uuid4

import pytest

from sunporch.knocks.models import Knock
from sunporch.notifications.models import Notification
from tests.client import create_client
from tests.factories.leads import build_knock_body, create_lead, list_timeline_payloads
from tests.factories.teams import create_member
from tests.helpers import count_records, list_records


@pytest.fixture
def colleague(team):
    return create_member(team, display_name="Keisha Monroe")


@pytest.fixture
def lead(colleague):
    return create_lead(colleague, name="Elena Brooks")


@pytest.fixture
def alias_id(lead, rep_client):
    """The id that the rep's device generated for a lead that merged into the colleague's."""
    body = build_knock_body(address=lead.address, leadId=uuid4())
    rep_client.post("/knocks", json=body)
    return body["leadId"]


@pytest.mark.parametrize("path", ["/knocks", "/leads"])
def test_response_reveals_only_the_owner_name(lead, rep_client, path):
    response = rep_client.post(path, json=build_knock_body(address=lead.address))

    assert (response.json["lead"], response.json["ownerName"]) == (None, "Keisha Monroe")


@pytest.mark.usefixtures("alias_id")
def test_sync_reveals_nothing_of_the_lead(rep_client):
    assert "Elena" not in rep_client.get("/sync").text


@pytest.mark.usefixtures("alias_id")
def test_rep_keeps_the_knock(rep):
    assert count_records(Knock, rep_id=rep.id) == 1


@pytest.mark.parametrize("path", ["/knocks", "/leads"])
def test_both_members_are_notified_and_only_the_owner_gets_a_link(lead, rep, rep_client, path):
    rep_client.post(path, json=build_knock_body(address=lead.address))

    links = {record.recipient_id: record.lead_id for record in list_records(Notification)}
    assert links == {lead.owner_id: lead.id, rep.id: None}


def test_queued_note_is_added_to_the_colleague_lead(lead, alias_id, rep_client):
    rep_client.post(f"/leads/{alias_id}/notes", json={"id": uuid4(), "body": "Call after 5"})

    assert list_timeline_payloads(lead, "note") == [{"body": "Call after 5"}]


def test_queued_note_notifies_both_members(alias_id, rep_client):
    rep_client.post(f"/leads/{alias_id}/notes", json={"id": uuid4(), "body": "Call after 5"})

    assert {record.title for record in list_records(Notification)} >= {
        "Luis Ortega added a note to your lead",
        "Passed to Keisha Monroe",
    }


@pytest.mark.parametrize(
    ("method", "path_suffix"),
    [("GET", ""), ("GET", "/timeline"), ("PATCH", ""), ("PATCH", "/stage"), ("DELETE", "")],
)
def test_other_requests_for_the_merged_id_return_403(alias_id, rep_client, method, path_suffix):
    path = f"/leads/{alias_id}{path_suffix}"

    assert rep_client.open(path, method=method, json={"stage": "signed"}).status_code == 403


def test_note_by_a_member_who_did_not_generate_the_id_returns_403(team, alias_id):
    client = create_client(create_member(team))

    response = client.post(f"/leads/{alias_id}/notes", json={"id": uuid4(), "body": "Hello"})

    assert response.status_code == 403


@pytest.mark.parametrize("interest", ["not_home", "maybe"])
def test_knock_at_another_address_does_not_attach_to_colleague_lead_id(lead, rep_client, interest):
    rep_client.post("/knocks", json=build_knock_body(leadId=lead.id, interest=interest))

    assert (count_records(Knock), count_records(Knock, lead_id=lead.id)) == (1, 0)


def test_knock_queued_before_a_reassignment_attaches_to_its_lead(lead, rep_client):
    rep_client.post("/knocks", json=build_knock_body(leadId=lead.id, address=lead.address))

    assert count_records(Knock, lead_id=lead.id) == 1
