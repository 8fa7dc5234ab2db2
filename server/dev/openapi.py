"""Prints the OpenAPI description, from which the app's API types are generated."""

import json

from telli.app import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
