from datetime import UTC, datetime

import pytest
import time_machine
from sqlalchemy import text

from dev.database import drop_database, get_database_url, recreate_database
from sunporch.app import create_app
from sunporch.database import Base, db
from sunporch.gateways.interfaces import Gateways
from sunporch.settings import Settings
from tests.client import GATEWAY_SECRET, ApiClient, create_client
from tests.factories.teams import create_manager, create_member, create_team
from tests.fakes import FakeMailer, FakePushSender, FakeTelephonyGateway

# A Tuesday, 10:00 in America/Phoenix, the default time zone of test teams.
START_TIME = datetime(2027, 1, 12, 17, tzinfo=UTC)


@pytest.fixture(scope="session")
def settings(worker_id):
    database_url = get_database_url(f"test_{worker_id}")
    recreate_database(database_url)
    yield Settings(
        database_url=database_url,
        secret_key="test-secret-key-of-at-least-32-characters",
        public_url="https://sunporch.example.com",
        smtp_url="smtp://localhost",
        mail_from="Sunporch <mail@sunporch.example.com>",
        gateway_secret=GATEWAY_SECRET,
    )
    drop_database(database_url)


@pytest.fixture(scope="session")
def shared_app(settings):
    app = create_app(settings, Gateways(FakeTelephonyGateway(), FakePushSender(), FakeMailer()))
    app.test_client_class = ApiClient
    return app


@pytest.fixture
def app(shared_app, settings, clock, telephony, push_sender, mailer):
    """The application in an active context, with new fakes, default settings and no rows."""
    shared_app.extensions.update(
        settings=settings.model_copy(), gateways=Gateways(telephony, push_sender, mailer)
    )
    with shared_app.app_context():
        yield shared_app
        delete_all_rows()


def delete_all_rows():
    db.session.rollback()
    tables = reversed(Base.metadata.sorted_tables)
    db.session.execute(text("; ".join(f"DELETE FROM {table.name}" for table in tables)))
    db.session.commit()


@pytest.fixture
def clock():
    """A frozen clock. Tests change it with `move_to` and `shift`."""
    with time_machine.travel(START_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture
def telephony():
    return FakeTelephonyGateway()


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def team(app):
    return create_team()


@pytest.fixture
def manager(team):
    return create_manager(team)


@pytest.fixture
def rep(team):
    return create_member(team)


@pytest.fixture
def client(app):
    """A client with no session."""
    return app.test_client()


@pytest.fixture
def manager_client(manager):
    return create_client(manager)


@pytest.fixture
def rep_client(rep):
    return create_client(rep)
