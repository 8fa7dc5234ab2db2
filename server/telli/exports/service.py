from telli.exports.booking_sheet import build_booking_sheet
from telli.exports.collation import build_sort_key
from telli.exports.list_sheets import build_client_sheet, build_package_sheet
from telli.exports.payment_sheet import build_payment_sheet
from telli.exports.records import ExportRecords
from telli.exports.template import build_template_sheets
from telli.exports.workbooks import write_workbook
from telli.halls.models import Hall
from telli.language import Language
from telli.tenancy.records import select_records
from telli.tenancy.scopes import BusinessScope


def write_export(records: ExportRecords, language: Language) -> bytes:
    sheets = [
        build_booking_sheet(records),
        build_client_sheet(records),
        build_payment_sheet(records),
        build_package_sheet(records),
    ]
    return write_workbook(sheets, language)


def write_import_template(scope: BusinessScope, language: Language) -> bytes:
    statement = select_records(scope, Hall).where(~Hall.archived).with_only_columns(Hall.name)
    hall_names = sorted(scope.db_session.scalars(statement), key=build_sort_key)
    return write_workbook(build_template_sheets(hall_names, language), language)
