from sunporch.notifications.models import Notification, NotificationKind, PushStatus
from tests.helpers import save_record


def create_notification(recipient, **overrides):
    defaults = {
        "kind": NotificationKind.NEW_LEAD,
        "title": "New lead",
        "body": "Grace Lindqvist called.",
        "push_status": PushStatus.SENT,
    }
    return save_record(
        Notification(team_id=recipient.team_id, recipient_id=recipient.id, **defaults | overrides)
    )
