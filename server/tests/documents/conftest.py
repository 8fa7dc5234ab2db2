from tests.payments.conftest import deposit, priced_booking

__all__ = ["deposit", "priced_booking"]
