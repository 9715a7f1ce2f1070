from datetime import datetime

import pytest

from sunporch.tasks.service import create_lead_task
from tests.factories.leads import create_lead

TUESDAY, WEDNESDAY = 2, 3


@pytest.mark.parametrize(
    ("work_days", "tuesday_time", "expected_due_time"),
    [
        pytest.param([TUESDAY], "10:00", "2027-01-12T12:00", id="during-work"),
        pytest.param([TUESDAY], "02:00", "2027-01-12T11:00", id="before-work"),
        pytest.param([TUESDAY, WEDNESDAY], "20:00", "2027-01-13T11:00", id="after-work"),
        pytest.param([WEDNESDAY], "10:00", "2027-01-13T11:00", id="day-off"),
        pytest.param([TUESDAY], "21:00", "2027-01-19T11:00", id="one-day-a-week"),
        pytest.param([], "02:00", "2027-01-12T04:00", id="no-working-days"),
    ],
)
def test_automatic_task_is_due_two_hours_after_next_working_time(
    rep, clock, work_days, tuesday_time, expected_due_time
):
    rep.work_days = work_days
    clock.move_to(datetime.fromisoformat(f"2027-01-12T{tuesday_time}-07:00"))

    task = create_lead_task(create_lead(rep), "Call back Elena Brooks", "Left a voicemail")

    assert task.due_at == datetime.fromisoformat(f"{expected_due_time}-07:00")
