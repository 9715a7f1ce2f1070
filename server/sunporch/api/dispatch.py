"""The steps around a view: authentication, locking, replay, validation and commit."""

from datetime import timedelta
from typing import Any

from flask import Response

from sunporch.api.authentication import (
    Principal,
    authenticate_member,
    authenticate_writer,
    update_clock_offset,
    verify_gateway_request,
)
from sunporch.api.operation import Access, Operation
from sunporch.api.parsing import buffer_request, get_uploaded_file, parse_body, parse_query
from sunporch.api.replay import run_webhook_once, run_write_once
from sunporch.database import commit_transaction, db

PathArguments = dict[str, Any]


def dispatch_request(operation: Operation, /, **path_arguments: object) -> Response:
    # Buffering comes first, so that a slow upload never holds a database lock.
    buffer_request(has_file="file" in operation.annotations)
    if operation.access == Access.PUBLIC:
        response = call_view(operation, path_arguments)
    elif operation.access == Access.GATEWAY:
        webhook_id = verify_gateway_request()
        response = run_webhook_once(webhook_id, lambda: call_view(operation, path_arguments))
    elif operation.read_only:
        response = call_view(operation, path_arguments, authenticate_member(operation.access))
    else:
        response = dispatch_member_write(operation, path_arguments)
    commit_transaction()
    return response


def dispatch_member_write(operation: Operation, path_arguments: PathArguments) -> Response:
    if operation.precondition:
        member = authenticate_member(operation.access).member
        operation.precondition(member, parse_body(operation.annotations["body"], timedelta(0)))
        db.session.rollback()
    principal = authenticate_writer(operation.access)
    update_clock_offset(principal.auth_session)
    return run_write_once(
        principal.member.id, lambda: call_view(operation, path_arguments, principal)
    )


def call_view(
    operation: Operation, path_arguments: PathArguments, principal: Principal | None = None
) -> Response:
    result = operation.view(**path_arguments, **build_view_arguments(operation, principal))
    if result is None:
        return Response(status=204)
    if isinstance(result, Response):
        return result
    return Response(result.model_dump_json(), operation.status, mimetype=operation.media_type)


def build_view_arguments(operation: Operation, principal: Principal | None) -> dict[str, Any]:
    annotations = operation.annotations
    arguments: dict[str, Any] = {}
    if principal and "member" in annotations:
        arguments["member"] = principal.member
    if principal and "auth_session" in annotations:
        arguments["auth_session"] = principal.auth_session
    if "query" in annotations:
        arguments["query"] = parse_query(annotations["query"])
    if "body" in annotations:
        clock_offset = principal.auth_session.clock_offset if principal else timedelta(0)
        arguments["body"] = parse_body(annotations["body"], clock_offset)
    if "file" in annotations:
        arguments["file"] = get_uploaded_file()
    return arguments
