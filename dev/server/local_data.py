"""`prepare` creates and migrates the database, with the test logins. `delete` removes all data."""

import json
import sys
from datetime import timedelta
from pathlib import Path

import redis
from sqlalchemy.exc import DBAPIError

from app.database import create_sync_engine
from app.models import get_current_time
from app.plans import grant_premium, revoke_premium
from dev.server.local_settings import LocalSettings
from tests.support.databases import delete_redis_keys, drop_database, prepare_database

TEST_LOGINS = json.loads(Path(__file__).with_name("test-logins.json").read_text())


def create_test_logins(database_url):
    engine = create_sync_engine(database_url)
    for email in TEST_LOGINS.values():
        grant_premium(engine, email, get_current_time() + timedelta(days=365))
    revoke_premium(engine, TEST_LOGINS["free"])


def prepare_data(settings):
    """Exits with one line for each service that is unusable."""
    problems = []
    try:
        prepare_database(settings.database_url)
        create_test_logins(settings.database_url)
    except DBAPIError as error:
        problems.append(
            f"PostgreSQL is unusable ({str(error.orig).splitlines()[0]}). Start it and give your"
            " user a role with `createuser --createdb`, or set DECKLE_DATABASE_URL."
        )
    try:
        redis.Redis.from_url(settings.redis_url).ping()
    except redis.RedisError as error:
        problems.append(f"Redis is unusable ({error}). Start it, or set DECKLE_REDIS_URL.")
    if problems:
        raise SystemExit("\n".join(problems))


def delete_data(settings):
    drop_database(settings.database_url)
    delete_redis_keys(settings)


if __name__ == "__main__":
    {"prepare": prepare_data, "delete": delete_data}[sys.argv[1]](LocalSettings())
