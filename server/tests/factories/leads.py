from itertools import count
from uuid import uuid4

from sunporch.do_not_knock.models import DoNotKnockAddress
from sunporch.knocks.models import Interest, Knock
from sunporch.leads.models import Lead, LeadSource
from sunporch.timeline.models import TimelineEntry
from tests.helpers import list_records, save_record

house_numbers = count(1000)


def generate_address():
    return f"{next(house_numbers)} Larkspur Dr, Gilbert, AZ 85234"


def create_lead(owner, **overrides):
    defaults = {"name": "Elena Brooks", "address": generate_address(), "source": LeadSource.KNOCK}
    return save_record(Lead(team_id=owner.team_id, owner_id=owner.id, **defaults | overrides))


def create_knock(rep, **overrides):
    defaults = {"address": generate_address(), "interest": Interest.NOT_HOME}
    return save_record(Knock(team_id=rep.team_id, rep_id=rep.id, **defaults | overrides))


def create_do_not_knock_address(member, **overrides):
    values = {"address": generate_address()} | overrides
    return save_record(DoNotKnockAddress(team_id=member.team_id, added_by_id=member.id, **values))


def build_lead_body(**overrides):
    return {"id": uuid4(), "address": generate_address()} | overrides


def build_knock_body(**overrides):
    return build_lead_body(interest="interested") | overrides


def list_timeline_payloads(lead, entry_type):
    """Return the payloads of the lead's entries of `entry_type`, oldest first."""
    entries = list_records(TimelineEntry, lead_id=lead.id, type=entry_type)
    return [entry.payload for entry in sorted(entries, key=lambda entry: entry.at)]
