from tests.support.route_fixtures import app, records, shared_app

__all__ = ["app", "records", "shared_app"]
