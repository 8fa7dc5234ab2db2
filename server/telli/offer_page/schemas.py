from telli.businesses.schemas import BusinessRecord
from telli.offers.schemas import OfferPackage, OfferRecord
from telli.schemas import ApiModel


class PublicOffer(ApiModel):
    """The data that an offer's page is rendered from."""

    offer: OfferRecord
    business: BusinessRecord
    is_open: bool

    def find_package(self, package_id: str) -> OfferPackage | None:
        packages_by_id = {str(package.id): package for package in self.offer.packages}
        return packages_by_id.get(package_id.lower())
