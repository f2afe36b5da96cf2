from datetime import timedelta

import jwt
import pytest
from sqlmodel import select, update

from app import credentials
from app.models import SignInCode
from tests.support.api import (
    EMAIL,
    OTHER_EMAIL,
    collect_concurrent_statuses,
    request_code,
    sign_in,
    verify_code,
)


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_first_sign_in_creates_a_free_account(client):
    account = sign_in(client)

    assert (account["email"], account["plan"], account["premiumUntil"]) == (EMAIL, "free", None)


def test_case_and_surrounding_spaces_of_an_email_are_ignored(client):
    assert sign_in(client, "  Ada@Example.COM ") == sign_in(client, EMAIL)


@pytest.mark.parametrize("email", ["", "ada", "ada@example.com\r\nBcc: grace@example.com"])
def test_malformed_email_is_rejected(client, email):
    assert client.post("/auth/code", json={"email": email}).status_code == 422


@pytest.mark.parametrize("body", [rb'{"email": "\ud800@example.com"}', b"{"])
def test_malformed_body_is_422(client, body):
    headers = {"Content-Type": "application/json"}

    assert client.post("/auth/code", content=body, headers=headers).status_code == 422


def test_reply_does_not_reveal_whether_an_account_exists(client):
    sign_in(client)

    replies = [client.post("/auth/code", json={"email": email}) for email in (EMAIL, OTHER_EMAIL)]

    assert [(reply.status_code, reply.content) for reply in replies] == [(204, b"")] * 2


def test_code_is_stored_hashed(client, database):
    code = request_code(client)

    assert code not in database.scalar(select(SignInCode.code_hash))


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_expires_in_10_minutes(client, database, age_minutes, expected_status):
    code = request_code(client)
    age = timedelta(minutes=age_minutes)
    database.execute(update(SignInCode).values(expires_at=SignInCode.expires_at - age))

    assert verify_code(client, code).status_code == expected_status


def test_code_is_valid_only_for_its_email(client):
    assert verify_code(client, request_code(client), OTHER_EMAIL).status_code == 400


def test_code_works_once_under_concurrent_requests(client):
    code = request_code(client)

    assert collect_concurrent_statuses(lambda: verify_code(client, code), 8) == [200] + [400] * 7


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_5_attempts(client, failure_count, expected_status):
    code = request_code(client)
    for _ in range(failure_count):
        verify_code(client, get_wrong_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_only_5_of_20_concurrent_attempts_are_compared(client, monkeypatch):
    code = request_code(client)
    compared_codes = []

    def record_comparison(secret, email, code):
        compared_codes.append(code)
        return "mismatch"

    monkeypatch.setattr(credentials, "hash_code", record_comparison)

    collect_concurrent_statuses(lambda: verify_code(client, code), 20)

    assert len(compared_codes) == 5


def test_sixth_code_for_an_email_is_rate_limited(client):
    for _ in range(5):
        request_code(client)

    reply = client.post("/auth/code", json={"email": EMAIL.upper()})

    assert reply.status_code == 429
    assert 3500 < int(reply.headers["Retry-After"]) <= 3600


def test_31st_code_from_an_address_is_rate_limited(client):
    for index in range(30):
        request_code(client, f"user{index}@example.com")

    assert client.post("/auth/code", json={"email": EMAIL}).status_code == 429


def test_signing_out_revokes_the_token(client):
    sign_in(client)

    client.post("/auth/signout").raise_for_status()

    assert client.get("/account").status_code == 401


def test_signing_out_keeps_other_devices_signed_in(client):
    sign_in(client)
    first_headers = dict(client.headers)
    sign_in(client)

    client.post("/auth/signout")

    assert client.get("/account", headers=first_headers).status_code == 200


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer malformed"}])
def test_missing_or_malformed_token_is_401(client, headers):
    assert client.get("/account", headers=headers).status_code == 401


def test_token_with_another_signature_is_401(client):
    token = verify_code(client, request_code(client)).json()["token"]
    claims = jwt.decode(token, options={"verify_signature": False})
    headers = {"Authorization": f"Bearer {jwt.encode(claims, jwt.Key.load('x' * 32, 'HS256'))}"}

    assert client.get("/account", headers=headers).status_code == 401
