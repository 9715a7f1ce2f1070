"""Editing a sequence's steps while keeping their ids, which enrollments use to avoid repeats."""

from sunporch.database import assign_attributes
from sunporch.sequences.models import Sequence, SequenceStep
from sunporch.sequences.schemas import StepInput


def has_same_id(step: SequenceStep, step_input: StepInput, _order: int) -> bool:
    return step.id == step_input.id


def has_same_content(step: SequenceStep, step_input: StepInput, _order: int) -> bool:
    return (step.channel, step.body) == (step_input.channel, step_input.body)


def has_same_order(step: SequenceStep, step_input: StepInput, order: int) -> bool:
    return step_input.id is None and step.order == order


def match_saved_steps(
    saved_steps: list[SequenceStep], inputs_by_order: dict[int, StepInput]
) -> dict[int, SequenceStep]:
    """Return the saved step that each input continues, by the input's order."""
    unmatched_steps = list(saved_steps)
    matches: dict[int, SequenceStep] = {}
    for is_match in (has_same_id, has_same_content, has_same_order):
        for order, step_input in inputs_by_order.items():
            candidates = [step for step in unmatched_steps if is_match(step, step_input, order)]
            if candidates and order not in matches:
                matches[order] = candidates[0]
                unmatched_steps.remove(candidates[0])
    return matches


def replace_steps(sequence: Sequence, step_inputs: list[StepInput]) -> None:
    inputs_by_order = dict(enumerate(step_inputs, start=1))
    matches = match_saved_steps(sequence.steps, inputs_by_order)
    steps = []
    for order, step_input in inputs_by_order.items():
        step = matches.get(order) or SequenceStep()
        assign_attributes(step, step_input.model_dump(exclude={"id"}) | {"order": order})
        steps.append(step)
    sequence.steps = steps
