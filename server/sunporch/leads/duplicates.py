"""Detection of the existing lead that a new one duplicates."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import aliased

from sunporch.addresses.index import AddressIndex, list_address_keys
from sunporch.database import db
from sunporch.leads.models import Lead

# The planner assumes that a team missing from its statistics has one row, and would scan all of
# a new team's leads for each import batch. MATERIALIZED hides the team condition from that choice.
CANDIDATE_LEADS = aliased(
    Lead,
    select(Lead)
    .where(Lead.address_key.in_(bindparam("address_keys")) | Lead.phone.in_(bindparam("phones")))
    .cte()
    .prefix_with("MATERIALIZED"),
)
FIND_CANDIDATES_STATEMENT = select(CANDIDATE_LEADS).filter_by(team_id=bindparam("team_id"))


class MatchedField(StrEnum):
    ID = "id"
    ADDRESS = "address"
    PHONE = "phone"


@dataclass(frozen=True)
class LeadMatch:
    lead: Lead
    matched_field: MatchedField


class DuplicateIndex:
    """A team's leads that have one of the given addresses or phones, loaded with one query."""

    def __init__(
        self, team_id: UUID, addresses: Iterable[str], phones: Iterable[str | None]
    ) -> None:
        self._address_index = AddressIndex[Lead]()
        self._leads_by_phone: dict[str | None, set[Lead]] = defaultdict(set)
        parameters = {
            "team_id": team_id,
            "address_keys": list_address_keys(addresses),
            "phones": [phone for phone in phones if phone],
        }
        for lead in db.session.scalars(FIND_CANDIDATES_STATEMENT, parameters):
            self.add_lead(lead)

    def add_lead(self, lead: Lead) -> None:
        self._address_index.add_record(lead)
        if lead.phone:
            self._leads_by_phone[lead.phone].add(lead)

    def has_phone(self, phone: str | None) -> bool:
        return bool(self._leads_by_phone[phone])

    def find_match(self, address: str, phone: str | None) -> LeadMatch | None:
        """Prefer an address match, then one that also has `phone`, then the oldest lead."""
        address_matches = self._address_index.find_records(address)
        matches = address_matches or list(self._leads_by_phone[phone])
        if not matches:
            return None
        lead = min(
            matches,
            key=lambda lead: (bool(phone) and lead.phone != phone, lead.created_at, lead.id),
        )
        return LeadMatch(lead, MatchedField.ADDRESS if address_matches else MatchedField.PHONE)


def find_duplicate_lead(
    team_id: UUID, *, address: str = "", phone: str | None = None
) -> Lead | None:
    match = DuplicateIndex(team_id, [address], [phone]).find_match(address, phone)
    return match.lead if match else None
