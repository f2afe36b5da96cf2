from collections.abc import Iterable
from datetime import datetime
from pathlib import Path
from uuid import UUID

CHUNK_BYTES = 1024**2


class MediaStore:
    """The uploads and results of jobs, in a directory that API processes and workers share."""

    def __init__(self, directory: Path) -> None:
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        self.directory = directory

    def get_upload_path(self, job_id: UUID) -> Path:
        return self.directory / f"job-{job_id}.upload"

    def get_result_path(self, job_id: UUID) -> Path:
        return self.directory / f"job-{job_id}.png"

    def delete_files(self, job_ids: Iterable[UUID]) -> None:
        for job_id in job_ids:
            self.get_upload_path(job_id).unlink(missing_ok=True)
            self.get_result_path(job_id).unlink(missing_ok=True)

    def delete_files_before(self, cutoff: datetime) -> None:
        for path in self.directory.glob("job-*"):
            try:
                if path.stat().st_mtime < cutoff.timestamp():
                    path.unlink()
            except FileNotFoundError:
                continue  # Another process deleted it.
