from tests.support.documents import set_contract_terms

PATH = "/business/contract-terms"


def test_new_business_has_no_terms(owner_client):
    assert owner_client.get(PATH).json() == {"terms": ""}


def test_saved_terms_keep_their_line_breaks(owner_client):
    set_contract_terms(owner_client, "1. Birinci madde\n\n2. İkinci madde")

    assert owner_client.get(PATH).json() == {"terms": "1. Birinci madde\n\n2. İkinci madde"}


def test_terms_belong_to_one_business(owner_client, other_owner_client):
    set_contract_terms(owner_client, "1. Birinci madde")

    assert other_owner_client.get(PATH).json() == {"terms": ""}


def test_terms_over_the_limit_are_refused(owner_client):
    response = owner_client.put(PATH, json={"terms": "x" * 20_001})

    assert response.json()["fieldErrors"] == {"terms": {"code": "too_long", "limit": 20_000}}
