import pytest

from sunporch.imports.schemas import MAX_BATCH_ROW_COUNT
from sunporch.leads.models import Lead
from sunporch.messages.models import Message
from sunporch.notifications.models import Notification
from tests.factories.imports import build_import_row, post_import_batch
from tests.factories.leads import create_lead, list_timeline_payloads
from tests.factories.teams import create_member, create_team
from tests.helpers import count_queries, count_records, list_records

PHONE = "+14805550117"


@pytest.fixture
def import_rows(manager_client, rep):
    return lambda *rows: post_import_batch(manager_client, rep, rows).json


def get_only_lead():
    [lead] = list_records(Lead)
    return lead


def test_import_creates_lead_for_chosen_owner(import_rows, rep, rep_client):
    values = {
        "name": "Ana Ruiz",
        "phone": PHONE,
        "email": "ana@example.com",
        "stage": "lost",
        "lostReason": "Shaded roof",
        "systemKw": 8.4,
        "dealValue": 30000.5,
        "source": "knock",
        "smsConsent": True,
    }

    result = import_rows(build_import_row(**values))

    assert result == {"importedCount": 1, "mergedCount": 0, "rejectedRows": []}
    [lead] = rep_client.get("/leads").json["items"]
    assert lead.items() >= values.items()


def test_import_defaults_to_no_sms_consent(import_rows):
    import_rows(build_import_row(phone=PHONE))

    assert not get_only_lead().sms_consent


def test_import_gives_lost_lead_a_reason(import_rows):
    import_rows(build_import_row(stage="lost"))

    assert get_only_lead().lost_reason == "Imported as lost"


def test_import_assigns_lead_to_member_with_owner_email(import_rows, manager):
    import_rows(build_import_row(ownerEmail=manager.user.email.upper()))

    assert get_only_lead().owner_id == manager.id


def test_import_ignores_owner_email_of_another_team(import_rows, rep):
    import_rows(build_import_row(ownerEmail=create_member(create_team()).user.email))

    assert get_only_lead().owner_id == rep.id


def test_import_merges_into_existing_lead(import_rows, manager):
    lead = create_lead(manager, address="12 Oak St, Mesa")

    result = import_rows(build_import_row(address="12 Oak Street", phone=PHONE))

    assert (result["mergedCount"], lead.phone, lead.owner_id) == (1, PHONE, manager.id)


def test_import_merges_rows_of_one_batch(import_rows):
    result = import_rows(build_import_row(phone=PHONE), build_import_row(phone=PHONE))

    assert (result["importedCount"], result["mergedCount"], count_records(Lead)) == (1, 1, 1)


@pytest.mark.parametrize("address", ["12 Oak St", "Blue house on the corner"])
def test_repeated_import_adds_no_lead_or_note(import_rows, address):
    import_rows(build_import_row(address=address, note="South roof"))

    result = import_rows(build_import_row(address=address, note="South roof", rowNumber=9))

    assert (result["importedCount"], result["mergedCount"]) == (0, 1)
    assert list_timeline_payloads(get_only_lead(), "note") == [{"body": "South roof"}]


def test_import_recreates_deleted_lead_once(import_rows, manager_client):
    row = build_import_row(address="Blue house on the corner")
    import_rows(row)
    manager_client.delete(f"/leads/{get_only_lead().id}")

    assert [import_rows(row)["importedCount"] for _ in range(2)] == [1, 0]


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"email": "ana@example"}, "Enter a valid email address."),
        ({"address": "", "name": "Ana"}, "No address or phone."),
    ],
)
def test_import_rejects_invalid_row_and_keeps_the_others(import_rows, overrides, expected_reason):
    result = import_rows(build_import_row(rowNumber=7, **overrides), build_import_row())

    assert result["importedCount"] == 1
    assert result["rejectedRows"] == [{"rowNumber": 7, "reason": expected_reason}]


def test_import_stores_opt_outs(import_rows):
    contact = {"phone": PHONE, "email": "Ana@Example.com"}

    import_rows(build_import_row(**contact, optedOutSms=True, optedOutEmail=True))

    lead = get_only_lead()
    assert (lead.opted_out_sms, lead.opted_out_email) == (True, True)


def test_import_keeps_existing_opt_out(import_rows, manager_client):
    import_rows(build_import_row(phone=PHONE, optedOutSms=True))
    manager_client.delete(f"/leads/{get_only_lead().id}")

    import_rows(build_import_row(phone=PHONE, optedOutSms=False, smsConsent=True))

    assert get_only_lead().opted_out_sms


def test_import_creates_no_message_or_alert(import_rows, rep):
    existing_lead = create_lead(rep)

    import_rows(build_import_row(phone=PHONE), build_import_row(address=existing_lead.address))

    assert (count_records(Message), count_records(Notification)) == (0, 0)


def test_import_does_not_change_dashboard_figures(import_rows, rep, rep_client):
    rep.commission_rate = 0.1

    import_rows(build_import_row(), build_import_row(stage="signed", dealValue=30000))

    dashboard = rep_client.get("/dashboard?period=today").json
    assert [dashboard[name] for name in ("leadCount", "signedCount", "commission")] == [0, 0, 0]


def test_import_returns_422_for_removed_owner(manager_client, team):
    owner = create_member(team, active=False)

    assert post_import_batch(manager_client, owner, [build_import_row()]).status_code == 422


def test_import_returns_422_for_oversized_batch(manager_client, rep):
    rows = [build_import_row()] * (MAX_BATCH_ROW_COUNT + 1)

    assert post_import_batch(manager_client, rep, rows).status_code == 422


def test_import_query_count_does_not_grow_with_row_count(import_rows):
    def count_import_queries(indexes):
        rows = [
            build_import_row(phone=f"+1480555{index:04}", note="Note", optedOutSms=True)
            for index in indexes
        ]
        return count_queries(lambda: import_rows(*rows, build_import_row()))

    assert count_import_queries(range(2)) == count_import_queries(range(2, 50))
