from itertools import count
from threading import Event

STALL_TIMEOUT_SECONDS = 20


class StallingSender:
    """A send function that blocks for `stalled_recipients` until `other_send_count` other sends."""

    def __init__(self, stalled_recipients, other_send_count):
        self.stalled_recipients = stalled_recipients
        self.other_send_count = other_send_count
        self.send_numbers = count(1)
        self.released = Event()
        self.has_timed_out = False

    def __call__(self, recipient, *_, **__):
        if recipient not in self.stalled_recipients:
            if next(self.send_numbers) == self.other_send_count:
                self.released.set()
        elif not self.released.wait(STALL_TIMEOUT_SECONDS):
            self.has_timed_out = True
            self.released.set()
