from typing import Annotated
from uuid import UUID, uuid4

from pydantic import MISSING, Field

from telli.limits import MAX_MENU_ITEM_COUNT, MAX_MENU_ITEM_LENGTH
from telli.schemas import Amount, ApiModel, Name, Notes, SyncedRecord, TrimmedText

MenuItem = Annotated[TrimmedText, Field(min_length=1, max_length=MAX_MENU_ITEM_LENGTH)]
MenuItems = Annotated[list[MenuItem], Field(min_length=1, max_length=MAX_MENU_ITEM_COUNT)]


class PackageRecord(SyncedRecord):
    name: str
    items: list[str]
    notes: str
    archived: bool


class PackageCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    name: Name
    items: MenuItems
    notes: Notes = ""


class PackageUpdate(ApiModel):
    name: Name | MISSING = MISSING
    items: MenuItems | MISSING = MISSING
    notes: Notes | MISSING = MISSING
    archived: bool | MISSING = MISSING


class PackagePriceRecord(SyncedRecord):
    package_id: UUID
    price_per_guest: Amount | None


class PackagePriceUpdate(ApiModel):
    price_per_guest: Amount | None
