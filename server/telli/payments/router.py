"""For staff, money lists are empty, single money records are 404 and money writes are 403."""

import operator
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from telli.auth.access import AnyMember, Owner
from telli.payments import service
from telli.payments.models import BookingMoney, Payment
from telli.payments.schemas import (
    BookingMoneySummary,
    BookingMoneyUpdate,
    PaymentCreate,
    PaymentQuery,
    PaymentRecord,
    PaymentVoid,
)
from telli.tenancy.owner_records import fetch_owner_page, get_owner_record
from telli.tenancy.pagination import Filter, Page

router = APIRouter(tags=["payments"])


@router.get("/bookings/{id}/money")
def get_booking_money(caller: AnyMember, id: UUID) -> BookingMoneySummary:
    """Returns 404 until the first PATCH creates the record."""
    with caller.begin_read() as scope:
        return service.summarize_money(scope, get_owner_record(scope, BookingMoney, id))


@router.patch("/bookings/{id}/money")
def update_booking_money(caller: Owner, id: UUID, body: BookingMoneyUpdate) -> BookingMoneySummary:
    with caller.begin_write() as scope:
        return service.summarize_money(scope, service.update_money(scope, id, body))


@router.get("/payments")
def list_payments(
    caller: AnyMember, query: Annotated[PaymentQuery, Query()]
) -> Page[PaymentRecord]:
    filters = [Filter(Payment.booking_id, operator.eq, query.booking_id)]
    with caller.begin_read() as scope:
        return fetch_owner_page(scope, Payment, query, PaymentRecord, filters)


@router.post("/payments", status_code=201)
def create_payment(caller: Owner, body: PaymentCreate) -> PaymentRecord:
    with caller.begin_write() as scope:
        payment = service.create_payment(scope, body)
    return PaymentRecord.model_validate(payment)


@router.get("/payments/{id}")
def get_payment(caller: AnyMember, id: UUID) -> PaymentRecord:
    with caller.begin_read() as scope:
        return PaymentRecord.model_validate(get_owner_record(scope, Payment, id))


@router.post("/payments/{id}/void")
def void_payment(caller: Owner, id: UUID, body: PaymentVoid) -> PaymentRecord:
    """A payment that is already voided is returned unchanged."""
    with caller.begin_write() as scope:
        payment = service.void_payment(scope, id, reason=body.reason)
    return PaymentRecord.model_validate(payment)
