import pytest

from telli.auth import hashing


@pytest.fixture(autouse=True)
def use_minimum_bcrypt_cost(monkeypatch):
    """These tests verify about a hundred passwords, each 0.3 s at the production cost."""
    fast_context = hashing.password_context.copy(bcrypt_sha256__rounds=4)
    monkeypatch.setattr(hashing, "password_context", fast_context)
