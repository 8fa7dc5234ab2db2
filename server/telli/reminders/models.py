from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from telli.tenancy.models import SyncedModel, build_synced_indexes, build_tenant_foreign_key


class ReminderSetting(SyncedModel):
    """A member's lead times. Its `id` equals `member_id`."""

    __tablename__ = "reminder_settings"
    __table_args__ = (*build_synced_indexes(), build_tenant_foreign_key("member_id", "members"))

    member_id: Mapped[UUID] = mapped_column(unique=True)
    event_lead_days: Mapped[int] = mapped_column(default=2)
    payment_lead_days: Mapped[int] = mapped_column(default=1)
    option_lead_hours: Mapped[int] = mapped_column(default=48)
