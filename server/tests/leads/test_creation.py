import pytest

from sunporch.leads.models import Lead
from sunporch.notifications.models import Notification
from tests.factories.leads import build_lead_body, create_lead, list_timeline_payloads
from tests.helpers import count_records, list_records


def test_create_lead_stores_the_given_fields(rep, rep_client):
    fields = {
        "name": "Elena Brooks",
        "stage": "proposal_sent",
        "systemKw": 8.4,
        "dealValue": 30000.5,
        "lastContactAt": "2026-12-28T17:00:00Z",
    }

    response = rep_client.post("/leads", json=build_lead_body(**fields))

    expected = fields | {"ownerId": str(rep.id), "source": "manual", "smsConsent": True}
    assert response.json["lead"].items() >= expected.items()


def test_create_lead_with_phone_records_consent(rep_client):
    fields = {"phone": "+14805550142", "smsConsent": True}

    rep_client.post("/leads", json=build_lead_body(**fields))

    assert list_timeline_payloads(list_records(Lead)[0], "consent") == [fields]


def test_create_lost_lead_returns_422_without_reason(rep_client):
    response = rep_client.post("/leads", json=build_lead_body(stage="lost"))

    assert (response.status_code, list(response.json["fields"])) == (422, ["lostReason"])


def test_repeated_id_returns_the_existing_lead_unchanged(rep, rep_client):
    lead = create_lead(rep, name="Elena Brooks")

    response = rep_client.post("/leads", json=build_lead_body(id=lead.id, name="Tom"))

    assert (response.json["lead"]["name"], response.json["merged"]) == ("Elena Brooks", False)


def test_id_of_teammate_lead_does_not_reveal_it(manager, rep_client):
    response = rep_client.post("/leads", json=build_lead_body(id=create_lead(manager).id))

    assert response.json["lead"] is None


def test_manager_creates_lead_for_rep(rep, manager_client):
    response = manager_client.post("/leads", json=build_lead_body(ownerId=rep.id))

    assert response.json["lead"]["ownerId"] == str(rep.id)


def test_lead_created_for_rep_notifies_them(rep, manager_client):
    manager_client.post("/leads", json=build_lead_body(ownerId=rep.id))

    assert count_records(Notification, recipient_id=rep.id, kind="new_lead") == 1


def test_rep_cannot_create_lead_for_another_member(manager, rep_client):
    assert rep_client.post("/leads", json=build_lead_body(ownerId=manager.id)).status_code == 403


def test_opt_outs_sent_with_a_new_lead_are_stored(rep_client):
    opt_outs = {"optedOutSms": True, "optedOutEmail": True}
    body = build_lead_body(phone="+14805550142", email="elena@example.com", **opt_outs)

    assert rep_client.post("/leads", json=body).json["lead"].items() >= opt_outs.items()


@pytest.mark.parametrize("source", ["manual", "knock"])
def test_create_lead_adds_created_entry_for_any_source(rep_client, source):
    lead = rep_client.post("/leads", json=build_lead_body(source=source)).json["lead"]

    entries = rep_client.get(f"/leads/{lead['id']}/timeline").json["items"]

    assert [entry["type"] for entry in entries] == ["created"]
