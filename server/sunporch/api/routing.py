"""The route decorator."""

from collections.abc import Callable
from functools import partial
from typing import Any, TypeVar

from flask import Blueprint

from sunporch.api.dispatch import dispatch_request
from sunporch.api.operation import JSON_MEDIA_TYPE, Access, Operation, Precondition

__all__ = ["Access", "ApiBlueprint"]

ViewT = TypeVar("ViewT", bound=Callable[..., Any])


class ApiBlueprint(Blueprint):
    def __init__(self, name: str, import_name: str) -> None:
        super().__init__(name, import_name)
        self.operations: list[Operation] = []

    def operation(
        self,
        method: str,
        rule: str,
        access: Access,
        *,
        status: int = 200,
        media_type: str = JSON_MEDIA_TYPE,
        read_only: bool = False,
        precondition: Precondition | None = None,
    ) -> Callable[[ViewT], ViewT]:
        """Register a view, which runs in one transaction.

        Besides the variables of `rule`, the view receives the parameters that it declares:
        `member`, `auth_session`, `file`, and `body` and `query` validated as their annotations.
        It returns a response schema, None for 204, or a Flask response of `media_type`.

        `read_only` exempts a POST that stores nothing from the team lock.
        `precondition(member, body)` runs before the lock is acquired, so it may use the network.
        """

        def register_view(view: ViewT) -> ViewT:
            operation = Operation(
                method=method,
                rule=rule,
                access=access,
                view=view,
                status=status,
                media_type=media_type,
                read_only=read_only or method == "GET",
                precondition=precondition,
            )
            self.operations.append(operation)
            self.add_url_rule(
                rule, view.__name__, partial(dispatch_request, operation), methods=[method]
            )
            return view

        return register_view
