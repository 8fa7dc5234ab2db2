from io import BytesIO

import pytest
from PIL import ExifTags, Image

from telli.errors import DomainError
from telli.logos.images import normalize_logo
from tests.support.offers import LOGO_CONTENT, encode_image


def normalize_image(image, image_format="PNG", **options):
    return Image.open(BytesIO(normalize_logo(encode_image(image, image_format, **options))))


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("PNG", "P"), ("PNG", "LA"), ("JPEG", "RGB"), ("JPEG", "CMYK"), ("WEBP", "RGB"), ("GIF", "P")],
)
def test_accepted_formats_become_png(image_format, mode):
    assert normalize_image(Image.new(mode, (40, 20)), image_format).format == "PNG"


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((2048, 1024), (512, 256)), ((100, 50), (100, 50)), ((1, 4000), (1, 512))],
)
def test_logo_fits_within_512_pixels(size, expected_size):
    assert normalize_image(Image.new("RGB", size), "JPEG").size == expected_size


def test_exif_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert normalize_image(Image.new("RGB", (40, 20)), "JPEG", exif=exif).size == (20, 40)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Lale Davet"

    logo = normalize_image(Image.new("RGB", (40, 20)), "JPEG", exif=exif, icc_profile=b"profile")

    assert logo.info == {}


@pytest.mark.parametrize(
    ("artwork_color", "expected_background"),
    [("black", (255, 255, 255, 255)), ("white", (38, 28, 58, 255)), ("#D4A73C", (0, 0, 0, 0))],
)
def test_transparent_logo_gets_a_background_only_for_contrast(artwork_color, expected_background):
    image = Image.new("RGBA", (40, 40))
    image.paste(artwork_color, (10, 10, 30, 30))

    assert normalize_image(image).getpixel((0, 0)) == expected_background


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", LOGO_CONTENT[:60], encode_image(Image.new("RGB", (8, 8)), "TIFF")],
    ids=["empty", "svg", "truncated", "tiff"],
)
def test_unreadable_content_is_refused(content):
    with pytest.raises(DomainError, match="not a readable image"):
        normalize_logo(content)


def test_image_over_the_pixel_limit_is_refused():
    with pytest.raises(DomainError, match="pixel_count=64000000 exceeds"):
        normalize_image(Image.new("1", (8_000, 8_000)))
