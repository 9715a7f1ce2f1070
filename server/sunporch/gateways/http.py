"""Telephony and push adapters that speak the gateway protocol over signed HTTP."""

import json
from http import HTTPStatus
from typing import TypeVar
from uuid import UUID, uuid4

import httpx
from pydantic import ConfigDict, ValidationError

from sunporch.api.fields import Phone, ShortText
from sunporch.api.schemas import RequestSchema
from sunporch.gateways.interfaces import GatewayError, PermanentGatewayError, PushData
from sunporch.gateways.signatures import build_signature_headers

REQUEST_TIMEOUT_SECONDS = 10
# The callers bound their own concurrency. The default keeps only 20 connections alive.
CONNECTION_LIMITS = httpx.Limits(max_connections=None, max_keepalive_connections=None)

ResultT = TypeVar("ResultT", bound=RequestSchema)


class SendSmsResult(RequestSchema):
    """Lenient, because a rejected result makes the worker resend an accepted text."""

    model_config = ConfigDict(coerce_numbers_to_str=True)

    provider_id: ShortText | None = None


class LineListResult(RequestSchema):
    line_numbers: list[Phone]


class SignedHttpAdapter:
    def __init__(self, base_url: str | None, secret: str | None) -> None:
        self.base_url = base_url
        self.secret = secret
        self.client = httpx.Client(timeout=REQUEST_TIMEOUT_SECONDS, limits=CONNECTION_LIMITS)

    @property
    def is_connected(self) -> bool:
        return bool(self.base_url and self.secret)

    def send_request(
        self,
        method: str,
        path: str,
        payload: dict[str, object] | None = None,
        *,
        permanent_status: HTTPStatus | None = None,
    ) -> httpx.Response:
        if not self.base_url or not self.secret:
            raise GatewayError("The gateway URL or GATEWAY_SECRET is not set")
        body = json.dumps(payload).encode() if payload else b""
        headers = build_signature_headers(self.secret, f"msg_{uuid4().hex}", body)
        headers["Content-Type"] = "application/json"
        try:
            response = self.client.request(
                method, self.base_url + path, content=body, headers=headers
            )
        except httpx.HTTPError as error:
            raise GatewayError(f"The gateway request failed with {error!r}") from error
        if response.is_success:
            return response
        is_permanent = response.status_code == permanent_status
        error_class = PermanentGatewayError if is_permanent else GatewayError
        raise error_class(f"The gateway responded with status {response.status_code}")


class HttpTelephonyGateway(SignedHttpAdapter):
    def send_sms(
        self, to: str, body: str, *, message_id: UUID, from_number: str | None
    ) -> str | None:
        response = self.send_request(
            "POST",
            "/messages",
            {"messageId": str(message_id), "from": from_number, "to": to, "body": body},
            permanent_status=HTTPStatus.UNPROCESSABLE_ENTITY,
        )
        return parse_result(SendSmsResult, response).provider_id

    def list_line_numbers(self, team_id: UUID) -> list[str]:
        response = self.send_request("GET", f"/lines?teamId={team_id}")
        return parse_result(LineListResult, response).line_numbers


class HttpPushSender(SignedHttpAdapter):
    def send(
        self, push_token: str, title: str, body: str, *, platform: str | None, data: PushData
    ) -> None:
        payload: dict[str, object] = {
            "pushToken": push_token,
            "platform": platform,
            "title": title,
            "body": body,
            "data": data,
        }
        self.send_request("POST", "", payload, permanent_status=HTTPStatus.GONE)


def parse_result(schema: type[ResultT], response: httpx.Response) -> ResultT:
    try:
        return schema.model_validate_json(response.content or b"{}")
    except ValidationError as error:
        raise GatewayError(f"The gateway response is not a valid {schema.__name__}") from error
