"""Request bodies and actions for tests of prices, offers and logos."""

from io import BytesIO

from PIL import Image

from tests.support.records import create_package, generate_id, post_record


def set_package_price(api_client, package, price_per_guest):
    return api_client.put(
        f"/packages/{package['id']}/price", json={"pricePerGuest": price_per_guest}
    )


def create_priced_package(api_client, price_per_guest, **overrides):
    package = create_package(api_client, **overrides)
    set_package_price(api_client, package, price_per_guest).raise_for_status()
    return package


def build_offer(client, packages, **overrides):
    return {
        "id": generate_id(),
        "clientId": client["id"],
        "packageIds": [package["id"] for package in packages],
        "showPrices": True,
    } | overrides


def create_offer(api_client, client, packages, **overrides):
    return post_record(api_client, "/offers", build_offer(client, packages, **overrides))


def get_offer(api_client, offer):
    return api_client.get(f"/offers/{offer['id']}").raise_for_status().json()


def get_offer_page(api_client, offer):
    return api_client.get(f"/o/{offer['token']}")


def choose_package(api_client, offer, package):
    path = f"/o/{offer['token']}/choice"
    return api_client.post(path, data={"packageId": package["id"]}, follow_redirects=False)


def encode_image(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


LOGO_CONTENT = encode_image(Image.new("RGB", (64, 32), "purple"))


def upload_logo(api_client, content=LOGO_CONTENT):
    return api_client.put("/business/logo", files={"file": ("logo.png", content, "image/png")})
