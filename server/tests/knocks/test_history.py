from sunporch.knocks.models import Interest
from tests.factories.leads import create_do_not_knock_address, create_knock, create_lead
from tests.factories.teams import create_manager, create_team

ADDRESS = "12 Oak St, Mesa"
EMPTY_HISTORY = {"lastKnock": None, "lead": None, "leadOwnerName": None, "doNotKnock": False}


def get_history(client):
    return client.get("/door-history", query_string={"address": "12 oak street mesa"}).json


def test_history_reveals_only_name_date_and_result_of_teammate_visit(manager, rep_client):
    create_lead(manager, address=ADDRESS)
    create_knock(manager, address=ADDRESS, interest=Interest.MAYBE, note="Bill about $240")

    assert get_history(rep_client) == EMPTY_HISTORY | {
        "leadOwnerName": manager.display_name,
        "lastKnock": {
            "repId": str(manager.id),
            "repName": manager.display_name,
            "interest": "maybe",
            "createdAt": "2027-01-12T17:00:00Z",
        },
    }


def test_history_returns_own_lead(rep, rep_client):
    lead = create_lead(rep, address=ADDRESS)

    assert get_history(rep_client)["lead"]["id"] == str(lead.id)


def test_history_returns_latest_knock(rep, rep_client, clock):
    create_knock(rep, address=ADDRESS)
    clock.shift(60)
    create_knock(rep, address=ADDRESS, interest=Interest.MAYBE)

    assert get_history(rep_client)["lastKnock"]["interest"] == "maybe"


def test_history_reports_do_not_knock_address(manager, rep_client):
    create_do_not_knock_address(manager, address=ADDRESS)

    assert get_history(rep_client)["doNotKnock"] is True


def test_history_ignores_other_cities_and_teams(rep, rep_client):
    create_knock(rep, address="12 Oak St, Gilbert")
    create_knock(create_manager(create_team()), address=ADDRESS)

    assert get_history(rep_client) == EMPTY_HISTORY
