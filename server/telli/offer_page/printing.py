"""The printable cards. Lengths are in hundredths of the page's width, as `cqw` in `print.css`."""

from dataclasses import dataclass
from math import ceil
from statistics import fmean
from textwrap import wrap

from telli.businesses.models import Business
from telli.formatting import format_amount
from telli.logos.storage import read_logo_data_url
from telli.offer_page.texts import TEXTS
from telli.offers.schemas import OfferPackage, OfferRecord
from telli.settings import Settings
from telli.static_files import read_asset_data_url
from telli.templating import render_template

TEXT_WIDTH = 74
TEXT_HEIGHT = 80
"""The height that the frame, logo, dividers and price leave for the names, items and notes."""
COLUMN_GAP = 3
BUSINESS_NAME_FONT_SIZE = 2
# Ratios to the font size.
LOWERCASE_WIDTH = 0.45
CAPITAL_WIDTH = 0.7
SPACED_CAPITAL_WIDTH = 0.95
SERIF_LINE_HEIGHT = 1.15
ITEM_SPACING = 0.4
NOTES_SCALE = 0.7
SANS_LINE_HEIGHT = 1.5


@dataclass(frozen=True)
class CardLayout:
    title_font_size: float
    item_font_size: float
    column_count: int

    def count_rows(self, package: OfferPackage) -> int:
        return ceil(len(package.items) / self.column_count)


LAYOUTS = (
    CardLayout(title_font_size=9, item_font_size=4.6, column_count=1),
    CardLayout(title_font_size=8, item_font_size=3.8, column_count=1),
    CardLayout(title_font_size=7, item_font_size=3, column_count=1),
    CardLayout(title_font_size=5.5, item_font_size=2.8, column_count=1),
    CardLayout(title_font_size=7, item_font_size=3, column_count=2),
    CardLayout(title_font_size=6.5, item_font_size=2.4, column_count=2),
    CardLayout(title_font_size=6.5, item_font_size=2, column_count=3),
    CardLayout(title_font_size=5.5, item_font_size=1.8, column_count=3),
    CardLayout(title_font_size=4, item_font_size=1.5, column_count=3),
)


def render_cards(settings: Settings, offer: OfferRecord, business: Business) -> str:
    return render_template(
        "offer_page/templates/print.html",
        language=offer.language,
        texts=TEXTS[offer.language],
        business=business,
        sheets=[(package, choose_layout(package, business.name)) for package in offer.packages],
        logo_url=read_logo_data_url(settings, business.logo_id),
        get_asset_url=read_asset_data_url,
        format_amount=format_amount,
    )


def choose_layout(package: OfferPackage, business_name: str) -> CardLayout:
    """Return the largest layout whose estimated height fits a page.

    A card that overflows the smallest legible layout continues on the next page.
    """
    character_width = BUSINESS_NAME_FONT_SIZE * SPACED_CAPITAL_WIDTH
    line_count = count_lines(business_name, TEXT_WIDTH / character_width)
    available_height = TEXT_HEIGHT - line_count * BUSINESS_NAME_FONT_SIZE * SANS_LINE_HEIGHT
    for layout in LAYOUTS:
        if estimate_height(package, layout) <= available_height:
            return layout
    return LAYOUTS[-1]


def estimate_height(package: OfferPackage, layout: CardLayout) -> float:
    column_width = (TEXT_WIDTH + COLUMN_GAP) / layout.column_count - COLUMN_GAP
    item_heights = [
        estimate_text_height(item, layout.item_font_size, column_width, SERIF_LINE_HEIGHT)
        + ITEM_SPACING * layout.item_font_size
        for item in package.items
    ]
    row_count = layout.count_rows(package)
    row_heights = [max(item_heights[row_index::row_count]) for row_index in range(row_count)]
    notes_font_size = layout.item_font_size * NOTES_SCALE
    return (
        estimate_text_height(package.name, layout.title_font_size, TEXT_WIDTH, SERIF_LINE_HEIGHT)
        + sum(row_heights)
        + estimate_text_height(package.notes, notes_font_size, TEXT_WIDTH, SANS_LINE_HEIGHT)
    )


def estimate_text_height(text: str, font_size: float, width: float, line_height: float) -> float:
    if not text:
        return 0
    character_width = fmean(
        CAPITAL_WIDTH if character.isupper() else LOWERCASE_WIDTH for character in text
    )
    return count_lines(text, width / (font_size * character_width)) * font_size * line_height


def count_lines(text: str, characters_per_line: float) -> int:
    return sum(len(wrap(line, int(characters_per_line))) or 1 for line in text.splitlines())
