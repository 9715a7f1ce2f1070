"""Message delivery: check messages, send them outside the team lock, then record the results."""

from collections import defaultdict
from collections.abc import Callable, Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement

from sunporch.clock import get_current_time
from sunporch.database import db
from sunporch.messages.attempts import finish_attempts, start_attempts
from sunporch.messages.channels import Channel
from sunporch.messages.models import Message
from sunporch.messages.queues import (
    Queue,
    QueueLocks,
    list_ready_queues,
    open_queue_locks,
    select_queued_ids,
)
from sunporch.messages.sending import SendResult, build_send_function
from sunporch.sync.versioning import team_transaction
from sunporch.teams.models import Team
from sunporch.worker.send_pool import SendPool
from sunporch.worker.shutdown import shutdown_requested

# A queue gets a quarter of its channel's concurrent sends, so its slow sends leave capacity free.
MAX_SENDS_PER_QUEUE = {Channel.SMS: 25, Channel.EMAIL: 10}
MAX_SENDS_PER_CHANNEL = {Channel.SMS: 100, Channel.EMAIL: 40}
FAILED_QUEUE_RETRY_DELAY = timedelta(seconds=5)

logger = structlog.get_logger()


@dataclass(frozen=True)
class Send:
    queue: Queue
    message_id: UUID


def deliver_messages() -> None:
    with open_queue_locks() as locks:
        DeliveryPass(locks, get_current_time).drain_queues()


class DeliveryPass:
    def __init__(self, locks: QueueLocks, get_time: Callable[[], datetime]) -> None:
        self.locks = locks
        self.get_time = get_time
        # Every send has a thread, so no message waits between its checks and its send.
        self.pool = SendPool[Send, SendResult](sum(MAX_SENDS_PER_CHANNEL.values()))
        self.locked_queues: set[Queue] = set()
        self.retry_times: dict[Queue, datetime] = {}

    def drain_queues(self, *conditions: ColumnElement[bool]) -> None:
        """Return when each matching queue is empty, has failed or is locked by another worker."""
        with closing(self.pool):
            while True:
                for queue in list_ready_queues(self.build_unstarted_filter(), *conditions):
                    self.start_sends(queue)
                if not self.locked_queues:
                    return
                self.record_results()
                self.unlock_idle_queues()

    def start_sends(self, queue: Queue) -> None:
        capacity = self.get_free_capacity(queue)
        if capacity == 0 or self.is_retry_delayed(queue) or not self.try_lock_queue(queue):
            return
        message_ids = select_queued_ids(queue).where(self.build_unstarted_filter()).limit(capacity)
        with self.isolate_failure(queue):
            with team_transaction(queue.team_id):
                team = db.session.get_one(Team, queue.team_id)
                send_functions = {
                    Send(queue, message.id): build_send_function(message, team)
                    for message in start_attempts(team, message_ids, self.get_time())
                }
            for send, send_function in send_functions.items():
                self.pool.start_send(send, send_function)

    def record_results(self) -> None:
        results_by_queue: dict[Queue, dict[UUID, SendResult]] = defaultdict(dict)
        for send, result in self.pool.collect_results():
            results_by_queue[send.queue][send.message_id] = result
        for queue, results in results_by_queue.items():
            with self.isolate_failure(queue), team_transaction(queue.team_id):
                finish_attempts(results, self.get_time())

    def build_unstarted_filter(self) -> ColumnElement[bool]:
        """Exclude the pending sends, whose messages stay ready until their results are stored."""
        return Message.id.not_in(send.message_id for send in self.pool.pending_keys)

    def get_free_capacity(self, queue: Queue) -> int:
        if shutdown_requested.is_set():
            return 0
        sends = [send for send in self.pool.pending_keys if send.queue.channel is queue.channel]
        return min(
            MAX_SENDS_PER_QUEUE[queue.channel] - sum(send.queue == queue for send in sends),
            MAX_SENDS_PER_CHANNEL[queue.channel] - len(sends),
        )

    def is_retry_delayed(self, queue: Queue) -> bool:
        return queue in self.retry_times and self.get_time() < self.retry_times[queue]

    def try_lock_queue(self, queue: Queue) -> bool:
        if queue not in self.locked_queues and self.locks.try_acquire_lock(queue):
            self.locked_queues.add(queue)
        return queue in self.locked_queues

    def unlock_idle_queues(self) -> None:
        for queue in self.locked_queues - {send.queue for send in self.pool.pending_keys}:
            self.locks.release_lock(queue)
            self.locked_queues.remove(queue)

    @contextmanager
    def isolate_failure(self, queue: Queue) -> Iterator[None]:
        """On an exception, delay `queue` and continue with the other queues."""
        try:
            yield
        except Exception:
            logger.exception("queue_delivery_failed", team_id=str(queue.team_id))
            self.retry_times[queue] = self.get_time() + FAILED_QUEUE_RETRY_DELAY
