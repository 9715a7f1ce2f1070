"""Configuration, read from environment variables of the same name in upper case."""

from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

HTTP_URL_PATTERN = r"^https?://\S+$"

BaseUrl = Annotated[
    str, Field(pattern=HTTP_URL_PATTERN), AfterValidator(lambda url: url.rstrip("/"))
]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    secret_key: str = Field(min_length=32, repr=False)
    public_url: BaseUrl
    smtp_url: str = Field(pattern=r"^smtps?://\S+$", repr=False)
    mail_from: str
    mail_reply_to: str | None = None
    realtime_url: str | None = Field(default=None, pattern=r"^wss?://\S+$")
    telephony_url: BaseUrl | None = None
    push_url: str | None = Field(default=None, pattern=HTTP_URL_PATTERN)
    gateway_secret: str | None = Field(
        default=None,
        pattern=r"^whsec_([A-Za-z0-9+/]{4})+([A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$",
        repr=False,
    )
    daily_message_limit: int = Field(default=5000, ge=1)
    trusted_proxy_count: int = Field(default=0, ge=0)


def build_engine_url(database_url: str) -> URL:
    """Select the psycopg 3 driver for a plain `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")
