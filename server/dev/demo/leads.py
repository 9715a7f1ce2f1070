from random import Random

from dev.demo.team import DemoTeam


def seed_leads(demo: DemoTeam, random: Random) -> None:
    pass
