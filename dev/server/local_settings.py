"""The server's settings with local defaults. DECKLE_* variables override them."""

import secrets
from pathlib import Path

from pydantic import Field, SecretStr

from app.settings import ApiSettings

DATA_DIRECTORY = Path(__file__).parents[2] / "output" / "server"


def load_signing_secret():
    """Each checkout has its own secret, which is kept so that tokens survive a restart."""
    path = DATA_DIRECTORY / "signing-secret"
    if not path.exists():
        DATA_DIRECTORY.mkdir(mode=0o700, parents=True, exist_ok=True)
        path.write_text(secrets.token_hex(32))
    return SecretStr(path.read_text())


class LocalSettings(ApiSettings):
    database_url: str = "postgresql:///deckle_development"
    redis_url: str = "redis://127.0.0.1:6379/0"
    redis_key_prefix: str = "deckle_development"
    media_directory: Path = DATA_DIRECTORY / "media"
    signing_secret: SecretStr = Field(default_factory=load_signing_secret)
    api_host: str = "127.0.0.1"
    api_port: int = 8000
