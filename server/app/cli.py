"""Operator commands: `python -m app.cli --help`."""

import json
from datetime import timedelta
from typing import Annotated

import typer
from pydantic import TypeAdapter

from app import plans
from app.database import create_sync_engine
from app.imaging.cutout_model import ModelFileError, download_cutout_model
from app.imaging.functions import create_image_functions
from app.imaging.segmentation import U2NetSegmenter
from app.main import create_routes
from app.models import get_current_time
from app.schemas import NormalizedEmail
from app.settings import DatabaseSettings, ModelSettings, Settings
from app.worker import run_worker

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


def parse_email(text: str) -> str:
    return TypeAdapter[str](NormalizedEmail).validate_python(text)


EmailArgument = Annotated[str, typer.Argument(parser=parse_email, metavar="EMAIL")]


@cli.command()
def grant_premium(
    email: EmailArgument, days: Annotated[int, typer.Option(min=1, max=36500)] = 30
) -> None:
    """Sets an account's premium plan to end DAYS from now. Creates a missing account."""
    premium_until = get_current_time() + timedelta(days=days)
    plans.grant_premium(create_sync_engine(DatabaseSettings().database_url), email, premium_until)
    typer.echo(f"{email} is premium until {premium_until:%Y-%m-%d}")


@cli.command()
def revoke_premium(email: EmailArgument) -> None:
    """Moves an account to the free plan."""
    if not plans.revoke_premium(create_sync_engine(DatabaseSettings().database_url), email):
        raise SystemExit(f"no account has the email {email}")
    typer.echo(f"{email} is on the free plan")


@cli.command()
def download_model() -> None:
    """Downloads the cutout model to DECKLE_MODEL_DIRECTORY and verifies its checksum."""
    try:
        typer.echo(f"Verified {download_cutout_model(ModelSettings().model_directory)}")
    except ModelFileError as error:
        raise SystemExit(str(error)) from error


@cli.command()
def start_worker() -> None:
    """Processes AI jobs, one at a time."""
    settings = ModelSettings()
    try:
        segmenter = U2NetSegmenter(settings.model_directory, settings.worker_threads)
    except ModelFileError as error:
        raise SystemExit(str(error)) from error
    run_worker(Settings(), create_image_functions(segmenter.segment_image, settings.worker_threads))


@cli.command()
def print_openapi() -> None:
    """Prints the content of openapi.json."""
    typer.echo(json.dumps(create_routes().openapi(), indent=2))


if __name__ == "__main__":
    cli()
