from contextvars import Context
from datetime import timedelta
from unittest.mock import patch

import pytest

from sunporch.api.pagination import encode_cursor
from sunporch.clock import get_current_time
from sunporch.leads.reassignment import reassign_leads
from sunporch.sync.changes import fetch_changes
from sunporch.sync.schemas import SyncCursor
from tests.factories.appointments import create_appointment
from tests.factories.leads import (
    build_lead_body,
    create_do_not_knock_address,
    create_knock,
    create_lead,
)
from tests.factories.notifications import create_notification
from tests.factories.tasks import create_task
from tests.factories.teams import create_manager, create_team
from tests.helpers import count_queries


def pull_page(client, **query):
    return client.get("/sync", query_string=query).json


def pull_all_pages(client, **query):
    pages = [pull_page(client, **query)]
    while pages[-1]["hasMore"]:
        pages.append(pull_page(client, **query | {"cursor": pages[-1]["cursor"]}))
    return pages


def list_ids(collection_name, *pages):
    return sorted(record["id"] for page in pages for record in page[collection_name])


def create_member_records(member):
    lead = create_lead(member)
    return {
        "leads": lead,
        "knocks": create_knock(member),
        "appointments": create_appointment(lead),
        "tasks": create_task(member),
        "notifications": create_notification(member),
    }


def test_full_pull_returns_only_own_records_even_for_a_manager(rep, manager, manager_client):
    records = create_member_records(manager)
    create_member_records(rep)

    page = pull_page(manager_client)

    expected = {name: [str(record.id)] for name, record in records.items()}
    assert {name: list_ids(name, page) for name in records} == expected


def test_full_pull_returns_shared_records_of_own_team(rep, manager, rep_client):
    address = create_do_not_knock_address(manager)
    create_do_not_knock_address(create_manager(create_team()))

    page = pull_page(rep_client)

    assert (page["team"]["id"], page["member"]["id"]) == (str(rep.team_id), str(rep.id))
    assert list_ids("members", page) == sorted([str(rep.id), str(manager.id)])
    assert list_ids("doNotKnockAddresses", page) == [str(address.id)]


@pytest.mark.parametrize(
    ("collection_name", "create_record"),
    [("knocks", create_knock), ("notifications", create_notification)],
)
def test_pull_omits_history_older_than_30_days(rep, rep_client, collection_name, create_record):
    create_record(rep, created_at=get_current_time() - timedelta(days=31))

    assert pull_page(rep_client)[collection_name] == []


def test_pull_returns_only_changes_after_the_cursor(rep, rep_client):
    create_lead(rep)
    cursor = pull_page(rep_client)["cursor"]
    new_lead = create_lead(rep)

    assert list_ids("leads", pull_page(rep_client, cursor=cursor)) == [str(new_lead.id)]


def test_pull_without_changes_executes_only_the_authentication_query(rep, rep_client):
    create_member_records(rep)
    cursor = pull_page(rep_client)["cursor"]

    assert count_queries(lambda: pull_page(rep_client, cursor=cursor)) == 1


def test_query_count_does_not_grow_with_record_count(rep, rep_client):
    create_member_records(rep)
    pull_page(rep_client)
    initial_count = count_queries(lambda: pull_page(rep_client))
    create_member_records(rep)

    assert count_queries(lambda: pull_page(rep_client)) == initial_count


def test_cursor_resumes_inside_one_version(rep, manager, rep_client):
    lead_ids = sorted(str(create_lead(manager).id) for _ in range(7))
    reassign_leads(manager, manager, rep)

    pages = pull_all_pages(rep_client, limit=2)

    assert list_ids("leads", *pages) == lead_ids
    assert max(len(page["leads"]) for page in pages) == 2


def test_record_changed_between_pages_is_delivered_again(rep, rep_client):
    lead = create_lead(rep)
    create_lead(rep)
    cursor = pull_page(rep_client, limit=2)["cursor"]
    lead.name = "Renamed"

    assert str(lead.id) in list_ids("leads", *pull_all_pages(rep_client, cursor=cursor))


def test_write_during_a_pull_is_left_for_the_next_pull(rep_client):
    body = build_lead_body()

    def fetch_changes_after_write(*arguments):
        Context().run(rep_client.post, "/leads", json=body)
        return fetch_changes(*arguments)

    with patch("sunporch.sync.service.fetch_changes", fetch_changes_after_write):
        page = pull_page(rep_client)

    assert page["leads"] == []
    assert list_ids("leads", pull_page(rep_client, cursor=page["cursor"])) == [str(body["id"])]


def test_lead_reassigned_away_and_back_has_no_tombstone(rep, manager, rep_client):
    lead = create_lead(rep)
    reassign_leads(manager, rep, manager)
    reassign_leads(manager, manager, rep)

    page = pull_page(rep_client)

    assert (list_ids("leads", page), page["tombstones"]) == ([str(lead.id)], [])


def test_undone_knock_has_a_tombstone(rep, rep_client):
    knock_id = str(create_knock(rep).id)

    rep_client.delete(f"/knocks/{knock_id}")

    assert pull_page(rep_client)["tombstones"] == [{"type": "knock", "id": knock_id}]


def test_pull_returns_the_alias_of_a_merged_lead(rep, rep_client):
    lead = create_lead(rep)
    body = build_lead_body(address=lead.address)

    rep_client.post("/leads", json=body)

    assert pull_page(rep_client)["leadAliases"] == [{"id": str(body["id"]), "leadId": str(lead.id)}]


def test_pull_records_last_synced_at_without_a_new_version(rep, team, rep_client):
    version = team.sync_version

    pull_page(rep_client)

    assert (rep.last_synced_at, team.sync_version) == (get_current_time(), version)


@pytest.mark.parametrize(
    "cursor", ["not a cursor", "é", "e30", encode_cursor(SyncCursor(version=1_000_000))]
)
def test_malformed_or_future_cursor_returns_422(rep_client, cursor):
    assert rep_client.get("/sync", query_string={"cursor": cursor}).status_code == 422


@pytest.mark.parametrize("record_name", ["member", "team"])
def test_pull_returns_same_account_fields_as_get_me(rep_client, record_name):
    pulled_record = pull_page(rep_client)[record_name]

    assert pulled_record.keys() == rep_client.get("/me").json[record_name].keys()
