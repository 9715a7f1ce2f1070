import re
from uuid import uuid4

from tests.factories.auth import EMAIL, get_last_email_body


def post_invite(manager_client, **overrides):
    return manager_client.post("/invites", json={"id": str(uuid4()), "email": EMAIL} | overrides)


def get_last_invite_token():
    return re.search(r"/join/(\S+)", get_last_email_body()).group(1)
