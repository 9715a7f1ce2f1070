"""The application with fake gateways and the dev console."""

import os

from flask import Flask
from flask_cors import CORS

from dev.caller.routes import blueprint as caller_blueprint
from dev.console.routes import blueprint as console_blueprint
from dev.fakes import create_fake_gateways
from sunporch.app import create_app
from sunporch.settings import Settings

DEV_SECRET_KEY = "development-only-secret-key-0123456789"
DEV_GATEWAY_SECRET = "whsec_ZGV2ZWxvcG1lbnQtZ2F0ZXdheS1zZWNyZXQh"


def create_dev_app(database_url: str, public_host: str, port: int) -> Flask:
    """The realtime server is expected on `port + 1`."""
    settings = Settings(
        database_url=database_url,
        secret_key=os.environ.get("SECRET_KEY") or DEV_SECRET_KEY,
        public_url=f"http://{public_host}:{port}",
        realtime_url=f"ws://{public_host}:{port + 1}",
        smtp_url="smtp://localhost",
        mail_from="Sunporch <mail@sunporch.example.com>",
        gateway_secret=DEV_GATEWAY_SECRET,
    )
    app = create_app(settings, create_fake_gateways())
    app.register_blueprint(console_blueprint)
    app.register_blueprint(caller_blueprint)
    # Only the browser preview is subject to the same-origin policy.
    CORS(app, expose_headers=["Content-Disposition", "Retry-After", "X-Request-Id"], max_age=600)
    return app
