def get_money(api_client, booking):
    return api_client.get(f"/bookings/{booking['id']}/money").raise_for_status().json()


def request_void(api_client, payment, reason="Yanlış tutar"):
    return api_client.post(f"/payments/{payment['id']}/void", json={"reason": reason})


def void_payment(api_client, payment, reason="Yanlış tutar"):
    return request_void(api_client, payment, reason).raise_for_status().json()
