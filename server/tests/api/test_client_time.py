from datetime import datetime, timedelta

import pytest

from sunporch.clock import get_current_time
from sunporch.leads.models import Stage
from tests.factories.leads import build_knock_body, create_lead


def build_clock_header(device_time):
    return {"X-Client-Time": device_time.isoformat()}


def post_knock(client, created_at, headers=None):
    body = build_knock_body(createdAt=created_at.isoformat())
    knock = client.post("/knocks", json=body, headers=headers).json["knock"]
    return datetime.fromisoformat(knock["createdAt"])


@pytest.mark.parametrize("clock_skew", [timedelta(hours=3), timedelta(days=-400)])
def test_timestamp_is_corrected_for_clock_skew(rep_client, clock_skew):
    device_time = get_current_time() + clock_skew

    created_at = post_knock(
        rep_client, device_time - timedelta(hours=1), build_clock_header(device_time)
    )

    assert created_at == get_current_time() - timedelta(hours=1)


def test_future_timestamp_is_clamped(rep_client):
    assert post_knock(rep_client, get_current_time() + timedelta(days=1)) == get_current_time()


def test_varying_latency_does_not_reorder_writes(rep, rep_client, clock):
    lead = create_lead(rep)
    clock.shift(timedelta(hours=1))
    device_time = get_current_time() + timedelta(hours=3)

    for stage, age_seconds, latency_seconds in [("signed", 62, 14), ("interested", 60, 0)]:
        updated_at = device_time - timedelta(seconds=age_seconds)
        rep_client.patch(
            f"/leads/{lead.id}/stage",
            json={"stage": stage, "updatedAt": updated_at.isoformat()},
            headers=build_clock_header(device_time - timedelta(seconds=latency_seconds)),
        )

    assert lead.stage == Stage.INTERESTED
