from datetime import timedelta
from itertools import permutations

import pytest

from sunporch.clock import get_current_time
from sunporch.leads.models import Stage
from sunporch.leads.stages import change_stage
from tests.factories.leads import create_lead, list_timeline_payloads


@pytest.fixture
def lead(rep):
    return create_lead(rep)


def move_lead(client, lead, stage, **fields):
    body = {"stage": stage, "lostReason": "Renting"} | fields
    return client.patch(f"/leads/{lead.id}/stage", json=body)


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


@pytest.fixture
def stale_move_response(lead, rep_client, manager_client):
    stale_time = get_current_time() - timedelta(minutes=5)
    move_lead(manager_client, lead, "proposal_sent")
    return move_lead(rep_client, lead, "signed", updatedAt=stale_time.isoformat())


def test_stale_move_is_not_applied(stale_move_response):
    assert stale_move_response.json["stage"] == "proposal_sent"


@pytest.mark.usefixtures("stale_move_response")
def test_stale_move_stays_on_the_timeline(lead):
    payloads = list_timeline_payloads(lead, "stage_change")

    assert [(payload["to"], payload["superseded"]) for payload in payloads] == [
        ("signed", True),
        ("proposal_sent", False),
    ]
