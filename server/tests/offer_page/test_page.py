import re
from base64 import b64encode
from datetime import timedelta
from hashlib import sha256

import pytest

from tests.support.offers import create_offer, get_offer_page, set_package_price, upload_logo
from tests.support.records import create_package, patch_record

MAX_PAGE_BYTES = 150_000


def get_preview_tags(html):
    return dict(re.findall(r'<meta property="og:(\w+)" content="(.*?)">', html))


def test_page_shows_the_names_items_and_notes(anonymous_client, offer):
    html = get_offer_page(anonymous_client, offer).text

    for text in ("Altın Menü", "Gümüş Menü", "Kokteyl", "Kuzu tandır", "Servis dahildir."):
        assert text in html


def test_page_omits_packages_outside_the_offer(anonymous_client, owner_client, client, packages):
    offer = create_offer(owner_client, client, packages[:1])

    assert "Gümüş Menü" not in get_offer_page(anonymous_client, offer).text


@pytest.mark.parametrize(
    ("language", "expected_texts"),
    [
        ("en", ["I prefer this", "₺1,234.56", "3 menus from Lale Davet", "8 July 2027, 12:00"]),
        ("tr", ["Bunu tercih ediyorum", "₺1.234,56", "son gün 8 Temmuz"]),
    ],
)
def test_page_uses_the_language_of_the_offer(
    anonymous_client, owner_client, client, packages, language, expected_texts
):
    offer = create_offer(owner_client, client, packages, language=language)

    html = get_offer_page(anonymous_client, offer).text

    for text in expected_texts:
        assert text in html


def test_page_without_show_prices_has_no_price_in_its_source(
    anonymous_client, owner_client, client, packages
):
    offer = create_offer(owner_client, client, packages, showPrices=False)

    html = get_offer_page(anonymous_client, offer).raise_for_status().text

    assert re.search(r"₺|\b1[.,]?234[.,]?56\b", html) is None


def test_page_is_unchanged_by_later_package_edits(anonymous_client, owner_client, offer, packages):
    expected_html = get_offer_page(anonymous_client, offer).text

    set_package_price(owner_client, packages[0], 2_000_00).raise_for_status()
    patch_record(owner_client, f"/packages/{packages[0]['id']}", {"name": "Platin Menü"})

    assert get_offer_page(anonymous_client, offer).text == expected_html


def test_markup_in_user_text_stays_text(anonymous_client, owner_client, client):
    markup = '"><b>{count}</b>'
    patch_record(owner_client, "/business", {"name": markup, "address": markup})
    package = create_package(owner_client, name=markup, items=[markup], notes=markup)

    html = get_offer_page(anonymous_client, create_offer(owner_client, client, [package])).text

    assert "<b>" not in html
    assert "<li>&#34;&gt;&lt;b&gt;{count}&lt;/b&gt;</li>" in html


def test_page_links_to_the_phone_of_the_business(anonymous_client, owner_client, offer):
    patch_record(owner_client, "/business", {"phone": "0216 555 01 02"})

    assert 'href="tel:+902165550102"' in get_offer_page(anonymous_client, offer).text


def test_page_shows_the_logo(anonymous_client, owner_client, offer):
    logo_id = upload_logo(owner_client).json()["logoId"]

    assert f'src="/logos/{logo_id}"' in get_offer_page(anonymous_client, offer).text


def test_link_preview_describes_the_offer(anonymous_client, offer):
    tags = get_preview_tags(get_offer_page(anonymous_client, offer).text)

    assert tags["title"] == "Choose your menu · Lale Davet"
    assert tags["description"] == "3 menus from Lale Davet · open until 8 July"


def test_link_preview_has_an_image_without_a_logo(anonymous_client, offer):
    tags = get_preview_tags(get_offer_page(anonymous_client, offer).text)

    assert anonymous_client.get(tags["image"]).headers["Content-Type"] == "image/png"


@pytest.mark.parametrize(
    ("header_name", "expected_value"),
    [
        ("Cache-Control", "no-store"),
        ("Referrer-Policy", "no-referrer"),
        ("X-Robots-Tag", "noindex"),
        ("Content-Security-Policy", "default-src 'none'"),
    ],
)
def test_page_sets_its_privacy_headers(anonymous_client, offer, header_name, expected_value):
    assert expected_value in get_offer_page(anonymous_client, offer).headers[header_name]


def test_content_security_policy_allows_the_inline_stylesheet(anonymous_client, offer):
    response = get_offer_page(anonymous_client, offer)

    [stylesheet] = re.findall(r"<style>(.*?)</style>", response.text, re.DOTALL)
    expected_hash = b64encode(sha256(stylesheet.encode()).digest()).decode()
    assert f"style-src 'sha256-{expected_hash}'" in response.headers["Content-Security-Policy"]


def test_page_with_5_full_menus_and_its_fonts_is_under_150_kb(
    anonymous_client, owner_client, client
):
    items = ["Kuzu tandır, bademli iç pilav ve közlenmiş mevsim sebzeleri"] * 60
    packages = [create_package(owner_client, items=items) for _ in range(5)]

    page = get_offer_page(anonymous_client, create_offer(owner_client, client, packages))

    asset_paths = set(re.findall(r'"(/assets/.+?)"', page.text))
    assets = [anonymous_client.get(path).raise_for_status() for path in asset_paths]
    assert "/assets/inter-400.woff2" in asset_paths
    assert sum(len(response.content) for response in [page, *assets]) < MAX_PAGE_BYTES


def test_unknown_asset_returns_404(anonymous_client):
    assert anonymous_client.get("/assets/README.md").status_code == 404


@pytest.mark.parametrize("token", ["0" * 32, "truncated", "%00" * 32])
def test_unknown_token_returns_the_404_page(anonymous_client, token):
    response = anonymous_client.get(f"/o/{token}")

    assert response.status_code == 404
    assert "Bu teklifi bulamadık" in response.text
    assert "We could not find this offer" in response.text


def test_expired_offer_returns_the_410_page(anonymous_client, offer, clock):
    clock.advance_time(timedelta(days=30))

    response = get_offer_page(anonymous_client, offer)

    assert response.status_code == 410
    assert "This offer has expired" in response.text
    assert "Altın Menü" not in response.text


def test_revoked_offer_returns_the_410_page(anonymous_client, owner_client, offer):
    owner_client.delete(f"/offers/{offer['id']}")

    response = get_offer_page(anonymous_client, offer)

    assert response.status_code == 410
    assert "This offer is no longer open" in response.text
