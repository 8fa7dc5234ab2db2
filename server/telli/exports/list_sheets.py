"""The client list and the package list."""

from telli.exports.booking_sheet import IMPORT_COLUMNS
from telli.exports.collation import build_sort_key
from telli.exports.records import ExportRecords
from telli.exports.workbooks import CellFormat, CellValue, Column, Sheet, convert_to_lira
from telli.imports.schemas import ImportColumn
from telli.imports.vocabulary import Term
from telli.packages.models import Package
from telli.phones import format_phone

CLIENT_COLUMNS = [
    IMPORT_COLUMNS[ImportColumn.CLIENT],
    IMPORT_COLUMNS[ImportColumn.PHONE],
    IMPORT_COLUMNS[ImportColumn.NOTES],
]
PACKAGE_COLUMNS = [
    Column(Term("Paket", "Package"), width=28),
    Column(Term("Kişi Başı Fiyat", "Price per guest"), CellFormat.AMOUNT),
    Column(Term("İçerik", "Items"), width=60),
    IMPORT_COLUMNS[ImportColumn.NOTES],
    IMPORT_COLUMNS[ImportColumn.STATUS],
]


def build_client_sheet(records: ExportRecords) -> Sheet:
    clients = sorted(records.clients.values(), key=lambda client: build_sort_key(client.name))
    rows = (
        [client.name, format_phone(client.phone) if client.phone else None, client.notes]
        for client in clients
    )
    return Sheet(Term("Müşteriler", "Clients"), CLIENT_COLUMNS, rows)


def build_package_sheet(records: ExportRecords) -> Sheet:
    packages = sorted(records.packages.values(), key=lambda package: build_sort_key(package.name))
    rows = (build_package_row(records, package) for package in packages)
    return Sheet(Term("Paketler", "Packages"), PACKAGE_COLUMNS, rows)


def build_package_row(records: ExportRecords, package: Package) -> list[CellValue]:
    price = records.package_prices.get(package.id)
    return [
        package.name,
        convert_to_lira(price.price_per_guest) if price else None,
        "; ".join(package.items),
        package.notes,
        Term("Arşivde", "Archived") if package.archived else Term("Aktif", "Active"),
    ]
