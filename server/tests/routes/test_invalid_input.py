"""No value in any field of any route produces a server error."""

import json
from dataclasses import replace
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from sunporch.database import db
from tests.routes.requests import PLACEHOLDER_PATTERN, send_sample
from tests.routes.samples import ALL_SAMPLES

NESTED_VALUE = json.loads("[" * 300 + "]" * 300)
BOUNDARY_VALUES = [
    *(None, True, [], {}, NESTED_VALUE),
    *("", " ", "a\x00b", "\ud800", "a\r\nBcc: b", "%_\\'\"", "{0}{", "../", "٣²", "☀" * 299),
    "a" * 20_000,
    *(-1, 0, 0.5, 2**31, 10**400, 1e308, 1e-308, float("inf"), float("nan"), "1e999999", "sNaN"),
    *("0001-01-01T00:00:00+23:59", "1900-01-01T00:00:00Z"),
    *("2199-12-31T23:59:59Z", "9999-12-31T23:59:59-23:59"),
]
JSON_VALUES = st.text() | st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text() | st.uuids().map(str),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=5,
)
SAMPLES_WITH_FIELDS = [sample for sample in ALL_SAMPLES if sample.body or sample.query]
SAMPLES_WITH_PATH_VARIABLES = [sample for sample in ALL_SAMPLES if "{" in sample.route]


@pytest.fixture(autouse=True)
def roll_back_requests(record_ids, monkeypatch):
    """Roll back each request's SQL, so that every input runs against the same records."""

    def flush_and_roll_back():
        db.session.flush()
        db.session.rollback()

    monkeypatch.setattr("sunporch.api.dispatch.commit_transaction", flush_and_roll_back)


def generate_replacements(document, value):
    """Yield copies of a JSON document, each with one node replaced by `value`."""
    if isinstance(document, dict):
        for key, child in document.items():
            for replacement in (value, *generate_replacements(child, value)):
                yield document | {key: replacement}
    if isinstance(document, list):
        for replacement in (value, *generate_replacements(document[0], value)):
            yield [replacement]


def generate_variants(sample, value):
    yield from (replace(sample, body=body) for body in generate_replacements(sample.body, value))
    yield from (
        replace(sample, query=query) for query in generate_replacements(sample.query, value)
    )


def list_server_errors(client, sample, values, record_ids):
    return [
        variant
        for value in values
        for variant in generate_variants(sample, value)
        if send_sample(client, variant, record_ids).status_code >= 500
    ]


@pytest.mark.parametrize("sample", SAMPLES_WITH_FIELDS, ids=str)
def test_boundary_values_cause_no_server_error(sample, record_ids, manager_client):
    assert list_server_errors(manager_client, sample, BOUNDARY_VALUES, record_ids) == []


@pytest.mark.parametrize("client_fixture_name", ["manager_client", "outsider_client"])
@pytest.mark.parametrize("sample", SAMPLES_WITH_FIELDS, ids=str)
def test_existing_ids_cause_no_server_error(request, sample, record_ids, client_fixture_name):
    client = request.getfixturevalue(client_fixture_name)
    existing_ids = [str(record_id) for record_id in record_ids.values()]

    assert list_server_errors(client, sample, existing_ids, record_ids) == []


@pytest.mark.parametrize("sample", SAMPLES_WITH_FIELDS, ids=str)
@given(value=JSON_VALUES)
@settings(
    max_examples=10,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
def test_generated_values_cause_no_server_error(sample, record_ids, manager_client, value):
    assert list_server_errors(manager_client, sample, [value], record_ids) == []


@pytest.mark.parametrize("sample", SAMPLES_WITH_PATH_VARIABLES, ids=str)
def test_unknown_path_variable_causes_no_server_error(sample, record_ids, manager_client):
    variable_name = PLACEHOLDER_PATTERN.search(sample.route)[1]

    statuses = [
        send_sample(manager_client, sample, record_ids | {variable_name: value}).status_code
        for value in (uuid4(), "%00", "%ED%A0%80", "a" * 4000)
    ]

    assert max(statuses) < 500
