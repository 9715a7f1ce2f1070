import pytest
from sqlalchemy import func, select

from sunporch.database import Base, db
from sunporch.gateways.interfaces import GatewayError
from tests.factories.calls import CALLER_DETAILS, FIRST_SLOT_BOOKING, LINE_NUMBER, create_call_agent
from tests.factories.teams import create_team

SCRIPT = {"greeting": "Hello.", "questions": ["Do you have a pool?"], "qualifyRule": "q1 = yes"}
CONFIG = SCRIPT | {"lineNumber": LINE_NUMBER, "enabled": True}


@pytest.fixture(autouse=True)
def assign_line(telephony, team):
    telephony.line_numbers_by_team[team.id] = [LINE_NUMBER]


def count_all_rows():
    tables = Base.metadata.sorted_tables
    return [db.session.scalar(select(func.count()).select_from(table)) for table in tables]


def test_new_team_gets_solar_defaults_with_the_agent_off(manager_client):
    config = manager_client.get("/call-agent").json

    assert config["greeting"] == "Thanks for calling Mesa Solar."
    assert config["qualifyRule"] == "q1 = yes and q2 >= 100 and q3 = yes"
    assert (config["lineNumber"], config["enabled"]) == (None, False)


def test_update_saves_the_configuration(manager_client, team):
    manager_client.put("/call-agent", json=CONFIG)

    assert manager_client.get("/call-agent").json == CONFIG | {"teamId": str(team.id)}


@pytest.mark.parametrize(
    ("changes", "field_name"),
    [
        ({"lineNumber": "+14805550199"}, "lineNumber"),
        ({"lineNumber": None}, "lineNumber"),
        ({"greeting": " "}, "greeting"),
        ({"questions": [""]}, "questions.0"),
        ({"questions": ["Why?"] * 11}, "questions"),
        ({"qualifyRule": "q2 = yes"}, "qualifyRule"),
    ],
)
def test_invalid_configuration_returns_422_for_the_field(manager_client, changes, field_name):
    response = manager_client.put("/call-agent", json=CONFIG | changes)

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])


def test_line_moved_by_the_gateway_leaves_its_previous_team(manager_client):
    previous_config = create_call_agent(create_team())

    manager_client.put("/call-agent", json=CONFIG)

    assert (previous_config.line_number, previous_config.enabled) == (None, False)


def test_new_line_returns_503_while_the_gateway_is_down(manager_client, telephony):
    telephony.error = GatewayError("timeout")

    assert manager_client.put("/call-agent", json=CONFIG).status_code == 503


def test_agent_can_be_turned_off_while_the_gateway_is_down(manager_client, telephony, call_agent):
    telephony.error = GatewayError("timeout")

    manager_client.put("/call-agent", json=CONFIG | {"enabled": False})

    assert call_agent.enabled is False


@pytest.mark.parametrize(("is_connected", "expected"), [(True, [LINE_NUMBER]), (False, [])])
def test_lines_come_from_the_gateway(manager_client, telephony, is_connected, expected):
    telephony.is_connected = is_connected

    assert manager_client.get("/call-agent/lines").json == {"lineNumbers": expected}


def test_simulation_uses_the_draft_script(manager_client):
    simulation = manager_client.post("/call-agent/simulate", json=SCRIPT).json

    assert simulation["turns"][0]["text"].endswith("Do you have a pool?")
    assert simulation["outcome"] is None


def test_simulated_booking_saves_nothing(manager_client):
    row_counts = count_all_rows()
    utterances = ["Yes", *CALLER_DETAILS, *FIRST_SLOT_BOOKING, "Ignored after the end."]

    response = manager_client.post("/call-agent/simulate", json=SCRIPT | {"utterances": utterances})

    assert response.json["outcome"] == "qualified_booked"
    assert count_all_rows() == row_counts
