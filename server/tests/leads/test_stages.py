from datetime import timedelta
from itertools import permutations

import pytest

from sunporch.clock import get_current_time
from sunporch.leads.drafts import LeadDraft
from sunporch.leads.intake import create_or_merge_lead
from sunporch.leads.models import LeadSource, Stage
from sunporch.leads.stages import change_stage
from tests.factories.leads import create_lead, list_timeline_payloads


@pytest.fixture
def lead(rep):
    return create_lead(rep)


def move_lead(client, lead, stage, **fields):
    body = {"stage": stage, "lostReason": "Renting"} | fields
    return client.patch(f"/leads/{lead.id}/stage", json=body)


def get_credit(lead):
    """Return the member and date that the deal counts for, or None if it does not count."""
    is_counted = lead.credited_at and not lead.credit_suspended_at
    return (lead.credited_member_id, lead.credited_at) if is_counted else None


def test_any_stage_moves_to_any_other(lead):
    for from_stage, to_stage in permutations(Stage, 2):
        lead.stage = from_stage

        change_stage(lead, to_stage, actor_id=lead.owner_id)

        assert lead.stage == to_stage


def test_move_resets_stage_changed_at(lead, rep_client, clock):
    clock.shift(timedelta(days=3))

    move_lead(rep_client, lead, "interested")

    assert lead.stage_changed_at == get_current_time()


def test_move_to_the_current_stage_changes_nothing(lead, rep_client, clock):
    clock.shift(60)

    move_lead(rep_client, lead, "knocked")

    assert lead.stage_changed_at == lead.created_at
    assert list_timeline_payloads(lead, "stage_change") == []


@pytest.mark.parametrize("fields", [{}, {"lostReason": None}, {"lostReason": "  "}])
def test_move_to_lost_returns_422_without_reason(lead, rep_client, fields):
    response = rep_client.patch(f"/leads/{lead.id}/stage", json={"stage": "lost"} | fields)

    assert (response.status_code, list(response.json["fields"])) == (422, ["lostReason"])


def test_move_out_of_lost_clears_the_reason(lead, rep_client):
    move_lead(rep_client, lead, "lost")

    assert move_lead(rep_client, lead, "interested").json["lostReason"] is None


def test_stale_move_loses_and_stays_on_the_timeline(lead, rep_client, manager_client):
    stale_time = get_current_time() - timedelta(minutes=5)
    move_lead(manager_client, lead, "proposal_sent")

    response = move_lead(rep_client, lead, "signed", updatedAt=stale_time.isoformat())

    payloads = list_timeline_payloads(lead, "stage_change")
    assert response.json["stage"] == "proposal_sent"
    assert [(payload["to"], payload["superseded"]) for payload in payloads] == [
        ("signed", True),
        ("proposal_sent", False),
    ]


@pytest.mark.parametrize("stage", ["signed", "permitting", "installed"])
def test_entering_a_signed_stage_credits_the_owner(lead, rep, manager_client, stage):
    move_lead(manager_client, lead, stage)

    assert get_credit(lead) == (rep.id, get_current_time())


@pytest.mark.parametrize("stage", ["permitting", "installed", "lost"])
def test_later_stage_keeps_the_original_credit(lead, rep, rep_client, clock, stage):
    move_lead(rep_client, lead, "signed")
    clock.shift(timedelta(days=5))

    move_lead(rep_client, lead, stage)

    assert get_credit(lead) == (rep.id, lead.created_at)


def test_reassignment_does_not_move_the_credit(lead, rep, manager, manager_client):
    move_lead(manager_client, lead, "signed")
    manager_client.post(f"/leads/{lead.id}/reassign", json={"toMemberId": manager.id})

    move_lead(manager_client, lead, "installed")

    assert lead.credited_member_id == rep.id


def test_move_back_before_signed_suspends_the_credit(lead, rep_client):
    move_lead(rep_client, lead, "signed")

    move_lead(rep_client, lead, "proposal_sent")

    assert get_credit(lead) is None


@pytest.mark.parametrize(("delay_hours", "is_restored"), [(24, True), (25, False)])
def test_signing_again_restores_the_credit_only_within_24_hours(
    lead, manager, manager_client, clock, delay_hours, is_restored
):
    move_lead(manager_client, lead, "signed")
    original_credit = get_credit(lead)
    clock.shift(timedelta(days=9))
    move_lead(manager_client, lead, "proposal_sent")
    lead.owner_id = manager.id
    clock.shift(timedelta(hours=delay_hours))

    move_lead(manager_client, lead, "signed")

    new_credit = (manager.id, get_current_time())
    assert get_credit(lead) == (original_credit if is_restored else new_credit)


def test_deal_imported_as_signed_earns_no_credit_when_installed(rep, rep_client):
    draft = LeadDraft(
        owner_id=rep.id, source=LeadSource.MANUAL, stage=Stage.SIGNED, is_imported=True
    )
    lead = create_or_merge_lead(rep.team_id, draft, actor_id=rep.id).lead

    move_lead(rep_client, lead, "installed")

    assert get_credit(lead) is None
