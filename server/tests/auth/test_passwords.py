import pytest

from tests.client import create_client
from tests.factories.auth import (
    EMAIL,
    PASSWORD,
    build_wrong_code,
    create_account,
    post_login,
    request_code,
)

NEW_PASSWORD = "battery staple"


@pytest.fixture
def rep(team):
    return create_account(team)


def reset_password(client, code=None):
    body = {"email": EMAIL, "code": code or request_code(client), "password": NEW_PASSWORD}
    return client.post("/auth/password-reset", json=body)


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.put("/me/password", json=body)


@pytest.mark.parametrize("set_password", [reset_password, change_password])
def test_new_password_replaces_previous_password(rep_client, client, set_password):
    set_password(rep_client)

    assert post_login(client, password=PASSWORD).status_code == 401
    assert post_login(client, password=NEW_PASSWORD).status_code == 200


@pytest.mark.parametrize("set_password", [reset_password, change_password])
def test_new_password_revokes_other_sessions(rep, rep_client, set_password):
    other_device = create_client(rep)

    set_password(rep_client)

    assert other_device.get("/me").status_code == 401


def test_reset_password_signs_in(client, rep):
    token = reset_password(client).json["token"]

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_reset_password_returns_401_for_wrong_code(client, rep):
    assert reset_password(client, build_wrong_code(request_code(client))).status_code == 401


def test_change_password_retains_callers_session(rep_client):
    change_password(rep_client)

    assert rep_client.get("/me").status_code == 200


@pytest.mark.parametrize(("is_own_device", "expected_token"), [(True, "token"), (False, None)])
def test_change_password_retains_only_callers_push_token(
    rep, rep_client, is_own_device, expected_token
):
    device_client = rep_client if is_own_device else create_client(rep)
    device_client.patch("/me", json={"pushToken": "token"})

    change_password(rep_client)

    assert rep.push_token == expected_token


@pytest.mark.parametrize("current_password", ["", "wrong"])
def test_change_password_requires_current_password(rep_client, current_password):
    response = change_password(rep_client, current_password)

    assert (response.status_code, list(response.json["fields"])) == (422, ["currentPassword"])


def test_change_password_limits_wrong_passwords(rep_client):
    for _ in range(10):
        change_password(rep_client, "wrong")

    assert change_password(rep_client).status_code == 429


def test_first_password_needs_no_current_password(manager_client):
    response = manager_client.put("/me/password", json={"newPassword": NEW_PASSWORD})

    assert response.json["member"]["hasPassword"] is True
