from sqlalchemy import select

from telli.history.models import MONEY_ACTIONS, HistoryEntry
from tests.support.payments import void_payment
from tests.support.records import set_total_amount

DEPOSIT_VALUES = {"amount": 30_000_00, "kind": "deposit", "method": "cash", "paid_at": "2027-06-08"}


def list_entries(database):
    statement = select(HistoryEntry).where(HistoryEntry.action.in_(MONEY_ACTIONS))
    with database.read_sessionmaker() as db_session:
        return db_session.scalars(statement.order_by(HistoryEntry.id)).all()


def test_price_change_records_only_the_changed_field(owner_client, priced_booking, database):
    set_total_amount(owner_client, priced_booking, 120_000_00)

    entry = list_entries(database)[-1]
    assert entry.action == "price_changed"
    assert entry.old_values == {"total_amount": 100_000_00}
    assert entry.new_values == {"total_amount": 120_000_00}


def test_unchanged_price_adds_no_entry(owner_client, priced_booking, database):
    set_total_amount(owner_client, priced_booking, 100_000_00)

    assert len(list_entries(database)) == 1


def test_payment_records_its_values(deposit, database):
    entry = list_entries(database)[-1]

    assert entry.action == "payment_added"
    assert entry.new_values == DEPOSIT_VALUES


def test_void_records_the_payment_and_the_reason(owner_client, deposit, database):
    void_payment(owner_client, deposit, "Çift kayıt")

    entry = list_entries(database)[-1]
    assert entry.action == "payment_voided"
    assert entry.new_values == DEPOSIT_VALUES | {"void_reason": "Çift kayıt"}
