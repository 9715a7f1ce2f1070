import csv
import io
from decimal import Decimal
from zoneinfo import ZoneInfo

import pytest

from sunporch.exports.csv_writer import generate_csv
from tests.factories.imports import post_import_preview
from tests.factories.leads import create_knock, create_lead
from tests.factories.teams import create_member, create_team
from tests.helpers import count_queries

FILE_NAMES = ["leads.csv", "knocks.csv", "commission.csv"]


def fetch_rows(client, path):
    text = client.get(f"/exports/{path}").data.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline="")))


def create_activity(member, **lead_overrides):
    """Create one row for each of the three exports."""
    knock = create_knock(member)
    credit = {"credited_member_id": member.id, "credited_at": knock.created_at}
    return create_lead(member, address=knock.address, stage="signed", **credit | lead_overrides)


def test_export_leads_writes_readable_values_in_team_time_zone(rep, rep_client):
    create_lead(rep, name="José", stage="proposal_sent", deal_value=30000, opted_out_sms=True)
    expected = {
        "Name": "José",
        "Email": "",
        "Stage": "Proposal Sent",
        "Deal Value": "30000",
        "Opted Out of Texts": "Yes",
        "Created": "2027-01-12 10:00:00",
    }

    [row] = fetch_rows(rep_client, "leads.csv")

    assert row.items() >= expected.items()


def test_export_knocks_escapes_formulas_but_not_negative_numbers(rep, rep_client):
    create_knock(rep, note="=1+1", lng=-111.76)

    [row] = fetch_rows(rep_client, "knocks.csv")

    assert (row["Note"], row["Longitude"]) == ("'=1+1", "-111.76")


def test_export_commission_adds_up_to_dashboard_figure(rep, rep_client):
    rep.commission_rate = Decimal("0.075")
    for deal_value in ("30000.50", "18999.99"):
        create_activity(rep, deal_value=Decimal(deal_value))

    rows = fetch_rows(rep_client, "commission.csv?period=7d")

    total = sum(Decimal(row["Commission"]) for row in rows)
    assert float(total) == rep_client.get("/dashboard?period=7d").json["commission"] == 3675.04


@pytest.mark.parametrize("file_name", FILE_NAMES)
def test_export_defaults_to_own_records(rep, manager, rep_client, file_name):
    own_lead, _ = create_activity(rep), create_activity(manager)

    assert [row["Address"] for row in fetch_rows(rep_client, file_name)] == [own_lead.address]


@pytest.mark.parametrize("file_name", FILE_NAMES)
def test_team_export_covers_only_the_managers_team(rep, manager, manager_client, file_name):
    expected_addresses = {create_activity(member).address for member in (rep, manager)}
    create_activity(create_member(create_team()))

    rows = fetch_rows(manager_client, f"{file_name}?scope=team")

    assert {row["Address"] for row in rows} == expected_addresses


@pytest.mark.parametrize("file_name", FILE_NAMES)
def test_team_export_returns_403_for_rep(rep_client, file_name):
    assert rep_client.get(f"/exports/{file_name}?scope=team").status_code == 403


@pytest.mark.parametrize("file_name", FILE_NAMES)
def test_export_query_count_does_not_grow_with_row_count(rep, rep_client, file_name):
    create_activity(rep)
    initial_count = count_queries(lambda: fetch_rows(rep_client, file_name))
    for _ in range(5):
        create_activity(rep)

    assert count_queries(lambda: fetch_rows(rep_client, file_name)) == initial_count


def test_import_preview_recovers_exported_lead(manager, manager_client):
    lead = create_lead(manager, name="=Ana", phone="+14805550117", opted_out_email=True)

    content = manager_client.get("/exports/leads.csv").data

    preview = post_import_preview(manager_client, content).json
    [row] = preview["rows"]
    assert {field: row[index] for field, index in preview["columnMapping"].items()} == {
        "name": "=Ana",
        "phone": "+14805550117",
        "email": "",
        "address": lead.address,
        "stage": "Knocked",
        "lostReason": "",
        "systemKw": "",
        "dealValue": "",
        "source": "Knock",
        "smsConsent": "Yes",
        "optedOutSms": "No",
        "optedOutEmail": "Yes",
        "ownerEmail": manager.user.email,
    }


def test_generate_csv_yields_first_chunk_before_reading_all_rows():
    rows = iter([["12 Oak St"]] * 100_000)

    next(generate_csv(["Address"], rows, ZoneInfo("UTC")))

    assert len(list(rows)) > 90_000
