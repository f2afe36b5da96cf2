from alembic import context

from app.database import create_sync_engine
from app.models import Account
from app.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_sync_engine(database_url)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Account.metadata)
    context.run_migrations()
engine.dispose()
