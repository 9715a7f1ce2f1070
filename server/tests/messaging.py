"""Actions shared by the sequence and message tests."""

from sunporch.database import db
from sunporch.messages.delivery import deliver_messages
from sunporch.sequences.scheduler import run_scheduler
from tests.factories.sequences import PHONE


def run_worker_pass():
    db.session.commit()
    run_scheduler()
    deliver_messages()


def post_inbound_text(client, body, *, phone=PHONE, line_number=None, webhook_id=None):
    data = {"from": phone, "to": line_number, "body": body}
    response = client.post_webhook("/webhooks/sms", "sms.received", data, webhook_id=webhook_id)
    assert response.status_code == 204, response.json


def post_receipt(client, message_id, status):
    data = {"messageId": str(message_id), "status": status}
    response = client.post_webhook("/webhooks/sms", "sms.status", data)
    assert response.status_code == 204, response.json


def list_first_lines(telephony):
    """Return each sent text without the opt-out notice on its second line."""
    return [sms.body.partition("\n")[0] for sms in telephony.sent_messages]
