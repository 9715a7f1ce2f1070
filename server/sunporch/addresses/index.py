"""Lookup of records by door."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import select

from sunporch.addresses.models import AddressedRecord
from sunporch.addresses.parser import parse_address
from sunporch.database import db

AddressedRecordT = TypeVar("AddressedRecordT", bound=AddressedRecord)


class AddressIndex(Generic[AddressedRecordT]):
    """Loaded records by address, so that a batch of lookups needs one query."""

    def __init__(self, records: Iterable[AddressedRecordT] = ()) -> None:
        self._records_by_key: dict[str | None, set[AddressedRecordT]] = defaultdict(set)
        for record in records:
            self.add_record(record)

    def add_record(self, record: AddressedRecordT) -> None:
        if record.address_key:
            self._records_by_key[record.address_key].add(record)

    def find_records(self, address: str) -> list[AddressedRecordT]:
        parsed_address = parse_address(address)
        candidates = self._records_by_key[parsed_address.key]
        return [record for record in candidates if record.matches_address(parsed_address)]


def list_address_keys(addresses: Iterable[str]) -> list[str]:
    return [key for address in addresses if (key := parse_address(address).key)]


def load_address_index(
    model: type[AddressedRecordT], team_id: UUID, addresses: Iterable[str]
) -> AddressIndex[AddressedRecordT]:
    is_candidate = model.address_key.in_(list_address_keys(addresses))
    statement = select(model).where(model.team_id == team_id, is_candidate)
    return AddressIndex(db.session.scalars(statement))


def find_records_at_address(
    model: type[AddressedRecordT], team_id: UUID, address: str
) -> list[AddressedRecordT]:
    return load_address_index(model, team_id, [address]).find_records(address)
