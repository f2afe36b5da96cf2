from datetime import datetime

from sqlalchemy import Engine
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, update

from app.models import Account


def grant_premium(engine: Engine, email: str, premium_until: datetime) -> None:
    """Creates the account if `email` has never signed in."""
    account = Account(email=email, premium_until=premium_until)
    with engine.begin() as connection:
        connection.execute(
            insert(Account)
            .values(account.model_dump())
            .on_conflict_do_update(index_elements=["email"], set_={"premium_until": premium_until})
        )


def revoke_premium(engine: Engine, email: str) -> bool:
    """Returns whether the account exists."""
    statement = update(Account).where(col(Account.email) == email).values(premium_until=None)
    with engine.begin() as connection:
        return connection.execute(statement).rowcount > 0
