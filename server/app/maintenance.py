"""Periodic cleanup. It runs in every API process, so it continues when no worker is alive."""

import asyncio
import logging

from fastapi.concurrency import run_in_threadpool
from sqlmodel import col, delete

from app.dependencies import Services
from app.job_states import build_state_update
from app.limits import HEARTBEAT_TIMEOUT, QUEUE_TIMEOUT, RESULT_LIFETIME
from app.models import (
    FINISHED_JOB_STATES,
    AuthSession,
    FailureReason,
    Job,
    JobState,
    SignInCode,
    get_current_time,
)

MAINTENANCE_INTERVAL_SECONDS = 10
STATE_TIMEOUTS = [
    (JobState.QUEUED, QUEUE_TIMEOUT, FailureReason.QUEUE_TIMEOUT),
    (JobState.PROCESSING, HEARTBEAT_TIMEOUT, FailureReason.WORKER_LOST),
]

logger = logging.getLogger(__name__)


async def fail_stalled_jobs(services: Services) -> None:
    for state, timeout, reason in STATE_TIMEOUTS:
        statement = build_state_update(
            col(Job.state) == state,
            col(Job.updated_at) < get_current_time() - timeout,
            state=JobState.FAILED,
            error=reason,
        )
        async with services.create_session.begin() as session:
            job_ids = (await session.exec(statement)).scalars().all()
        await run_in_threadpool(services.media.delete_files, job_ids)


async def delete_expired_data(services: Services) -> None:
    now = get_current_time()
    job_cutoff = now - RESULT_LIFETIME
    async with services.create_session.begin() as session:
        await session.exec(delete(SignInCode).where(col(SignInCode.expires_at) < now))
        await session.exec(delete(AuthSession).where(col(AuthSession.expires_at) < now))
        await session.exec(
            delete(Job).where(
                col(Job.state).in_(FINISHED_JOB_STATES), col(Job.updated_at) < job_cutoff
            )
        )
    await run_in_threadpool(services.media.delete_files_before, job_cutoff)


async def run_maintenance(services: Services) -> None:
    while True:
        try:
            await fail_stalled_jobs(services)
            await delete_expired_data(services)
        except Exception:
            logger.exception("maintenance failed, and runs again after the interval")
        await asyncio.sleep(MAINTENANCE_INTERVAL_SECONDS)
