import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import kombu.exceptions
import redis
import sqlalchemy.exc
from fastapi import FastAPI, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.ext.asyncio import async_sessionmaker
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.types import Lifespan

from app.database import create_api_engine
from app.dependencies import Services
from app.job_queue import create_job_queue
from app.limits import MAX_JSON_BYTES
from app.mail import MailDeliveryError, Mailer, SmtpMailer
from app.maintenance import run_maintenance
from app.media import MediaStore
from app.rate_limits import RateLimiter
from app.receipts import ReceiptVerifier, RejectingReceiptVerifier
from app.routes import account, auth, health, job_uploads, jobs
from app.settings import ApiSettings, SmtpSettings

OUTAGE_ERRORS = [
    kombu.exceptions.OperationalError,
    MailDeliveryError,
    redis.RedisError,
    sqlalchemy.exc.OperationalError,
]

logger = logging.getLogger(__name__)


async def handle_outage(request: Request, error: Exception) -> JSONResponse:
    logger.error("%s %s failed: %s", request.method, request.url.path, error)
    return JSONResponse(
        {"detail": "a backing service is unavailable"}, status.HTTP_503_SERVICE_UNAVAILABLE
    )


async def handle_invalid_request(request: Request, error: RequestValidationError) -> JSONResponse:
    """The default handler repeats the input, which fails if that is not valid Unicode."""
    detail = [{key: issue[key] for key in ("loc", "msg", "type")} for issue in error.errors()]
    return JSONResponse({"detail": detail}, status.HTTP_422_UNPROCESSABLE_CONTENT)


def create_routes(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Returns the API without its services, which is enough to generate the OpenAPI file."""
    app = FastAPI(
        title="Deckle",
        version="1.0.0",
        lifespan=lifespan,
        max_body_size=MAX_JSON_BYTES,
        generate_unique_id_function=lambda route: route.name,
        openapi_url=None,
        exception_handlers={RequestValidationError: handle_invalid_request},
    )
    for module in (auth, account, job_uploads, jobs, health):
        app.include_router(module.router)
    for error_type in OUTAGE_ERRORS:
        app.add_exception_handler(error_type, handle_outage)
    return app


def create_app(settings: ApiSettings, mailer: Mailer, receipt_verifier: ReceiptVerifier) -> FastAPI:
    engine = create_api_engine(settings.database_url)
    services = Services(
        settings=settings,
        mailer=mailer,
        receipt_verifier=receipt_verifier,
        create_session=async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False),
        media=MediaStore(settings.media_directory),
        job_queue=create_job_queue(settings),
        rate_limiter=RateLimiter(settings),
    )

    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        maintenance = asyncio.create_task(run_maintenance(services))
        yield
        maintenance.cancel()
        await asyncio.wait([maintenance])
        await engine.dispose()

    app = create_routes(lifespan)
    app.state.services = services
    return app


def create_production_app() -> FastAPI:
    return create_app(ApiSettings(), SmtpMailer(SmtpSettings()), RejectingReceiptVerifier())
