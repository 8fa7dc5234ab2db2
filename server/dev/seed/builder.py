"""Collects a dataset's rows and inserts them table by table.

The services would refuse past dates, and would need several statements for each row.
"""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from typing import TypeVar
from uuid import UUID, uuid4

from telli.clients.models import Client
from telli.clock import BUSINESS_TIME_ZONE
from telli.halls.models import Hall, HallSession
from telli.limits import KURUS_PER_LIRA
from telli.members.models import Member
from telli.orm import Model
from telli.packages.models import Package, PackagePrice
from telli.payments.models import Payment
from telli.tenancy.models import SyncedModel
from telli.tenancy.scopes import WriteScope

OFFICE_TIME = time(14, 30)
MOBILE_PREFIXES = (532, 542, 505, 533, 544, 555, 536)

RowT = TypeVar("RowT", bound=SyncedModel)


@dataclass
class DatasetBuilder:
    scope: WriteScope
    owner: Member
    staff: Member
    rows: list[Model] = field(default_factory=list)
    prices_by_package_id: dict[UUID, int] = field(default_factory=dict)

    def get_date(self, day_offset: int) -> date:
        return self.scope.today + timedelta(days=day_offset)

    def get_weekday_date(self, weekday: int, *, week_offset: int) -> date:
        return self.get_date(7 * week_offset + weekday - self.scope.today.weekday())

    def get_past_instant(self, days_ago: int) -> datetime:
        instant = datetime.combine(self.get_date(-days_ago), OFFICE_TIME, BUSINESS_TIME_ZONE)
        return min(instant, self.scope.now)

    def get_lira_per_guest(self, package: Package) -> int:
        return self.prices_by_package_id[package.id] // KURUS_PER_LIRA

    def list_rows(self, model: type[RowT]) -> list[RowT]:
        return [row for row in self.rows if isinstance(row, model)]

    def add_row(self, row: RowT) -> RowT:
        row.id = row.id or uuid4()
        self.rows.append(row)
        return row

    def add_hall(self, name: str, *, capacity: int) -> Hall:
        hall = Hall(name=name, capacity=capacity, sessions=list(HallSession))
        # Distinct creation times keep the halls in the order in which they were added.
        hall.created_at = self.get_past_instant(days_ago=365) + timedelta(seconds=len(self.rows))
        return self.add_row(hall)

    def add_client(self, name: str, *, notes: str = "") -> Client:
        index = len(self.rows)
        phone = f"+90{MOBILE_PREFIXES[index % len(MOBILE_PREFIXES)]}000{1100 + index}"
        return self.add_row(Client(name=name, phone=phone, notes=notes))

    def add_package(
        self, name: str, *, items: Sequence[str], lira_per_guest: int, notes: str = ""
    ) -> Package:
        package = self.add_row(Package(name=name, items=list(items), notes=notes))
        price = lira_per_guest * KURUS_PER_LIRA
        self.add_row(PackagePrice(id=package.id, package_id=package.id, price_per_guest=price))
        self.prices_by_package_id[package.id] = price
        return package

    def insert_rows(self) -> None:
        payments = sorted(self.list_rows(Payment), key=lambda payment: payment.paid_at)
        for receipt_number, payment in enumerate(payments, start=1):
            payment.receipt_number = receipt_number
        # The models declare no relationships, so a single flush would ignore the foreign keys.
        for table in Model.metadata.sorted_tables:
            self.scope.db_session.add_all(row for row in self.rows if row.__table__ is table)
            self.scope.db_session.flush()
