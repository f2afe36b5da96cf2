import hashlib
import math
import time

from fastapi import HTTPException, status
from limits import parse_many
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter

from app.job_queue import REDIS_TIMEOUT_SECONDS
from app.settings import Settings


class RateLimiter:
    """Counts requests in Redis, so that a limit holds across API processes."""

    def __init__(self, settings: Settings) -> None:
        self.storage = RedisStorage(
            f"async+{settings.redis_url}",
            implementation="redispy",
            key_prefix=f"{settings.redis_key_prefix}:rate",
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        )
        self.strategy = MovingWindowRateLimiter(self.storage)

    async def enforce_rate(self, rate: str, action: str, identity: str) -> None:
        """Counts one `action` by `identity`, and raises 429 above `rate`, such as "5/hour"."""
        key = hashlib.sha256(identity.encode()).hexdigest()
        for limit in parse_many(rate):
            if not await self.strategy.hit(limit, action, key):
                window = await self.strategy.get_window_stats(limit, action, key)
                raise HTTPException(
                    status.HTTP_429_TOO_MANY_REQUESTS,
                    f"{action} is limited to {limit}",
                    headers={"Retry-After": str(math.ceil(window.reset_time - time.time()))},
                )
