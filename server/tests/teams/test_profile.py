import pytest


def test_update_profile_stores_changes(rep_client):
    changes = {
        "displayName": "Luis O.",
        "pushToken": "device-token",
        "pushPlatform": "ios",
        "mutedNotificationKinds": ["reply"],
        "workStart": "10:30",
        "workEnd": "18:00",
        "workDays": [2, 7],
    }

    rep_client.patch("/me", json=changes)

    assert changes.items() <= rep_client.get("/me").json["member"].items()


def test_update_profile_ignores_role_and_rate(rep_client):
    member = rep_client.patch("/me", json={"role": "manager", "commissionRate": 1}).json["member"]

    assert (member["role"], member["commissionRate"]) == ("rep", None)


def test_update_profile_sorts_and_deduplicates_work_days(rep_client):
    response = rep_client.patch("/me", json={"workDays": [5, 1, 5]})

    assert response.json["member"]["workDays"] == [1, 5]


@pytest.mark.parametrize(
    ("changes", "field_name"),
    [
        ({"displayName": None}, "displayName"),
        ({"workDays": [0]}, "workDays.0"),
        ({"workStart": "20:00"}, "workEnd"),
        ({"mutedNotificationKinds": ["weather"]}, "mutedNotificationKinds.0"),
    ],
)
def test_update_profile_returns_422_naming_invalid_field(rep_client, changes, field_name):
    response = rep_client.patch("/me", json=changes)

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])


def test_push_token_is_cleared_from_previous_member_of_device(manager, rep_client):
    manager.push_token = "device-token"

    rep_client.patch("/me", json={"pushToken": "device-token"})

    assert manager.push_token is None
