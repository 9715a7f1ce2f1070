"""The last knock, lead and do-not-knock status of an address."""

from sunporch.addresses.index import find_records_at_address
from sunporch.do_not_knock.models import DoNotKnockAddress
from sunporch.knocks.models import Knock
from sunporch.knocks.schemas import DoorHistoryResponse
from sunporch.leads.duplicates import find_duplicate_lead
from sunporch.leads.intake import IntakeResult
from sunporch.leads.service import build_intake_response
from sunporch.teams.models import Member


def get_door_history(member: Member, address: str) -> DoorHistoryResponse:
    knocks = find_records_at_address(Knock, member.team_id, address)
    lead = find_duplicate_lead(member.team_id, address=address)
    # The history reveals what a knock at this door would reveal, and no more.
    match = build_intake_response(member, IntakeResult(lead, merged=True) if lead else None)
    return DoorHistoryResponse(
        last_knock=max(knocks, key=lambda knock: knock.created_at, default=None),
        lead=match.lead,
        lead_owner_name=match.owner_name,
        do_not_knock=bool(find_records_at_address(DoNotKnockAddress, member.team_id, address)),
    )
