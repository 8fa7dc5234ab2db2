from collections import Counter
from datetime import timedelta
from functools import partial
from unittest.mock import AsyncMock

import pytest
from aiosmtplib import SMTPRecipientRefused
from pydantic import SecretStr
from sqlalchemy import select

from telli.auth.models import Challenge
from tests.support.concurrency import run_concurrently
from tests.support.records import generate_id, get_error
from tests.support.sign_in import EMAIL, build_wrong_verification, post_code, request_code, sign_up


@pytest.fixture
def verification(anonymous_client):
    return request_code(anonymous_client)


def test_wrong_code_returns_401(anonymous_client, verification):
    response = post_code(anonymous_client, build_wrong_verification(verification))

    assert get_error(response) == (401, "invalid_code")


def test_unknown_challenge_returns_401(anonymous_client, verification):
    response = post_code(anonymous_client, verification | {"challengeId": generate_id()})

    assert get_error(response) == (401, "invalid_code")


def test_code_is_accepted_with_spaces(anonymous_client, verification):
    response = post_code(anonymous_client, verification | {"code": " ".join(verification["code"])})

    assert response.status_code == 200


def test_code_is_accepted_once_among_simultaneous_requests(anonymous_client, verification):
    responses = run_concurrently([partial(post_code, anonymous_client, verification)] * 8)

    assert Counter(response.status_code for response in responses) == {200: 1, 401: 7}


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_after_10_minutes(
    anonymous_client, clock, verification, age_seconds, expected_status
):
    clock.advance_time(timedelta(seconds=age_seconds))

    assert post_code(anonymous_client, verification).status_code == expected_status


@pytest.mark.parametrize(("wrong_guess_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_5_guesses(anonymous_client, verification, wrong_guess_count, expected_status):
    post_wrong_code = partial(post_code, anonymous_client, build_wrong_verification(verification))
    run_concurrently([post_wrong_code] * wrong_guess_count)

    assert post_code(anonymous_client, verification).status_code == expected_status


def test_code_is_stored_as_a_sha256_digest(database, verification):
    with database.read_sessionmaker() as db_session:
        code_hash = db_session.scalar(select(Challenge.code_hash))

    assert len(bytes.fromhex(code_hash)) == 32


def test_stored_code_hash_depends_on_the_secret(anonymous_client, settings, verification):
    settings.jwt_secret = SecretStr("another-signing-key-that-only-the-tests-use")

    assert post_code(anonymous_client, verification).status_code == 401


@pytest.mark.parametrize(
    ("language", "expected_text"), [("tr", "doğrulama kodunuz"), ("en", "verification code")]
)
def test_mail_to_a_new_address_uses_the_requested_language(
    anonymous_client, mailer, language, expected_text
):
    request_code(anonymous_client, language=language)

    [mail] = mailer.sent_mails
    assert mail.recipient == EMAIL
    assert expected_text in mail.subject
    assert expected_text in mail.body


def test_mail_to_an_account_uses_its_language(app, anonymous_client, mailer):
    sign_up(app, language="en")

    request_code(anonymous_client, language="tr")

    assert "verification code" in mailer.sent_mails[-1].subject


def test_mail_failure_is_logged_without_the_address(anonymous_client, mailer, caplog):
    mailer.send_mail = AsyncMock(side_effect=SMTPRecipientRefused(550, f"no {EMAIL}", EMAIL))

    anonymous_client.post("/auth/request-code", json={"email": EMAIL}).raise_for_status()

    assert "mail delivery failed: SMTPRecipientRefused" in caplog.text
    assert EMAIL not in caplog.text
