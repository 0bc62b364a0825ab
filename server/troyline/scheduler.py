"""Runs jobs on their intervals, in the one worker that holds the advisory lock."""

import logging
import signal
import threading
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, timedelta

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import Engine, func, select, text
from sqlmodel import Session

from troyline.clock import get_now
from troyline.database import CONNECTION_ERRORS, describe_database_error
from troyline.errors import FeedError
from troyline.health.models import DataSetRefresh

logger = logging.getLogger(__name__)

# Outside the 32-bit range of the series locks.
WORKER_LOCK_KEY = int.from_bytes(b"troyline")
LOCK_POLL_SECONDS = 2.0


@dataclass(frozen=True)
class Job:
    """`refresh` raises FeedError when its data set is not current; /health reports `name`."""

    name: str
    refresh: Callable[[], None]
    interval: timedelta = timedelta(minutes=15)


def run_job(engine: Engine, job: Job) -> None:
    try:
        job.refresh()
        with Session(engine) as session, session.begin():
            session.merge(DataSetRefresh(name=job.name, refreshed_at=get_now()))
    except FeedError as error:
        logger.warning("Job %s failed: %s", job.name, error)
    except CONNECTION_ERRORS as error:
        logger.warning("Job %s lost the database: %s", job.name, describe_database_error(error))


def run_scheduler(
    engine: Engine,
    jobs: Sequence[Job],
    stop_event: threading.Event,
    poll_seconds: float = LOCK_POLL_SECONDS,
) -> None:
    """Block until `stop_event` is set, competing for the lock again after each outage."""
    while not stop_event.is_set():
        try:
            run_while_locked(engine, jobs, stop_event, poll_seconds)
        except CONNECTION_ERRORS as error:
            logger.warning("The database is unreachable: %s", describe_database_error(error))
            stop_event.wait(poll_seconds)


def run_while_locked(
    engine: Engine, jobs: Sequence[Job], stop_event: threading.Event, poll_seconds: float
) -> None:
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        # Closing a detached connection ends its session, which releases the lock.
        connection.detach()
        # PostgreSQL releases the lock of a worker that is frozen or cut off from the network.
        connection.execute(text("SET idle_session_timeout = '30s'"))
        logger.info("Waiting for the worker lock")
        while not connection.scalar(select(func.pg_try_advisory_lock(WORKER_LOCK_KEY))):
            if stop_event.wait(poll_seconds):
                return
        logger.info("Acquired the worker lock")
        scheduler = start_scheduler(engine, jobs)
        try:
            while not stop_event.wait(poll_seconds):
                connection.execute(select(1))
        finally:
            scheduler.shutdown()


def start_scheduler(engine: Engine, jobs: Sequence[Job]) -> BackgroundScheduler:
    """Start every job at once, each on its own thread, so that a slow feed delays no other."""
    scheduler = BackgroundScheduler(
        executors={"default": ThreadPoolExecutor(len(jobs))},
        job_defaults={"coalesce": True, "max_instances": 1, "misfire_grace_time": None},
        timezone=UTC,
    )
    for job in jobs:
        scheduler.add_job(
            run_job,
            "interval",
            args=[engine, job],
            name=job.name,
            seconds=job.interval.total_seconds(),
            next_run_time=get_now(),
        )
    scheduler.start()
    return scheduler


def create_stop_event() -> threading.Event:
    """Return an event that SIGINT and SIGTERM set."""
    stop_event = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_event.set())
    return stop_event
