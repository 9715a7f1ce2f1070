from datetime import timedelta

import pytest

from sunporch.clock import get_current_time
from sunporch.messages.channels import Channel
from sunporch.messages.opt_outs import store_opt_outs
from sunporch.timeline.models import TimelineEntry
from tests.factories.leads import create_lead, list_timeline_payloads
from tests.helpers import list_records

PHONE = "+14805550142"


@pytest.fixture
def lead(rep):
    return create_lead(rep, email="elena@example.com")


@pytest.fixture
def stale_time(clock):
    return (get_current_time() - timedelta(minutes=5)).isoformat()


def test_update_changes_only_the_fields_sent(lead, rep_client):
    original = rep_client.get(f"/leads/{lead.id}").json
    changes = {"dealValue": 30000.5, "systemKw": 8.4, "email": None}

    response = rep_client.patch(f"/leads/{lead.id}", json=changes)

    assert response.json == original | changes


def test_update_with_stage_records_a_stage_change(lead, rep_client):
    rep_client.patch(f"/leads/{lead.id}", json={"stage": "signed"})

    assert [payload["to"] for payload in list_timeline_payloads(lead, "stage_change")] == ["signed"]


def test_update_with_the_unchanged_lead_adds_no_timeline_entry(lead, rep_client):
    path = f"/leads/{lead.id}"

    response = rep_client.patch(path, json=rep_client.get(path).json)

    assert (response.status_code, list_records(TimelineEntry)) == (200, [])


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("address", None),
        ("address", ""),
        ("smsConsent", None),
        ("dealValue", -1),
        ("systemKw", 1e9),
    ],
)
def test_invalid_update_returns_422_naming_the_field(lead, rep_client, field_name, value):
    response = rep_client.patch(f"/leads/{lead.id}", json={field_name: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])


def test_stale_edit_loses_only_the_conflicting_field(lead, rep_client, manager_client, stale_time):
    manager_client.patch(f"/leads/{lead.id}", json={"dealValue": 30000})
    manager_client.patch(f"/leads/{lead.id}/stage", json={"stage": "signed"})
    body = {"dealValue": 25000, "phone": PHONE, "updatedAt": stale_time}

    rep_client.patch(f"/leads/{lead.id}", json=body)

    assert (lead.deal_value, lead.phone, lead.stage) == (30000, PHONE, "signed")


def test_timeline_keeps_both_conflicting_edits(lead, rep_client, manager_client, stale_time):
    manager_client.patch(f"/leads/{lead.id}", json={"dealValue": 30000})

    rep_client.patch(f"/leads/{lead.id}", json={"dealValue": 25000, "updatedAt": stale_time})

    assert list_timeline_payloads(lead, "edit") == [
        {"changes": {"dealValue": 25000}, "superseded": True},
        {"changes": {"dealValue": 30000}, "superseded": False},
    ]


def test_later_request_wins_when_timestamps_are_equal(lead, rep_client, stale_time):
    rep_client.patch(f"/leads/{lead.id}", json={"name": "First", "updatedAt": stale_time})

    rep_client.patch(f"/leads/{lead.id}", json={"name": "Second", "updatedAt": stale_time})

    assert lead.name == "Second"


def test_consent_change_records_who_set_it_and_when(lead, manager, manager_client):
    manager_client.patch(f"/leads/{lead.id}", json={"phone": PHONE, "smsConsent": False})

    [entry] = list_records(TimelineEntry, type="consent")
    assert (entry.actor_id, entry.at) == (manager.id, get_current_time())
    assert entry.payload == {"smsConsent": False, "phone": PHONE}


def test_added_phone_records_its_consent(lead, rep_client):
    rep_client.patch(f"/leads/{lead.id}", json={"phone": PHONE})

    assert list_timeline_payloads(lead, "consent") == [{"smsConsent": True, "phone": PHONE}]


def test_edited_address_is_used_for_duplicate_detection(lead, rep_client):
    rep_client.patch(f"/leads/{lead.id}", json={"address": "12 Oak St"})

    history = rep_client.get("/door-history?address=12 Oak Street").json

    assert history["lead"]["id"] == str(lead.id)


def test_edit_to_an_opted_out_phone_sets_the_flag(lead, rep_client):
    store_opt_outs(lead.team_id, Channel.SMS, [PHONE])

    assert rep_client.patch(f"/leads/{lead.id}", json={"phone": PHONE}).json["optedOutSms"] is True


def test_edit_cannot_clear_an_opt_out(rep, rep_client):
    lead = create_lead(rep, phone=PHONE)
    store_opt_outs(lead.team_id, Channel.SMS, [PHONE])

    response = rep_client.patch(f"/leads/{lead.id}", json={"optedOutSms": False})

    assert response.json["optedOutSms"] is True
