"""The fonts and images in `assets/`."""

from base64 import b64encode
from functools import cache
from pathlib import Path

ASSET_DIRECTORY = Path(__file__).parent / "assets"

MEDIA_TYPES_BY_FILE_NAME = {
    "cormorant-garamond-500.woff2": "font/woff2",
    "cormorant-garamond-700.woff2": "font/woff2",
    "inter-400.woff2": "font/woff2",
    "inter-600.woff2": "font/woff2",
    "link-preview.png": "image/png",
    "mark.svg": "image/svg+xml",
}


@cache
def read_asset_data_url(file_name: str) -> str:
    content = (ASSET_DIRECTORY / file_name).read_bytes()
    return f"data:{MEDIA_TYPES_BY_FILE_NAME[file_name]};base64,{b64encode(content).decode()}"
