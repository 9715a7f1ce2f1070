"""The streets and homeowners of the demo team. Phones use the 555-01xx range, kept for fiction."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import count
from random import Random

from faker import Faker

from sunporch.knocks.models import Interest
from sunporch.leads.models import Stage


@dataclass(frozen=True)
class Household:
    name: str
    phone: str | None
    interest: Interest
    stage: Stage
    system_kw: float | None = None
    note: str = ""

    @property
    def email(self) -> str | None:
        return f"{self.name.lower().replace(' ', '.')}@example.com" if self.phone else None


@dataclass(frozen=True)
class FeaturedLead:
    """A lead of the manager's that screenshots and the other demo modules find by name."""

    name: str
    street_line: str
    phone: str
    stage: Stage
    days_in_stage: int
    system_kw: float | None
    note: str


NOTES = [
    "South roof, bill about $240",
    "Pool pump, bill about $310",
    "Just bought an EV, charges at home",
    "Wants to talk it over with spouse",
    "New tile roof two years ago",
    "Asked about a battery for outages",
    "Summer bills top $400",
    "Works from home, best after 4 PM",
    "Neighbor went solar last spring",
    "",
]
LOST_REASONS = ["Too expensive", "Roof or shade", "Renting", "Chose a competitor", "No response"]

FEATURED_LEADS = [
    FeaturedLead(name, street_line, f"+14805550{line_number}", stage, days, system_kw, note)
    for (name, street_line, line_number, stage, days, system_kw), note in zip(
        [
            ("Elena Brooks", "1426 Larkspur Dr", 142, Stage.INTERESTED, 0, 8.4),
            ("Marisol Vega", "418 Juniper Ct", 117, Stage.APPOINTMENT_SET, 1, 9.6),
            ("Priya Nair", "77 Saguaro Way", 131, Stage.INTERESTED, 2, 6.8),
            ("Tom Okafor", "92 W Alder St", 108, Stage.APPOINTMENT_SET, 2, 7.2),
            ("Walter Hsu", "3050 E Mesquite St", 156, Stage.INTERESTED, 4, 11.2),
            ("June Castellano", "615 Palo Verde Ln", 163, Stage.INTERESTED, 12, 7.6),
            ("Omar Reyes", "208 Cholla Rd", 174, Stage.INTERESTED, 15, None),
        ],
        NOTES,
        strict=False,
    )
]

# One territory per member: a locality and its streets.
TERRITORIES = [
    ("Gilbert, AZ 85234", ["Larkspur Dr", "E Encinas Ave", "N Sandstone St", "E Harvard Ave"]),
    ("Mesa, AZ 85204", ["E Dolphin Ave", "S Lazona Dr", "E Glade Ave", "S Toltec Cir"]),
    ("Gilbert, AZ 85296", ["E Ranch Rd", "S Cobblestone Dr", "E Sagebrush St", "W Windsor Dr"]),
    ("Mesa, AZ 85213", ["E Fountain St", "N Lindsay Rd", "E Hale St", "N Citrus Cove"]),
]


def generate_addresses(locality: str, streets: list[str], random: Random) -> Iterator[str]:
    """Yield doors in walking order: one side of a block, then a block of the next street."""
    for block in count(15):
        for street in streets:
            for door_index in range(random.randint(10, 18)):
                yield f"{block * 100 + door_index * 2} {street}, {locality}"


class HouseholdGenerator:
    def __init__(self, random: Random) -> None:
        self._random = random
        self._faker = Faker("en_US")
        self._faker.seed_instance(random.random())
        self._phones = (
            f"+1{area_code}5550{line_number}"
            for line_number in random.sample(range(100, 200), 100)
            for area_code in (602, 623)
        )

    def generate_household(self, age_days: int) -> Household:
        """An older lead has had time to reach a later stage."""
        random = self._random
        name = f"{self._faker.first_name()} {self._faker.last_name()}"
        interest = random.choices(list(Interest), weights=[0, 2, 3, 6])[0]
        if interest == Interest.NOT_INTERESTED:
            return Household(name, None, interest, Stage.LOST if age_days > 14 else Stage.KNOCKED)

        last_stage_index = 1 if interest == Interest.MAYBE else min(age_days + 1, 4 + age_days // 9)
        stage = random.choice(list(Stage)[: last_stage_index + 1][-5:])
        system_kw = None if stage == Stage.KNOCKED else random.randint(14, 32) * 4 / 10
        return Household(name, next(self._phones), interest, stage, system_kw, random.choice(NOTES))
