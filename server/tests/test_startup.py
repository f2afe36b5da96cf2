import io

import alembic.command
import pytest
from pydantic import ValidationError
from typer.testing import CliRunner

from app.cli import cli
from app.imaging.cutout_model import ModelFileError, download_cutout_model
from app.main import create_production_app
from tests.support.databases import create_alembic_config


def test_migrations_match_the_models(database_url):
    config = create_alembic_config(database_url)
    config.stdout = io.StringIO()

    alembic.command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"


@pytest.mark.parametrize("secret", ["", "changethis", "x" * 64])
def test_api_does_not_start_without_a_real_secret(monkeypatch, secret):
    monkeypatch.setenv("DECKLE_SIGNING_SECRET", secret)

    with pytest.raises(ValidationError, match="signing_secret"):
        create_production_app()


def test_worker_does_not_start_without_the_cutout_model(tmp_path):
    result = CliRunner(env={"DECKLE_MODEL_DIRECTORY": str(tmp_path)}).invoke(cli, ["start-worker"])

    assert result.exit_code == 1
    assert "download-model" in result.output


def test_model_with_another_checksum_is_not_stored(tmp_path):
    source_path = tmp_path / "other.onnx"
    source_path.write_bytes(b"other")

    with pytest.raises(ModelFileError, match="SHA-256"):
        download_cutout_model(tmp_path / "models", source_path.as_uri())

    assert not (tmp_path / "models").exists()


def test_health_is_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_is_503_without_the_database(start_client, tmp_path):
    client = start_client(database_url=f"postgresql:///deckle?host={tmp_path}")

    assert client.get("/health").status_code == 503
