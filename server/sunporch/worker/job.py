from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta


@dataclass(frozen=True)
class Job:
    """A function that the worker calls periodically in an application context.

    It commits its own transactions, and must be safe to run in several workers at once.
    """

    function: Callable[[], object]
    interval: timedelta
