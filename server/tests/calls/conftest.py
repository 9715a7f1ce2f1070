import pytest

from tests.factories.calls import create_call_agent


@pytest.fixture
def call_agent(team, manager):
    return create_call_agent(team)
