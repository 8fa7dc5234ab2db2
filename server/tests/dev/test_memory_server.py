from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.context import create_dev_context
from dev.seed.businesses import DEMO_PASSWORD, OWNER_EMAIL, seed_demo_business_once
from dev.storage import open_memory_storage
from telli.clock import get_business_date
from telli.jobs.runner import run_all_jobs
from tests.support.records import create_booking, create_client, create_hall, pull_records


def test_memory_server_signs_in_books_and_syncs():
    with open_memory_storage() as storage:
        context = create_dev_context(storage, public_base_url="http://telli.test")
        seed_demo_business_once(context)
        with TestClient(create_dev_app(context)) as api_client:
            credentials = {"email": OWNER_EMAIL, "password": DEMO_PASSWORD}
            token = api_client.post("/auth/sign-in", json=credentials).json()["token"]
            api_client.headers["Authorization"] = f"Bearer {token}"
            hall, client = create_hall(api_client), create_client(api_client)
            today = get_business_date(context.clock())

            booking = create_booking(api_client, hall, client, date=today.isoformat())

            assert run_all_jobs(context) == 0
            assert booking in pull_records(api_client, "bookings")
