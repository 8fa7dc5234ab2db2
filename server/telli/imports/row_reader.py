import re
from collections.abc import Callable
from dataclasses import dataclass, field

from telli.imports.cells import Cell, CellError, FailedFormula, format_cell
from telli.imports.date_parsers import is_order_dependent
from telli.imports.schemas import ImportColumn, ImportErrorCode, ImportRowError
from telli.imports.tables import TableRow
from telli.imports.vocabulary import ValueT

MAX_ERROR_TEXT_LENGTH = 120
# Excel's accounting format shows zero as "₺ -".
NO_VALUE_PATTERN = re.compile(r"[-–—₺\s]+|yok|n/a|null", re.IGNORECASE)


@dataclass
class RowReader:
    """Reads the cells of one row, and collects its errors and the defaults that it needed."""

    row: TableRow
    is_file_month_first: bool
    errors: list[ImportRowError] = field(default_factory=list)
    defaulted_columns: list[ImportColumn] = field(default_factory=list)

    def read_value(self, column: ImportColumn, parse: Callable[[Cell], ValueT]) -> ValueT | None:
        """Return None for an empty or an invalid cell."""
        cells = [cell for cell in self.row.get_cells(column) if has_value(cell)]
        if not cells:
            return None
        values = self.parse_cells(column, cells, parse)
        # A zero does not contradict the amount in a second column.
        distinct_values = set(filter(None, values)) or set(values)
        if len(distinct_values) > 1:
            self.add_error(column, ImportErrorCode.CONFLICTING_COLUMNS)
            return None
        return next(iter(distinct_values), None)

    def read_date(self, column: ImportColumn, parse: Callable[[Cell], ValueT]) -> ValueT | None:
        if self.is_file_month_first and any(map(is_order_dependent, self.row.get_cells(column))):
            self.add_error(column, ImportErrorCode.MONTH_FIRST_DATE)
            return None
        return self.read_value(column, parse)

    def parse_cells(
        self, column: ImportColumn, cells: list[Cell], parse: Callable[[Cell], ValueT]
    ) -> list[ValueT]:
        if any(isinstance(cell, FailedFormula) for cell in cells):
            self.add_error(column, ImportErrorCode.FORMULA_ERROR)
            return []
        try:
            return [parse(cell) for cell in cells]
        except CellError as error:
            self.add_error(column, error.code, limit=error.limit)
            return []

    def apply_default(self, column: ImportColumn, default: ValueT | None) -> ValueT | None:
        """Fill an empty cell, which is an error without a `default`. An invalid cell stays None."""
        if default is None:
            self.add_error(column, ImportErrorCode.REQUIRED)
        if self.has_error(column):
            return None
        if column not in self.defaulted_columns:
            self.defaulted_columns.append(column)
        return default

    def check_length(self, column: ImportColumn, text: str, max_length: int) -> str | None:
        if len(text) > max_length:
            self.add_error(column, ImportErrorCode.TOO_LONG, limit=max_length)
            return None
        return text

    def has_error(self, column: ImportColumn) -> bool:
        return any(error.column is column for error in self.errors)

    def add_error(
        self, column: ImportColumn, code: ImportErrorCode, *, limit: int | None = None
    ) -> None:
        """Keep only the first error of each column: later ones are its consequences."""
        if self.has_error(column):
            return
        text = " / ".join(map(format_cell, self.row.get_cells(column)))[:MAX_ERROR_TEXT_LENGTH]
        self.errors.append(ImportRowError(column=column, code=code, text=text, limit=limit))


def has_value(cell: Cell) -> bool:
    return not (isinstance(cell, str) and NO_VALUE_PATTERN.fullmatch(cell))
