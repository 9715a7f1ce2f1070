from random import Random

from dev.demo.team import DemoTeam


def seed_calls(demo: DemoTeam, random: Random) -> None:
    pass
