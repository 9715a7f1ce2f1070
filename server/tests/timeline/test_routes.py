from unittest.mock import ANY
from uuid import uuid4

import pytest

from sunporch.leads.models import Stage
from sunporch.leads.stages import change_stage
from sunporch.timeline.models import TimelineEntryType
from sunporch.timeline.service import add_timeline_entry, update_timeline_payload
from tests.factories.leads import build_knock_body, create_lead, list_timeline_payloads
from tests.factories.teams import create_member
from tests.helpers import count_queries


@pytest.fixture
def lead(rep):
    return create_lead(rep)


def get_timeline(client, lead, **query):
    return client.get(f"/leads/{lead.id}/timeline", query_string=query).json


def post_note(client, lead, **fields):
    return client.post(f"/leads/{lead.id}/notes", json={"id": uuid4(), "body": "Note"} | fields)


def test_stage_change_entry_has_the_stage_change_fields(lead, manager, manager_client):
    manager_client.patch(f"/leads/{lead.id}/stage", json={"stage": "lost", "lostReason": "Renting"})

    assert get_timeline(manager_client, lead)["items"] == [
        {
            "id": ANY,
            "leadId": str(lead.id),
            "type": "stage_change",
            "at": "2027-01-12T17:00:00Z",
            "byId": str(manager.id),
            "byName": manager.display_name,
            "from": "knocked",
            "to": "lost",
            "lostReason": "Renting",
            "superseded": False,
        }
    ]


def test_stage_change_without_actor_is_by_the_agent(lead, rep_client):
    change_stage(lead, Stage.APPOINTMENT_SET, actor_id=None)

    [entry] = get_timeline(rep_client, lead)["items"]

    assert (entry["byId"], entry["byName"]) == ("agent", None)


def test_reassignment_entry_shows_current_member_names(lead, rep, manager, manager_client):
    manager_client.post(f"/leads/{lead.id}/reassign", json={"toMemberId": manager.id})
    rep.display_name = "Former teammate"

    [entry] = get_timeline(manager_client, lead)["items"]

    assert (entry["fromName"], entry["toName"]) == ("Former teammate", manager.display_name)


@pytest.mark.parametrize("interval_seconds", [0, 1])
def test_timeline_is_paged_newest_first(lead, rep_client, clock, interval_seconds):
    for body in ("First", "Second", "Third"):
        post_note(rep_client, lead, body=body)
        clock.shift(interval_seconds)

    first_page = get_timeline(rep_client, lead, limit=2)
    second_page = get_timeline(rep_client, lead, cursor=first_page["nextCursor"])

    bodies = [entry["body"] for entry in first_page["items"] + second_page["items"]]
    assert bodies == ["Third", "Second", "First"]


def test_entries_of_one_write_have_a_fixed_order(rep, rep_client):
    lead = create_lead(rep, stage=Stage.LOST)
    rep_client.post("/knocks", json=build_knock_body(address=lead.address, phone="+14805550142"))

    entries = get_timeline(rep_client, lead)["items"]

    assert [entry["type"] for entry in entries] == ["stage_change", "knock", "merge", "consent"]


def test_query_count_does_not_grow_with_actor_count(lead, team, rep_client):
    initial_count = count_queries(lambda: get_timeline(rep_client, lead))
    for _ in range(3):
        add_timeline_entry(lead, TimelineEntryType.NOTE, {}, actor_id=create_member(team).id)

    assert count_queries(lambda: get_timeline(rep_client, lead)) == initial_count


def test_repeated_note_id_adds_one_note(lead, rep_client):
    note = post_note(rep_client, lead).json

    assert post_note(rep_client, lead, id=note["id"]).json == note


def test_note_id_of_teammate_returns_403(lead, manager, rep_client, manager_client):
    note = post_note(manager_client, create_lead(manager)).json

    assert post_note(rep_client, lead, id=note["id"]).status_code == 403


def test_blank_note_returns_422(lead, rep_client):
    assert post_note(rep_client, lead, body=" ").status_code == 422


def test_update_timeline_payload_keeps_the_other_keys(lead):
    payload = {"body": "Hi", "status": "queued"}
    entry = add_timeline_entry(lead, TimelineEntryType.MESSAGE, payload, entry_id=uuid4())

    update_timeline_payload(entry.id, {"status": "sent"})

    assert list_timeline_payloads(lead, "message") == [{"body": "Hi", "status": "sent"}]
