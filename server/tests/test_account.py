import pytest
from typer.testing import CliRunner

from app.cli import cli
from app.receipts import RejectingReceiptVerifier
from tests.support.api import EMAIL, OTHER_EMAIL, create_job, sign_in


def post_receipt(client, receipt):
    return client.post("/account/receipt", json={"receipt": receipt})


@pytest.fixture
def run_command(settings):
    runner = CliRunner(env={"DECKLE_DATABASE_URL": settings.database_url})
    return lambda *arguments: runner.invoke(cli, arguments)


def test_receipt_grants_premium_until_its_expiry(client):
    sign_in(client)

    account = post_receipt(client, "purchase").json()

    assert (account["plan"], account["premiumUntil"]) == ("premium", "2100-01-01T00:00:00Z")


def test_receipt_is_idempotent(client):
    sign_in(client)

    assert post_receipt(client, "purchase").json() == post_receipt(client, "purchase").json()


def test_older_receipt_does_not_shorten_the_plan(client):
    sign_in(client)
    post_receipt(client, "renewal")

    assert post_receipt(client, "purchase").json()["premiumUntil"] == "2100-02-01T00:00:00Z"


def test_receipt_belongs_to_one_account(client):
    sign_in(client)
    post_receipt(client, "purchase")
    sign_in(client, OTHER_EMAIL)

    assert post_receipt(client, "purchase").status_code == 409
    assert client.get("/account").json()["plan"] == "free"


def test_production_verifier_rejects_every_receipt(start_client):
    client = start_client(receipt_verifier=RejectingReceiptVerifier())
    sign_in(client)

    assert post_receipt(client, "purchase").status_code == 400


def test_deleting_an_account_revokes_its_token(premium_client):
    premium_client.delete("/account").raise_for_status()

    assert premium_client.get("/account").status_code == 401


def test_deleting_an_account_deletes_its_images(premium_client, list_media_suffixes):
    create_job(premium_client)

    premium_client.delete("/account")

    assert list_media_suffixes() == []


def test_operator_grants_premium(client, run_command):
    run_command("grant-premium", " ADA@example.com", "--days", "7")

    assert sign_in(client)["plan"] == "premium"


def test_operator_revokes_premium(premium_client, run_command):
    run_command("revoke-premium", EMAIL)

    assert premium_client.get("/account").json()["plan"] == "free"


def test_revoking_an_unknown_email_fails(run_command):
    assert run_command("revoke-premium", EMAIL).exit_code == 1
