"""Creates and deletes the data of tests and of the development server."""

from pathlib import Path

import alembic.command
import alembic.config
import redis
from sqlalchemy import NullPool, create_engine, text

from app.database import parse_database_url

PYPROJECT_PATH = Path(__file__).parents[2] / "pyproject.toml"


def create_alembic_config(database_url):
    return alembic.config.Config(
        toml_file=PYPROJECT_PATH, attributes={"database_url": database_url}
    )


def connect_to_cluster(database_url):
    url = parse_database_url(database_url).set(database="postgres")
    return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()


def quote_identifier(connection, name):
    return connection.dialect.identifier_preparer.quote(name)


def prepare_database(database_url):
    """Creates the database if it is missing, and migrates it."""
    name = parse_database_url(database_url).database
    with connect_to_cluster(database_url) as connection:
        if name not in connection.scalars(text("SELECT datname FROM pg_database")).all():
            connection.exec_driver_sql(f"CREATE DATABASE {quote_identifier(connection, name)}")
    alembic.command.upgrade(create_alembic_config(database_url), "head")


def drop_database(database_url):
    with connect_to_cluster(database_url) as connection:
        name = quote_identifier(connection, parse_database_url(database_url).database)
        connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")


def delete_redis_keys(settings):
    with redis.Redis.from_url(settings.redis_url) as client:
        for key in client.scan_iter(f"{settings.redis_key_prefix}:*"):
            client.delete(key)
