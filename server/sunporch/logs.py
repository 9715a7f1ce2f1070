"""Structured logs: one JSON object per line on standard error."""

import logging
import sys
import time
from uuid import uuid4

import structlog
from flask import Flask, Response, g, request
from gunicorn import glogging
from gunicorn.config import Config
from structlog.stdlib import ProcessorFormatter
from structlog.typing import Processor

PROCESSORS: list[Processor] = [
    structlog.contextvars.merge_contextvars,
    structlog.processors.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
    structlog.processors.format_exc_info,
]
JSON_RENDERER = structlog.processors.JSONRenderer()

logger = structlog.get_logger()


class GunicornLogger(glogging.Logger):  # type: ignore[misc]
    def setup(self, cfg: Config) -> None:
        super().setup(cfg)
        for handler in self.error_log.handlers:
            handler.setFormatter(create_library_formatter(JSON_RENDERER))


def configure_logging(level: int = logging.INFO, renderer: Processor = JSON_RENDERER) -> None:
    structlog.configure(
        [*PROCESSORS, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
        cache_logger_on_first_use=True,
    )
    library_handler = logging.StreamHandler()
    library_handler.setFormatter(create_library_formatter(renderer))
    logging.basicConfig(level=logging.ERROR, handlers=[library_handler])


def create_library_formatter(renderer: Processor) -> logging.Formatter:
    processors = [ProcessorFormatter.remove_processors_meta, *PROCESSORS, renderer]
    return ProcessorFormatter(processors=processors)


def register_request_logging(app: Flask) -> None:
    app.before_request(bind_request_id)
    app.after_request(log_response)


def bind_request_id() -> None:
    g.request_id = uuid4().hex
    g.request_start_time = time.perf_counter()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def log_response(response: Response) -> Response:
    # The rule is logged in place of the URL, which can contain a token or a search term.
    logger.info(
        "request_completed",
        method=request.method,
        route=str(request.url_rule),
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.request_start_time) * 1000, 1),
    )
    response.headers["X-Request-Id"] = g.request_id
    return response
