"""Configuration, read from environment variables of the same name in upper case."""

import re
from email.utils import parseaddr
from typing import Annotated, TypeVar
from urllib.parse import urlsplit

from pydantic import AfterValidator, Field, ValidationError, ValidationInfo, field_validator
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

GATEWAY_SECRET_PATTERN = re.compile(
    r"whsec_([A-Za-z0-9+/]{4})+([A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?"
)
MAIL_ADDRESS_PATTERN = re.compile(r"[^@\s]+@[^@\s]+")


def create_url_validator(*schemes: str, is_host_required: bool = True) -> AfterValidator:
    def validate_url(url: str) -> str:
        # The message omits the URL and the parser's own error, which can quote a password.
        error = ValueError(
            f"must be a valid URL with the scheme {' or '.join(schemes)}, "
            "and with any credentials percent-encoded"
        )
        try:
            parts = urlsplit(url)
            is_address_valid = parts.port != 0 and (parts.hostname or not is_host_required)
        except ValueError:
            raise error from None
        if not is_address_valid or not re.fullmatch(rf"({'|'.join(schemes)})://\S*", url):
            raise error
        return url

    return AfterValidator(validate_url)


def validate_mailbox(mailbox: str) -> str:
    if not MAIL_ADDRESS_PATTERN.fullmatch(parseaddr(mailbox)[1]):
        raise ValueError("must be mail@example.com or Name <mail@example.com>")
    return mailbox


# Without a host, libpq connects to a Unix socket.
DatabaseUrl = Annotated[str, create_url_validator("postgresql", "postgres", is_host_required=False)]
HttpUrl = Annotated[str, create_url_validator("https", "http")]
BaseUrl = Annotated[HttpUrl, AfterValidator(lambda url: url.rstrip("/"))]
SmtpUrl = Annotated[str, create_url_validator("smtps", "smtp")]
WebSocketUrl = Annotated[str, create_url_validator("wss", "ws")]
Mailbox = Annotated[str, AfterValidator(validate_mailbox)]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: DatabaseUrl = Field(repr=False)


class Settings(DatabaseSettings):
    secret_key: str = Field(min_length=32, repr=False)
    public_url: BaseUrl
    smtp_url: SmtpUrl = Field(repr=False)
    mail_from: Mailbox
    mail_reply_to: Mailbox | None = None
    realtime_url: WebSocketUrl | None = None
    telephony_url: BaseUrl | None = None
    push_url: HttpUrl | None = None
    gateway_secret: str | None = Field(default=None, repr=False)
    daily_message_limit: int = Field(default=5000, ge=1)
    trusted_proxy_count: int = Field(default=0, ge=0)

    @field_validator("gateway_secret")
    @classmethod
    def validate_gateway_secret(cls, secret: str | None, info: ValidationInfo) -> str | None:
        if secret is None and (info.data.get("telephony_url") or info.data.get("push_url")):
            raise ValueError("must be set when TELEPHONY_URL or PUSH_URL is")
        if secret is not None and not GATEWAY_SECRET_PATTERN.fullmatch(secret):
            raise ValueError("must be whsec_ followed by Base64")
        return secret


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        raise SystemExit("\n".join(map(format_setting_error, error.errors()))) from None


def format_setting_error(error: ErrorDetails) -> str:
    reason = "not set" if error["type"] == "missing" else error["msg"].removeprefix("Value error, ")
    return f"Invalid environment variable {str(error['loc'][0]).upper()}: {reason}"


def build_engine_url(database_url: str) -> URL:
    """Select the psycopg 3 driver for a plain `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")
