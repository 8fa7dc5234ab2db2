import re
from uuid import uuid4

import pytest

from telli.logos.storage import get_logo_path
from telli.offer_page.printing import LAYOUTS, choose_layout
from telli.offers.schemas import OfferPackage
from tests.support.offers import create_offer, upload_logo


def get_cards_html(api_client, offer):
    return api_client.get(f"/offers/{offer['id']}/cards").raise_for_status().json()["html"]


def build_snapshot(items):
    return OfferPackage(id=uuid4(), name="Altın Menü", items=items, notes="", price_per_guest=None)


def test_document_has_one_sheet_for_each_package(owner_client, offer):
    assert get_cards_html(owner_client, offer).count('class="sheet"') == 3


@pytest.mark.parametrize(
    ("show_prices", "expected_prices"), [(True, ["₺1.234,56", "₺725", "₺400"]), (False, [])]
)
def test_document_has_prices_only_with_show_prices(
    owner_client, client, packages, show_prices, expected_prices
):
    offer = create_offer(owner_client, client, packages, showPrices=show_prices)

    assert re.findall(r"₺[\d.,]*", get_cards_html(owner_client, offer)) == expected_prices


def test_document_inlines_its_fonts_and_logo(owner_client, offer):
    upload_logo(owner_client)

    url_prefixes = re.findall(r'(?:src=|href=|url\()"([^;"]+)', get_cards_html(owner_client, offer))

    assert set(url_prefixes) == {"data:font/woff2", "data:image/png"}


def test_document_omits_a_logo_whose_file_is_missing(owner_client, offer, settings):
    get_logo_path(settings, upload_logo(owner_client).json()["logoId"]).unlink()

    assert "<img" not in get_cards_html(owner_client, offer)


def test_get_offer_cards_returns_404_for_staff(staff_client, offer):
    assert staff_client.get(f"/offers/{offer['id']}/cards").status_code == 404


def test_get_offer_cards_returns_404_for_another_business(other_owner_client, offer):
    assert other_owner_client.get(f"/offers/{offer['id']}/cards").status_code == 404


@pytest.mark.parametrize(("item_count", "expected_count"), [(1, 1), (12, 1), (24, 2), (60, 3)])
def test_layout_adds_columns_as_the_item_count_grows(item_count, expected_count):
    package = build_snapshot(["Kuzu tandır, iç pilav"] * item_count)

    assert choose_layout(package, "Lale Davet").column_count == expected_count


def test_card_longer_than_a_page_gets_the_smallest_layout():
    package = build_snapshot(["Kuzu tandır " * 16] * 60)

    assert choose_layout(package, "Lale Davet") == LAYOUTS[-1]
