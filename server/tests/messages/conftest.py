import pytest

from tests.factories.sequences import build_sms_step, enroll_new_lead
from tests.messaging import run_worker_pass


@pytest.fixture
def texted_enrollment(rep):
    """An active enrollment whose first text is sent and whose second is due in 24 hours."""
    enrollment = enroll_new_lead(rep, build_sms_step(), build_sms_step(delay_hours=24))
    run_worker_pass()
    return enrollment
