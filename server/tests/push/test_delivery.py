from dataclasses import replace
from datetime import timedelta

import pytest

from telli.jobs.runner import run_business_jobs
from telli.push.delivery import (
    CLAIM_TIMEOUT,
    MAX_PUSH_AGE,
    MAX_RETRY_DELAY,
    calculate_retry_delay,
    claim_next_push,
    delete_pending_push,
    deliver_pending_pushes,
)

pytestmark = pytest.mark.usefixtures("option")


def fail_delivery(context):
    context.push_gateway.is_available = False
    deliver_pending_pushes(context)
    context.push_gateway.is_available = True


def test_delivered_push_is_not_sent_again(context, clock, push_gateway):
    deliver_pending_pushes(context)
    clock.advance_time(CLAIM_TIMEOUT)

    deliver_pending_pushes(context)

    assert len(push_gateway.sent_pushes) == 1


@pytest.mark.parametrize(("seconds", "expected_count"), [(19, 0), (20, 1)])
def test_second_failure_doubles_the_retry_delay(
    context, clock, push_gateway, seconds, expected_count
):
    fail_delivery(context)
    clock.advance_time(timedelta(seconds=10))
    fail_delivery(context)
    clock.advance_time(timedelta(seconds=seconds))

    deliver_pending_pushes(context)

    assert len(push_gateway.sent_pushes) == expected_count


def test_retry_delay_is_capped():
    assert calculate_retry_delay(500) == MAX_RETRY_DELAY


def test_push_that_fails_after_max_push_age_is_dropped(context, clock, push_gateway):
    clock.advance_time(timedelta(days=1))
    run_business_jobs(context)
    clock.advance_time(MAX_PUSH_AGE)
    fail_delivery(context)
    clock.advance_time(MAX_RETRY_DELAY)

    deliver_pending_pushes(context)

    assert push_gateway.sent_pushes == []


@pytest.mark.parametrize(("delay", "expected_count"), [(timedelta(0), 0), (CLAIM_TIMEOUT, 1)])
def test_push_claimed_by_a_killed_worker_is_sent_after_the_claim_timeout(
    context, clock, push_gateway, delay, expected_count
):
    claim_next_push(context)
    clock.advance_time(delay)

    deliver_pending_pushes(context)

    assert len(push_gateway.sent_pushes) == expected_count


def test_outdated_claim_does_not_delete_the_push(context, clock):
    outdated_claim = claim_next_push(context)
    clock.advance_time(CLAIM_TIMEOUT)
    fail_delivery(context)
    clock.advance_time(MAX_RETRY_DELAY)

    delete_pending_push(context, outdated_claim)

    assert claim_next_push(context) is not None


def test_gateway_is_called_with_no_database_connection_held(context, engine, push_gateway):
    connection_counts = []
    push_gateway.send = lambda **message: connection_counts.append(engine.pool.checkedout())

    deliver_pending_pushes(context)

    assert connection_counts == [0]


def test_relay_configured_later_gets_no_earlier_pushes(context, push_gateway):
    deliver_pending_pushes(replace(context, push_gateway=None))

    deliver_pending_pushes(context)

    assert push_gateway.sent_pushes == []
