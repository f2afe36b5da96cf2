"""The database tables."""

from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel


def get_current_time() -> datetime:
    return datetime.now(UTC)


class Plan(StrEnum):
    FREE = "free"
    PREMIUM = "premium"


class Tool(StrEnum):
    DENOISE = "denoise"
    DEBLUR = "deblur"
    CUTOUT = "cutout"


class JobState(StrEnum):
    QUEUED = "queued"
    PROCESSING = "processing"
    DONE = "done"
    FAILED = "failed"
    CANCELLED = "cancelled"


ACTIVE_JOB_STATES = (JobState.QUEUED, JobState.PROCESSING)
FINISHED_JOB_STATES = (JobState.DONE, JobState.FAILED, JobState.CANCELLED)


class FailureReason(StrEnum):
    UNREADABLE_IMAGE = "unreadableImage"
    NO_SUBJECT = "noSubject"
    QUEUE_TIMEOUT = "queueTimeout"
    WORKER_LOST = "workerLost"
    INTERNAL = "internal"


class Account(SQLModel, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    premium_until: datetime | None = None

    def get_plan(self) -> Plan:
        is_premium = self.premium_until is not None and self.premium_until > get_current_time()
        return Plan.PREMIUM if is_premium else Plan.FREE


class SignInCode(SQLModel, table=True):
    __tablename__ = "sign_in_code"

    email: str = Field(primary_key=True)
    code_hash: str
    attempt_count: int = 0
    expires_at: datetime = Field(index=True)


class AuthSession(SQLModel, table=True):
    """A token is valid only while its row exists."""

    __tablename__ = "auth_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(index=True)


class Purchase(SQLModel, table=True):
    transaction_id: str = Field(primary_key=True)
    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)


class Job(SQLModel, table=True):
    """`updated_at` is the time of the last state change or worker heartbeat."""

    __table_args__ = (Index("ix_job_state_updated_at", "state", "updated_at"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    tool: Tool
    strength: int
    state: JobState = JobState.QUEUED
    error: FailureReason | None = None
    updated_at: datetime = Field(default_factory=get_current_time)
