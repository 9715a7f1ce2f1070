from datetime import timedelta
from uuid import uuid4

from sunporch.appointments.models import DEFAULT_DURATION, Appointment
from sunporch.clock import get_current_time
from tests.helpers import save_record


def create_appointment(lead, **overrides):
    start = overrides.get("start", get_current_time() + timedelta(days=1))
    defaults = {"rep_id": lead.owner_id, "start": start, "end": start + DEFAULT_DURATION}
    return save_record(Appointment(team_id=lead.team_id, lead_id=lead.id, **defaults | overrides))


def build_appointment_body(lead_id, **overrides):
    return {"id": uuid4(), "leadId": lead_id, "start": "2027-01-13T10:00:00-07:00"} | overrides
