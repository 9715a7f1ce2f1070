from datetime import datetime

import pytest

from dev.demo.seed import seed_demo_team
from sunporch.teams.models import Member, Role
from tests.client import create_client
from tests.factories.calls import LINE_NUMBER
from tests.helpers import list_records


def list_times_today(client, path, field_name, now):
    items = client.get(path, query_string={"limit": 200}).json["items"]
    times = [datetime.fromisoformat(item[field_name]).astimezone(now.tzinfo) for item in items]
    return [time for time in times if time.date() == now.date()]


@pytest.mark.parametrize("local_time", ["2027-01-10T00:10", "2027-01-16T23:50"])
def test_manager_has_content_on_today_at_any_hour(app, clock, telephony, local_time):
    now = datetime.fromisoformat(f"{local_time}-07:00")
    clock.move_to(now)
    telephony.list_line_numbers = lambda _team_id: [LINE_NUMBER]

    seed_demo_team()

    client = create_client(*list_records(Member, role=Role.MANAGER))
    assert list_times_today(client, "/leads", "createdAt", now)
    assert max(list_times_today(client, "/appointments", "start", now)) > now
    assert max(list_times_today(client, "/tasks", "dueAt", now)) > now
