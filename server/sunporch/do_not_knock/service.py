from uuid import UUID

from sqlalchemy import select

from sunporch.addresses.index import find_records_at_address, load_address_index
from sunporch.addresses.parser import parse_address
from sunporch.api.pagination import PageQuery, RecordPage, fetch_page
from sunporch.database import db, find_team_record, get_team_record
from sunporch.do_not_knock.models import DoNotKnockAddress
from sunporch.do_not_knock.pasted_lines import parse_pasted_line
from sunporch.do_not_knock.schemas import (
    DoNotKnockAddressCreate,
    DoNotKnockBulkCreate,
    DoNotKnockBulkResponse,
)
from sunporch.sync.models import RecordType
from sunporch.sync.tombstones import add_tombstone
from sunporch.teams.models import Member


def list_addresses(member: Member, query: PageQuery) -> RecordPage[DoNotKnockAddress]:
    statement = select(DoNotKnockAddress).filter_by(team_id=member.team_id)
    return fetch_page(statement, DoNotKnockAddress.created_at, query)


def create_address(member: Member, body: DoNotKnockAddressCreate) -> DoNotKnockAddress:
    if record := find_team_record(DoNotKnockAddress, member.team_id, body.id):
        return record
    if duplicates := find_records_at_address(DoNotKnockAddress, member.team_id, body.address):
        return duplicates[0]
    record = DoNotKnockAddress(
        id=body.id,
        team_id=member.team_id,
        added_by_id=member.id,
        address=body.address,
        note=body.note or "",
        created_at=body.created_at,
    )
    db.session.add(record)
    return record


def create_addresses(member: Member, body: DoNotKnockBulkCreate) -> DoNotKnockBulkResponse:
    entries = [parse_pasted_line(line) for line in body.addresses if line]
    addresses = [address for address, _ in entries]
    index = load_address_index(DoNotKnockAddress, member.team_id, addresses)
    result = DoNotKnockBulkResponse(added_count=0, duplicate_count=0, rejected_addresses=[])
    for address, remark in entries:
        if parse_address(address).key is None:
            result.rejected_addresses.append(address)
        elif index.find_records(address):
            result.duplicate_count += 1
        else:
            record = DoNotKnockAddress(
                team_id=member.team_id,
                added_by_id=member.id,
                address=address,
                note=" · ".join(filter(None, [body.note, remark])),
            )
            db.session.add(record)
            index.add_record(record)
            result.added_count += 1
    return result


def delete_address(member: Member, address_id: UUID) -> None:
    record = get_team_record(DoNotKnockAddress, member.team_id, address_id, label="address")
    add_tombstone(RecordType.DO_NOT_KNOCK_ADDRESS, record, member_id=None)
    db.session.delete(record)
