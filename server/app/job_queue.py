from celery import Celery

from app.settings import Settings

PROCESS_JOB_TASK = "process_job"
REDIS_TIMEOUT_SECONDS = 5


def create_job_queue(settings: Settings) -> Celery:
    queue = Celery("deckle", broker=settings.redis_url)
    queue.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        task_ignore_result=True,
        # With these two, a busy worker reserves no job that an idle worker could start.
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        # The thread pools of ONNX Runtime do not survive a fork.
        worker_pool="solo",
        worker_concurrency=1,
        worker_enable_remote_control=False,
    )
    return queue
