from sqlalchemy.orm import Mapped, validates

from sunporch.addresses.parser import ParsedAddress, parse_address
from sunporch.sync.versioning import SynchronizedRecord


class AddressedRecord(SynchronizedRecord):
    """A row about one door. `address_key` finds the candidates for an address comparison."""

    __abstract__ = True

    address: Mapped[str]
    address_key: Mapped[str | None]

    @validates("address")
    def update_address_key(self, _attribute_name: str, address: str) -> str:
        self.address_key = parse_address(address).key
        return address

    def matches_address(self, parsed_address: ParsedAddress) -> bool:
        return parse_address(self.address).matches_address(parsed_address)
