"""Thirty days of knocks, and the leads that they produced."""

from datetime import datetime, timedelta
from decimal import Decimal
from random import Random
from uuid import uuid4

from dev.demo.households import (
    FEATURED_LEADS,
    LOST_REASONS,
    TERRITORIES,
    FeaturedLead,
    Household,
    HouseholdGenerator,
    generate_addresses,
)
from dev.demo.team import DemoTeam
from sunporch.clock import get_current_time
from sunporch.database import db
from sunporch.knocks.models import Interest
from sunporch.knocks.schemas import KnockCreate
from sunporch.knocks.service import add_knock, create_knock
from sunporch.leads.models import Lead, Stage
from sunporch.leads.stages import change_stage
from sunporch.teams.models import Member

DAY_COUNT = 30
PRICE_PER_KW = 3270
# The manager sells too, and has the busiest day because most screens are seen from that login.
MANAGER_KNOCK_COUNT_TODAY = 47
MANAGER_ANSWER_COUNT_TODAY = 11


def seed_leads(demo: DemoTeam, random: Random) -> None:
    for featured_lead in FEATURED_LEADS:
        seed_featured_lead(demo.manager, featured_lead, random)
    households = HouseholdGenerator(random)
    for member, (locality, streets) in zip(demo.members, TERRITORIES, strict=True):
        addresses = generate_addresses(locality, streets, random)
        for age_days in reversed(range(DAY_COUNT)):
            knock_times = generate_knock_times(member, age_days, random)
            answer_count = min(choose_answer_count(member, age_days, random), len(knock_times))
            answer_times = random.sample(knock_times, answer_count)
            for knocked_at, address in zip(knock_times, addresses, strict=False):
                if knocked_at in answer_times:
                    household = households.generate_household(age_days)
                    lead = seed_answered_knock(member, address, household, knocked_at)
                    elapsed = (get_current_time() - knocked_at) * random.uniform(0.4, 0.95)
                    advance_lead(lead, household.stage, knocked_at + elapsed, random)
                else:
                    seed_unanswered_knock(member, address, knocked_at)


def seed_featured_lead(manager: Member, featured: FeaturedLead, random: Random) -> None:
    moved_at = get_current_time() - timedelta(days=featured.days_in_stage)
    household = Household(
        featured.name,
        featured.phone,
        Interest.INTERESTED,
        featured.stage,
        featured.system_kw,
        featured.note,
    )
    address = f"{featured.street_line}, {TERRITORIES[0][0]}"
    previous_day = moved_at.astimezone(manager.team.zone_info) - timedelta(days=1)
    lead = seed_answered_knock(manager, address, household, previous_day.replace(hour=18))
    advance_lead(lead, featured.stage, moved_at, random)


def generate_knock_times(member: Member, age_days: int, random: Random) -> list[datetime]:
    """Today's shift ends now, whatever the hour, so that Today is never empty."""
    local_time = get_current_time().astimezone(member.team.zone_info) - timedelta(days=age_days)
    day_start = local_time.replace(hour=0, minute=0, second=0, microsecond=0)
    knock_count = random.randint(24, 46)
    if age_days == 0:
        start, end = max(day_start, local_time - timedelta(hours=3)), local_time
        knock_count = MANAGER_KNOCK_COUNT_TODAY if member.is_manager else knock_count - 8
    elif day_start.isoweekday() in member.work_days:
        start = day_start + timedelta(hours=random.choice([10, 13, 15]))
        end = start + timedelta(hours=4)
    else:
        return []
    return sorted(start + (end - start) * random.random() for _ in range(knock_count))


def choose_answer_count(member: Member, age_days: int, random: Random) -> int:
    if age_days == 0:
        return MANAGER_ANSWER_COUNT_TODAY if member.is_manager else 3
    return (
        random.randint(1, 2) if member.is_manager or age_days < 7 else random.choice([1, 1, 1, 2])
    )


def seed_unanswered_knock(member: Member, address: str, knocked_at: datetime) -> None:
    body = KnockCreate(
        id=uuid4(), address=address, interest=Interest.NOT_HOME, created_at=knocked_at
    )
    add_knock(member, body, result=None)


def seed_answered_knock(
    member: Member, address: str, household: Household, knocked_at: datetime
) -> Lead:
    body = KnockCreate(
        id=uuid4(),
        lead_id=uuid4(),
        address=address,
        interest=household.interest,
        name=household.name,
        phone=household.phone,
        email=household.email,
        note=household.note,
        created_at=knocked_at,
    )
    create_knock(member, body)
    lead = db.session.get_one(Lead, body.lead_id)
    if household.system_kw:
        lead.system_kw = Decimal(str(household.system_kw))
        lead.deal_value = round(lead.system_kw * PRICE_PER_KW, -2)
    return lead


def advance_lead(lead: Lead, final_stage: Stage, moved_at: datetime, random: Random) -> None:
    """Move `lead` through each stage up to `final_stage`, which it enters at `moved_at`."""
    stages = list(Stage)
    is_lost = final_stage == Stage.LOST
    path = [Stage.LOST] if is_lost else stages[1 : stages.index(final_stage) + 1]
    lost_reason = random.choice(LOST_REASONS) if is_lost else None
    for step_number, stage in enumerate(path, start=1):
        at = lead.created_at + (moved_at - lead.created_at) * step_number / len(path)
        change_stage(lead, stage, actor_id=lead.owner_id, at=at, lost_reason=lost_reason)
        lead.last_contact_at = at
