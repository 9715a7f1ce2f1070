"""The routes of every feature."""

from sunporch.api.routing import ApiBlueprint
from sunporch.appointments.routes import blueprint as appointments_blueprint
from sunporch.auth.routes import blueprint as auth_blueprint
from sunporch.calls.routes import blueprint as calls_blueprint
from sunporch.dashboard.routes import blueprint as dashboard_blueprint
from sunporch.do_not_knock.routes import blueprint as do_not_knock_blueprint
from sunporch.exports.routes import blueprint as exports_blueprint
from sunporch.health.routes import blueprint as health_blueprint
from sunporch.imports.routes import blueprint as imports_blueprint
from sunporch.invites.routes import blueprint as invites_blueprint
from sunporch.knocks.routes import blueprint as knocks_blueprint
from sunporch.leads.routes import blueprint as leads_blueprint
from sunporch.messages.routes import blueprint as messages_blueprint
from sunporch.notifications.routes import blueprint as notifications_blueprint
from sunporch.sequences.routes import blueprint as sequences_blueprint
from sunporch.sync.routes import blueprint as sync_blueprint
from sunporch.tasks.routes import blueprint as tasks_blueprint
from sunporch.teams.routes import blueprint as teams_blueprint
from sunporch.timeline.routes import blueprint as timeline_blueprint

BLUEPRINTS: list[ApiBlueprint] = [
    health_blueprint,
    auth_blueprint,
    teams_blueprint,
    invites_blueprint,
    knocks_blueprint,
    do_not_knock_blueprint,
    leads_blueprint,
    timeline_blueprint,
    sync_blueprint,
    appointments_blueprint,
    tasks_blueprint,
    dashboard_blueprint,
    notifications_blueprint,
    sequences_blueprint,
    messages_blueprint,
    calls_blueprint,
    imports_blueprint,
    exports_blueprint,
]
