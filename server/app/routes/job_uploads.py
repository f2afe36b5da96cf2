import asyncio
from collections.abc import Callable, Coroutine
from pathlib import Path
from typing import Annotated, Any

import aiofiles
from fastapi import APIRouter, Form, HTTPException, Request, Response, UploadFile, status
from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.types import Message

from app.dependencies import PremiumAccount, ServicesDep, SessionDep, authorize_premium_request
from app.image_headers import ImageTooLargeError, UnreadableImageError, open_image
from app.job_queue import PROCESS_JOB_TASK
from app.limits import MAX_ACTIVE_JOBS, MAX_UPLOAD_BYTES
from app.media import CHUNK_BYTES
from app.models import ACTIVE_JOB_STATES, Account, Job, Tool
from app.schemas import JobReply

UPLOAD_BYTES_PER_SECOND = 40 * 1024**2


def throttle_body(request: Request) -> Request:
    """A proxy sends a buffered upload at once, and parsing it would then delay other requests."""

    async def receive_message() -> Message:
        message = await request.receive()
        await asyncio.sleep(len(message.get("body", b"")) / UPLOAD_BYTES_PER_SECOND)
        return message

    return Request(request.scope, receive_message)


class UploadRoute(APIRoute):
    """Authorizes a request before reading its body. FastAPI runs dependencies only afterward."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_authorized_request(request: Request) -> Response:
            await authorize_premium_request(request)
            return await handle_request(throttle_body(request))

        return handle_authorized_request


router = APIRouter(tags=["jobs"], route_class=UploadRoute, max_body_size=MAX_UPLOAD_BYTES)


async def validate_image_header(image: UploadFile) -> None:
    try:
        await run_in_threadpool(open_image, image.file)
    except ImageTooLargeError as error:
        raise HTTPException(status.HTTP_413_CONTENT_TOO_LARGE, str(error)) from error
    except UnreadableImageError as error:
        raise HTTPException(status.HTTP_415_UNSUPPORTED_MEDIA_TYPE, str(error)) from error


async def save_upload(image: UploadFile, path: Path) -> None:
    await image.seek(0)
    async with aiofiles.open(path, "wb") as file:
        while chunk := await image.read(CHUNK_BYTES):
            await file.write(chunk)


async def insert_job(session: AsyncSession, job: Job) -> None:
    """The lock on the account makes the limit on active jobs hold for concurrent requests."""
    await session.get(Account, job.account_id, with_for_update=True)
    count_query = select(func.count()).where(
        Job.account_id == job.account_id, col(Job.state).in_(ACTIVE_JOB_STATES)
    )
    if (await session.exec(count_query)).one() >= MAX_ACTIVE_JOBS:
        raise HTTPException(
            status.HTTP_429_TOO_MANY_REQUESTS,
            f"an account can have at most {MAX_ACTIVE_JOBS} active jobs",
        )
    session.add(job)
    await session.commit()


@router.post("/ai/jobs", status_code=status.HTTP_201_CREATED)
async def create_job(
    image: UploadFile,
    tool: Annotated[Tool, Form()],
    strength: Annotated[int, Form(ge=0, le=100)],
    account: PremiumAccount,
    services: ServicesDep,
    session: SessionDep,
) -> JobReply:
    """Queues a PNG or JPEG image. The result has full strength; the app applies `strength`."""
    await validate_image_header(image)
    job = Job(account_id=account.id, tool=tool, strength=strength)
    await insert_job(session, job)
    try:
        await save_upload(image, services.media.get_upload_path(job.id))
        await run_in_threadpool(services.job_queue.send_task, PROCESS_JOB_TASK, [str(job.id)])
    except Exception:
        await run_in_threadpool(services.media.delete_files, [job.id])
        await session.exec(delete(Job).where(col(Job.id) == job.id))
        await session.commit()
        raise
    return JobReply.from_job(job)
