from fastapi import APIRouter, HTTPException, status
from sqlmodel import select

from app.dependencies import ServicesDep, SessionDep
from app.schemas import HealthReply

router = APIRouter(tags=["health"])


@router.get("/health")
async def check_health(services: ServicesDep, session: SessionDep) -> HealthReply:
    """Replies 503 when PostgreSQL or Redis is unreachable."""
    await session.exec(select(1))
    if not await services.rate_limiter.storage.check():
        raise HTTPException(status.HTTP_503_SERVICE_UNAVAILABLE, "Redis is unreachable")
    return HealthReply(status="ok")
