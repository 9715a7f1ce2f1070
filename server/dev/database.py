"""Creation of the databases that development, tests and benchmarks use."""

from pathlib import Path
from typing import Any

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from sunporch.settings import DatabaseSettings, DatabaseUrl, load_settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevDatabaseSettings(DatabaseSettings):
    database_url: DatabaseUrl = "postgresql:///sunporch_dev"


def get_database_url(suffix: str | None = None) -> str:
    """Return `DATABASE_URL`, with `_<suffix>` appended to the database name if given."""
    url = make_url(load_settings(DevDatabaseSettings).database_url)
    if suffix:
        url = url.set(database=f"{url.database}_{suffix}")
    return url.render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def connect_to_cluster(database_url: str) -> psycopg.Connection[tuple[Any, ...]]:
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(
            "Cannot connect to PostgreSQL: start it, or set DATABASE_URL to a server where you may "
            f"create databases ({cause})."
        ) from error


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and apply the migrations."""
    name = get_database_name(database_url)
    with connect_to_cluster(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            create_database(connection, name)
    command.upgrade(build_alembic_config(database_url), "head")


def create_database(connection: psycopg.Connection[tuple[Any, ...]], name: str) -> None:
    statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
    try:
        connection.execute(statement.format(sql.Identifier(name)))
    except psycopg.errors.InsufficientPrivilege as error:
        role = sql.Identifier(connection.info.user).as_string()
        raise SystemExit(
            f"Cannot create the database {name}: as a superuser, run ALTER ROLE {role} CREATEDB."
        ) from error


def drop_database(database_url: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_to_cluster(database_url) as connection:
        connection.execute(statement.format(sql.Identifier(get_database_name(database_url))))


def recreate_database(database_url: str) -> None:
    drop_database(database_url)
    prepare_database(database_url)
