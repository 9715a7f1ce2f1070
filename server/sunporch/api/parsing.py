"""Reading and validating the parts of a request."""

from datetime import timedelta
from typing import TypeVar

from flask import request
from pydantic import BaseModel, TypeAdapter, ValidationError
from werkzeug.datastructures import FileStorage

from sunporch.api.fields import CLOCK_OFFSET_KEY
from sunporch.api.validation import convert_validation_error
from sunporch.errors import InvalidFieldError, InvalidInputError, PayloadTooLargeError

MEGABYTE = 1024 * 1024
MAX_BODY_BYTES = MEGABYTE
MAX_UPLOAD_BYTES = 10 * MEGABYTE

SchemaT = TypeVar("SchemaT", bound=BaseModel)
HeaderT = TypeVar("HeaderT")


def buffer_request(*, has_file: bool) -> None:
    max_bytes = MAX_UPLOAD_BYTES if has_file else MAX_BODY_BYTES
    # Werkzeug truncates a chunked body at the limit, so one more byte reveals the excess.
    request.max_content_length = max_bytes + 1
    if (request.content_length or 0) > max_bytes or len(request.get_data()) > max_bytes:
        raise PayloadTooLargeError(
            f"That’s too large to send. The limit is {max_bytes // MEGABYTE} MB.",
            detail=f"The request body exceeds {max_bytes} bytes",
        )


def parse_body(schema: type[SchemaT], clock_offset: timedelta) -> SchemaT:
    try:
        return schema.model_validate_json(
            request.get_data() or b"{}", context={CLOCK_OFFSET_KEY: clock_offset}
        )
    except ValidationError as error:
        raise convert_validation_error(error) from error


def parse_query(schema: type[SchemaT]) -> SchemaT:
    try:
        return schema.model_validate({name: value for name, value in request.args.items() if value})
    except ValidationError as error:
        raise convert_validation_error(error) from error


def parse_header(header_name: str, adapter: TypeAdapter[HeaderT]) -> HeaderT | None:
    value = request.headers.get(header_name)
    if not value:
        return None
    try:
        return adapter.validate_python(value)
    except ValidationError as error:
        raise InvalidInputError(
            "That couldn’t be saved. Update the app and try again.",
            detail=f"{header_name}: {error.errors()[0]['msg']}, got {value[:100]!r}",
        ) from error


def get_uploaded_file() -> FileStorage:
    if "file" not in request.files:
        raise InvalidFieldError(
            "file", "Choose a file.", detail="The multipart field 'file' is required"
        )
    return request.files["file"]
