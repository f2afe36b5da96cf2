"""The request and reply bodies."""

from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, BaseModel, ConfigDict, EmailStr, Field
from pydantic.alias_generators import to_camel

from app.models import Account, FailureReason, Job, JobState, Plan, Tool

# EmailStr removes surrounding spaces.
NormalizedEmail = Annotated[EmailStr, AfterValidator(str.lower)]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, str_strip_whitespace=True
    )


class CodeRequest(ApiModel):
    email: NormalizedEmail


class VerificationRequest(CodeRequest):
    code: str = Field(pattern="^[0-9]{6}$")


class ReceiptRequest(ApiModel):
    receipt: str = Field(min_length=1)


class AccountReply(ApiModel):
    user_id: UUID
    email: str
    plan: Plan
    premium_until: datetime | None

    @classmethod
    def from_account(cls, account: Account) -> Self:
        return cls(
            user_id=account.id,
            email=account.email,
            plan=account.get_plan(),
            premium_until=account.premium_until,
        )


class SignInReply(ApiModel):
    token: str
    account: AccountReply


class JobReply(ApiModel):
    id: UUID
    tool: Tool
    strength: int
    state: JobState
    error: FailureReason | None
    result_url: str | None = Field(description="Relative to the API's address.")

    @classmethod
    def from_job(cls, job: Job) -> Self:
        return cls(
            id=job.id,
            tool=job.tool,
            strength=job.strength,
            state=job.state,
            error=job.error,
            result_url=f"/ai/jobs/{job.id}/result" if job.state == JobState.DONE else None,
        )


class HealthReply(ApiModel):
    status: Literal["ok"]
