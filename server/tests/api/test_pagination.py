import pytest

from tests.factories.notifications import create_notification


def test_pages_return_each_record_once_when_timestamps_are_equal(rep, rep_client):
    expected_ids = [str(create_notification(rep).id) for _ in range(3)]

    first_page = rep_client.get("/notifications?limit=2").json
    second_page = rep_client.get(f"/notifications?limit=2&cursor={first_page['nextCursor']}").json

    actual_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert sorted(actual_ids) == sorted(expected_ids)


def test_full_last_page_has_no_next_cursor(rep, rep_client):
    create_notification(rep)

    assert rep_client.get("/notifications?limit=1").json["nextCursor"] is None


@pytest.mark.parametrize(
    ("parameter", "value"), [("limit", "201"), ("limit", "0"), ("cursor", "é"), ("cursor", "e30")]
)
def test_invalid_page_parameter_is_named_in_fields(rep_client, parameter, value):
    response = rep_client.get("/notifications", query_string={parameter: value})

    assert list(response.json["fields"]) == [parameter]
