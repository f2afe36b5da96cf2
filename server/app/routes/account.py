from fastapi import APIRouter, HTTPException, status
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select

from app.dependencies import CurrentAccount, ServicesDep, SessionDep
from app.models import Job, Purchase
from app.schemas import AccountReply, ReceiptRequest

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(account: CurrentAccount) -> AccountReply:
    return AccountReply.from_account(account)


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(
    account: CurrentAccount, services: ServicesDep, session: SessionDep
) -> None:
    """Deletes the account with its tokens, purchases, jobs and images."""
    job_ids = (await session.exec(select(Job.id).where(Job.account_id == account.id))).all()
    await session.delete(account)
    await session.commit()
    await run_in_threadpool(services.media.delete_files, job_ids)


@router.post("/receipt")
async def submit_receipt(
    body: ReceiptRequest, account: CurrentAccount, services: ServicesDep, session: SessionDep
) -> AccountReply:
    """Extends the premium plan to the receipt's expiry. Repeating it changes nothing."""
    receipt = await services.receipt_verifier.verify_receipt(body.receipt)
    if not receipt:
        raise HTTPException(status.HTTP_400_BAD_REQUEST, "receipt was not confirmed by the store")

    await session.refresh(account, with_for_update=True)
    await session.exec(
        insert(Purchase)
        .values(transaction_id=receipt.transaction_id, account_id=account.id)
        .on_conflict_do_nothing()
    )
    purchase = await session.get_one(Purchase, receipt.transaction_id)
    if purchase.account_id != account.id:
        raise HTTPException(status.HTTP_409_CONFLICT, "receipt belongs to another account")

    account.premium_until = max(receipt.expires_at, account.premium_until or receipt.expires_at)
    await session.commit()
    return AccountReply.from_account(account)
