import multiprocessing
import time
from datetime import timedelta

import numpy as np
import pytest

from app import maintenance
from app.imaging.arrays import NoSubjectError
from app.models import Tool, get_current_time
from app.worker import JobProcessor, run_worker
from tests.support.api import create_job, get_job, wait_until
from tests.support.images import create_scene, decode_image, encode_image


def invert_image(image, check_cancellation):
    return 255 - image


def run_until_cancelled(image, check_cancellation):
    while True:
        check_cancellation()
        time.sleep(0.01)


IMAGE_FUNCTIONS = {Tool.DENOISE: invert_image, Tool.DEBLUR: run_until_cancelled}


def wait_for_state(client, job_id, state):
    wait_until(lambda: get_job(client, job_id)["state"] == state)


def get_outcome(client, job_id):
    job = get_job(client, job_id)
    return job["state"], job["error"]


@pytest.fixture
def process_job(settings):
    def run_processor(job_id, image_function=invert_image):
        processor = JobProcessor(settings, {Tool.DENOISE: image_function})
        processor.process_job(job_id)
        processor.engine.dispose()

    return run_processor


@pytest.fixture
def worker_process(settings):
    context = multiprocessing.get_context("spawn")
    process = context.Process(target=run_worker, args=(settings, IMAGE_FUNCTIONS))
    process.start()
    yield process
    process.kill()
    process.join()


@pytest.fixture
def run_maintenance_after(client, monkeypatch):
    def run_maintenance(**delay):
        future_time = get_current_time() + timedelta(**delay)
        monkeypatch.setattr(maintenance, "get_current_time", lambda: future_time)
        client.portal.call(maintenance.fail_stalled_jobs, client.app.state.services)
        client.portal.call(maintenance.delete_expired_data, client.app.state.services)

    return run_maintenance


def test_result_is_the_output_of_the_image_function(premium_client, process_job):
    job_id = create_job(premium_client, encode_image(np.array([[[10, 20, 30]]], np.uint8)))

    process_job(job_id)

    reply = premium_client.get(get_job(premium_client, job_id)["resultUrl"])
    assert decode_image(reply.content).tolist() == [[[245, 235, 225]]]


def test_upload_is_deleted_when_the_job_ends(premium_client, process_job, list_media_suffixes):
    process_job(create_job(premium_client))

    assert list_media_suffixes() == [".png"]


def test_job_that_was_cancelled_while_queued_is_skipped(premium_client, process_job):
    job_id = create_job(premium_client)
    premium_client.delete(f"/ai/jobs/{job_id}")

    process_job(job_id)

    assert get_outcome(premium_client, job_id) == ("cancelled", None)


def test_truncated_image_fails_as_unreadable(premium_client, process_job):
    job_id = create_job(premium_client, encode_image(create_scene(200, 200))[:500])

    process_job(job_id)

    assert get_outcome(premium_client, job_id) == ("failed", "unreadableImage")


@pytest.mark.parametrize(
    ("error_type", "expected_reason"), [(NoSubjectError, "noSubject"), (MemoryError, "internal")]
)
def test_error_fails_the_job(premium_client, process_job, error_type, expected_reason):
    def raise_error(image, check_cancellation):
        raise error_type

    job_id = create_job(premium_client)

    process_job(job_id, raise_error)

    assert get_outcome(premium_client, job_id) == ("failed", expected_reason)


def test_cancelling_while_processing_frees_the_worker(premium_client, worker_process):
    endless_job_id = create_job(premium_client, tool="deblur")
    next_job_id = create_job(premium_client)
    wait_for_state(premium_client, endless_job_id, "processing")

    premium_client.delete(f"/ai/jobs/{endless_job_id}")

    wait_for_state(premium_client, next_job_id, "done")
    assert get_outcome(premium_client, endless_job_id) == ("cancelled", None)


def test_job_of_a_killed_worker_fails(premium_client, worker_process, run_maintenance_after):
    job_id = create_job(premium_client, tool="deblur")
    wait_for_state(premium_client, job_id, "processing")

    worker_process.kill()
    run_maintenance_after(seconds=21)

    assert get_outcome(premium_client, job_id) == ("failed", "workerLost")


def test_job_that_no_worker_takes_fails(premium_client, run_maintenance_after):
    job_id = create_job(premium_client)

    run_maintenance_after(minutes=11)

    assert get_outcome(premium_client, job_id) == ("failed", "queueTimeout")


@pytest.mark.parametrize(("hours", "expected_suffixes"), [(23, [".png"]), (25, [])])
def test_result_is_kept_for_24_hours(
    premium_client,
    process_job,
    run_maintenance_after,
    list_media_suffixes,
    hours,
    expected_suffixes,
):
    process_job(create_job(premium_client))

    run_maintenance_after(hours=hours)

    assert list_media_suffixes() == expected_suffixes
