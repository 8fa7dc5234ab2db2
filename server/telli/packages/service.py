from uuid import UUID

from telli.packages.models import Package, PackagePrice
from telli.packages.schemas import PackageCreate, PackagePriceUpdate, PackageUpdate
from telli.tenancy.records import (
    apply_patch,
    find_record,
    get_record,
    insert_record,
    require_unused_id,
)
from telli.tenancy.scopes import WriteScope


def create_package(scope: WriteScope, body: PackageCreate) -> Package:
    require_unused_id(scope, Package, body.id)
    return insert_record(scope, Package(**body.model_dump()))


def update_package(scope: WriteScope, package_id: UUID, body: PackageUpdate) -> Package:
    package = get_record(scope, Package, package_id)
    apply_patch(package, body)
    return package


def set_package_price(
    scope: WriteScope, package_id: UUID, body: PackagePriceUpdate
) -> PackagePrice:
    package = get_record(scope, Package, package_id)
    price = find_record(scope, PackagePrice, package.id)
    if price is None:
        price = insert_record(scope, PackagePrice(id=package.id, package_id=package.id))
    apply_patch(price, body)
    return price
