from uuid import UUID

from sqlalchemy import select

from telli.bookings.models import Booking
from telli.bookings.queries import select_occupying_bookings
from telli.businesses.models import Business
from telli.clients.models import Client
from telli.documents.localization import build_locale_variables
from telli.halls.models import Hall
from telli.language import Language
from telli.logos.storage import read_logo_data_url
from telli.packages.models import Package
from telli.payments.models import BookingMoney, Payment
from telli.payments.queries import select_unvoided_payments
from telli.payments.service import summarize_money
from telli.settings import Settings
from telli.static_files import read_asset_data_url
from telli.templating import render_template
from telli.tenancy.records import find_record, get_record
from telli.tenancy.scopes import BusinessScope


def get_contract_terms(scope: BusinessScope) -> str:
    statement = select(Business.contract_terms).where(Business.id == scope.business_id)
    return scope.db_session.execute(statement).scalar_one()


def render_contract(
    scope: BusinessScope, settings: Settings, booking_id: UUID, language: Language
) -> str:
    booking = get_record(scope, Booking, booking_id)
    money = find_record(scope, BookingMoney, booking_id)
    payments_statement = (
        select_unvoided_payments(scope)
        .where(Payment.booking_id == booking_id)
        .order_by(Payment.paid_at, Payment.receipt_number)
    )
    return render_template(
        "documents/templates/contract.html",
        **build_locale_variables(language),
        **load_shared_variables(scope, settings, booking),
        package=find_record(scope, Package, booking.package_id) if booking.package_id else None,
        money=summarize_money(scope, money) if money else None,
        payments=scope.db_session.scalars(payments_statement).all(),
        term_paragraphs=[line for line in get_contract_terms(scope).splitlines() if line.strip()],
        issue_date=scope.today,
    )


def render_receipt(
    scope: BusinessScope, settings: Settings, payment_id: UUID, language: Language
) -> str:
    payment = get_record(scope, Payment, payment_id)
    booking = get_record(scope, Booking, payment.booking_id)
    return render_template(
        "documents/templates/receipt.html",
        **build_locale_variables(language),
        **load_shared_variables(scope, settings, booking),
        payment=payment,
    )


def load_shared_variables(
    scope: BusinessScope, settings: Settings, booking: Booking
) -> dict[str, object]:
    """Load the template variables that both documents use. `client` is None once erased."""
    business = scope.db_session.get_one(Business, scope.business_id)
    # An option past its expiry counts as cancelled before the job has changed its status.
    occupying_statement = select_occupying_bookings(scope).where(Booking.id == booking.id)
    return {
        "get_asset_url": read_asset_data_url,
        "business": business,
        "logo_url": read_logo_data_url(settings, business.logo_id),
        "booking": booking,
        "is_cancelled": scope.db_session.scalar(occupying_statement) is None,
        "hall": get_record(scope, Hall, booking.hall_id),
        "client": find_record(scope, Client, booking.client_id),
    }
