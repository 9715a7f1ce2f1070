from decimal import Decimal

import pytest

from tests.factories.teams import create_manager, create_member, create_team
from tests.helpers import count_queries


def test_list_members_returns_active_members_of_team(team, manager, manager_client):
    create_member(team, active=False)
    create_member(create_team())

    members = manager_client.get("/members").json["items"]

    assert [member["email"] for member in members] == [manager.user.email]


def test_list_members_includes_last_synchronization_time(manager_client, rep, rep_client):
    rep_client.get("/sync")

    members_by_id = {item["id"]: item for item in manager_client.get("/members").json["items"]}

    assert members_by_id[str(rep.id)]["lastSyncedAt"] == "2027-01-12T17:00:00Z"


def test_list_members_query_count_is_constant(team, manager_client):
    initial_query_count = count_queries(lambda: manager_client.get("/members"))
    for _ in range(5):
        create_member(team)

    assert count_queries(lambda: manager_client.get("/members")) == initial_query_count


@pytest.mark.parametrize("rate", [0.15, 0, None])
def test_update_member_sets_commission_rate(manager_client, rep, rate):
    rep.commission_rate = Decimal("0.1")

    response = manager_client.patch(f"/members/{rep.id}", json={"commissionRate": rate})

    assert response.json["commissionRate"] == rate


def test_promotion_applies_to_existing_session(manager_client, rep, rep_client):
    manager_client.patch(f"/members/{rep.id}", json={"role": "manager"})

    assert rep_client.get("/members").status_code == 200


@pytest.mark.parametrize(("active", "status"), [(True, 200), (False, 422)])
def test_demotion_requires_another_active_manager(team, manager, manager_client, active, status):
    create_manager(team, active=active)

    response = manager_client.patch(f"/members/{manager.id}", json={"role": "rep"})

    assert response.status_code == status
