from collections.abc import Callable
from concurrent.futures import Future, ThreadPoolExecutor, wait
from typing import Generic, TypeVar

# The longest that slow sends delay the results of other sends, and the start of new ones.
COLLECT_TIMEOUT_SECONDS = 0.25

KeyT = TypeVar("KeyT")
ResultT = TypeVar("ResultT")


class SendPool(Generic[KeyT, ResultT]):
    """Runs gateway calls in threads, while the job's own thread does all database work."""

    def __init__(self, max_thread_count: int) -> None:
        self.executor = ThreadPoolExecutor(max_thread_count)
        self.keys_by_future: dict[Future[ResultT], KeyT] = {}

    @property
    def pending_keys(self) -> list[KeyT]:
        """The key of each send whose result has not been collected."""
        return list(self.keys_by_future.values())

    def start_send(self, key: KeyT, send_function: Callable[[], ResultT]) -> None:
        self.keys_by_future[self.executor.submit(send_function)] = key

    def collect_results(self) -> list[tuple[KeyT, ResultT]]:
        """Return the sends that finish within the timeout. The others stay pending."""
        futures = wait(self.keys_by_future, COLLECT_TIMEOUT_SECONDS).done
        return [(self.keys_by_future.pop(future), future.result()) for future in futures]

    def close(self) -> None:
        self.executor.shutdown()
