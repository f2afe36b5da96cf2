import time
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from uuid import UUID

from app.receipts import VerifiedReceipt
from tests.support.images import create_scene, encode_image

EMAIL = "ada@example.com"
OTHER_EMAIL = "grace@example.com"
RECEIPTS = {
    "purchase": VerifiedReceipt("subscription-1", datetime(2100, 1, 1, tzinfo=UTC)),
    "renewal": VerifiedReceipt("subscription-1", datetime(2100, 2, 1, tzinfo=UTC)),
}


class RecordingMailer:
    def __init__(self):
        self.last_code = None

    async def send_code(self, email, code):
        self.last_code = code


class TableReceiptVerifier:
    async def verify_receipt(self, receipt):
        return RECEIPTS.get(receipt)


def request_code(client, email=EMAIL):
    client.post("/auth/code", json={"email": email}).raise_for_status()
    return client.app.state.services.mailer.last_code


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def sign_in(client, email=EMAIL):
    """Makes `client` send the token of `email`, and returns the account."""
    reply = verify_code(client, request_code(client, email), email).json()
    client.headers["Authorization"] = f"Bearer {reply['token']}"
    return reply["account"]


def post_job(client, content=None, **fields):
    if content is None:
        content = encode_image(create_scene(24, 32))
    data = {"tool": "denoise", "strength": 50, **fields}
    return client.post("/ai/jobs", data=data, files={"image": ("../photo.png", content)})


def create_job(client, content=None, **fields):
    return UUID(post_job(client, content, **fields).raise_for_status().json()["id"])


def get_job(client, job_id):
    return client.get(f"/ai/jobs/{job_id}").json()


def collect_concurrent_statuses(send_request, request_count):
    with ThreadPoolExecutor(request_count) as executor:
        futures = [executor.submit(send_request) for _ in range(request_count)]
    return sorted(future.result().status_code for future in futures)


def wait_until(is_satisfied, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not is_satisfied():
        assert time.monotonic() < deadline, f"condition is false after {timeout_seconds} s"
        time.sleep(0.02)
