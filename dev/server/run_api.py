"""The development entry point of the API."""

import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from app.main import create_app
from dev.server.local_settings import LocalSettings
from dev.server.stand_ins import ConsoleMailer, FakeReceiptVerifier

# Longer than clients keep an idle connection, so that none is closed just as it is reused.
KEEP_ALIVE_SECONDS = 75
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


def main():
    settings = LocalSettings()
    app = CORSMiddleware(
        create_app(settings, ConsoleMailer(), FakeReceiptVerifier()),
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    uvicorn.run(
        app,
        host=settings.api_host,
        port=settings.api_port,
        access_log=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
    )


if __name__ == "__main__":
    main()
