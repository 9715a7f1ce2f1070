from sunporch.tasks.models import Task
from tests.helpers import save_record


def create_task(assignee, **overrides):
    values = {"title": "Send the proposal"} | overrides
    return save_record(Task(team_id=assignee.team_id, assignee_id=assignee.id, **values))
