from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlalchemy.exc import OperationalError

import sunporch.app  # noqa: F401  (registers every model on Base.metadata)
from sunporch.database import Base
from sunporch.settings import DatabaseSettings, build_engine_url, load_settings

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
engine = create_engine(build_engine_url(database_url), poolclass=NullPool)

try:
    connection = engine.connect()
except OperationalError as error:
    raise SystemExit(f"Cannot connect to DATABASE_URL: {str(error.orig).splitlines()[0]}") from None

with connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
