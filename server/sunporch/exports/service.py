from collections.abc import Iterator, Mapping, Sequence
from operator import attrgetter
from typing import Any

from sqlalchemy import Executable, SQLColumnExpression, select

from sunporch.auth.models import User
from sunporch.dashboard.commission import list_commission_lines
from sunporch.dashboard.schemas import DashboardQuery
from sunporch.database import db
from sunporch.exports.csv_writer import generate_csv
from sunporch.knocks.models import Knock
from sunporch.leads.models import Lead
from sunporch.teams.models import Member
from sunporch.teams.scope import ScopeQuery, resolve_scope

FETCH_ROW_COUNT = 1000

ColumnsByHeader = Mapping[str, SQLColumnExpression[Any]]

# imports/column_mapping.py recognizes these headers, up to "Owner Email".
LEAD_COLUMNS: ColumnsByHeader = {
    "Name": Lead.name,
    "Phone": Lead.phone,
    "Email": Lead.email,
    "Address": Lead.address,
    "Stage": Lead.stage,
    "Lost Reason": Lead.lost_reason,
    "System Size (kW)": Lead.system_kw,
    "Deal Value": Lead.deal_value,
    "Source": Lead.source,
    "OK to Text": Lead.sms_consent,
    "Opted Out of Texts": Lead.opted_out_sms,
    "Opted Out of Email": Lead.opted_out_email,
    "Owner Email": User.email,
    "Owner": Member.display_name,
    "Created": Lead.created_at,
    "Stage Changed": Lead.stage_changed_at,
    "Last Contact": Lead.last_contact_at,
}
KNOCK_COLUMNS: ColumnsByHeader = {
    "Time": Knock.created_at,
    "Rep": Member.display_name,
    "Address": Knock.address,
    "Result": Knock.interest,
    "Note": Knock.note,
    "Latitude": Knock.lat,
    "Longitude": Knock.lng,
}
COMMISSION_ATTRIBUTES = {
    "Signed": "signed_at",
    "Rep": "member_name",
    "Name": "lead_name",
    "Address": "address",
    "Stage": "stage",
    "Deal Value": "deal_value",
    "Rate": "commission_rate",
    "Commission": "commission",
}


def export_leads(member: Member, query: ScopeQuery) -> Iterator[str]:
    owner_id = resolve_scope(member, query)
    statement = (
        select(*LEAD_COLUMNS.values())
        .join(Lead.owner)
        .outerjoin(Member.user)
        .where(Lead.owner_id == owner_id if owner_id else Lead.team_id == member.team_id)
        .order_by(Lead.created_at, Lead.id)
    )
    return generate_csv(LEAD_COLUMNS, stream_rows(statement), member.team.zone_info)


def export_knocks(member: Member, query: ScopeQuery) -> Iterator[str]:
    rep_id = resolve_scope(member, query)
    statement = (
        select(*KNOCK_COLUMNS.values())
        .join(Knock.rep)
        .where(Knock.rep_id == rep_id if rep_id else Knock.team_id == member.team_id)
        .order_by(Knock.created_at)
    )
    return generate_csv(KNOCK_COLUMNS, stream_rows(statement), member.team.zone_info)


def export_commission_statement(member: Member, query: DashboardQuery) -> Iterator[str]:
    rows = map(attrgetter(*COMMISSION_ATTRIBUTES.values()), list_commission_lines(member, query))
    return generate_csv(COMMISSION_ATTRIBUTES, rows, member.team.zone_info)


def stream_rows(statement: Executable) -> Iterator[Sequence[object]]:
    """Read from a server-side cursor, which opens after the request's transaction commits."""
    yield from db.session.execute(statement, execution_options={"yield_per": FETCH_ROW_COUNT})
