from typing import Any

from sqlalchemy import ColumnElement
from sqlalchemy.sql.dml import ReturningUpdate
from sqlmodel import col, update

from app.models import FailureReason, Job, JobState, get_current_time


def build_state_update(
    *conditions: ColumnElement[bool], state: JobState, error: FailureReason | None = None
) -> ReturningUpdate[Any]:
    """Returns a statement that moves the matching jobs to `state` and selects their ids.

    The API and the workers change a job concurrently, so `conditions` include its expected state.
    """
    return (
        update(Job)
        .where(*conditions)
        .values(state=state, error=error, updated_at=get_current_time())
        .returning(col(Job.id))
    )
