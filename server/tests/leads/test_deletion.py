from uuid import uuid4

import pytest

from sunporch.appointments.models import Appointment
from sunporch.knocks.models import Knock
from sunporch.leads.models import Lead
from sunporch.notifications.models import Notification
from sunporch.tasks.models import Task
from tests.factories.appointments import create_appointment
from tests.factories.lead_aliases import create_lead_alias
from tests.factories.leads import build_knock_body, build_lead_body, create_knock, create_lead
from tests.factories.notifications import create_notification
from tests.factories.tasks import create_task
from tests.helpers import count_records


@pytest.fixture
def lead(rep):
    lead = create_lead(rep)
    create_appointment(lead)
    create_task(rep, lead_id=lead.id)
    create_notification(rep, lead_id=lead.id)
    return lead


@pytest.fixture(params=["own id", "merged id"])
def deleted_lead_id(request, lead, rep_client):
    lead_ids = {"own id": lead.id, "merged id": uuid4()}
    rep_client.post("/leads", json=build_lead_body(id=lead_ids["merged id"], address=lead.address))
    rep_client.delete(f"/leads/{lead.id}")
    return lead_ids[request.param]


def test_delete_lead_deletes_its_dependent_records(lead, rep_client):
    rep_client.delete(f"/leads/{lead.id}")

    assert [count_records(model) for model in (Lead, Appointment, Task, Notification)] == [0] * 4


def test_delete_lead_adds_tombstones_for_its_owner(lead, rep_client, manager_client):
    manager_client.delete(f"/leads/{lead.id}")

    record_types = {tombstone["type"] for tombstone in rep_client.get("/sync").json["tombstones"]}
    assert record_types == {"lead", "appointment", "task", "notification"}


def test_delete_lead_synchronizes_its_knocks_as_unlinked(lead, rep, rep_client):
    create_knock(rep, lead_id=lead.id)
    cursor = rep_client.get("/sync").json["cursor"]

    rep_client.delete(f"/leads/{lead.id}")

    knocks = rep_client.get(f"/sync?cursor={cursor}").json["knocks"]
    assert [knock["leadId"] for knock in knocks] == [None]


@pytest.mark.parametrize(("query", "expected_count"), [("", 0), ("?followAlias=false", 1)])
def test_delete_by_merged_id_follows_the_alias_unless_disabled(
    lead, rep, rep_client, query, expected_count
):
    response = rep_client.delete(f"/leads/{create_lead_alias(lead, rep).id}{query}")

    assert (response.status_code, count_records(Lead)) == (204, expected_count)


def test_queued_create_does_not_restore_deleted_lead(deleted_lead_id, rep_client):
    assert rep_client.post("/leads", json=build_lead_body(id=deleted_lead_id)).status_code == 404


def test_queued_edit_does_not_restore_deleted_lead(deleted_lead_id, rep_client):
    assert rep_client.patch(f"/leads/{deleted_lead_id}", json={"name": "Tom"}).status_code == 404


def test_queued_knock_is_kept_without_restoring_deleted_lead(deleted_lead_id, rep_client):
    rep_client.post("/knocks", json=build_knock_body(leadId=deleted_lead_id))

    assert (count_records(Knock, lead_id=None), count_records(Lead)) == (1, 0)
