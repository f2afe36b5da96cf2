"""Every limit and retention period of the API. docs/server.md states them."""

from datetime import timedelta

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5
SESSION_LIFETIME = timedelta(days=180)

CODE_RATE_PER_EMAIL = "5/hour;15/day"
CODE_RATE_PER_ADDRESS = "30/hour"
VERIFICATION_RATE_PER_ADDRESS = "100/hour"

MAX_JSON_BYTES = 256 * 1024
MAX_UPLOAD_BYTES = 100 * 1024**2
MAX_UPLOAD_PIXELS = 26_000_000
MAX_UPLOAD_SIDE = 30_000
MAX_ACTIVE_JOBS = 3

HEARTBEAT_INTERVAL = timedelta(seconds=1)
HEARTBEAT_TIMEOUT = timedelta(seconds=20)
QUEUE_TIMEOUT = timedelta(minutes=10)
RESULT_LIFETIME = timedelta(hours=24)
