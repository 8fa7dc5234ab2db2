from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from telli.auth.access import AnyMember, Owner, PackageManager
from telli.packages import service
from telli.packages.models import Package, PackagePrice
from telli.packages.schemas import (
    PackageCreate,
    PackagePriceRecord,
    PackagePriceUpdate,
    PackageRecord,
    PackageUpdate,
)
from telli.tenancy.owner_records import get_owner_record
from telli.tenancy.pagination import Page, PageQuery, fetch_page
from telli.tenancy.records import get_record

router = APIRouter(prefix="/packages", tags=["packages"])


@router.get("")
def list_packages(caller: AnyMember, query: Annotated[PageQuery, Query()]) -> Page[PackageRecord]:
    with caller.begin_read() as scope:
        return fetch_page(scope, Package, query, PackageRecord)


@router.post("", status_code=201)
def create_package(caller: PackageManager, body: PackageCreate) -> PackageRecord:
    with caller.begin_write() as scope:
        package = service.create_package(scope, body)
    return PackageRecord.model_validate(package)


@router.get("/{id}")
def get_package(caller: AnyMember, id: UUID) -> PackageRecord:
    with caller.begin_read() as scope:
        return PackageRecord.model_validate(get_record(scope, Package, id))


@router.patch("/{id}")
def update_package(caller: PackageManager, id: UUID, body: PackageUpdate) -> PackageRecord:
    with caller.begin_write() as scope:
        package = service.update_package(scope, id, body)
    return PackageRecord.model_validate(package)


@router.get("/{id}/price")
def get_package_price(caller: AnyMember, id: UUID) -> PackagePriceRecord:
    with caller.begin_read() as scope:
        return PackagePriceRecord.model_validate(get_owner_record(scope, PackagePrice, id))


@router.put("/{id}/price")
def set_package_price(caller: Owner, id: UUID, body: PackagePriceUpdate) -> PackagePriceRecord:
    with caller.begin_write() as scope:
        price = service.set_package_price(scope, id, body)
    return PackagePriceRecord.model_validate(price)
