from datetime import timedelta
from decimal import Decimal

import pytest

from sunporch.leads.models import SIGNED_STAGES, Lead, Stage
from sunporch.leads.stages import change_stage
from tests.dashboard.helpers import get_dashboard, get_metric_by_rep, get_statement
from tests.factories.dashboard import create_signed_deal
from tests.factories.imports import build_import_row, post_import_batch
from tests.factories.leads import create_lead
from tests.factories.teams import create_team
from tests.helpers import list_records


@pytest.fixture
def team(app):
    return create_team(default_commission_rate=Decimal("0.1"))


def move_deal(lead, stage):
    change_stage(lead, stage, actor_id=lead.owner_id)


def list_daily_commissions(client):
    return [point["commission"] for point in get_dashboard(client, period="7d")["timeSeries"]]


@pytest.mark.parametrize("stage", Stage)
def test_only_signed_stages_earn_commission(rep, rep_client, stage):
    create_signed_deal(rep, stage=stage)

    assert get_dashboard(rep_client)["commission"] == (3000 if stage in SIGNED_STAGES else 0)


@pytest.mark.parametrize(
    ("member_rate", "expected_commission"),
    [(None, 3000), (Decimal("0.125"), 3750), (Decimal(0), 0)],
)
def test_commission_uses_current_member_rate_or_team_default(
    rep, rep_client, member_rate, expected_commission
):
    create_signed_deal(rep)
    rep.commission_rate = member_rate

    assert get_dashboard(rep_client)["commission"] == expected_commission


def test_commission_uses_current_deal_value(rep, rep_client):
    create_signed_deal(rep).deal_value = Decimal(42000)

    assert get_dashboard(rep_client)["commission"] == 4200


def test_deal_without_value_counts_as_signed_and_earns_nothing(rep, rep_client):
    create_signed_deal(rep, deal_value=None)

    dashboard = get_dashboard(rep_client)

    assert (dashboard["signedCount"], dashboard["commission"]) == (1, 0)


def test_deal_counts_once_on_its_signing_day(rep, rep_client, clock):
    lead = create_signed_deal(rep)
    for stage in (Stage.PERMITTING, Stage.INSTALLED):
        clock.shift(timedelta(days=1))
        move_deal(lead, stage)

    assert list_daily_commissions(rep_client)[-3:] == [3000, 0, 0]


def test_reassignment_does_not_move_credit(manager, rep, manager_client):
    lead = create_signed_deal(rep)
    lead.owner_id = manager.id
    move_deal(lead, Stage.INSTALLED)

    dashboard = get_dashboard(manager_client, scope="team")

    assert get_metric_by_rep(dashboard, "commission") == {"Dana Reed": 0, "Luis Ortega": 3000}


def test_removed_member_commission_stays_in_team_total(rep, manager_client):
    create_signed_deal(rep)
    rep.active = False

    assert get_dashboard(manager_client, scope="team")["commission"] == 3000


@pytest.mark.parametrize(
    "stages",
    [[Stage.PROPOSAL_SENT], [Stage.PROPOSAL_SENT, Stage.LOST], [Stage.LOST, Stage.KNOCKED]],
)
def test_move_before_signed_suspends_credit(rep, rep_client, stages):
    lead = create_signed_deal(rep)
    for stage in stages:
        move_deal(lead, stage)

    assert get_dashboard(rep_client)["signedCount"] == 0


@pytest.mark.parametrize(("hour_count", "expected_commissions"), [(24, [3000, 0]), (25, [0, 3000])])
def test_signing_again_keeps_original_date_for_24_hours(
    rep, rep_client, clock, hour_count, expected_commissions
):
    lead = create_signed_deal(rep)
    move_deal(lead, Stage.PROPOSAL_SENT)
    clock.shift(timedelta(hours=hour_count))
    move_deal(lead, Stage.SIGNED)

    assert list_daily_commissions(rep_client)[-2:] == expected_commissions


@pytest.mark.parametrize(("hour_count", "expected_name"), [(24, "Luis Ortega"), (25, "Dana Reed")])
def test_signing_again_keeps_original_member_for_24_hours_after_suspension(
    manager, rep, manager_client, clock, hour_count, expected_name
):
    lead = create_signed_deal(rep)
    clock.shift(timedelta(days=9))
    move_deal(lead, Stage.PROPOSAL_SENT)
    lead.owner_id = manager.id
    clock.shift(timedelta(hours=hour_count))
    move_deal(lead, Stage.SIGNED)

    [line] = get_statement(manager_client, period="30d", scope="team")["items"]

    assert line["memberName"] == expected_name


def test_deal_signed_by_manager_is_credited_to_its_owner(rep, rep_client, manager_client):
    lead = create_lead(rep, deal_value=30000)

    manager_client.patch(f"/leads/{lead.id}/stage", json={"stage": "signed"})

    assert get_dashboard(rep_client)["commission"] == 3000


def test_deal_imported_as_signed_earns_nothing_when_installed(rep, rep_client, manager_client):
    post_import_batch(manager_client, rep, [build_import_row(stage="signed", dealValue=30000)])
    [lead] = list_records(Lead)
    move_deal(lead, Stage.INSTALLED)

    assert get_dashboard(rep_client)["commission"] == 0


def test_deal_lost_after_signing_counts_and_is_reported(rep, rep_client):
    create_signed_deal(rep)
    move_deal(create_signed_deal(rep, deal_value=Decimal(20000)), Stage.LOST)

    dashboard = get_dashboard(rep_client)

    assert (dashboard["commission"], dashboard["lostCommission"]) == (5000, 2000)


def test_deleted_deal_earns_no_commission(rep, rep_client):
    rep_client.delete(f"/leads/{create_signed_deal(rep).id}")

    assert get_dashboard(rep_client)["commission"] == 0


def test_commission_is_rounded_per_deal(rep, rep_client):
    for _ in range(3):
        create_signed_deal(rep, deal_value=Decimal("100.05"))

    statement = get_statement(rep_client)

    assert [line["commission"] for line in statement["items"]] == [10.01, 10.01, 10.01]
    assert statement["commission"] == get_dashboard(rep_client)["commission"] == 30.03


def test_statement_line_has_value_and_rate(rep, rep_client):
    lead = create_signed_deal(rep, address="418 Juniper Ct")

    assert get_statement(rep_client)["items"] == [
        {
            "leadId": str(lead.id),
            "leadName": "Elena Brooks",
            "address": "418 Juniper Ct",
            "stage": "signed",
            "memberId": str(rep.id),
            "memberName": "Luis Ortega",
            "signedAt": "2027-01-12T17:00:00Z",
            "dealValue": 30000,
            "commissionRate": 0.1,
            "commission": 3000,
        }
    ]


def test_statement_names_first_and_last_date(rep_client):
    statement = get_statement(rep_client, period="7d")

    assert (statement["firstDate"], statement["lastDate"]) == ("2027-01-06", "2027-01-12")


def test_statement_totals_cover_all_pages(rep, rep_client):
    for _ in range(3):
        create_signed_deal(rep)

    statement = get_statement(rep_client, limit=1)

    assert (statement["signedCount"], statement["totalDealValue"]) == (3, 90000)


def test_statement_pages_list_each_deal_once(rep, rep_client):
    lead_ids = [str(create_signed_deal(rep).id) for _ in range(3)]

    first_page = get_statement(rep_client, limit=2)
    second_page = get_statement(rep_client, limit=2, cursor=first_page["nextCursor"])

    lines = first_page["items"] + second_page["items"]
    assert sorted(line["leadId"] for line in lines) == sorted(lead_ids)
