import re

from werkzeug.security import generate_password_hash

from sunporch.context import get_gateways
from tests.factories.teams import create_member, create_user

EMAIL = "dana@example.com"
PASSWORD = "correct horse"
# One iteration keeps the tests that sign in hundreds of times fast.
PASSWORD_HASH = generate_password_hash(PASSWORD, method="pbkdf2:sha256:1")


def create_account(team, *, email=EMAIL, email_verified=True, **overrides):
    """Create a member who can sign in with `PASSWORD`."""
    user = create_user(email=email, email_verified=email_verified, password_hash=PASSWORD_HASH)
    return create_member(team, user=user, **overrides)


def get_last_email_body(subtype="plain"):
    return get_gateways().mailer.sent_messages[-1].get_body([subtype]).get_content()


def request_code(client, email=EMAIL):
    client.post("/auth/code", json={"email": email})
    return re.search(r"\d{6}", get_last_email_body()).group()


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def post_login(client, **fields):
    return client.post("/auth/login", json={"email": EMAIL} | fields)


def post_signup(client, **overrides):
    defaults = {
        "email": EMAIL,
        "password": PASSWORD,
        "displayName": "Dana Reed",
        "teamName": "Desert Sun",
        "timeZone": "America/Denver",
    }
    return client.post("/auth/signup", json=defaults | overrides)
