from fastapi import APIRouter, Depends, HTTPException, Request, status
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select

from app import limits
from app.credentials import encode_token, issue_code, redeem_code
from app.dependencies import AuthSessionId, ServicesDep, SessionDep, get_current_account
from app.models import Account, AuthSession, get_current_time
from app.schemas import AccountReply, CodeRequest, SignInReply, VerificationRequest

router = APIRouter(prefix="/auth", tags=["auth"])


def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


@router.post("/code", status_code=status.HTTP_204_NO_CONTENT)
async def request_code(
    body: CodeRequest, request: Request, services: ServicesDep, session: SessionDep
) -> None:
    """Mails a one-time code. The reply is the same whether or not the account exists."""
    await services.rate_limiter.enforce_rate(
        limits.CODE_RATE_PER_ADDRESS, "code-by-address", get_client_address(request)
    )
    await services.rate_limiter.enforce_rate(
        limits.CODE_RATE_PER_EMAIL, "code-by-email", body.email
    )
    code = await issue_code(session, services.settings.signing_secret, body.email)
    await services.mailer.send_code(body.email, code)


@router.post("/verify")
async def verify_code(
    body: VerificationRequest, request: Request, services: ServicesDep, session: SessionDep
) -> SignInReply:
    """Exchanges a code for a token. The first sign-in creates the account."""
    await services.rate_limiter.enforce_rate(
        limits.VERIFICATION_RATE_PER_ADDRESS, "verification", get_client_address(request)
    )
    secret = services.settings.signing_secret
    if not await redeem_code(session, secret, body.email, body.code):
        raise HTTPException(status.HTTP_400_BAD_REQUEST, "code is invalid or expired")

    new_account = Account(email=body.email)
    await session.exec(insert(Account).values(new_account.model_dump()).on_conflict_do_nothing())
    account = (await session.exec(select(Account).where(Account.email == body.email))).one()
    auth_session = AuthSession(
        account_id=account.id, expires_at=get_current_time() + limits.SESSION_LIFETIME
    )
    session.add(auth_session)
    await session.commit()
    return SignInReply(
        token=encode_token(secret, auth_session), account=AccountReply.from_account(account)
    )


@router.post(
    "/signout", status_code=status.HTTP_204_NO_CONTENT, dependencies=[Depends(get_current_account)]
)
async def sign_out(auth_session_id: AuthSessionId, session: SessionDep) -> None:
    """Revokes the token of this request."""
    await session.exec(delete(AuthSession).where(col(AuthSession.id) == auth_session_id))
    await session.commit()
