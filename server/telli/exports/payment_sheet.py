from telli.exports.booking_sheet import IMPORT_COLUMNS
from telli.exports.records import ExportRecords
from telli.exports.rows import PaymentRow
from telli.exports.workbooks import CellFormat, CellValue, Column, Sheet, convert_to_lira
from telli.imports.schemas import ImportColumn
from telli.imports.vocabulary import SESSION_TERMS, Term
from telli.payments.models import PaymentKind, PaymentMethod

# No header here is one of an import's date headers, so this sheet is never read as bookings.
COLUMNS = [
    Column(Term("Makbuz No", "Receipt no."), CellFormat.INTEGER, width=12),
    Column(Term("Ödeme Tarihi", "Payment date"), CellFormat.DATE, width=14),
    IMPORT_COLUMNS[ImportColumn.CLIENT],
    Column(Term("Organizasyon Günü", "Event day"), CellFormat.DATE),
    IMPORT_COLUMNS[ImportColumn.HALL],
    IMPORT_COLUMNS[ImportColumn.SESSION],
    Column(Term("Ödeme Türü", "Kind")),
    Column(Term("Ödeme Şekli", "Method"), width=14),
    Column(Term("Tutar", "Amount"), CellFormat.AMOUNT),
    Column(Term("İptal Edilen Tutar", "Voided amount"), CellFormat.AMOUNT),
    Column(Term("İptal Nedeni", "Void reason"), width=40),
]

OPENING_TERM = Term("Devir", "Opening payment")
KIND_TERMS = {
    PaymentKind.DEPOSIT: Term("Kapora", "Deposit"),
    PaymentKind.INSTALMENT: Term("Ara ödeme", "Instalment"),
    PaymentKind.FINAL: Term("Son ödeme", "Final payment"),
    PaymentKind.REFUND: Term("İade", "Refund"),
}
METHOD_TERMS = {
    PaymentMethod.CASH: Term("Nakit", "Cash"),
    PaymentMethod.CARD: Term("Kart", "Card"),
    PaymentMethod.TRANSFER: Term("Havale", "Transfer"),
}


def build_payment_sheet(records: ExportRecords) -> Sheet:
    rows = (build_row(records, payment) for payment in records.payments)
    return Sheet(Term("Ödemeler", "Payments"), COLUMNS, rows)


def build_row(records: ExportRecords, payment: PaymentRow) -> list[CellValue]:
    """Refunds are negative and voided amounts stand apart, so a column sum is what was paid."""
    booking = records.bookings[payment.booking_id]
    lira = convert_to_lira(
        -payment.amount if payment.kind is PaymentKind.REFUND else payment.amount
    )
    return [
        payment.receipt_number,
        payment.paid_at,
        records.get_client_name(booking),
        booking.date,
        records.halls[booking.hall_id].name,
        SESSION_TERMS[booking.session],
        OPENING_TERM if payment.is_opening else KIND_TERMS[payment.kind],
        METHOD_TERMS[payment.method] if payment.method else None,
        None if payment.voided_at else lira,
        lira if payment.voided_at else None,
        payment.void_reason,
    ]
