"""Runs the jobs. Any number of workers may do so at the same time."""

import logging
from uuid import UUID

from telli.auth.cleanup import delete_stale_auth_records
from telli.context import AppContext
from telli.jobs.business_jobs import BUSINESS_JOBS, BusinessJob
from telli.push.delivery import deliver_pending_pushes
from telli.tenancy.transactions import begin_business_write

logger = logging.getLogger(__name__)


def run_all_jobs(context: AppContext) -> int:
    """Run every job once, and return the number of business updates that failed."""
    failure_count = run_business_jobs(context)
    deliver_pending_pushes(context)
    delete_stale_auth_records(context)
    return failure_count


def run_business_jobs(context: AppContext) -> int:
    """Return the number of updates that failed. The next run tries them again."""
    failure_count = 0
    for job in BUSINESS_JOBS:
        for business_id in list_due_business_ids(context, job):
            try:
                run_business_job(context, job, business_id)
            except Exception:
                job_name = job.update_business.__name__
                logger.exception("%s failed for business_id=%s", job_name, business_id)
                failure_count += 1
    return failure_count


def list_due_business_ids(context: AppContext, job: BusinessJob) -> list[UUID]:
    with context.database.read_sessionmaker.begin() as db_session:
        return list(db_session.scalars(job.select_business_ids(context.clock()).distinct()))


def run_business_job(context: AppContext, job: BusinessJob, business_id: UUID) -> None:
    with begin_business_write(context, business_id) as scope:
        statement = job.select_business_ids(scope.now)
        statement = statement.where(statement.selected_columns[0] == business_id).limit(1)
        if scope.db_session.scalar(statement) is None:
            # Another worker did the work first. The rollback undoes the revision's increment.
            scope.db_session.rollback()
        else:
            job.update_business(scope)
