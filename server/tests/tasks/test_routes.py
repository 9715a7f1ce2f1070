from uuid import uuid4

import pytest

from sunporch.clock import get_current_time
from sunporch.sync.models import Tombstone
from sunporch.tasks.models import Task
from sunporch.tasks.service import create_lead_task
from sunporch.timeline.models import TimelineEntryType
from tests.factories.lead_aliases import create_lead_alias
from tests.factories.leads import create_lead, list_timeline_payloads
from tests.factories.tasks import create_task
from tests.helpers import count_records

DUE_AT = "2027-01-14T16:00:00Z"
EARLIER_TODAY = "2027-01-12T15:00:00Z"


def post_task(client, **overrides):
    return client.post(
        "/tasks", json={"id": uuid4(), "title": "Call back", "dueAt": DUE_AT} | overrides
    )


def patch_task(client, task, **body):
    return client.patch(f"/tasks/{task.id}", json=body)


def test_task_without_lead_is_assigned_to_caller(rep, rep_client):
    response = post_task(rep_client)

    assert response.status_code == 201
    assert (response.json["assigneeId"], response.json["leadId"]) == (str(rep.id), None)


def test_manager_assigns_task_without_lead_to_rep(rep, manager_client):
    assert post_task(manager_client, assigneeId=rep.id).json["assigneeId"] == str(rep.id)


def test_assigning_task_to_teammate_returns_403_for_rep(manager, rep_client):
    assert post_task(rep_client, assigneeId=manager.id).status_code == 403


def test_task_with_lead_is_assigned_to_lead_owner(rep, manager_client):
    assert post_task(manager_client, leadId=create_lead(rep).id).json["assigneeId"] == str(rep.id)


def test_task_for_lead_merged_into_colleague_goes_to_owner(manager, rep, rep_client):
    alias = create_lead_alias(create_lead(manager), rep)

    assert post_task(rep_client, leadId=alias.id).json["assigneeId"] == str(manager.id)


def test_create_task_returns_403_for_teammate_lead(manager, rep_client):
    assert post_task(rep_client, leadId=create_lead(manager).id).status_code == 403


def test_create_task_with_existing_id_returns_that_task(rep, rep_client):
    task = create_task(rep, title="Send the proposal")

    assert post_task(rep_client, id=task.id).json["title"] == "Send the proposal"


@pytest.mark.parametrize("body", [{"title": "  "}, {"title": "x" * 301}, {"dueAt": "tomorrow"}])
def test_create_task_returns_422_naming_invalid_field(rep_client, body):
    response = post_task(rep_client, **body)

    assert response.status_code == 422
    assert response.json["fields"].keys() == body.keys()


def test_create_task_adds_timeline_entry(rep, rep_client):
    lead = create_lead(rep)

    post_task(rep_client, leadId=lead.id)

    [payload] = list_timeline_payloads(lead, TimelineEntryType.TASK)
    assert (payload["action"], payload["title"]) == ("created", "Call back")


def test_repeated_completion_adds_one_timeline_entry(rep, rep_client):
    task = create_task(rep, lead_id=create_lead(rep).id)

    patch_task(rep_client, task, completedAt=EARLIER_TODAY)
    patch_task(rep_client, task, completedAt=EARLIER_TODAY)

    [payload] = list_timeline_payloads(task.lead, TimelineEntryType.TASK)
    assert payload["action"] == "completed"


def test_null_completed_at_reopens_task(rep, rep_client):
    task = create_task(rep, completed_at=get_current_time())

    assert patch_task(rep_client, task, completedAt=None).json["completedAt"] is None


def test_stale_update_applies_only_fields_without_newer_write(rep, rep_client):
    task = create_task(rep)
    patch_task(rep_client, task, title="Newer")

    response = patch_task(rep_client, task, title="Stale", dueAt=DUE_AT, updatedAt=EARLIER_TODAY)

    assert (response.json["title"], response.json["dueAt"]) == ("Newer", DUE_AT)


def test_stale_update_stays_on_timeline(rep, rep_client):
    task = create_task(rep, lead_id=create_lead(rep).id)
    patch_task(rep_client, task, dueAt="2027-01-20T16:00:00Z")

    patch_task(rep_client, task, dueAt=DUE_AT, updatedAt=EARLIER_TODAY)

    assert list_timeline_payloads(task.lead, TimelineEntryType.EDIT) == [
        {"changes": {"title": task.title, "dueAt": DUE_AT}, "superseded": True}
    ]


def test_delete_task_replaces_it_with_tombstone(rep, manager_client):
    task_id = create_task(rep).id

    manager_client.delete(f"/tasks/{task_id}")

    assert count_records(Task) == 0
    assert count_records(Tombstone, record_id=task_id, member_id=rep.id) == 1


def test_list_tasks_filters_by_lead(rep, rep_client):
    task = create_task(rep, lead_id=create_lead(rep).id)
    create_task(rep)

    response = rep_client.get(f"/tasks?leadId={task.lead_id}")

    assert [item["id"] for item in response.json["items"]] == [str(task.id)]


def test_automatic_task_is_listed_for_lead_owner_with_its_note(rep, rep_client):
    create_lead_task(create_lead(rep), "Call back Elena Brooks", "Left a voicemail")

    [task] = rep_client.get("/tasks").json["items"]

    assert task["note"] == "Left a voicemail"
