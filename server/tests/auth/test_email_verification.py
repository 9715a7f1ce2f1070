import pytest

from tests.factories.auth import build_wrong_code, create_account, post_login, request_code


@pytest.fixture
def rep(team):
    return create_account(team, email_verified=False)


def verify_email(client, code):
    return client.post("/me/email-verification", json={"code": code})


def test_verification_while_signed_in_retains_password(rep_client):
    member = verify_email(rep_client, request_code(rep_client)).json["member"]

    assert (member["emailVerified"], member["hasPassword"]) == (True, True)


def test_verification_returns_422_for_wrong_code(rep_client):
    response = verify_email(rep_client, build_wrong_code(request_code(rep_client)))

    assert (response.status_code, list(response.json["fields"])) == (422, ["code"])


def test_verification_consumes_code(rep_client, client):
    code = request_code(rep_client)

    verify_email(rep_client, code)

    assert post_login(client, code=code).status_code == 401
