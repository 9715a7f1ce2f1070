"""Translation of pydantic errors into the API's error format."""

import re
import reprlib

from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from pydantic_core import ErrorDetails

from sunporch.errors import InvalidInputError

MAX_REPORTED_ERROR_COUNT = 20
SECRET_FIELD_PATTERN = re.compile("password|code|token", re.IGNORECASE)

DEFAULT_USER_MESSAGE = "Check this and try again."
USER_MESSAGE_TEMPLATES = {
    "missing": "This is required.",
    "string_too_short": "Enter at least {min_length} characters.",
    "string_too_long": "Use {max_length} characters or fewer.",
    "too_short": "Add at least {min_length}.",
    "too_long": "Use {max_length} or fewer.",
    "greater_than": "Enter more than {gt}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than": "Enter less than {lt}.",
    "less_than_equal": "Enter {le} or less.",
    "enum": "Choose one of the options.",
    "literal_error": "Choose one of the options.",
    "decimal_parsing": "Enter a number.",
    "float_parsing": "Enter a number.",
    "int_parsing": "Enter a whole number.",
    "int_from_float": "Enter a whole number.",
}


class FieldValueError(ValueError):
    """Raised by a validator. `message` is shown beside the field; `detail` is technical."""

    def __init__(self, message: str, *, detail: str) -> None:
        super().__init__(detail)
        self.message = message


def convert_validation_error(validation_error: ValidationError) -> InvalidInputError:
    errors = validation_error.errors(include_url=False)[:MAX_REPORTED_ERROR_COUNT]
    return InvalidInputError(
        format_summary(errors[0]),
        detail="; ".join(format_detail(error) for error in errors),
        fields={
            get_field_path(error): format_user_message(error) for error in errors if error["loc"]
        },
    )


def get_field_path(error: ErrorDetails) -> str:
    return ".".join(str(segment) for segment in error["loc"])


def find_validator_error(error: ErrorDetails) -> FieldValueError | None:
    cause = error.get("ctx", {}).get("error")
    return cause if isinstance(cause, FieldValueError) else None


def format_user_message(error: ErrorDetails) -> str:
    if validator_error := find_validator_error(error):
        return validator_error.message
    context = error.get("ctx", {})
    if error["type"] == "string_too_short" and context["min_length"] == 1:
        return USER_MESSAGE_TEMPLATES["missing"]
    return USER_MESSAGE_TEMPLATES.get(error["type"], DEFAULT_USER_MESSAGE).format(**context)


def format_summary(error: ErrorDetails) -> str:
    """Return a message that is clear without the form, such as "Address: This is required."."""
    field_names = [segment for segment in error["loc"] if isinstance(segment, str)]
    if find_validator_error(error) or not field_names:
        return format_user_message(error)
    label = to_snake(field_names[-1]).replace("_", " ").capitalize()
    return f"{label}: {format_user_message(error)}"


def format_detail(error: ErrorDetails) -> str:
    field_path = get_field_path(error)
    detail = f"{field_path or 'body'}: {find_validator_error(error) or error['msg']}"
    is_scalar = isinstance(error["input"], str | int | float)
    if field_path and is_scalar and not SECRET_FIELD_PATTERN.search(field_path):
        return f"{detail}, got {reprlib.repr(error['input'])}"
    return detail
