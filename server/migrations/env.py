from alembic import context
from sqlalchemy import NullPool, create_engine

import sunporch.app  # noqa: F401  (registers every model on Base.metadata)
from sunporch.database import Base
from sunporch.settings import DatabaseSettings, build_engine_url, load_settings

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
engine = create_engine(build_engine_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
