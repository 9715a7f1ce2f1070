"""Selects the free slots that form an offer."""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta

from sunporch.calls.dialogue.state import DialogueState
from sunporch.calls.slots import MIN_NOTICE
from sunporch.calls.understanding.slot_choice import SlotRequest

# A slot that is offered must still have MIN_NOTICE when the caller confirms it.
DECISION_TIME = timedelta(minutes=10)
# An offer has one slot near each of these hours.
OFFER_HOURS = (10, 14, 17.5)
# A caller who declines 10 AM is probably not free at 10:30 either.
DECLINED_SLOT_MARGIN = timedelta(hours=2)


def filter_slots(
    free_slots: Sequence[datetime], request: SlotRequest, state: DialogueState
) -> list[datetime]:
    """Return the slots that fit `request`. A declined slot fits only if the caller asks for it."""
    slots = list(filter(request.matches_slot, free_slots))
    if not request.has_preference:
        slots = [slot for slot in slots if slot not in state.declined_slots]
        return [slot for slot in slots if not _is_near(slot, state.declined_slots)] or slots
    slots = _narrow_to_offered_days(slots, state.offered_slots) or slots
    # "Saturday" means the next Saturday that has a matching slot.
    return [slot for slot in slots if (slot.date() - slots[0].date()).days < 7]


def _narrow_to_offered_days(slots: list[datetime], offer: Sequence[datetime]) -> list[datetime]:
    """Read "at three" as the offer's only day, and "Tuesday" as in the offer's week or later."""
    first_day = offer[0].date()
    monday = first_day - timedelta(days=first_day.weekday())
    same_day_slots = [slot for slot in slots if slot.date() == first_day == offer[-1].date()]
    return same_day_slots or [slot for slot in slots if slot.date() >= monday]


def _is_near(slot: datetime, other_slots: Iterable[datetime]) -> bool:
    return any(abs(slot - other_slot) <= DECLINED_SLOT_MARGIN for other_slot in other_slots)


def select_offer(slots: Sequence[datetime], now: datetime) -> list[datetime]:
    """Choose up to three slots: on the earliest days, and at different times of day."""
    earliest_start = now + MIN_NOTICE + DECISION_TIME
    candidates = [slot for slot in slots if slot >= earliest_start] or list(slots)
    offer: list[datetime] = []
    for hour in OFFER_HOURS[: len(candidates)]:
        days = {slot.date() for slot in candidates}
        day = min(days - {slot.date() for slot in offer} or days)
        offer.append(_find_nearest_slot([slot for slot in candidates if slot.date() == day], hour))
        candidates.remove(offer[-1])
    return sorted(offer)


def _find_nearest_slot(slots: Sequence[datetime], hour: float) -> datetime:
    return min(slots, key=lambda slot: abs(slot.hour + slot.minute / 60 - hour))
