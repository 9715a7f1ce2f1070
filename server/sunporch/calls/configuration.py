"""The call agent's configuration and its simulation."""

from sqlalchemy import update

from sunporch.calls.assignment import DatabaseDirectory
from sunporch.calls.dialogue.machine import Dialogue
from sunporch.calls.dialogue.state import Caller, DialogueState
from sunporch.calls.models import CallAgentConfig
from sunporch.calls.schemas import CallAgentUpdate, CallSimulationRequest
from sunporch.clock import get_current_time
from sunporch.context import get_gateways
from sunporch.database import assign_attributes, db
from sunporch.errors import InvalidFieldError, UnavailableError
from sunporch.gateways.interfaces import GatewayError
from sunporch.teams.models import Member, Team

DEFAULT_QUESTIONS = (
    "Do you own your home?",
    "About how much is your monthly power bill?",
    "Does your roof get good sun?",
)
DEFAULT_QUALIFY_RULE = "q1 = yes and q2 >= 100 and q3 = yes"
# Country code 999 is unassigned, so this number matches no lead.
SIMULATED_CALLER_PHONE = "+9990000000"


def get_config(team: Team) -> CallAgentConfig:
    """Return the saved configuration, or unsaved solar defaults."""
    return db.session.get(CallAgentConfig, team.id) or CallAgentConfig(
        team_id=team.id,
        greeting=f"Thanks for calling {team.name.rstrip('.')}.",
        questions=list(DEFAULT_QUESTIONS),
        qualify_rule=DEFAULT_QUALIFY_RULE,
        enabled=False,
    )


def list_line_numbers(team: Team) -> list[str]:
    telephony = get_gateways().telephony
    try:
        return telephony.list_line_numbers(team.id) if telephony.is_connected else []
    except GatewayError as error:
        raise UnavailableError(
            "We couldn’t reach the phone service. Try again in a minute.",
            detail=f"list_line_numbers failed: {error}",
        ) from error


def verify_line_number(member: Member, body: CallAgentUpdate) -> None:
    """An unchanged number is not checked, so the agent can be edited while the gateway is down."""
    if body.line_number in (None, get_config(member.team).line_number):
        return
    line_numbers = list_line_numbers(member.team)
    if body.line_number not in line_numbers:
        raise InvalidFieldError(
            "lineNumber",
            "Choose a number that’s assigned to your team.",
            detail=f"lineNumber must be one of {line_numbers}, got {body.line_number}",
        )


def update_config(team: Team, body: CallAgentUpdate) -> CallAgentConfig:
    if body.line_number:
        # The gateway may have moved the line here from a team that still has it saved.
        db.session.execute(
            update(CallAgentConfig)
            .filter_by(line_number=body.line_number)
            .where(CallAgentConfig.team_id != team.id)
            .values(line_number=None, enabled=False)
        )
    elif body.enabled:
        raise InvalidFieldError(
            "lineNumber",
            "Choose a phone number before turning the agent on.",
            detail="lineNumber is required when enabled is true",
        )
    config = get_config(team)
    assign_attributes(config, body.model_dump())
    db.session.add(config)
    return config


def simulate_call(team: Team, body: CallSimulationRequest) -> DialogueState:
    """Run the dialogue from its start against the team's real calendars, storing nothing."""
    state = DialogueState(
        questions=body.questions,
        qualify_rule=body.qualify_rule,
        caller=Caller(phone=SIMULATED_CALLER_PHONE),
    )
    local_time = get_current_time().astimezone(team.zone_info)
    dialogue = Dialogue(state, DatabaseDirectory(team), local_time)
    dialogue.greet_caller(body.greeting)
    for utterance in body.utterances:
        if state.end_reason is None:
            dialogue.handle_utterance(utterance)
    return state
