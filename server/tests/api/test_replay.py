from uuid import uuid4

import pytest

from sunporch.api.jobs import STORED_RESPONSE_RETENTION, delete_expired_responses
from sunporch.api.models import IdempotencyRecord
from tests.helpers import count_records, run_concurrently


@pytest.fixture
def headers():
    return {"Idempotency-Key": str(uuid4())}


def rename_member(client, display_name, headers=None):
    return client.patch("/me", json={"displayName": display_name}, headers=headers)


def test_replay_returns_first_response(rep_client, headers):
    first_response = rename_member(rep_client, "First", headers)

    assert rename_member(rep_client, "Second", headers).json == first_response.json


def test_replay_does_not_undo_later_write(rep, rep_client, headers):
    rename_member(rep_client, "First", headers)
    rename_member(rep_client, "Second")

    rename_member(rep_client, "First", headers)

    assert rep.display_name == "Second"


def test_concurrent_duplicates_receive_one_response(rep_client, headers):
    first_response, second_response = run_concurrently(
        lambda: rename_member(rep_client, "First", headers),
        lambda: rename_member(rep_client, "Second", headers),
    )

    assert first_response.json["member"] == second_response.json["member"]


def test_key_is_scoped_to_member(rep, rep_client, manager_client, headers):
    rename_member(manager_client, "Manager", headers)

    assert rename_member(rep_client, "Rep", headers).json["member"]["id"] == str(rep.id)


def test_rejected_write_does_not_consume_key(rep_client, headers):
    rename_member(rep_client, "", headers)

    assert rename_member(rep_client, "Luis", headers).status_code == 200


def test_key_reused_on_another_route_returns_422(rep_client, headers):
    rename_member(rep_client, "Luis", headers)

    assert rep_client.post("/auth/logout", headers=headers).status_code == 422


def test_malformed_key_returns_422(rep_client):
    assert rename_member(rep_client, "Luis", {"Idempotency-Key": "1"}).status_code == 422


def test_cleanup_deletes_only_expired_responses(rep_client, clock):
    for _ in range(3):
        rename_member(rep_client, "Luis")
        clock.shift(STORED_RESPONSE_RETENTION * 0.4)

    delete_expired_responses()

    assert count_records(IdempotencyRecord) == 2
