"""The declaration of a route, from which requests are dispatched and OpenAPI is generated."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from functools import cached_property
from typing import Any, get_type_hints

from sunporch.teams.models import Member

JSON_MEDIA_TYPE = "application/json"

Precondition = Callable[[Member, Any], None]


class Access(StrEnum):
    PUBLIC = "public"
    MEMBER = "member"
    MANAGER = "manager"
    GATEWAY = "gateway"


@dataclass(frozen=True)
class Operation:
    method: str
    rule: str
    access: Access
    view: Callable[..., Any]
    status: int
    media_type: str
    read_only: bool
    precondition: Precondition | None

    @cached_property
    def annotations(self) -> dict[str, Any]:
        return get_type_hints(self.view)

    @property
    def is_member_write(self) -> bool:
        return self.access in (Access.MEMBER, Access.MANAGER) and not self.read_only
