"""Exactly-once handling: a response is stored in the transaction that produced it."""

from collections.abc import Callable
from uuid import UUID

from flask import Response, request
from pydantic import TypeAdapter
from sqlalchemy import func, select, text

from sunporch.api.models import IdempotencyRecord, StoredResponse, WebhookReceipt
from sunporch.api.operation import JSON_MEDIA_TYPE
from sunporch.api.parsing import parse_header
from sunporch.clock import get_current_time
from sunporch.database import db
from sunporch.errors import InvalidInputError

UUID_ADAPTER = TypeAdapter(UUID)

# Selecting from members inserts nothing after a write that deleted the caller's team.
STORE_RESPONSE_STATEMENT = text(
    "INSERT INTO idempotency_records (member_id, key, request_line, status, body, created_at) "
    "SELECT id, :key, :request_line, :status, :body, :created_at FROM members WHERE id = :member_id"
)


def run_write_once(member_id: UUID, handle_request: Callable[[], Response]) -> Response:
    """Replay by `Idempotency-Key`. The caller's team lock serializes concurrent duplicates."""
    key = parse_header("Idempotency-Key", UUID_ADAPTER)
    if key is None:
        return handle_request()

    request_line = f"{request.method} {request.path}"
    if record := db.session.get(IdempotencyRecord, (member_id, key)):
        if record.request_line != request_line:
            raise InvalidInputError(
                "That couldn’t be saved. Try again.",
                detail=f"Idempotency-Key {key} was already used for {record.request_line}",
            )
        return replay_response(record)

    response = handle_request()
    db.session.execute(
        STORE_RESPONSE_STATEMENT,
        {
            "member_id": member_id,
            "key": key,
            "request_line": request_line,
            "status": response.status_code,
            "body": response.get_data(),
            "created_at": get_current_time(),
        },
    )
    return response


def run_webhook_once(webhook_id: str, handle_request: Callable[[], Response]) -> Response:
    # The team is not known yet, so an advisory lock serializes concurrent duplicates.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(webhook_id, 0))))
    if receipt := db.session.get(WebhookReceipt, webhook_id):
        return replay_response(receipt)

    response = handle_request()
    db.session.add(
        WebhookReceipt(webhook_id=webhook_id, status=response.status_code, body=response.get_data())
    )
    return response


def replay_response(stored_response: StoredResponse) -> Response:
    return Response(stored_response.body, stored_response.status, mimetype=JSON_MEDIA_TYPE)
