from itertools import count

from sunporch.clock import get_current_time
from sunporch.messages.channels import Channel
from sunporch.sequences.models import Sequence, SequenceKind, SequenceStep
from sunporch.sequences.progress import start_enrollment
from tests.factories.leads import create_lead
from tests.helpers import save_record

PHONE = "+14805550142"
EMAIL = "elena@example.com"

subscriber_numbers = count(1000)


def generate_phone():
    return f"+1602555{next(subscriber_numbers)}"


def build_sms_step(body="Hi {firstName}", delay_hours=0):
    return {"channel": Channel.SMS, "delay_hours": delay_hours, "body": body}


def build_email_step(body="Hi {firstName}", delay_hours=0, subject="Your solar quote"):
    return build_sms_step(body, delay_hours) | {"channel": Channel.EMAIL, "subject": subject}


def create_sequence(team, *steps, **overrides):
    defaults = {
        "name": "After the knock",
        "kind": SequenceKind.FOLLOW_UP,
        "active": True,
        "created_at": get_current_time(),
        "steps": [
            SequenceStep(order=order, **step)
            for order, step in enumerate(steps or [build_sms_step()], start=1)
        ],
    }
    return save_record(Sequence(team_id=team.id, **defaults | overrides))


def create_enrollment(lead, sequence):
    return save_record(start_enrollment(lead, sequence, get_current_time()))


def enroll_new_lead(owner, *steps, **lead_overrides):
    """Create a lead with PHONE and EMAIL, and enroll it in a new sequence of `steps`."""
    lead = create_lead(owner, **{"phone": PHONE, "email": EMAIL} | lead_overrides)
    return create_enrollment(lead, create_sequence(owner.team, *steps))


def enroll_new_leads(owner, sequence, lead_count):
    leads = [create_lead(owner, phone=generate_phone()) for _ in range(lead_count)]
    return [create_enrollment(lead, sequence) for lead in leads]
