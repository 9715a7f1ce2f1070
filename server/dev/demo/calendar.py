from random import Random

from dev.demo.team import DemoTeam


def seed_calendar(demo: DemoTeam, random: Random) -> None:
    pass
