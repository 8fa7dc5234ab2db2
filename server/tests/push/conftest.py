import pytest

from telli.jobs.runner import run_business_jobs
from tests.support.jobs import create_expiring_option


@pytest.fixture
def option(context, owner_client, hall, client):
    """An option that expires in 24 hours. The owner's warning has not been pushed yet."""
    option = create_expiring_option(owner_client, hall, client, hours=24)
    run_business_jobs(context)
    return option
