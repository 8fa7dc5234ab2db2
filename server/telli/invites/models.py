from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from telli.orm import Model


class Invite(Model):
    """Lets one user join a business as staff. Accepting or revoking it deletes the row."""

    __tablename__ = "invites"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    business_id: Mapped[UUID] = mapped_column(
        ForeignKey("businesses.id", ondelete="CASCADE"), index=True
    )
    code: Mapped[str] = mapped_column(unique=True)
    """Not hashed, because the owner can list and share it again."""
    expires_at: Mapped[datetime]
    can_create_booking: Mapped[bool]
    can_edit_booking: Mapped[bool]
    can_cancel_booking: Mapped[bool]
    can_manage_packages: Mapped[bool]
