from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dev.openapi import OPENAPI_PATH
from sunporch.api.openapi import render_openapi_document
from sunporch.blueprints import BLUEPRINTS
from sunporch.database import Base, db


def test_openapi_file_matches_routes():
    is_current = OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi_document(BLUEPRINTS)

    assert is_current, 'openapi.json is stale: run "npm run generate"'


def test_migrations_match_models(app):
    migration_context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(migration_context, Base.metadata) == []
