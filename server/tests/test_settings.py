import pytest

from sunporch.settings import Settings, load_settings

VALID_VARIABLES = {
    "DATABASE_URL": "postgresql://sunporch:p%40ss@db.example.com:5432/sunporch",
    "SECRET_KEY": "k" * 32,
    "PUBLIC_URL": "https://sunporch.example.com",
    "SMTP_URL": "smtps://mailer:p%2Fss@mail.example.com",
    "MAIL_FROM": "Sunporch <mail@example.com>",
    "PUSH_URL": "https://gateway.example.com/push",
    "GATEWAY_SECRET": "whsec_c2VjcmV0",
}


@pytest.fixture(autouse=True)
def set_valid_variables(monkeypatch):
    for name, value in VALID_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "postgres:///sunporch"),
        ("DATABASE_URL", "postgresql://postgres@/sunporch?host=/run/postgresql"),
        ("MAIL_FROM", "mail@example.com"),
        ("REALTIME_URL", "ws://[::1]:8001"),
    ],
)
def test_valid_value_is_accepted(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    assert getattr(load_settings(Settings), name.lower()) == value


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://sunporch:confidential@db/sunporch"),
        ("DATABASE_URL", "postgresql://sunporch:confidential@db:port/sunporch"),
        ("SECRET_KEY", "confidential"),
        ("PUBLIC_URL", "sunporch.example.com"),
        ("PUBLIC_URL", "https:///path"),
        ("SMTP_URL", "smtp://mailer:confidential/@mail.example.com:587"),
        ("MAIL_FROM", "Sunporch"),
        ("MAIL_REPLY_TO", "replies"),
        ("GATEWAY_SECRET", "confidential"),
        ("GATEWAY_SECRET", ""),
        ("TRUSTED_PROXY_COUNT", "one"),
    ],
)
def test_invalid_value_is_reported_by_name_only(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"^Invalid environment variable {name}: .*$") as exit_info:
        load_settings(Settings)

    assert "confidential" not in str(exit_info.value)
