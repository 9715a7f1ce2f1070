import pytest

from sunporch.leads.models import Stage
from tests.factories.leads import create_lead
from tests.factories.teams import create_manager, create_team
from tests.helpers import count_queries

parametrize_list_paths = pytest.mark.parametrize("path", ["/leads", "/pipeline"])


def list_names(client, path, **query):
    body = client.get(path, query_string=query).json
    return [item["name"] for page in body.get("stages", [body]) for item in page["items"]]


@pytest.fixture
def team_leads(rep, manager, clock):
    create_lead(rep, name="Rep lead")
    clock.shift(60)
    create_lead(manager, name="Manager lead")
    create_lead(create_manager(create_team()), name="Other team lead")


@parametrize_list_paths
@pytest.mark.usefixtures("team_leads")
@pytest.mark.parametrize(
    ("client_name", "expected_name"),
    [("rep_client", "Rep lead"), ("manager_client", "Manager lead")],
)
def test_default_scope_is_own_leads(request, path, client_name, expected_name):
    assert list_names(request.getfixturevalue(client_name), path) == [expected_name]


@parametrize_list_paths
@pytest.mark.usefixtures("team_leads")
def test_team_scope_lists_most_recently_moved_first(manager_client, path):
    assert list_names(manager_client, path, scope="team") == ["Manager lead", "Rep lead"]


@parametrize_list_paths
@pytest.mark.usefixtures("team_leads")
def test_manager_filters_by_member(rep, manager_client, path):
    assert list_names(manager_client, path, scope="team", memberId=rep.id) == ["Rep lead"]


@parametrize_list_paths
def test_team_scope_returns_403_for_rep(rep_client, path):
    assert rep_client.get(f"{path}?scope=team").status_code == 403


@pytest.mark.parametrize(
    ("search_query", "is_match"),
    [
        ("jose", True),
        ("JOSÉ o'neil", True),
        ("neil alder", True),
        ("92 West Alder Street", True),
        ("alder st, mesa", True),
        ("(480) 555-0142", True),
        ("+1 480.555.0142", True),
        ("0142", True),
        ("92 0142", True),
        ("jose juniper", False),
        ("480 555 0143", False),
        ("%", False),
        ("j_se", False),
        ("\\", False),
    ],
)
def test_search_matches_name_address_and_phone(rep, rep_client, search_query, is_match):
    create_lead(rep, name="José O’Neil", address="92 W. Alder St, Mesa", phone="+14805550142")

    assert bool(list_names(rep_client, "/leads", q=search_query)) is is_match


def test_pipeline_of_new_team_has_every_stage_empty(manager_client):
    empty_column = {"leadCount": 0, "totalDealValue": 0, "items": [], "nextCursor": None}

    assert manager_client.get("/pipeline").json == {
        "stages": [{"stage": stage} | empty_column for stage in Stage]
    }


def test_pipeline_totals_cover_only_search_results(rep, rep_client):
    create_lead(rep, name="Elena Brooks", deal_value=100)
    create_lead(rep, name="Tom Okafor", deal_value=200)

    column = rep_client.get("/pipeline?q=okafor").json["stages"][0]

    assert (column["leadCount"], column["totalDealValue"], len(column["items"])) == (1, 200, 1)


def test_pipeline_totals_include_leads_beyond_the_first_page(rep, rep_client):
    for _ in range(22):
        create_lead(rep, deal_value=1000.25)

    column = rep_client.get("/pipeline").json["stages"][0]

    assert len(column["items"]) == 20
    assert (column["leadCount"], column["totalDealValue"]) == (22, 22005.5)


def test_pipeline_cursor_continues_in_the_lead_list(rep, rep_client):
    lead_ids = [str(create_lead(rep).id) for _ in range(22)]
    create_lead(rep, stage=Stage.SIGNED)

    column = rep_client.get("/pipeline").json["stages"][0]
    next_page = rep_client.get(f"/leads?stage=knocked&cursor={column['nextCursor']}").json

    assert [item["id"] for item in column["items"] + next_page["items"]] == sorted(lead_ids)[::-1]


@parametrize_list_paths
def test_query_count_does_not_grow_with_lead_count(rep, manager_client, path):
    create_lead(rep)
    initial_count = count_queries(lambda: manager_client.get(f"{path}?scope=team"))
    for stage in Stage:
        create_lead(rep, stage=stage)

    assert count_queries(lambda: manager_client.get(f"{path}?scope=team")) == initial_count
