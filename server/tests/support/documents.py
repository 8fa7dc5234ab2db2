from markupsafe import Markup


def fetch_html(api_client, path, language="en"):
    return api_client.get(path, params={"language": language}).raise_for_status().json()["html"]


def fetch_text(api_client, path, language="en"):
    """Return the visible text of a document, with whitespace collapsed."""
    _, body = fetch_html(api_client, path, language).split("<body>")
    return Markup(body).striptags()


def fetch_contract_text(api_client, booking, language="en"):
    return fetch_text(api_client, f"/bookings/{booking['id']}/contract", language)


def fetch_receipt_text(api_client, payment, language="en"):
    return fetch_text(api_client, f"/payments/{payment['id']}/receipt", language)


def set_contract_terms(api_client, terms):
    api_client.put("/business/contract-terms", json={"terms": terms}).raise_for_status()
