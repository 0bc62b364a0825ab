import logging
import subprocess
import sys
import threading
from datetime import timedelta

import pytest

from dev.worker import create_sample_feeds
from tests.support import stop_database, wait_until
from troyline import worker
from troyline.errors import FeedError
from troyline.scheduler import Job, run_scheduler

INTERVAL = timedelta(milliseconds=50)
LOCK_HOLDER_SCRIPT = """
import sys, threading
from troyline.database import create_database_engine
from troyline.scheduler import Job, run_scheduler
job = Job("holder", lambda: print("running", flush=True))
run_scheduler(create_database_engine(sys.argv[1]), [job], threading.Event())
"""


class RunCounter:
    def __init__(self, name):
        self.run_count = 0
        self.job = Job(name, self.count_run, INTERVAL)

    def count_run(self):
        self.run_count += 1


@pytest.fixture
def start_worker(engine):
    stop_event = threading.Event()
    threads = []

    def start_thread(*jobs):
        thread = threading.Thread(target=run_scheduler, args=(engine, jobs, stop_event, 0.05))
        threads.append(thread)
        thread.start()

    yield start_thread
    stop_event.set()
    for thread in threads:
        thread.join()


def test_second_worker_runs_nothing_while_the_first_holds_the_lock(start_worker):
    first, second = RunCounter("first"), RunCounter("second")
    start_worker(first.job)
    wait_until(lambda: first.run_count > 0)

    start_worker(second.job)
    wait_until(lambda: first.run_count > 10)

    assert second.run_count == 0


def test_second_worker_takes_over_when_the_first_is_killed(start_worker, database_url, caplog):
    caplog.set_level(logging.INFO, "troyline")
    second = RunCounter("second")
    command = [sys.executable, "-c", LOCK_HOLDER_SCRIPT, database_url]
    with subprocess.Popen(command, stdout=subprocess.PIPE) as first_process:
        try:
            assert first_process.stdout.readline() == b"running\n"
            start_worker(second.job)
            wait_until(lambda: "Waiting for the worker lock" in caplog.messages)
        finally:
            first_process.kill()

    wait_until(lambda: second.run_count > 0)


def test_worker_resumes_after_a_database_outage(start_worker, database_url, caplog):
    counter = RunCounter("counter")
    start_worker(counter.job)
    wait_until(lambda: counter.run_count > 0)

    with stop_database(database_url):
        wait_until(lambda: "The database is unreachable" in caplog.text)
        run_count_during_outage = counter.run_count

    wait_until(lambda: counter.run_count > run_count_during_outage)


@pytest.mark.parametrize("error", [FeedError("timeout"), RuntimeError("defect")])
def test_failed_job_runs_again(start_worker, error):
    attempts = []

    def raise_error():
        attempts.append(error)
        raise error

    start_worker(Job("failing", raise_error, INTERVAL))

    wait_until(lambda: len(attempts) > 1)


def test_blocked_job_does_not_delay_the_others(start_worker):
    release_event = threading.Event()
    counter = RunCounter("counter")

    start_worker(Job("blocked", lambda: release_event.wait(30)), counter.job)

    wait_until(lambda: counter.run_count > 2)
    release_event.set()


def test_jobs_without_the_default_interval_are_quotes_and_logos(engine):
    jobs = worker.create_jobs(engine, create_sample_feeds())

    intervals = {job.name: job.interval for job in jobs if job.interval != timedelta(minutes=15)}
    assert intervals == {"quotes": timedelta(seconds=30), "logos": timedelta(hours=6)}


@pytest.mark.parametrize(
    ("environment", "message"),
    [
        ({"DATABASE_URL": "postgresql:///unused"}, "Set FEEDS_FILE"),
        ({"FEEDS_FILE": "missing.toml"}, "Set DATABASE_URL"),
        ({"DATABASE_URL": "postgresql:///unused", "FEEDS_FILE": "missing.toml"}, "Cannot read"),
    ],
)
def test_live_worker_needs_explicit_settings(monkeypatch, environment, message):
    monkeypatch.delenv("DATABASE_URL", raising=False)
    monkeypatch.delenv("FEEDS_FILE", raising=False)
    for name, value in environment.items():
        monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=message):
        worker.main()
