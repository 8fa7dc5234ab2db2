from datetime import date

import pytest

from telli.errors import DomainError
from telli.imports import tables, xlsx_files
from telli.imports.files import read_table
from tests.support.spreadsheets import (
    build_grid,
    build_row,
    build_workbook,
    build_xlsx,
    save_workbook,
)


@pytest.fixture(autouse=True)
def reduce_row_limit(monkeypatch):
    monkeypatch.setattr(tables, "MAX_IMPORT_ROW_COUNT", 3)


@pytest.mark.parametrize("date_cell", [date(2027, 6, 20), "20.06.2027"])
def test_sheet_over_the_row_limit_is_refused_before_its_cells_are_read(monkeypatch, date_cell):
    monkeypatch.setattr(xlsx_files, "build_table", lambda rows: pytest.fail("the cells were read"))

    with pytest.raises(DomainError, match="more than 3 rows"):
        read_table(build_xlsx(*[build_row(date=date_cell)] * 4))


def test_title_and_totals_rows_do_not_count_toward_the_row_limit():
    grid = [["2027-2028 sezonu"], *build_grid(*[build_row()] * 3), ["Toplam", 255_000]]

    assert len(read_table(save_workbook(build_workbook(Sayfa1=grid))).rows) == 3


def test_other_sheet_does_not_count_toward_the_row_limit():
    workbook = build_workbook(Kasa=[[date(2027, 6, 20)]] * 9, Sayfa1=build_grid(build_row()))

    assert len(read_table(save_workbook(workbook)).rows) == 1
