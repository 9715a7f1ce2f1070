"""Access to the dependencies that `create_app` received."""

from flask import current_app

from sunporch.gateways.interfaces import Gateways
from sunporch.settings import Settings


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings


def get_gateways() -> Gateways:
    gateways: Gateways = current_app.extensions["gateways"]
    return gateways
