from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from sunporch.clock import get_current_time
from sunporch.knocks.models import Interest, Knock
from sunporch.leads.models import Lead
from tests.client import create_client
from tests.factories.leads import (
    build_knock_body,
    create_knock,
    create_lead,
    list_timeline_payloads,
)
from tests.factories.teams import create_manager, create_team
from tests.helpers import count_records, list_records, run_concurrently


@pytest.mark.parametrize("interest", ["not_interested", "maybe", "interested"])
def test_answered_knock_creates_lead_in_knocked_with_client_id(rep, rep_client, interest):
    lead_id = str(uuid4())
    body = build_knock_body(interest=interest, leadId=lead_id, name="Elena Brooks")

    response = rep_client.post("/knocks", json=body)

    expected = {"id": lead_id, "ownerId": str(rep.id), "stage": "knocked", "source": "knock"}
    assert response.json["lead"].items() >= expected.items()
    assert response.json["knock"]["leadId"] == lead_id


def test_not_home_knock_creates_no_lead(rep_client):
    body = build_knock_body(interest="not_home", leadId=uuid4())

    response = rep_client.post("/knocks", json=body)

    assert response.json["lead"] is None
    assert (count_records(Knock), count_records(Lead)) == (1, 0)


@pytest.mark.parametrize(
    ("interest", "expected_delay"), [("not_home", timedelta(0)), ("maybe", timedelta(days=1))]
)
def test_only_answered_knock_updates_last_contact(rep, rep_client, clock, interest, expected_delay):
    lead = create_lead(rep)
    clock.shift(timedelta(days=1))

    rep_client.post("/knocks", json=build_knock_body(address=lead.address, interest=interest))

    assert lead.last_contact_at == lead.created_at + expected_delay


@pytest.mark.parametrize("interest", ["not_home", "maybe"])
def test_knock_at_lead_address_appears_on_its_timeline(rep, rep_client, interest):
    lead = create_lead(rep)
    fields = {"address": lead.address, "interest": interest, "note": "Dog in the yard"}

    rep_client.post("/knocks", json=build_knock_body(**fields))

    assert list_timeline_payloads(lead, "knock") == [fields]


@pytest.mark.parametrize(
    ("fields", "expected_consent"),
    [
        ({"interest": "maybe"}, True),
        ({"interest": "not_interested"}, False),
        ({"interest": "interested", "smsConsent": False}, False),
        ({"interest": "not_interested", "smsConsent": True}, True),
    ],
)
def test_sms_consent_defaults_by_interest(rep_client, fields, expected_consent):
    response = rep_client.post("/knocks", json=build_knock_body(phone="+14805550142", **fields))

    assert response.json["lead"]["smsConsent"] is expected_consent


def test_knock_and_lead_keep_the_time_of_capture(rep_client):
    knocked_at = get_current_time() - timedelta(days=2)

    rep_client.post("/knocks", json=build_knock_body(createdAt=knocked_at.isoformat()))

    assert list_records(Knock)[0].created_at == list_records(Lead)[0].created_at == knocked_at


def test_repeated_knock_id_returns_the_existing_knock(rep_client):
    body = build_knock_body()
    first_response = rep_client.post("/knocks", json=body)

    second_response = rep_client.post("/knocks", json=body)

    assert second_response.json == first_response.json
    assert count_records(Knock) == 1


def test_knock_id_of_teammate_returns_403(manager, rep_client):
    body = build_knock_body(id=create_knock(manager).id)

    assert rep_client.post("/knocks", json=body).status_code == 403


def test_lead_id_of_another_team_returns_422(rep_client):
    body = build_knock_body(leadId=create_lead(create_manager(create_team())).id)

    assert rep_client.post("/knocks", json=body).status_code == 422


def test_concurrent_knocks_at_one_door_create_one_lead(rep):
    requests = [
        partial(create_client(rep).post, "/knocks", json=build_knock_body(address="12 Oak St"))
        for _ in range(4)
    ]

    run_concurrently(*requests)

    assert (count_records(Knock), count_records(Lead)) == (4, 1)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("address", "  "),
        ("address", "x" * 301),
        ("interest", None),
        ("phone", "555-0142"),
        ("email", "elena@"),
        ("lat", 91),
    ],
)
def test_invalid_knock_returns_422_naming_the_field(rep_client, field_name, value):
    response = rep_client.post("/knocks", json=build_knock_body(**{field_name: value}))

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])


def test_delete_knock_removes_it_and_its_timeline_entry(rep, rep_client):
    lead = create_lead(rep)
    body = build_knock_body(address=lead.address, interest="not_home")
    rep_client.post("/knocks", json=body)

    rep_client.delete(f"/knocks/{body['id']}")

    assert (count_records(Knock), list_timeline_payloads(lead, "knock")) == (0, [])


def test_delete_knock_returns_422_for_answered_knock(rep, rep_client):
    knock = create_knock(rep, interest=Interest.MAYBE)

    assert rep_client.delete(f"/knocks/{knock.id}").status_code == 422


def test_list_knocks_returns_own_knocks_newest_first(rep, manager, rep_client, clock):
    older_knock = create_knock(rep)
    clock.shift(60)
    newer_knock = create_knock(rep)
    create_knock(manager)

    items = rep_client.get("/knocks").json["items"]

    assert [item["id"] for item in items] == [str(newer_knock.id), str(older_knock.id)]
