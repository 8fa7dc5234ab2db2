import pytest

from tests.support.offers import create_offer, create_priced_package


@pytest.fixture
def packages(owner_client):
    return [
        create_priced_package(owner_client, 1_234_56, name="Altın Menü", notes="Servis dahildir."),
        create_priced_package(owner_client, 725_00, name="Gümüş Menü"),
        create_priced_package(owner_client, 400_00, name="Kokteyl"),
    ]


@pytest.fixture
def offer(owner_client, client, packages):
    return create_offer(owner_client, client, packages, language="en")
