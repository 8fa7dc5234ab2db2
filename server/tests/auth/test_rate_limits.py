from collections import Counter
from datetime import timedelta
from functools import partial

import pytest
from fastapi.testclient import TestClient

from telli.auth.rate_limits import ATTEMPTS_PER_IP, lock_counters
from tests.support.concurrency import run_concurrently
from tests.support.records import generate_id
from tests.support.sign_in import (
    EMAIL,
    PASSWORD,
    post_code,
    post_password,
    request_code,
    sign_up,
    start_sign_up,
)

SHARED_IP_ADDRESS = "192.0.2.1"


def post_code_request(api_client, email=EMAIL):
    return api_client.post("/auth/request-code", json={"email": email})


def post_wrong_password(api_client):
    return post_password(api_client, password="wrong password")


def post_unknown_challenge(api_client):
    return post_code(api_client, {"challengeId": generate_id(), "code": "000000"})


def repeat_request(send_request, api_client, request_count):
    """Send the requests simultaneously and count their status codes."""
    responses = run_concurrently([partial(send_request, api_client)] * request_count)
    return Counter(response.status_code for response in responses)


def use_all_attempts_but_one(context, ip_address):
    with context.database.write_sessionmaker.begin() as db_session:
        [(limit, counter)] = lock_counters(context, db_session, {ATTEMPTS_PER_IP: ip_address})
        counter.attempt_timestamps = [context.clock().timestamp()] * (limit.max_attempt_count - 1)


@pytest.fixture
def shared_ip_client(app, context):
    use_all_attempts_but_one(context, SHARED_IP_ADDRESS)
    return TestClient(app, client=(SHARED_IP_ADDRESS, 50_000))


def test_address_receives_at_most_5_codes(anonymous_client, mailer):
    status_counts = repeat_request(post_code_request, anonymous_client, 16)

    assert status_counts == {200: 5, 429: 11}
    assert len(mailer.sent_mails) == 5


def test_sign_up_counts_against_the_code_limit(anonymous_client):
    repeat_request(post_code_request, anonymous_client, 4)
    start_sign_up(anonymous_client, email=EMAIL.upper())

    assert post_code_request(anonymous_client).json()["code"] == "rate_limited"


def test_code_limit_does_not_affect_another_address(anonymous_client):
    repeat_request(post_code_request, anonymous_client, 5)

    assert post_code_request(anonymous_client, "emre@example.com").status_code == 200


def test_code_limit_counts_only_the_last_hour(anonymous_client, clock):
    repeat_request(post_code_request, anonymous_client, 2)
    clock.advance_time(timedelta(minutes=59))
    repeat_request(post_code_request, anonymous_client, 3)
    clock.advance_time(timedelta(minutes=1))

    assert repeat_request(post_code_request, anonymous_client, 5) == {200: 2, 429: 3}


def test_address_allows_at_most_10_wrong_passwords(anonymous_client):
    assert repeat_request(post_wrong_password, anonymous_client, 16) == {401: 10, 429: 6}


@pytest.mark.parametrize(("minute_count", "expected_status"), [(14, 429), (15, 200)])
def test_password_limit_blocks_the_correct_password_for_15_minutes(
    app, anonymous_client, clock, minute_count, expected_status
):
    sign_up(app, password=PASSWORD)
    repeat_request(post_wrong_password, anonymous_client, 10)
    clock.advance_time(timedelta(minutes=minute_count))

    assert post_password(anonymous_client).status_code == expected_status


def test_password_limit_does_not_block_code_sign_in(anonymous_client):
    repeat_request(post_wrong_password, anonymous_client, 10)

    assert post_code(anonymous_client, request_code(anonymous_client)).status_code == 200


def test_successful_sign_in_leaves_the_wrong_password_count_unchanged(app, anonymous_client):
    sign_up(app, password=PASSWORD)
    repeat_request(post_wrong_password, anonymous_client, 9)

    post_password(anonymous_client).raise_for_status()

    assert repeat_request(post_wrong_password, anonymous_client, 2) == {401: 1, 429: 1}


@pytest.mark.parametrize(
    "send_request", [post_code_request, post_wrong_password, post_unknown_challenge]
)
def test_ip_limit_counts_the_request(shared_ip_client, send_request):
    assert repeat_request(send_request, shared_ip_client, 3)[429] == 2


def test_ip_limit_does_not_count_a_successful_sign_in(app, shared_ip_client):
    sign_up(app, password=PASSWORD)
    post_password(shared_ip_client).raise_for_status()

    assert post_password(shared_ip_client).status_code == 200


def test_ip_limit_does_not_affect_another_ip_address(anonymous_client, shared_ip_client):
    repeat_request(post_code_request, shared_ip_client, 6)

    assert post_code_request(anonymous_client).status_code == 200


@pytest.mark.parametrize(
    ("limited_address", "ip_address", "expected_counts"),
    [
        ("2001:db8::", "2001:db8::1:2", {200: 1, 429: 1}),
        ("2001:db8::", "2001:db8:0:1::", {200: 2}),
        ("192.0.2.1", "::ffff:192.0.2.1", {200: 1, 429: 1}),
    ],
    ids=["same-ipv6-network", "other-ipv6-network", "ipv4-mapped"],
)
def test_ip_limit_counts_the_addresses_of_one_subscriber_together(
    app, context, limited_address, ip_address, expected_counts
):
    use_all_attempts_but_one(context, limited_address)
    api_client = TestClient(app, client=(ip_address, 50_000))

    assert repeat_request(post_code_request, api_client, 2) == expected_counts
