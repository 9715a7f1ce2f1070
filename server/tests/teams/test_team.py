import pytest


def test_update_team_stores_changes(manager_client):
    changes = {
        "name": "Desert Sun",
        "timeZone": "America/Chicago",
        "postalAddress": "1 Main St, Mesa, AZ 85201",
        "defaultCommissionRate": 0.125,
        "dailyKnockGoal": 80,
    }

    manager_client.patch("/team", json=changes)

    assert changes.items() <= manager_client.get("/me").json["team"].items()


@pytest.mark.parametrize("postal_address", [None, " "])
def test_update_team_clears_blank_postal_address(team, manager_client, postal_address):
    team.postal_address = "1 Main St"

    manager_client.patch("/team", json={"postalAddress": postal_address})

    assert team.postal_address is None


@pytest.mark.parametrize(
    "changes",
    [
        {"name": ""},
        {"timeZone": "Phoenix"},
        {"defaultCommissionRate": 1.01},
        {"defaultCommissionRate": None},
        {"dailyKnockGoal": 0},
    ],
)
def test_update_team_returns_422_naming_invalid_field(manager_client, changes):
    response = manager_client.patch("/team", json=changes)

    assert (response.status_code, response.json["fields"].keys()) == (422, changes.keys())


def test_list_time_zones_includes_current_offset(rep_client):
    time_zones = rep_client.get("/time-zones").json["timeZones"]

    assert {"name": "America/Phoenix", "utcOffsetMinutes": -420} in time_zones
