import logging
import threading
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from uuid import UUID

from celery import Celery
from sqlalchemy.exc import OperationalError
from sqlmodel import Session, col

from app.database import create_sync_engine
from app.image_files import read_image, write_png
from app.image_headers import UnreadableImageError
from app.imaging.arrays import CancellationCheck, ImageFunction, NoSubjectError
from app.job_queue import PROCESS_JOB_TASK, create_job_queue
from app.job_states import build_state_update
from app.limits import HEARTBEAT_INTERVAL
from app.media import MediaStore
from app.models import FailureReason, Job, JobState, Tool
from app.settings import Settings

logger = logging.getLogger(__name__)


class JobCancelledError(Exception):
    pass


class JobProcessor:
    def __init__(self, settings: Settings, image_functions: Mapping[Tool, ImageFunction]) -> None:
        self.engine = create_sync_engine(settings.database_url)
        self.media = MediaStore(settings.media_directory)
        self.image_functions = image_functions

    def change_state(
        self, job_id: UUID, expected: JobState, state: JobState, error: FailureReason | None = None
    ) -> bool:
        """Returns False, and changes nothing, if the job is not in the `expected` state."""
        statement = build_state_update(
            col(Job.id) == job_id, col(Job.state) == expected, state=state, error=error
        )
        with self.engine.begin() as connection:
            return connection.scalar(statement) is not None

    @contextmanager
    def maintain_heartbeat(self, job_id: UUID) -> Iterator[CancellationCheck]:
        """Yields a function that raises JobCancelledError once the job has left `processing`."""
        finished = threading.Event()
        cancelled = threading.Event()

        def send_heartbeats() -> None:
            while not finished.wait(HEARTBEAT_INTERVAL.total_seconds()):
                try:
                    if not self.change_state(job_id, JobState.PROCESSING, JobState.PROCESSING):
                        cancelled.set()
                except OperationalError as error:
                    logger.warning("heartbeat of job %s failed: %s", job_id, error)

        def check_cancellation() -> None:
            if cancelled.is_set():
                raise JobCancelledError

        threading.Thread(target=send_heartbeats, daemon=True).start()
        try:
            yield check_cancellation
        finally:
            finished.set()

    def write_result(self, job_id: UUID) -> None:
        with Session(self.engine) as session:
            image_function = self.image_functions[session.get_one(Job, job_id).tool]
        with self.maintain_heartbeat(job_id) as check_cancellation:
            image = read_image(self.media.get_upload_path(job_id))
            write_png(self.media.get_result_path(job_id), image_function(image, check_cancellation))

    def fail_job(self, job_id: UUID, reason: FailureReason) -> None:
        self.change_state(job_id, JobState.PROCESSING, JobState.FAILED, reason)

    def process_job(self, job_id: UUID) -> None:
        if not self.change_state(job_id, JobState.QUEUED, JobState.PROCESSING):
            return
        is_done = False
        try:
            self.write_result(job_id)
            is_done = self.change_state(job_id, JobState.PROCESSING, JobState.DONE)
        except JobCancelledError:
            logger.info("job %s was cancelled", job_id)
        except UnreadableImageError:
            self.fail_job(job_id, FailureReason.UNREADABLE_IMAGE)
        except NoSubjectError:
            self.fail_job(job_id, FailureReason.NO_SUBJECT)
        except Exception:
            logger.exception("job %s failed", job_id)
            self.fail_job(job_id, FailureReason.INTERNAL)
        finally:
            self.media.get_upload_path(job_id).unlink(missing_ok=True)
            if not is_done:
                self.media.get_result_path(job_id).unlink(missing_ok=True)


def create_worker(settings: Settings, image_functions: Mapping[Tool, ImageFunction]) -> Celery:
    processor = JobProcessor(settings, image_functions)
    worker = create_job_queue(settings)

    @worker.task(name=PROCESS_JOB_TASK, shared=False)
    def process_job(job_id: str) -> None:
        processor.process_job(UUID(job_id))

    return worker


def run_worker(settings: Settings, image_functions: Mapping[Tool, ImageFunction]) -> None:
    """Processes one job at a time until SIGTERM, which lets the current job finish."""
    create_worker(settings, image_functions).worker_main(
        ["--quiet", "worker", "--without-gossip", "--without-mingle", "--without-heartbeat"]
    )
