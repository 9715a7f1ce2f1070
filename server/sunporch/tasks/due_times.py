from datetime import UTC, datetime, timedelta

from sunporch.clock import get_current_time
from sunporch.teams.models import Member

RESPONSE_INTERVAL = timedelta(hours=2)
DAYS_PER_WEEK = 7


def compute_default_due_time(assignee: Member) -> datetime:
    """Count from working hours, so that a call at night is not overdue when the shift starts."""
    return find_next_working_time(assignee).astimezone(UTC) + RESPONSE_INTERVAL


def find_next_working_time(member: Member) -> datetime:
    """Return the current time if `member` is working, or has no working days."""
    zone = member.team.zone_info
    now = get_current_time().astimezone(zone)
    for day_offset in range(DAYS_PER_WEEK + 1):
        day = now.date() + timedelta(days=day_offset)
        work_end = datetime.combine(day, member.work_end, zone)
        if day.isoweekday() in member.work_days and now < work_end:
            return max(now, datetime.combine(day, member.work_start, zone))
    return now
