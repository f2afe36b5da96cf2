from datetime import timedelta

import numpy as np
import pytest

from app.models import get_current_time
from app.plans import grant_premium
from tests.support.api import (
    EMAIL,
    OTHER_EMAIL,
    collect_concurrent_statuses,
    create_job,
    get_job,
    post_job,
    sign_in,
)
from tests.support.images import create_scene, encode_image


def test_new_job_is_queued(premium_client):
    job = get_job(premium_client, create_job(premium_client, tool="cutout", strength=30))

    assert (job["state"], job["tool"], job["strength"]) == ("queued", "cutout", 30)


def test_guest_is_401(client):
    assert post_job(client).status_code == 401


def test_free_plan_is_403(client):
    sign_in(client)

    assert post_job(client).status_code == 403


def test_expired_plan_is_403(premium_client, engine):
    job_id = create_job(premium_client)
    grant_premium(engine, EMAIL, get_current_time() - timedelta(seconds=1))

    assert premium_client.get(f"/ai/jobs/{job_id}").status_code == 403


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("DELETE", ""), ("GET", "/result")])
def test_job_of_another_account_is_not_found(premium_client, engine, method, suffix):
    job_id = create_job(premium_client)
    grant_premium(engine, OTHER_EMAIL, get_current_time() + timedelta(days=1))
    sign_in(premium_client, OTHER_EMAIL)

    reply = premium_client.request(method, f"/ai/jobs/{job_id}{suffix}")

    assert (reply.status_code, reply.json()["detail"]) == (404, f"job {job_id} was not found")


@pytest.mark.parametrize("fields", [{"strength": 101}, {"strength": -1}, {"tool": "upscale"}])
def test_invalid_field_is_422(premium_client, fields):
    assert post_job(premium_client, **fields).status_code == 422


@pytest.mark.parametrize(
    "content", [b"", b"text", encode_image(create_scene(8, 8), "GIF")], ids=["empty", "text", "gif"]
)
def test_file_that_is_not_png_or_jpeg_is_415(premium_client, content):
    assert post_job(premium_client, content).status_code == 415


def test_pixel_limit_is_enforced_from_the_header_alone(premium_client):
    header = encode_image(np.zeros((5000, 5201), bool))[:100]

    reply = post_job(premium_client, header)

    assert reply.status_code == 413
    assert "5201 × 5000" in reply.json()["detail"]


def test_upload_over_100_megabytes_is_413(premium_client):
    assert post_job(premium_client, bytes(100 * 1024**2 + 1)).status_code == 413


def test_upload_can_exceed_the_limit_of_json_bodies(premium_client):
    content = encode_image(create_scene(600, 600), compress_level=0)

    assert post_job(premium_client, content).status_code == 201


def test_at_most_3_concurrent_jobs_are_accepted(premium_client):
    statuses = collect_concurrent_statuses(lambda: post_job(premium_client), 6)

    assert statuses == [201, 201, 201, 429, 429, 429]


def test_cancelled_job_does_not_count_as_active(premium_client):
    job_ids = [create_job(premium_client) for _ in range(3)]

    premium_client.delete(f"/ai/jobs/{job_ids[0]}")

    assert post_job(premium_client).status_code == 201


def test_cancelling_deletes_the_upload(premium_client, list_media_suffixes):
    premium_client.delete(f"/ai/jobs/{create_job(premium_client)}")

    assert list_media_suffixes() == []


def test_queued_job_has_no_result(premium_client):
    assert premium_client.get(f"/ai/jobs/{create_job(premium_client)}/result").status_code == 404
