from datetime import timedelta

import pytest

from sunporch.calls.dialogue.state import CallOutcome
from sunporch.clock import get_current_time
from tests.client import create_client
from tests.factories.appointments import create_appointment
from tests.factories.calls import create_call, start_call
from tests.factories.leads import create_lead
from tests.factories.teams import create_manager, create_member, create_team
from tests.helpers import count_queries


def list_call_ids(client, **query):
    return [call["id"] for call in client.get("/calls", query_string=query).json["items"]]


def create_booked_call(owner):
    appointment = create_appointment(create_lead(owner))
    return create_call(owner.team, lead_id=appointment.lead_id, appointment_id=appointment.id)


def test_calls_are_paged_newest_first(manager_client, team):
    older_call = create_call(team, started_at=get_current_time() - timedelta(hours=1))
    create_call(team)

    cursor = manager_client.get("/calls?limit=1").json["nextCursor"]

    assert list_call_ids(manager_client, cursor=cursor) == [str(older_call.id)]


def test_calls_are_filtered_by_outcome(manager_client, team):
    create_call(team)
    call = create_call(team, outcome=CallOutcome.UNQUALIFIED)

    assert list_call_ids(manager_client, outcome="unqualified") == [str(call.id)]


def test_list_omits_live_calls_and_other_teams(manager_client, team):
    create_call(team, outcome=None)
    create_call(create_team())

    assert list_call_ids(manager_client) == []


def test_list_query_count_is_independent_of_its_length(manager_client, rep):
    create_booked_call(rep)
    initial_query_count = count_queries(lambda: manager_client.get("/calls"))
    for _ in range(3):
        create_booked_call(rep)

    assert count_queries(lambda: manager_client.get("/calls")) == initial_query_count


@pytest.mark.usefixtures("call_agent")
def test_detail_has_each_answer_and_whether_it_passed(client, manager_client):
    call = start_call(client, "Yeah, we do", "Under a hundred", "All day").get_record()

    answers = manager_client.get(f"/calls/{call.id}").json["answers"]

    assert [(answer["label"], answer["passed"]) for answer in answers] == [
        ("Owns home", True),
        ("Bill under $100", False),
        ("Sunny roof", True),
    ]


def test_detail_is_limited_to_the_teams_managers_and_the_leads_owner(team, manager, rep):
    call = create_booked_call(rep)
    members = [manager, rep, create_member(team), create_manager(create_team())]

    responses = [create_client(member).get(f"/calls/{call.id}") for member in members]

    assert [response.status_code for response in responses] == [200, 200, 403, 404]


def test_call_stays_unlinked_after_its_lead_is_deleted(manager_client, rep):
    call = create_booked_call(rep)

    manager_client.delete(f"/leads/{call.lead_id}")

    assert (call.lead_id, call.appointment_id) == (None, None)
