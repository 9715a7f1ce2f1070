"""The application factory."""

from flask import Flask, Response
from flask_jwt_extended import JWTManager
from werkzeug.middleware.proxy_fix import ProxyFix

from sunporch.api.error_handlers import register_error_handlers
from sunporch.blueprints import BLUEPRINTS
from sunporch.database import CONNECTION_PARAMETERS, db
from sunporch.gateways.interfaces import Gateways
from sunporch.logs import register_request_logging
from sunporch.realtime.command import run_realtime_command
from sunporch.settings import Settings, build_engine_url
from sunporch.worker.command import run_worker_command

ENGINE_OPTIONS = {
    # Keeps message bodies and credentials out of logged exceptions.
    "hide_parameters": True,
    # Otherwise each process fails its first request after PostgreSQL restarts.
    "pool_pre_ping": True,
    "connect_args": CONNECTION_PARAMETERS,
}


def create_app(settings: Settings, gateways: Gateways) -> Flask:
    app = Flask("sunporch", static_folder=None)
    app.config.update(
        SECRET_KEY=settings.secret_key,
        SQLALCHEMY_DATABASE_URI=build_engine_url(settings.database_url),
        SQLALCHEMY_ENGINE_OPTIONS=ENGINE_OPTIONS,
        # Tokens travel only in the Authorization header, so they need no CSRF claim.
        JWT_COOKIE_CSRF_PROTECT=False,
        # Tolerates clock differences between API hosts when `iat` is checked.
        JWT_DECODE_LEEWAY=60,
    )
    app.extensions.update(settings=settings, gateways=gateways)
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]

    db.init_app(app)
    JWTManager(app)
    register_request_logging(app)
    register_error_handlers(app)
    app.after_request(add_security_headers)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    app.cli.add_command(run_worker_command)
    app.cli.add_command(run_realtime_command)
    return app


def add_security_headers(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    response.headers["Referrer-Policy"] = "no-referrer"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
