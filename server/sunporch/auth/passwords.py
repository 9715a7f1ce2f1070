from werkzeug.security import check_password_hash, generate_password_hash

from sunporch.auth import rate_limits
from sunporch.auth.users import find_user
from sunporch.errors import UnauthorizedError


class InvalidPasswordError(UnauthorizedError):
    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__(
            "That email and password don’t match.",
            detail="email is unknown, or password is wrong",
        )


def verify_password(email: str, password: str) -> str:
    """Return the stored hash that `password` matches. Commits, so that a failure is counted."""
    with rate_limits.limit_failures(rate_limits.PASSWORD_FAILURES_PER_EMAIL, email):
        user = find_user(email)
        if user is None or user.password_hash is None:
            # Takes as long as a comparison, so that the response time does not reveal accounts.
            generate_password_hash(password)
            raise InvalidPasswordError()
        if not check_password_hash(user.password_hash, password):
            raise InvalidPasswordError()
        return user.password_hash
