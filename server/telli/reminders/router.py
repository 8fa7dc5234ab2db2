from fastapi import APIRouter

from telli.auth.access import AnyMember
from telli.reminders.models import ReminderSetting
from telli.reminders.schemas import ReminderSettingRecord, ReminderSettingUpdate
from telli.tenancy.records import apply_patch, get_record

router = APIRouter(prefix="/me/reminder-settings", tags=["reminders"])


@router.get("")
def get_reminder_settings(caller: AnyMember) -> ReminderSettingRecord:
    with caller.begin_read() as scope:
        setting = get_record(scope, ReminderSetting, caller.member.id)
    return ReminderSettingRecord.model_validate(setting)


@router.patch("")
def update_reminder_settings(
    caller: AnyMember, body: ReminderSettingUpdate
) -> ReminderSettingRecord:
    with caller.begin_write() as scope:
        setting = get_record(scope, ReminderSetting, caller.member.id)
        apply_patch(setting, body)
    return ReminderSettingRecord.model_validate(setting)
