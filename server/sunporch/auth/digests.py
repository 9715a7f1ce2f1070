import hmac

from sunporch.context import get_settings


def compute_digest(value: str) -> str:
    """Hash with `SECRET_KEY`, so that a copy of the database does not reveal a short `value`."""
    return hmac.new(get_settings().secret_key.encode(), value.encode(), "sha256").hexdigest()
