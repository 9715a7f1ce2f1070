"""Errors that the API reports to its clients."""


class ApiError(Exception):
    """`message` and the values of `fields` are shown to users; `detail` is for developers."""

    status = 500
    code = "internal_error"

    def __init__(
        self,
        message: str,
        *,
        detail: str,
        fields: dict[str, str] | None = None,
        code: str | None = None,
    ) -> None:
        super().__init__(detail)
        self.message = message
        self.detail = detail
        self.fields = fields or {}
        self.code = code or self.code


class UnauthorizedError(ApiError):
    status = 401
    code = "unauthorized"


class ForbiddenError(ApiError):
    status = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status = 404
    code = "not_found"


class PayloadTooLargeError(ApiError):
    status = 413
    code = "payload_too_large"


class InvalidInputError(ApiError):
    status = 422
    code = "invalid_input"


class InvalidFieldError(InvalidInputError):
    """An invalid value in one request field, named in camelCase."""

    def __init__(self, field_name: str, message: str, *, detail: str) -> None:
        super().__init__(message, detail=detail, fields={field_name: message})


class RateLimitError(ApiError):
    status = 429
    code = "rate_limited"

    def __init__(self, message: str, *, detail: str, retry_after_seconds: int) -> None:
        super().__init__(message, detail=detail)
        self.retry_after_seconds = retry_after_seconds


class UnavailableError(ApiError):
    status = 503
    code = "unavailable"
