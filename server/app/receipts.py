from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class VerifiedReceipt:
    """`transaction_id` identifies the subscription, and stays the same across its renewals."""

    transaction_id: str
    expires_at: datetime


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        """Returns None if the store does not confirm `receipt`."""


class RejectingReceiptVerifier:
    """The verifier of a server that is connected to no store."""

    async def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        return None
