from datetime import datetime

import cv2
import numpy as np

from app.imaging.arrays import resize_image
from app.receipts import VerifiedReceipt

GRABCUT_SIZE = 256
GRABCUT_BORDER = 8
GRABCUT_ITERATIONS = 4


class ConsoleMailer:
    async def send_code(self, email, code):
        print(f"Sign-in code for {email}: {code}", flush=True)


class FakeReceiptVerifier:
    """Accepts the receipts of dev/stand-ins/billing.js: `<transaction id>/<ISO expiry time>`."""

    async def verify_receipt(self, receipt):
        try:
            transaction_id, expiry = receipt.split("/")
            return VerifiedReceipt(transaction_id, datetime.fromisoformat(expiry).astimezone())
        except ValueError:
            return None


def segment_with_grabcut(image):
    """Assumes that the border of the image is background."""
    labels = np.full((GRABCUT_SIZE, GRABCUT_SIZE), cv2.GC_BGD, np.uint8)
    labels[GRABCUT_BORDER:-GRABCUT_BORDER, GRABCUT_BORDER:-GRABCUT_BORDER] = cv2.GC_PR_FGD
    reduced = resize_image(image, labels.shape)
    cv2.grabCut(reduced, labels, None, None, None, GRABCUT_ITERATIONS, cv2.GC_INIT_WITH_MASK)
    return (labels == cv2.GC_PR_FGD).astype(np.float32)
