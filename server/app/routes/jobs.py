from collections.abc import AsyncIterator
from pathlib import Path
from typing import Annotated
from uuid import UUID

import aiofiles
import aiofiles.os
from fastapi import APIRouter, Depends, HTTPException, status
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import StreamingResponse
from sqlmodel import col

from app.dependencies import PremiumAccount, ServicesDep, SessionDep
from app.job_states import build_state_update
from app.media import CHUNK_BYTES
from app.models import Job, JobState
from app.schemas import JobReply

router = APIRouter(prefix="/ai/jobs/{job_id}", tags=["jobs"])


async def get_owned_job(job_id: UUID, account: PremiumAccount, session: SessionDep) -> Job:
    job = await session.get(Job, job_id)
    if not job or job.account_id != account.id:
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"job {job_id} was not found")
    return job


OwnedJob = Annotated[Job, Depends(get_owned_job)]


async def read_chunks(path: Path) -> AsyncIterator[bytes]:
    async with aiofiles.open(path, "rb") as file:
        while chunk := await file.read(CHUNK_BYTES):
            yield chunk


@router.get("")
async def get_job(job: OwnedJob) -> JobReply:
    return JobReply.from_job(job)


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
async def cancel_job(job: OwnedJob, services: ServicesDep, session: SessionDep) -> None:
    """Cancels a job in any state, and deletes its upload and result."""
    await session.exec(build_state_update(col(Job.id) == job.id, state=JobState.CANCELLED))
    await session.commit()
    await run_in_threadpool(services.media.delete_files, [job.id])


@router.get(
    "/result", response_class=StreamingResponse, responses={200: {"content": {"image/png": {}}}}
)
async def download_result(job: OwnedJob, services: ServicesDep) -> StreamingResponse:
    """A PNG of the upload's size. For a cutout it is a grayscale mask, white on the subject."""
    path = services.media.get_result_path(job.id)
    if job.state != JobState.DONE or not await aiofiles.os.path.exists(path):
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"job {job.id} has no result")
    headers = {
        "Content-Length": str(await aiofiles.os.path.getsize(path)),
        "Cache-Control": "no-store",
    }
    return StreamingResponse(read_chunks(path), media_type="image/png", headers=headers)
