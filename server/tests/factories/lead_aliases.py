from sunporch.leads.models import LeadAlias
from tests.helpers import save_record


def create_lead_alias(lead, member):
    """Create the alias of a lead that `member` created and that merged into `lead`."""
    return save_record(LeadAlias(team_id=lead.team_id, lead_id=lead.id, member_id=member.id))
