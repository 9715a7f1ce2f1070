from datetime import timedelta
from uuid import uuid4

import pytest

from sunporch.sequences.models import EnrollmentStatus
from tests.factories.sequences import build_sms_step, enroll_new_lead
from tests.messaging import list_first_lines, run_worker_pass


@pytest.fixture
def enrollment(rep):
    """An enrollment whose step A is sent and whose step B is due in one hour."""
    enrollment = enroll_new_lead(rep, build_sms_step("A"), build_sms_step("B", delay_hours=1))
    run_worker_pass()
    return enrollment


def save_steps(client, enrollment, steps):
    defaults = {"channel": "sms", "delayHours": 1}
    body = {"steps": [defaults | step for step in steps]}
    assert client.patch(f"/sequences/{enrollment.sequence_id}", json=body).status_code == 200


def run_hourly_passes(clock, pass_count):
    for _ in range(pass_count):
        clock.shift(timedelta(hours=1))
        run_worker_pass()


@pytest.mark.parametrize(
    ("bodies", "expected_texts"),
    [
        pytest.param(["A", "B"], ["A", "B"], id="unchanged"),
        pytest.param(["A fixed", "B fixed"], ["A", "B fixed"], id="reworded"),
        pytest.param(["B", "A"], ["A", "B"], id="reordered"),
        pytest.param(["New", "A", "B"], ["A", "New", "B"], id="inserted first"),
        pytest.param(["B", "C"], ["A", "B", "C"], id="sent step removed"),
    ],
)
def test_edit_never_repeats_a_sent_step(
    enrollment, manager_client, clock, telephony, bodies, expected_texts
):
    save_steps(manager_client, enrollment, [{"body": body} for body in bodies])

    run_hourly_passes(clock, 3)

    assert list_first_lines(telephony) == expected_texts


def test_step_id_identifies_a_moved_and_reworded_step(enrollment, manager_client, clock, telephony):
    sent_step = enrollment.sequence.steps[0]
    steps = [{"id": uuid4(), "body": "New"}, {"id": sent_step.id, "body": "A fixed"}]
    save_steps(manager_client, enrollment, steps)

    run_hourly_passes(clock, 3)

    assert list_first_lines(telephony) == ["A", "New"]


def test_changed_delay_runs_from_the_previous_send(enrollment, manager_client):
    save_steps(manager_client, enrollment, [{"body": "A"}, {"body": "B", "delayHours": 5}])

    assert enrollment.due_at == enrollment.enrolled_at + timedelta(hours=5)


def test_removing_the_remaining_steps_completes_the_enrollment(enrollment, manager_client):
    save_steps(manager_client, enrollment, [{"body": "A"}])

    assert enrollment.status is EnrollmentStatus.COMPLETED
