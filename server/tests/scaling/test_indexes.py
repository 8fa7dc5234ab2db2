import pytest
from sqlalchemy import PrimaryKeyConstraint, UniqueConstraint

from telli.orm import Model

# A business has a few of these, so scanning its rows once for each is still linear.
SMALL_TABLE_NAMES = {"halls", "members", "packages"}
FOREIGN_KEYS_TO_LARGE_TABLES = {
    foreign_key.name: foreign_key
    for table in Model.metadata.sorted_tables
    for foreign_key in table.foreign_key_constraints
    if foreign_key.referred_table.name not in SMALL_TABLE_NAMES
}


def list_indexed_column_names(table):
    keys = [
        key for key in table.constraints if isinstance(key, PrimaryKeyConstraint | UniqueConstraint)
    ]
    return [index.columns.keys() for index in [*table.indexes, *keys]]


@pytest.mark.parametrize("name", sorted(FOREIGN_KEYS_TO_LARGE_TABLES))
def test_cascading_delete_has_an_index(name):
    foreign_key = FOREIGN_KEYS_TO_LARGE_TABLES[name]
    key_names = foreign_key.column_keys

    prefixes = [names[: len(key_names)] for names in list_indexed_column_names(foreign_key.table)]

    assert key_names in prefixes or key_names[-1:] in prefixes
