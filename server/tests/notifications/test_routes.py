from datetime import timedelta

from sunporch.clock import get_current_time
from tests.factories.notifications import create_notification


def list_titles(client):
    return [item["title"] for item in client.get("/notifications").json["items"]]


def test_list_notifications_orders_newest_first(rep, rep_client):
    create_notification(rep, title="Older", created_at=get_current_time() - timedelta(hours=1))
    create_notification(rep, title="Newer")

    assert list_titles(rep_client) == ["Newer", "Older"]


def test_list_notifications_excludes_other_recipients(rep, manager_client):
    create_notification(rep)

    assert list_titles(manager_client) == []


def test_mark_read_sets_read_at(rep, rep_client):
    notification = create_notification(rep)

    rep_client.post("/notifications/read", json={"ids": [notification.id]})

    assert notification.read_at == get_current_time()


def test_mark_read_increments_sync_version(rep, rep_client):
    notification = create_notification(rep)
    previous_version = notification.sync_version

    rep_client.post("/notifications/read", json={"ids": [notification.id]})

    assert notification.sync_version > previous_version


def test_mark_read_ignores_notification_of_another_recipient(rep, manager_client):
    notification = create_notification(rep)

    manager_client.post("/notifications/read", json={"ids": [notification.id]})

    assert notification.read_at is None
