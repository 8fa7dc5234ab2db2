from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from telli.language import Language
from telli.limits import MAX_OFFER_PACKAGE_COUNT
from telli.schemas import Amount, ApiModel, SyncedRecord


def require_distinct_ids(package_ids: list[UUID]) -> list[UUID]:
    if len(set(package_ids)) < len(package_ids):
        raise ValueError("an id occurs more than once")
    return package_ids


PackageIds = Annotated[
    list[UUID],
    Field(min_length=1, max_length=MAX_OFFER_PACKAGE_COUNT),
    AfterValidator(require_distinct_ids),
]


class OfferPackage(ApiModel):
    id: UUID
    name: str
    items: list[str]
    notes: str
    price_per_guest: Amount | None


class OfferRecord(SyncedRecord):
    client_id: UUID
    booking_id: UUID | None
    package_ids: list[UUID]
    packages: list[OfferPackage]
    show_prices: bool
    language: Language
    token: str
    expires_at: datetime
    revoked_at: datetime | None
    chosen_package_id: UUID | None
    chosen_at: datetime | None


class OfferCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    client_id: UUID
    booking_id: UUID | None = None
    package_ids: PackageIds = Field(description="Distinct ids, in the order of the cards")
    show_prices: bool
    language: Language = Language.TURKISH
