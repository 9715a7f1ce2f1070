from decimal import Decimal

from sunporch.leads.models import Stage
from sunporch.leads.stages import change_stage
from tests.factories.leads import create_lead
from tests.helpers import save_record


def create_signed_deal(owner, *, stage=Stage.SIGNED, **overrides):
    """Create a lead and move it to `stage`, so that the credit rules apply."""
    lead = create_lead(owner, **{"deal_value": Decimal(30000)} | overrides)
    change_stage(lead, stage, actor_id=owner.id)
    return save_record(lead)
