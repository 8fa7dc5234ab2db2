from collections import Counter

from telli.auth.access import Caller
from telli.halls.models import Hall
from telli.imports.files import read_table
from telli.imports.hall_matching import HallIndex
from telli.imports.planning import plan_import
from telli.imports.rows import read_rows
from telli.imports.schemas import ImportOutcome, ImportReport
from telli.imports.tables import list_duplicate_columns, list_unrecognized_columns
from telli.imports.writing import write_plan
from telli.tenancy.records import select_records


def import_bookings(
    caller: Caller, content: bytes, *, sheet_name: str | None, is_dry_run: bool
) -> ImportReport:
    """Parsing is the slow part, so it runs outside any transaction."""
    table = read_table(content, sheet_name)
    with caller.begin_read() as scope:
        hall_index = HallIndex(scope.db_session.scalars(select_records(scope, Hall)).all())
    rows = read_rows(table, hall_index, caller.context.clock())

    if is_dry_run:
        with caller.begin_read() as scope:
            plan = plan_import(scope, rows)
    else:
        with caller.begin_write() as write_scope:
            plan = plan_import(write_scope, rows)
            write_plan(caller.context, write_scope, plan)

    outcome_counts = Counter(row.outcome for row in rows)
    return ImportReport(
        is_dry_run=is_dry_run,
        sheet_name=table.sheet_name,
        other_sheet_names=table.other_sheet_names,
        unrecognized_columns=list_unrecognized_columns(table),
        duplicate_columns=list_duplicate_columns(table),
        ignored_row_numbers=table.ignored_row_numbers,
        ready_count=outcome_counts[ImportOutcome.READY],
        skipped_count=outcome_counts[ImportOutcome.SKIPPED],
        error_count=outcome_counts[ImportOutcome.ERROR],
        new_client_count=len(plan.client_index.new_clients),
        rows=rows,
    )
