"""One-time codes and bearer tokens."""

import hmac
import secrets
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from app.limits import CODE_LIFETIME, MAX_CODE_ATTEMPTS
from app.models import AuthSession, SignInCode, get_current_time

TOKEN_ALGORITHM = "HS256"


def hash_code(secret: SecretStr, email: str, code: str) -> str:
    """The hash is keyed, because a million codes are quick to enumerate."""
    key = secret.get_secret_value().encode()
    return hmac.new(key, f"{code}:{email}".encode(), "sha256").hexdigest()


async def issue_code(session: AsyncSession, secret: SecretStr, email: str) -> str:
    """Stores and returns a new code, which replaces any earlier code of `email`."""
    code = f"{secrets.randbelow(1_000_000):06}"
    values = SignInCode(
        email=email,
        code_hash=hash_code(secret, email, code),
        expires_at=get_current_time() + CODE_LIFETIME,
    ).model_dump()
    await session.exec(
        insert(SignInCode)
        .values(values)
        .on_conflict_do_update(index_elements=["email"], set_=values)
    )
    await session.commit()
    return code


async def redeem_code(session: AsyncSession, secret: SecretStr, email: str, code: str) -> bool:
    """Returns whether `code` was valid. The row lock serializes concurrent attempts."""
    stored = await session.get(SignInCode, email, with_for_update=True)
    if not stored or stored.expires_at <= get_current_time():
        return False
    is_valid = hmac.compare_digest(stored.code_hash, hash_code(secret, email, code))
    stored.attempt_count += 1
    if is_valid or stored.attempt_count >= MAX_CODE_ATTEMPTS:
        await session.delete(stored)
    await session.commit()
    return is_valid


def load_token_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(secret: SecretStr, auth_session: AuthSession) -> str:
    claims = {"jti": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, load_token_key(secret), TOKEN_ALGORITHM)


def decode_token(secret: SecretStr, token: str) -> UUID:
    """Returns the id of the token's AuthSession. Raises jwt.InvalidTokenError."""
    claims = jwt.decode(
        token, load_token_key(secret), [TOKEN_ALGORITHM], options={"require": ["exp", "jti"]}
    )
    return UUID(claims["jti"])
