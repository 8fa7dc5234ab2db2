from datetime import date

import pytest

from tests.support.spreadsheets import download_workbook, preview_file, save_workbook

pytestmark = pytest.mark.usefixtures("hall")


@pytest.mark.parametrize("language", ["tr", "en"])
def test_filled_template_imports_with_every_column_recognized(owner_client, language):
    workbook = download_workbook(owner_client, "/imports/template", language=language)
    workbook.active.append([date(2027, 7, 3), "Kristal", "Akşam", "Çağrı Şen"])

    report = preview_file(owner_client, save_workbook(workbook))

    assert (report["readyCount"], report["unrecognizedColumns"]) == (1, [])


def test_hall_column_offers_the_halls_of_the_business(owner_client):
    workbook = download_workbook(owner_client, "/imports/template")

    validations = workbook.active.data_validations.dataValidation
    [reference] = [validation.formula1 for validation in validations if "B2" in validation]
    sheet_name, cell_range = reference.split("!")
    [[cell]] = workbook[sheet_name.strip("'")][cell_range]
    assert cell.value == "Kristal"
