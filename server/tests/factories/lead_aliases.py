from sunporch.leads.models import LeadAlias
from tests.helpers import save_record


def create_lead_alias(lead, member):
    """Return the id that `member` generated for a lead that merged into `lead`."""
    return save_record(LeadAlias(team_id=lead.team_id, lead_id=lead.id, member_id=member.id))
