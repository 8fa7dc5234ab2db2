from collections import defaultdict
from collections.abc import Iterator, Sequence

from telli.halls.models import Hall
from telli.imports.cells import Cell, CellError, format_cell, split_words
from telli.imports.schemas import ImportErrorCode

GENERIC_WORDS = {"salon", "salonu", "dugun", "hall"}


class HallIndex:
    def __init__(self, halls: Sequence[Hall]) -> None:
        candidates = prefer_active_halls(halls)
        self.default_hall = candidates[0] if len(candidates) == 1 else None
        self.halls_by_key: defaultdict[tuple[str, str], list[Hall]] = defaultdict(list)
        for hall in halls:
            for key in iterate_name_keys(hall.name):
                self.halls_by_key[key].append(hall)

    def parse_hall(self, cell: Cell) -> Hall:
        for key in iterate_name_keys(format_cell(cell)):
            halls = prefer_active_halls(self.halls_by_key.get(key, []))
            if len(halls) > 1:
                raise CellError(ImportErrorCode.AMBIGUOUS_HALL)
            if halls:
                return halls[0]
        raise CellError(ImportErrorCode.UNKNOWN_HALL)


def iterate_name_keys(name: str) -> Iterator[tuple[str, str]]:
    """Yield the forms in which two names can be equal, from the strictest to the loosest."""
    yield "exact", name
    words = split_words(name)
    yield "folded", "".join(words)
    yield "distinctive", "".join(word for word in words if word not in GENERIC_WORDS)


def prefer_active_halls(halls: Sequence[Hall]) -> Sequence[Hall]:
    return [hall for hall in halls if not hall.archived] or halls
