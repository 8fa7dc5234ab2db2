"""Turns an uploaded picture into the PNG that is stored."""

from io import BytesIO

from PIL import Image, ImageOps, ImageStat

from telli.errors import DomainError, ErrorCode

ACCEPTED_FORMATS = ("PNG", "JPEG", "WEBP", "GIF")
MAX_PIXEL_COUNT = 60_000_000
MAX_SIDE_LENGTH = 512
# Artwork in this range of mean brightness is visible on both a dark card and white paper.
MIN_VISIBLE_BRIGHTNESS = 100
MAX_VISIBLE_BRIGHTNESS = 220
LIGHT_BACKGROUND = "#FFFFFF"
DARK_BACKGROUND = "#261C3A"
BACKGROUND_MARGIN_RATIO = 0.12


def normalize_logo(content: bytes) -> bytes:
    """Return `content` as an upright PNG within `MAX_SIDE_LENGTH` that has no metadata."""
    image = ensure_contrast(decode_image(content))
    image.info.clear()
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def decode_image(content: bytes) -> Image.Image:
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
            check_pixel_count(source.width * source.height)
            source.draft("RGB", (MAX_SIDE_LENGTH, MAX_SIDE_LENGTH))
            ImageOps.exif_transpose(source, in_place=True)
            image = source.convert("RGBA")
    # Pillow reports some malformed chunks as SyntaxError or ValueError.
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        message = f"file is not a readable image in one of {', '.join(ACCEPTED_FORMATS)}"
        raise DomainError(ErrorCode.INVALID_IMAGE, message) from error
    return shrink_image(image)


def shrink_image(image: Image.Image) -> Image.Image:
    # Image.thumbnail rounds the short side of a very narrow image down to 0 pixels.
    scale = min(1, MAX_SIDE_LENGTH / max(image.size))
    width, height = (max(1, round(side_length * scale)) for side_length in image.size)
    return image.resize((width, height), Image.Resampling.LANCZOS)


def check_pixel_count(pixel_count: int) -> None:
    if pixel_count > MAX_PIXEL_COUNT:
        message = f"pixel_count={pixel_count} exceeds the limit of {MAX_PIXEL_COUNT}"
        raise DomainError(ErrorCode.INVALID_IMAGE, message)


def ensure_contrast(image: Image.Image) -> Image.Image:
    """Give transparent artwork a background if it is too dark for a card or too light for paper."""
    alpha = image.getchannel("A")
    if alpha.getextrema() == (255, 255):
        return image
    brightness = ImageStat.Stat(image.convert("L"), alpha).mean[0]
    if brightness < MIN_VISIBLE_BRIGHTNESS:
        return add_background(image, LIGHT_BACKGROUND)
    if brightness > MAX_VISIBLE_BRIGHTNESS:
        return add_background(image, DARK_BACKGROUND)
    return image


def add_background(image: Image.Image, color: str) -> Image.Image:
    padded_image = ImageOps.expand(image, round(min(image.size) * BACKGROUND_MARGIN_RATIO))
    background = Image.new("RGBA", padded_image.size, color)
    return shrink_image(Image.alpha_composite(background, padded_image))
