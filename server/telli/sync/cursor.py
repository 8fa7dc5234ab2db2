from telli.businesses.models import Business

CURSOR_PATTERN = r"^([0-9a-f]{32}\.[0-9]{1,18})?$"


def encode_cursor(business: Business, revision: int) -> str:
    return f"{business.sync_epoch.hex}.{revision}"


def decode_cursor(business: Business, cursor: str) -> int | None:
    """Return the revision in `cursor`, or None if it is not from this history of `business`."""
    epoch, revision = cursor.split(".")
    if epoch != business.sync_epoch.hex or int(revision) > business.revision:
        return None
    return int(revision)
