import os
import secrets
from contextlib import ExitStack
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlmodel import delete

from app.database import create_sync_engine, parse_database_url
from app.main import create_app
from app.models import Account, SignInCode, get_current_time
from app.plans import grant_premium
from app.settings import ApiSettings
from tests.support.api import EMAIL, RecordingMailer, TableReceiptVerifier, sign_in
from tests.support.databases import delete_redis_keys, drop_database, prepare_database


def create_unique_name():
    return f"deckle_test_{secrets.token_hex(8)}"


@pytest.fixture(scope="session")
def database_url():
    cluster_url = parse_database_url(os.environ.get("DECKLE_DATABASE_URL", "postgresql://"))
    url = cluster_url.set(database=create_unique_name()).render_as_string(hide_password=False)
    prepare_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_sync_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def database(engine):
    """A connection to an empty database, which commits each statement."""
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(delete(Account))
        connection.execute(delete(SignInCode))
        yield connection


@pytest.fixture
def settings(database_url, database, tmp_path):
    settings = ApiSettings(
        database_url=database_url,
        redis_url=os.environ.get("DECKLE_REDIS_URL", "redis://127.0.0.1:6379/0"),
        redis_key_prefix=create_unique_name(),
        media_directory=tmp_path / "media",
        signing_secret=secrets.token_hex(32),
    )
    yield settings
    delete_redis_keys(settings)


@pytest.fixture
def start_client(settings):
    """Starts the API with other services or settings than those of `client`."""
    with ExitStack() as stack:

        def start_api(mailer=None, receipt_verifier=None, **changed_settings):
            app = create_app(
                settings.model_copy(update=changed_settings),
                mailer or RecordingMailer(),
                receipt_verifier or TableReceiptVerifier(),
            )
            return stack.enter_context(TestClient(app))

        yield start_api


@pytest.fixture
def client(start_client):
    return start_client()


@pytest.fixture
def premium_client(client, engine):
    grant_premium(engine, EMAIL, get_current_time() + timedelta(days=1))
    sign_in(client)
    return client


@pytest.fixture
def list_media_suffixes(settings):
    return lambda: sorted(path.suffix for path in settings.media_directory.iterdir())
