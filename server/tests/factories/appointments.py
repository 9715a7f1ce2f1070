from datetime import timedelta

from sunporch.appointments.models import DEFAULT_DURATION, Appointment
from sunporch.clock import get_current_time
from tests.helpers import save_record


def create_appointment(lead, **overrides):
    start = overrides.get("start", get_current_time() + timedelta(days=1))
    defaults = {"rep_id": lead.owner_id, "start": start, "end": start + DEFAULT_DURATION}
    return save_record(Appointment(team_id=lead.team_id, lead_id=lead.id, **defaults | overrides))
