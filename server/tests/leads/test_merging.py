from datetime import timedelta
from uuid import uuid4

import pytest

from sunporch.clock import get_current_time
from sunporch.leads.drafts import LeadDraft
from sunporch.leads.intake import create_or_merge_leads
from sunporch.leads.models import Lead, LeadSource, Stage
from tests.factories.leads import (
    build_knock_body,
    build_lead_body,
    create_lead,
    generate_address,
    list_timeline_payloads,
)
from tests.factories.teams import create_manager, create_team
from tests.helpers import count_queries, count_records

PHONE = "+14805550142"


@pytest.mark.parametrize(
    ("fields", "expected_merged"),
    [
        ({"address": "12 oak street #4"}, True),
        ({"address": "99 Elm St", "phone": PHONE}, True),
        ({"address": "12 Oak St Apt 5, Mesa"}, False),
        ({"address": "12 Oak St Apt 4, Gilbert"}, False),
    ],
)
def test_new_lead_merges_by_address_or_phone(rep, rep_client, fields, expected_merged):
    create_lead(rep, address="12 Oak St Apt 4, Mesa", phone=PHONE)

    response = rep_client.post("/leads", json=build_lead_body(**fields))

    assert response.json["merged"] is expected_merged
    assert count_records(Lead) == (1 if expected_merged else 2)


def test_lead_of_another_team_is_not_a_duplicate(rep_client):
    lead = create_lead(create_manager(create_team()), phone=PHONE)

    response = rep_client.post("/leads", json=build_lead_body(address=lead.address, phone=PHONE))

    assert response.json["merged"] is False


def test_address_match_wins_and_phone_of_other_lead_is_not_copied(rep, rep_client):
    create_lead(rep, phone=PHONE)
    lead = create_lead(rep)

    response = rep_client.post("/knocks", json=build_knock_body(address=lead.address, phone=PHONE))

    assert (response.json["lead"]["id"], lead.phone) == (str(lead.id), None)


def test_phone_breaks_tie_between_two_address_matches(rep, rep_client, clock):
    create_lead(rep, address="12 Oak St, Mesa")
    clock.shift(60)
    lead = create_lead(rep, address="12 Oak St, Gilbert", phone=PHONE)

    response = rep_client.post("/knocks", json=build_knock_body(address="12 Oak St", phone=PHONE))

    assert response.json["lead"]["id"] == str(lead.id)


def test_merge_fills_only_empty_fields(rep, rep_client):
    lead = create_lead(rep, name="Elena Brooks", deal_value=0)
    body = build_lead_body(address=lead.address, name="Tom", email="tom@example.com", dealValue=9)

    rep_client.post("/leads", json=body)

    assert (lead.name, lead.email, lead.deal_value) == ("Elena Brooks", "tom@example.com", 0)


@pytest.mark.parametrize(("existing_phone", "expected_consent"), [(None, True), (PHONE, False)])
def test_consent_is_copied_only_with_the_phone(rep, rep_client, existing_phone, expected_consent):
    lead = create_lead(rep, phone=existing_phone, sms_consent=False)

    rep_client.post("/knocks", json=build_knock_body(address=lead.address, phone=PHONE))

    assert lead.sms_consent is expected_consent


def test_merge_keeps_stage_and_owner(rep, manager_client):
    lead = create_lead(rep, stage=Stage.PROPOSAL_SENT)

    manager_client.post("/knocks", json=build_knock_body(address=lead.address))

    assert (lead.stage, lead.owner_id) == (Stage.PROPOSAL_SENT, rep.id)


def test_merge_entry_keeps_typed_details_and_names_those_that_differ(rep, rep_client):
    lead = create_lead(rep, address="12 Oak St")
    details = {"address": "12 Oak Street", "name": "Tom", "phone": PHONE, "smsConsent": True}

    rep_client.post("/knocks", json=build_knock_body(**details))

    assert list_timeline_payloads(lead, "merge") == [
        {"source": "knock", "matchedOn": "address", "details": details, "differingFields": ["name"]}
    ]


def test_merge_entry_keeps_the_typed_stage(rep, rep_client):
    lead = create_lead(rep)
    details = {"address": lead.address, "stage": "lost", "lostReason": "Renting"}

    rep_client.post("/leads", json=build_lead_body(**details))

    assert [payload["details"] for payload in list_timeline_payloads(lead, "merge")] == [details]


def test_return_visit_by_lead_id_adds_no_merge_entry(rep, rep_client):
    lead = create_lead(rep, address="The blue house")

    rep_client.post("/knocks", json=build_knock_body(address=lead.address, leadId=lead.id))

    assert (count_records(Lead), list_timeline_payloads(lead, "merge")) == (1, [])


@pytest.mark.parametrize(
    ("interest", "expected"),
    [
        ("interested", (Stage.KNOCKED, None)),
        ("maybe", (Stage.KNOCKED, None)),
        ("not_interested", (Stage.LOST, "Renting")),
        ("not_home", (Stage.LOST, "Renting")),
    ],
)
def test_only_maybe_or_interested_reopens_lost_lead(rep, rep_client, interest, expected):
    lead = create_lead(rep, stage=Stage.LOST, lost_reason="Renting")

    rep_client.post("/knocks", json=build_knock_body(address=lead.address, interest=interest))

    assert (lead.stage, lead.lost_reason) == expected


def test_stale_knock_does_not_undo_newer_edits(rep, rep_client):
    lead = create_lead(rep, phone=PHONE)
    knocked_at = get_current_time() - timedelta(hours=1)
    rep_client.patch(f"/leads/{lead.id}", json={"phone": None})
    rep_client.patch(f"/leads/{lead.id}/stage", json={"stage": "lost", "lostReason": "Renting"})
    body = build_knock_body(address=lead.address, phone=PHONE, createdAt=knocked_at.isoformat())

    rep_client.post("/knocks", json=body)

    assert (lead.stage, lead.phone) == (Stage.LOST, None)


def test_write_to_merged_id_applies_to_surviving_lead(rep, rep_client):
    lead = create_lead(rep)
    alias_id = uuid4()
    rep_client.post("/knocks", json=build_knock_body(address=lead.address, leadId=alias_id))

    rep_client.patch(f"/leads/{alias_id}/stage", json={"stage": "interested"})

    assert lead.stage == Stage.INTERESTED


def build_draft(owner, **fields):
    return LeadDraft(owner_id=owner.id, source=LeadSource.MANUAL, **fields)


def test_drafts_of_one_batch_merge_with_each_other(rep):
    drafts = [
        build_draft(rep, address="12 Oak St"),
        build_draft(rep, address="12 Oak Street", phone=PHONE),
        build_draft(rep, phone=PHONE),
    ]

    results = create_or_merge_leads(rep.team_id, drafts, actor_id=rep.id)

    assert [result.merged for result in results] == [False, True, True]


def test_batch_query_count_does_not_grow_with_draft_count(rep):
    def count_batch_queries(draft_count):
        addresses = [create_lead(rep, name="").address for _ in range(draft_count)]
        addresses += [generate_address() for _ in range(draft_count)]
        drafts = [build_draft(rep, address=address, name="Tom") for address in addresses]
        return count_queries(lambda: create_or_merge_leads(rep.team_id, drafts, actor_id=rep.id))

    assert count_batch_queries(10) == count_batch_queries(2)
