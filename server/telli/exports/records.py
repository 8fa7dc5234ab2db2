from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from telli.bookings.models import Booking
from telli.clients.models import Client
from telli.exports.rows import BookingMoneyRow, BookingRow, ClientRow, PaymentRow, load_rows
from telli.halls.models import Hall
from telli.imports.vocabulary import ERASED_CLIENT_TERM, Term
from telli.packages.models import Package, PackagePrice
from telli.payments.models import BookingMoney, Payment
from telli.payments.queries import get_paid_amounts
from telli.tenancy.records import ModelT, select_records
from telli.tenancy.scopes import BusinessScope


@dataclass(frozen=True)
class ExportRecords:
    """One snapshot of a business's records. The mappings' keys are record ids."""

    halls: dict[UUID, Hall]
    clients: dict[UUID, ClientRow]
    """Without erased clients."""
    bookings: dict[UUID, BookingRow]
    booking_money: dict[UUID, BookingMoneyRow]
    paid_amounts: dict[UUID, int]
    payments: Sequence[PaymentRow]
    packages: dict[UUID, Package]
    package_prices: dict[UUID, PackagePrice]

    def get_client_name(self, booking: BookingRow) -> str | Term:
        client = self.clients.get(booking.client_id)
        return client.name if client else ERASED_CLIENT_TERM


def load_export_records(scope: BusinessScope) -> ExportRecords:
    return ExportRecords(
        halls=load_records_by_id(scope, Hall),
        clients={row.id: row for row in load_rows(scope, Client, ClientRow)},
        bookings={row.id: row for row in load_rows(scope, Booking, BookingRow)},
        booking_money={row.id: row for row in load_rows(scope, BookingMoney, BookingMoneyRow)},
        paid_amounts=get_paid_amounts(scope),
        payments=sorted(load_rows(scope, Payment, PaymentRow), key=lambda row: row.receipt_number),
        packages=load_records_by_id(scope, Package),
        package_prices=load_records_by_id(scope, PackagePrice),
    )


def load_records_by_id(scope: BusinessScope, model: type[ModelT]) -> dict[UUID, ModelT]:
    return {record.id: record for record in scope.db_session.scalars(select_records(scope, model))}
