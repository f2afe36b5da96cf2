from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

import jwt
from celery import Celery
from fastapi import Depends, HTTPException, Request, status
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import async_sessionmaker
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.credentials import decode_token
from app.mail import Mailer
from app.media import MediaStore
from app.models import Account, AuthSession, Plan
from app.rate_limits import RateLimiter
from app.receipts import ReceiptVerifier
from app.settings import ApiSettings

bearer_scheme = HTTPBearer()


@dataclass(frozen=True)
class Services:
    settings: ApiSettings
    mailer: Mailer
    receipt_verifier: ReceiptVerifier
    create_session: async_sessionmaker[AsyncSession]
    media: MediaStore
    job_queue: Celery
    rate_limiter: RateLimiter


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


ServicesDep = Annotated[Services, Depends(get_services)]


async def open_session(services: ServicesDep) -> AsyncIterator[AsyncSession]:
    async with services.create_session() as session:
        yield session


# The function scope releases the connection before a download is streamed.
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]


async def get_auth_session_id(
    services: ServicesDep,
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> UUID:
    token = authorization.credentials if authorization else ""
    try:
        return decode_token(services.settings.signing_secret, token)
    except jwt.InvalidTokenError as error:
        raise bearer_scheme.make_not_authenticated_error() from error


AuthSessionId = Annotated[UUID, Depends(get_auth_session_id)]


async def get_current_account(session: SessionDep, auth_session_id: AuthSessionId) -> Account:
    query = select(Account).join(AuthSession).where(AuthSession.id == auth_session_id)
    account = (await session.exec(query)).first()
    if not account:
        raise bearer_scheme.make_not_authenticated_error()
    return account


CurrentAccount = Annotated[Account, Depends(get_current_account)]


async def get_premium_account(account: CurrentAccount) -> Account:
    if account.get_plan() != Plan.PREMIUM:
        raise HTTPException(status.HTTP_403_FORBIDDEN, "AI routes require the premium plan")
    return account


PremiumAccount = Annotated[Account, Depends(get_premium_account)]


async def authorize_premium_request(request: Request) -> None:
    """Makes the checks of PremiumAccount outside dependency injection."""
    services = await get_services(request)
    auth_session_id = await get_auth_session_id(services, await bearer_scheme(request))
    async with services.create_session() as session:
        await get_premium_account(await get_current_account(session, auth_session_id))
