import logging
from collections.abc import Callable
from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler

from telli.auth.cleanup import delete_stale_auth_records
from telli.clock import get_system_time
from telli.context import AppContext
from telli.database import DATABASE_UNAVAILABLE_ERRORS
from telli.jobs.runner import run_business_jobs
from telli.push.delivery import deliver_pending_pushes

logger = logging.getLogger(__name__)

Job = Callable[[AppContext], object]

INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {
    deliver_pending_pushes: 2,
    run_business_jobs: 15,
    delete_stale_auth_records: 3_600,
}


def run_scheduled_job(job: Job, context: AppContext) -> None:
    try:
        job(context)
    except DATABASE_UNAVAILABLE_ERRORS:
        logger.warning("%s skipped: the database is unavailable", job.__name__)


def start_scheduler(context: AppContext) -> BackgroundScheduler:
    """Run each job now and then at its interval, on threads that serve no requests."""
    scheduler = BackgroundScheduler(timezone=UTC)
    for job, interval_seconds in INTERVAL_SECONDS_BY_JOB.items():
        scheduler.add_job(
            run_scheduled_job,
            "interval",
            args=(job, context),
            name=job.__name__,
            seconds=interval_seconds,
            next_run_time=get_system_time(),
            misfire_grace_time=None,
        )
    scheduler.start()
    return scheduler
