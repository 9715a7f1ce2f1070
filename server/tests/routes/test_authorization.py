"""Every route in openapi.json, called by each kind of caller who must not see the records."""

import json
from dataclasses import replace

import pytest

from dev.openapi import OPENAPI_PATH
from tests.client import create_client
from tests.factories.teams import create_member
from tests.routes.requests import send_sample
from tests.routes.samples import (
    ALL_SAMPLES,
    GATEWAY_SAMPLES,
    LEAD_NAME,
    LEAD_PHONE,
    MEMBER_SAMPLES,
    PUBLIC_SAMPLES,
)

REFUSAL_STATUSES = {401, 403, 404}


@pytest.fixture
def other_rep_client(team):
    return create_client(create_member(team, display_name="Keisha Monroe"))


@pytest.fixture
def removed_member_client(rep, rep_client, manager, manager_client, record_ids):
    manager_client.delete(f"/members/{rep.id}?toMemberId={manager.id}")
    return rep_client


def get_refusal_status(response):
    return response.status_code if response.status_code in REFUSAL_STATUSES else None


def test_every_documented_route_has_a_sample():
    paths = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))["paths"]
    documented_routes = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert {sample.route for sample in ALL_SAMPLES} == documented_routes


@pytest.mark.parametrize(
    ("sample", "client_fixture_name", "expected_status"),
    [
        (sample, client_fixture_name, expected_status)
        for sample in MEMBER_SAMPLES
        for client_fixture_name, expected_status in [
            ("client", 401),
            ("removed_member_client", 401),
            ("other_rep_client", sample.rep_status),
            ("outsider_client", sample.outsider_status),
            ("manager_client", None),
        ]
    ],
    ids=str,
)
def test_member_route_enforces_access(
    request, record_ids, sample, client_fixture_name, expected_status
):
    response = send_sample(request.getfixturevalue(client_fixture_name), sample, record_ids)

    assert get_refusal_status(response) == expected_status


@pytest.mark.parametrize("sample", [*PUBLIC_SAMPLES, *MEMBER_SAMPLES], ids=str)
def test_route_does_not_disclose_lead_to_non_owner(
    sample, record_ids, other_rep_client, outsider_client
):
    response_text = "".join(
        send_sample(client, variant, record_ids).text
        for client in (other_rep_client, outsider_client)
        for variant in (sample, replace(sample, query={}), replace(sample, query={"scope": "team"}))
    )

    assert LEAD_NAME not in response_text
    assert LEAD_PHONE not in response_text


@pytest.mark.parametrize("sample", GATEWAY_SAMPLES, ids=str)
def test_webhook_refuses_member_token_without_signature(sample, manager_client):
    response = manager_client.post(sample.route.removeprefix("POST "), json=sample.body)

    assert response.status_code == 401
