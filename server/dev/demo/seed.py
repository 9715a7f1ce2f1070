from random import Random

from sqlalchemy import exists, select

from dev.demo.calendar import seed_calendar
from dev.demo.calls import seed_calls
from dev.demo.leads import seed_leads
from dev.demo.sequences import seed_sequences
from dev.demo.team import DEMO_ACCOUNTS, create_demo_team
from sunporch.auth.models import User
from sunporch.database import db

RANDOM_SEED = 7


def seed_demo_team() -> None:
    """Create the demo team in one transaction, unless one of its accounts exists."""
    demo_emails = [account.email for account in DEMO_ACCOUNTS]
    if db.session.scalar(select(exists().where(User.email.in_(demo_emails)))):
        return
    demo = create_demo_team()
    for seed_feature in (seed_leads, seed_calendar, seed_sequences, seed_calls):
        seed_feature(demo, Random(RANDOM_SEED))
        db.session.flush()
    db.session.commit()
