import secrets
from datetime import timedelta
from uuid import UUID

from telli.bookings.models import Booking
from telli.clients.models import Client
from telli.errors import FieldErrorCode, InvalidFieldError, NotFoundError
from telli.offers.models import Offer
from telli.offers.schemas import OfferCreate, OfferPackage
from telli.packages.models import Package, PackagePrice
from telli.tenancy.records import get_record, insert_record, require_unused_id, select_records
from telli.tenancy.scopes import WriteScope

OFFER_LIFETIME = timedelta(days=30)
TOKEN_BYTE_COUNT = 16


def create_offer(scope: WriteScope, body: OfferCreate) -> Offer:
    require_unused_id(scope, Offer, body.id)
    get_record(scope, Client, body.client_id)
    if body.booking_id is not None:
        get_record(scope, Booking, body.booking_id)
    packages = get_active_packages(scope, body.package_ids)
    prices = get_prices_by_package_id(scope, body.package_ids) if body.show_prices else {}
    offer = Offer(
        **body.model_dump(exclude={"package_ids"}),
        package_ids=[str(package.id) for package in packages],
        packages=[build_snapshot(package, prices.get(package.id)) for package in packages],
        # Hexadecimal: a messaging app may cut a trailing "-" off a link or read "_" as markup.
        token=secrets.token_hex(TOKEN_BYTE_COUNT),
        expires_at=scope.now + OFFER_LIFETIME,
    )
    return insert_record(scope, offer)


def revoke_offer(scope: WriteScope, offer_id: UUID) -> None:
    offer = get_record(scope, Offer, offer_id)
    if offer.revoked_at is None:
        offer.revoked_at = scope.now


def get_active_packages(scope: WriteScope, package_ids: list[UUID]) -> list[Package]:
    """Return the packages in the order of `package_ids`. Refuse a missing or archived one."""
    statement = select_records(scope, Package).where(Package.id.in_(package_ids))
    packages_by_id = {package.id: package for package in scope.db_session.scalars(statement)}
    for package_id in package_ids:
        if package_id not in packages_by_id:
            raise NotFoundError(Package.__name__, package_id)
        if packages_by_id[package_id].archived:
            message = f"Package id={package_id} is archived"
            raise InvalidFieldError("packageIds", FieldErrorCode.ARCHIVED, message)
    return [packages_by_id[package_id] for package_id in package_ids]


def get_prices_by_package_id(scope: WriteScope, package_ids: list[UUID]) -> dict[UUID, int | None]:
    statement = select_records(scope, PackagePrice).where(PackagePrice.package_id.in_(package_ids))
    prices = scope.db_session.scalars(statement)
    return {price.package_id: price.price_per_guest for price in prices}


def build_snapshot(package: Package, price_per_guest: int | None) -> dict[str, object]:
    snapshot = OfferPackage(
        id=package.id,
        name=package.name,
        items=package.items,
        notes=package.notes,
        price_per_guest=price_per_guest,
    )
    return snapshot.model_dump(mode="json")
