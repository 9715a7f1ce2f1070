"""The production entry point."""

from sunporch.app import create_app
from sunporch.gateways.factory import create_gateways
from sunporch.logs import configure_logging
from sunporch.settings import Settings, load_settings

configure_logging()
settings = load_settings(Settings)
app = create_app(settings, create_gateways(settings))
