"""Cell values as both file formats deliver them, and their comparison as text."""

import re
import unicodedata
from dataclasses import dataclass
from datetime import datetime, time

from telli.imports.schemas import ImportErrorCode

COMBINING_MARK_PATTERN = re.compile("[\u0300-\u036f]")
INVISIBLE_PATTERN = re.compile("[\x00-\x08\x0e-\x1f\u200b\u200e\u200f\u202a-\u202e\ufeff]")
# A unit counts as a word, so that "Kapora €" does not pass for "Kapora".
WORD_PATTERN = re.compile(r"[^\W\d_]+|\d+|[%€£$]")


@dataclass(frozen=True)
class FailedFormula:
    text: str


Cell = str | float | datetime | FailedFormula
"""Text is trimmed, and an empty cell is ""."""


@dataclass(frozen=True, slots=True)
class SheetRow:
    number: int
    cells: list[Cell]

    def get_cell(self, index: int) -> Cell:
        return self.cells[index] if index < len(self.cells) else ""


class CellError(Exception):
    def __init__(self, code: ImportErrorCode, *, limit: int | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.limit = limit


def clean_text(text: str) -> str:
    """Trim `text` and remove the invisible characters that come along with pasted text."""
    visible_text = INVISIBLE_PATTERN.sub("", text)
    return unicodedata.normalize("NFC", visible_text).replace("\r\n", "\n").strip()


def format_cell(cell: Cell) -> str:
    if isinstance(cell, str):
        return cell
    if isinstance(cell, FailedFormula):
        return cell.text
    if isinstance(cell, datetime):
        return cell.strftime("%d.%m.%Y" if cell.time() == time.min else "%d.%m.%Y %H:%M")
    return f"{cell:.15g}"


def fold_text(text: str) -> str:
    """Remove differences of letter case, diacritics and spacing."""
    base_letters = COMBINING_MARK_PATTERN.sub("", unicodedata.normalize("NFKD", text))
    return " ".join(base_letters.lower().replace("ı", "i").split())


def split_words(cell: Cell) -> list[str]:
    return WORD_PATTERN.findall(fold_text(format_cell(cell)))


def build_lookup_key(cell: Cell) -> str:
    """Reduce a header or a choice to its words: "Kişi Sayısı:" is "kisisayisi"."""
    return "".join(split_words(cell))
