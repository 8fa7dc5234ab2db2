"""Behaviour that the contract and the receipt share."""

import re
from datetime import timedelta

import pytest

from telli.bookings.models import EventType
from telli.documents.localization import load_texts
from telli.halls.models import HallSession
from telli.language import Language
from telli.payments.models import PaymentKind, PaymentMethod
from tests.support.documents import fetch_html, fetch_text
from tests.support.offers import upload_logo
from tests.support.records import cancel_booking, patch_record


@pytest.fixture(params=["/bookings/{bookingId}/contract", "/payments/{id}/receipt"])
def document_path(request, deposit):
    return request.param.format(**deposit)


def list_keys(texts):
    return {key: set(value) if isinstance(value, dict) else None for key, value in texts.items()}


def test_document_defaults_to_turkish(owner_client, document_path):
    assert '<html lang="tr">' in owner_client.get(document_path).json()["html"]


def test_document_loads_no_external_resource(owner_client, document_path):
    html = fetch_html(owner_client, document_path)

    assert set(re.findall(r'(?:src=|href=|url\()"?([^:"]*)', html)) == {"data"}


def test_document_inlines_the_logo(owner_client, document_path):
    upload_logo(owner_client)

    assert 'src="data:image/png;base64,' in fetch_html(owner_client, document_path)


def test_document_prints_markup_in_a_name_as_text(owner_client, client, document_path):
    patch_record(owner_client, f"/clients/{client['id']}", {"name": "Ali & <b>Ayşe</b>"})

    assert "Ali & <b>Ayşe</b>" in fetch_text(owner_client, document_path)


def test_document_labels_an_erased_client(owner_client, client, booking, document_path):
    cancel_booking(owner_client, booking)
    owner_client.delete(f"/clients/{client['id']}").raise_for_status()

    assert "Erased client" in fetch_text(owner_client, document_path)


def test_document_is_available_after_the_trial(owner_client, document_path, clock):
    clock.advance_time(timedelta(days=16))

    assert owner_client.get(document_path).status_code == 200


def test_staff_cannot_read_a_document(staff_client, document_path):
    assert staff_client.get(document_path).status_code == 403


def test_another_business_cannot_read_a_document(other_owner_client, document_path):
    assert other_owner_client.get(document_path).status_code == 404


def test_both_languages_have_the_same_keys():
    assert list_keys(load_texts(Language.TURKISH)) == list_keys(load_texts(Language.ENGLISH))


@pytest.mark.parametrize(
    ("table_name", "enum_class"),
    [
        ("event_types", EventType),
        ("sessions", HallSession),
        ("payment_kinds", PaymentKind),
        ("payment_methods", PaymentMethod),
    ],
)
def test_every_enum_member_has_a_label(table_name, enum_class):
    assert set(load_texts(Language.TURKISH)[table_name]) == set(enum_class)
