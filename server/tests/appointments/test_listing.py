from datetime import UTC, datetime, timedelta

import pytest

from tests.factories.appointments import create_appointment
from tests.factories.leads import create_lead
from tests.helpers import count_queries

START = datetime(2027, 1, 13, 17, tzinfo=UTC)


def list_appointment_ids(client, **query):
    return [item["id"] for item in client.get("/appointments", query_string=query).json["items"]]


def test_list_appointments_returns_own_earliest_first(manager, rep, manager_client):
    later_appointment = create_appointment(create_lead(manager), start=START + timedelta(days=1))
    earlier_appointment = create_appointment(create_lead(manager), start=START)
    create_appointment(create_lead(rep))

    appointment_ids = list_appointment_ids(manager_client)

    assert appointment_ids == [str(earlier_appointment.id), str(later_appointment.id)]


def test_list_appointments_by_lead_ignores_scope(rep, manager_client):
    appointment = create_appointment(create_lead(rep))
    create_appointment(create_lead(rep))

    assert list_appointment_ids(manager_client, leadId=appointment.lead_id) == [str(appointment.id)]


def test_list_appointments_returns_403_for_teammate_lead(manager, rep_client):
    assert rep_client.get(f"/appointments?leadId={create_lead(manager).id}").status_code == 403


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [
        ({"endsAfter": "2027-01-13T17:59:00Z"}, 1),
        ({"endsAfter": "2027-01-13T18:00:00Z"}, 0),
        ({"startsBefore": "2027-01-13T17:01:00Z"}, 1),
        ({"startsBefore": "2027-01-13T17:00:00Z"}, 0),
    ],
)
def test_list_appointments_filters_by_time(rep, manager_client, query, expected_count):
    create_appointment(create_lead(rep), start=START)

    assert len(list_appointment_ids(manager_client, memberId=rep.id, **query)) == expected_count


def test_list_appointments_query_count_is_constant(rep, manager_client):
    def request_list():
        list_appointment_ids(manager_client, scope="team")

    empty_query_count = count_queries(request_list)
    for _ in range(3):
        create_appointment(create_lead(rep))

    assert count_queries(request_list) == empty_query_count
