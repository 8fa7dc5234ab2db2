"""Builds spreadsheet files, uploads them, and downloads workbooks."""

import csv
from io import BytesIO, StringIO
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook, load_workbook

from telli.imports.schemas import ImportColumn
from telli.imports.vocabulary import COLUMN_TERMS


def build_row(**overrides):
    """Return cells by column, for the slot and the client of the `booking` fixture."""
    cells = {"date": "20.06.2027", "hall": "Kristal", "session": "Akşam", "client": "İlknur Işık"}
    return cells | overrides


def build_grid(*rows):
    """Put a Turkish header above `rows`, which come from `build_row`."""
    names = list(dict.fromkeys(name for row in rows for name in row))
    header = [COLUMN_TERMS[ImportColumn[name.upper()]].turkish_label for name in names]
    return [header, *([row.get(name) for name in names] for row in rows)]


def build_csv(*rows):
    file = StringIO()
    csv.writer(file, delimiter=";").writerows(build_grid(*rows))
    return file.getvalue().encode()


def build_workbook(**grids_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, grid in grids_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        for cells in grid:
            sheet.append(cells)
    return workbook


def save_workbook(workbook):
    file = BytesIO()
    workbook.save(file)
    return file.getvalue()


def build_xlsx(*rows):
    return save_workbook(build_workbook(Sayfa1=build_grid(*rows)))


def replace_sheet_xml(content, old_xml, new_xml):
    """Edit the first sheet into a form that Excel writes and openpyxl does not."""
    file = BytesIO()
    with ZipFile(BytesIO(content)) as source, ZipFile(file, "w", ZIP_DEFLATED) as target:
        for name in source.namelist():
            xml = source.read(name).decode()
            if name == "xl/worksheets/sheet1.xml":
                assert old_xml in xml
                xml = xml.replace(old_xml, new_xml)
            target.writestr(name, xml)
    return file.getvalue()


def post_file(api_client, content, **parameters):
    return api_client.post("/imports", params=parameters, files={"file": ("upload", content)})


def import_file(api_client, content, **parameters):
    response = post_file(api_client, content, **parameters)
    assert response.status_code == 200, response.text
    return response.json()


def preview_file(api_client, content, **parameters):
    return import_file(api_client, content, dryRun=True, **parameters)


def preview_row(api_client, **overrides):
    [row] = preview_file(api_client, build_csv(build_row(**overrides)))["rows"]
    return row


def list_errors(row):
    return [(error["column"], error["code"]) for error in row["errors"]]


def list_outcomes(report):
    return [row["outcome"] for row in report["rows"]]


def download_workbook(api_client, path="/exports/workbook", **parameters):
    response = api_client.get(path, params=parameters).raise_for_status()
    return load_workbook(BytesIO(response.content))
