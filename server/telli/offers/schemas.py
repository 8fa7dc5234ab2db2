from datetime import datetime
from uuid import UUID

from telli.language import Language
from telli.schemas import Amount, ApiModel, SyncedRecord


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
