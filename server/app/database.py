from sqlalchemy import URL, Engine, create_engine, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

API_POOL_SIZE = 10


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_sync_engine(database_url: str) -> Engine:
    return create_engine(parse_database_url(database_url), pool_pre_ping=True)


def create_api_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(database_url),
        pool_pre_ping=True,
        pool_size=API_POOL_SIZE,
        # Under load, overflow connections are opened and closed for single requests.
        max_overflow=0,
        hide_parameters=True,
    )
