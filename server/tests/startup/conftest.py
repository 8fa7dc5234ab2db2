import pytest

from telli.settings import Settings


@pytest.fixture(autouse=True)
def set_only_database_url(monkeypatch, database_url, database):
    for field_name in Settings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)
    monkeypatch.setenv("DATABASE_URL", database_url)
