import pytest

from sunporch.calls.dialogue.state import CallOutcome
from sunporch.tasks.models import Task
from tests.factories.calls import (
    CALLER_DETAILS,
    CALLER_PHONE,
    FIRST_SLOT_BOOKING,
    QUALIFYING_ANSWERS,
    start_call,
)
from tests.factories.leads import create_lead
from tests.factories.teams import create_member
from tests.helpers import count_records

pytestmark = pytest.mark.usefixtures("call_agent")


def assign_new_callers(client, caller_count):
    """Return the id of the member that each caller's lead went to."""
    owner_ids = []
    for index in range(caller_count):
        phone_call = start_call(client, from_number=f"+1480555020{index}")
        phone_call.end_call()
        owner_ids.append(phone_call.get_record().lead.owner_id)
    return owner_ids


def test_new_callers_go_to_the_member_who_least_recently_got_one(client, manager, rep):
    assert assign_new_callers(client, 4) == [rep.id, manager.id, rep.id, manager.id]


@pytest.mark.parametrize("overrides", [{"active": False}, {"work_days": []}])
def test_rotation_skips_a_member_without_free_slots(client, team, manager, overrides):
    create_member(team, **overrides)

    assert assign_new_callers(client, 2) == [manager.id, manager.id]


def test_known_caller_is_booked_with_the_leads_owner(client, manager, rep):
    create_lead(manager, phone=CALLER_PHONE)

    call = start_call(client, *QUALIFYING_ANSWERS, *FIRST_SLOT_BOOKING).get_record()

    assert call.appointment.rep_id == manager.id


def test_known_caller_does_not_advance_the_rotation(client, rep):
    create_lead(rep, phone=CALLER_PHONE)
    start_call(client, *QUALIFYING_ANSWERS, *FIRST_SLOT_BOOKING)

    assert assign_new_callers(client, 1) == [rep.id]


def test_caller_keeps_the_member_whose_slots_were_offered(client, rep):
    phone_call = start_call(client, *QUALIFYING_ANSWERS, *CALLER_DETAILS)
    assign_new_callers(client, 2)

    phone_call.say_utterances(*FIRST_SLOT_BOOKING)

    assert phone_call.get_record().appointment.rep_id == rep.id


def test_member_removed_during_the_call_is_not_booked(client, manager, rep):
    phone_call = start_call(client, *QUALIFYING_ANSWERS, *CALLER_DETAILS, "The first one")
    rep.active = False

    phone_call.say_utterances("Yes")

    assert phone_call.get_record().appointment.rep_id == manager.id


def test_manager_gets_a_task_when_nobody_has_a_free_slot(client, manager, rep):
    manager.work_days = rep.work_days = []

    call = start_call(client, *QUALIFYING_ANSWERS, *CALLER_DETAILS).get_record()

    assert call.outcome == CallOutcome.QUALIFIED_NO_SLOT
    assert count_records(Task, assignee_id=manager.id, lead_id=call.lead_id) == 1
