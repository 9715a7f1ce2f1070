"""The production entry point."""

from sunporch.app import create_app
from sunporch.gateways.factory import create_gateways
from sunporch.logs import configure_logging
from sunporch.settings import Settings

configure_logging()
settings = Settings()
app = create_app(settings, create_gateways(settings))
