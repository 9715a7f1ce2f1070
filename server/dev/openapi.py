"""Writes openapi.json: `python -m dev.openapi`."""

from dev.database import SERVER_DIRECTORY
from sunporch.api.openapi import render_openapi_document
from sunporch.blueprints import BLUEPRINTS

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"

if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(BLUEPRINTS), encoding="utf-8")
