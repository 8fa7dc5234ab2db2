"""The HTML responses that a client's browser receives."""

from base64 import b64encode
from hashlib import sha256
from urllib.parse import urlsplit

from babel.dates import format_date
from fastapi.responses import HTMLResponse, RedirectResponse

from telli.businesses.schemas import BusinessRecord
from telli.clock import BUSINESS_TIME_ZONE
from telli.formatting import format_amount, format_long_date
from telli.language import Language
from telli.offer_page.schemas import PublicOffer
from telli.offer_page.texts import TEXTS
from telli.phones import format_phone
from telli.settings import Settings
from telli.templating import render_template

# The URL holds the token, so it must reach no cache, search index or other site.
PRIVACY_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow",
}


def render_offer_page(
    settings: Settings, public_offer: PublicOffer, *, is_choice_invalid: bool = False
) -> HTMLResponse:
    offer, business = public_offer.offer, public_offer.business
    expires_at = offer.expires_at.astimezone(BUSINESS_TIME_ZONE)
    image_path = f"/logos/{business.logo_id}" if business.logo_id else "/assets/link-preview.png"
    return render_page(
        settings,
        "offer.html",
        status_code=422 if is_choice_invalid else 200,
        language=offer.language,
        offer=offer,
        business=business,
        logo_url=build_logo_url(settings, business),
        choice_url=build_relative_url(settings, f"/o/{offer.token}/choice"),
        page_url=settings.build_public_url(f"/o/{offer.token}"),
        preview_image_url=settings.build_public_url(image_path),
        expiry_day=format_date(expires_at.date(), "d MMMM", locale=offer.language.value),
        expiry_date=format_long_date(expires_at.date(), offer.language),
        expiry_time=f"{expires_at:%H:%M}",
        is_choice_invalid=is_choice_invalid,
    )


def render_unavailable_page(settings: Settings, public_offer: PublicOffer | None) -> HTMLResponse:
    """Render 404 if `public_offer` is None, and 410 for one that is expired or revoked."""
    if public_offer is None:
        return render_page(
            settings,
            "not_found.html",
            status_code=404,
            language=Language.TURKISH,
            english_texts=TEXTS[Language.ENGLISH],
        )
    return render_page(
        settings,
        "closed.html",
        status_code=410,
        language=public_offer.offer.language,
        business=public_offer.business,
        logo_url=build_logo_url(settings, public_offer.business),
        is_revoked=public_offer.offer.revoked_at is not None,
    )


def redirect_to_confirmation(settings: Settings, token: str) -> RedirectResponse:
    page_url = build_relative_url(settings, f"/o/{token}")
    return RedirectResponse(f"{page_url}#confirmation", 303, PRIVACY_HEADERS)


def render_page(
    settings: Settings,
    template_name: str,
    *,
    status_code: int,
    language: Language,
    **variables: object,
) -> HTMLResponse:
    def build_asset_url(file_name: str) -> str:
        return build_relative_url(settings, f"/assets/{file_name}")

    stylesheet = render_template("offer_page/templates/page.css", get_asset_url=build_asset_url)
    html = render_template(
        f"offer_page/templates/{template_name}",
        language=language,
        texts=TEXTS[language],
        stylesheet=stylesheet,
        get_asset_url=build_asset_url,
        format_amount=format_amount,
        format_phone=format_phone,
        **variables,
    )
    security_headers = {
        "Content-Security-Policy": build_content_security_policy(stylesheet),
        "X-Content-Type-Options": "nosniff",
    }
    return HTMLResponse(html, status_code, PRIVACY_HEADERS | security_headers)


def build_content_security_policy(stylesheet: str) -> str:
    stylesheet_hash = b64encode(sha256(stylesheet.encode()).digest()).decode()
    return (
        f"default-src 'none'; style-src 'sha256-{stylesheet_hash}'; font-src 'self'; "
        "img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    )


def build_logo_url(settings: Settings, business: BusinessRecord) -> str | None:
    return build_relative_url(settings, f"/logos/{business.logo_id}") if business.logo_id else None


def build_relative_url(settings: Settings, path: str) -> str:
    """Omit the origin, so that the page works under every host name of the server."""
    return urlsplit(settings.build_public_url(path)).path
