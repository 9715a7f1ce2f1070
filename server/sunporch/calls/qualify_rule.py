"""The qualifying rule: conditions such as `q1 = yes` or `q2 >= 100`, joined by `and`."""

import re
from dataclasses import dataclass
from enum import StrEnum

from sunporch.calls.understanding.amounts import Amount, Bound

_CONDITION = re.compile(
    r"q(?P<number>[0-9]{1,2})\s*"
    r"(?:=\s*(?P<answer>yes|no)|(?P<operator>[<>]=)\s*(?P<threshold>[0-9]{1,9}(?:\.[0-9]{1,2})?))"
)


class Requirement(StrEnum):
    YES = "yes"
    NO = "no"
    AT_LEAST = ">="
    AT_MOST = "<="


@dataclass(frozen=True)
class Condition:
    requirement: Requirement
    threshold: float = 0

    @property
    def is_numeric(self) -> bool:
        return self.requirement in (Requirement.AT_LEAST, Requirement.AT_MOST)

    def accepts_answer(self, answer: bool | Amount) -> bool:
        if isinstance(answer, bool):
            return answer == (self.requirement is Requirement.YES)
        # The bound breaks a tie, so that "under 100" is not at least 100.
        stated, limit = (answer.value, answer.bound), (self.threshold, Bound.EXACT)
        return stated >= limit if self.requirement is Requirement.AT_LEAST else stated <= limit


def parse_qualify_rule(rule: str, question_count: int) -> dict[int, Condition]:
    """Return the conditions by zero-based question index. An empty rule has none.

    Raises ValueError if the rule is malformed.
    """
    conditions: dict[int, Condition] = {}
    for term in re.split(r"\band\b", rule.lower()) if rule.strip() else []:
        match = _CONDITION.fullmatch(term.strip())
        if match is None:
            raise ValueError(
                f"qualifyRule term must look like 'q1 = yes' or 'q2 >= 100', got {term.strip()!r}"
            )
        index = int(match["number"]) - 1
        if not 0 <= index < question_count:
            raise ValueError(f"qualifyRule refers to q{index + 1} of {question_count} questions")
        if index in conditions:
            raise ValueError(f"qualifyRule has more than one condition on q{index + 1}")
        requirement = Requirement(match["answer"] or match["operator"])
        conditions[index] = Condition(requirement, float(match["threshold"] or 0))
    return conditions
