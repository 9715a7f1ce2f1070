from uuid import uuid4

import pytest

from sunporch.messages.unsubscribe import create_unsubscribe_url
from sunporch.teams.models import Role
from tests.client import create_client
from tests.factories.appointments import create_appointment
from tests.factories.auth import create_account
from tests.factories.calls import PhoneCall, create_call, create_call_agent
from tests.factories.invites import get_last_invite_token, post_invite
from tests.factories.leads import create_do_not_knock_address, create_knock, create_lead
from tests.factories.notifications import create_notification
from tests.factories.sequences import create_enrollment, create_sequence
from tests.factories.tasks import create_task
from tests.factories.teams import create_manager, create_team
from tests.routes.samples import GATEWAY_CALL_ID, LEAD_ADDRESS, LEAD_NAME, LEAD_PHONE


@pytest.fixture
def manager(team):
    return create_account(team, role=Role.MANAGER)


@pytest.fixture
def outsider_client(app):
    """A client of another team's manager."""
    return create_client(create_manager(create_team(name="Other Solar")))


@pytest.fixture
def record_ids(team, manager, rep, client, manager_client):
    """Create one record of each type, owned by `rep`, and return the ids by placeholder name."""
    lead = create_lead(rep, name=LEAD_NAME, phone=LEAD_PHONE, address=LEAD_ADDRESS)
    create_call_agent(team)
    PhoneCall(client, from_number=LEAD_PHONE, call_id=GATEWAY_CALL_ID).dial_line()
    return {
        "new_id": uuid4(),
        "manager_id": manager.id,
        "member_id": rep.id,
        "lead_id": lead.id,
        "knock_id": create_knock(rep, address=LEAD_ADDRESS, note=LEAD_NAME).id,
        "address_id": create_do_not_knock_address(rep).id,
        "appointment_id": create_appointment(lead).id,
        "task_id": create_task(rep, lead_id=lead.id, title=f"Call {LEAD_NAME}").id,
        "notification_id": create_notification(rep, title=LEAD_NAME).id,
        "sequence_id": create_sequence(team).id,
        "enrollment_id": create_enrollment(lead, create_sequence(team)).id,
        "call_id": create_call(team, lead_id=lead.id).id,
        "invite_id": post_invite(manager_client, email="invited@example.com").json["id"],
        "invite_token": get_last_invite_token(),
        "token": create_unsubscribe_url(team.id, "elena@example.com").rpartition("/")[2],
    }
