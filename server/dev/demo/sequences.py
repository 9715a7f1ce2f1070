"""Three sequences, replayed over the demo leads' history without calling a gateway."""

from datetime import datetime, timedelta
from random import Random

import time_machine
from sqlalchemy import select

from dev.demo.team import DemoTeam
from sunporch.clock import get_current_time
from sunporch.database import db
from sunporch.leads.models import Lead, Stage
from sunporch.messages.attempts import count_attempt
from sunporch.messages.channels import Channel
from sunporch.messages.inbound_sms import receive_sms
from sunporch.messages.models import Message, MessageStatus
from sunporch.messages.outcomes import apply_receipt_status
from sunporch.messages.schemas import InboundSms, TextCreate
from sunporch.messages.service import queue_text
from sunporch.notifications.models import Notification
from sunporch.notifications.service import mark_notifications_read
from sunporch.sequences.models import Enrollment, Sequence, SequenceKind
from sunporch.sequences.progress import start_enrollment
from sunporch.sequences.scheduler import skip_to_sendable_step
from sunporch.sequences.schemas import SequenceCreate, StepInput
from sunporch.sequences.send_window import get_earliest_send_time
from sunporch.sequences.service import create_sequence
from sunporch.sequences.step_messages import queue_step_messages
from sunporch.teams.models import Team

# Each step is (delay_hours, subject, body). A step with a subject is an email.
DemoSteps = list[tuple[int, str | None, str]]

KNOCK_STEPS: DemoSteps = [
    (0, None, "Hi {firstName}, it's {repName}. Good to meet you. When suits you for a roof check?"),
    (48, "What solar could save you", "Hi {firstName}, with a power bill I can size your system."),
    (72, None, "Hi {firstName}, any questions about solar? Happy to answer by text."),
    (168, None, "Last note from me, {firstName}. Text back whenever you want your numbers."),
]
PROPOSAL_STEPS: DemoSteps = [
    (24, None, "Hi {firstName}, it's {repName}. Did you get a chance to look at your proposal?"),
    (96, "Questions about your proposal?", "Hi {firstName}, reply with any questions you have."),
]
QUIET_LEAD_STEPS: DemoSteps = [
    (0, None, "Hi {firstName}, it's {repName}. Still thinking about solar?"),
    (120, "Still thinking about solar?", "Hi {firstName}, I can bring fresh numbers any time."),
]
REPLIES = [
    "Saturday morning could work",
    "We're talking it over, I'll let you know",
    "Does the price include a battery?",
]
RESPONSE = "Thanks! I'll call you shortly."
# The homeowner and the rep alternate, starting with the homeowner.
FEATURED_CONVERSATIONS = {
    "Marisol Vega": [],
    "Walter Hsu": [
        "Thanks Dana. Would panels work on a tile roof?",
        "They do. We use tile hooks, so nothing gets drilled through the tiles.",
        "Good to know. Can you stop by Thursday at 5?",
    ],
    "June Castellano": ["STOP"],
}
TEXT_INTERVAL = timedelta(minutes=14)


def seed_sequences(demo: DemoTeam, random: Random) -> None:
    knock_sequence = add_sequence(demo, "After the knock", KNOCK_STEPS)
    sequences_by_stage = {
        Stage.INTERESTED: knock_sequence,
        Stage.APPOINTMENT_SET: knock_sequence,
        Stage.PROPOSAL_SENT: add_sequence(demo, "After the proposal", PROPOSAL_STEPS),
    }
    # The worker enrolls this sequence's leads at its first run.
    add_sequence(demo, "Check back in", QUIET_LEAD_STEPS, quiet_days=21)
    leads = db.session.scalars(
        select(Lead)
        .where(Lead.team_id == demo.team.id, Lead.stage.in_(sequences_by_stage))
        .where(Lead.phone.is_not(None), Lead.created_at < get_current_time() - timedelta(days=1))
        .order_by(Lead.created_at)
    )
    for lead in leads.all():
        sequence = sequences_by_stage[lead.stage]
        started_at = lead.created_at if sequence is knock_sequence else lead.stage_changed_at
        enrollment = start_enrollment(lead, sequence, started_at + timedelta(minutes=1))
        conversation = [random.choice(REPLIES), RESPONSE] if random.random() < 0.3 else []
        replay_enrollment(
            demo.team, enrollment, FEATURED_CONVERSATIONS.get(lead.name, conversation)
        )


def add_sequence(
    demo: DemoTeam, name: str, steps: DemoSteps, quiet_days: int | None = None
) -> Sequence:
    step_inputs = [
        StepInput(
            channel=Channel.EMAIL if subject else Channel.SMS,
            delay_hours=delay_hours,
            subject=subject,
            body=body,
        )
        for delay_hours, subject, body in steps
    ]
    kind = SequenceKind.RE_ENGAGEMENT if quiet_days else SequenceKind.FOLLOW_UP
    body = SequenceCreate(name=name, kind=kind, quiet_days=quiet_days, steps=step_inputs)
    return create_sequence(demo.manager, body)


def replay_enrollment(team: Team, enrollment: Enrollment, conversation: list[str]) -> None:
    """Send the steps that were due before now. A conversation follows the first one."""
    while enrollment.next_step:
        sent_at = get_earliest_send_time(enrollment.due_at + timedelta(minutes=2), team.zone_info)
        if sent_at + TEXT_INTERVAL * len(conversation) > get_current_time():
            return
        if step := skip_to_sendable_step(enrollment, sent_at):
            queue_step_messages(team, [(enrollment, step)], sent_at)
            mark_message_sent(enrollment.lead)
            replay_conversation(enrollment.lead, conversation, sent_at)


def replay_conversation(lead: Lead, conversation: list[str], started_at: datetime) -> None:
    for index, body in enumerate(conversation):
        with time_machine.travel((started_at + TEXT_INTERVAL * (index + 1)).timestamp()):
            if index % 2 == 0:
                receive_sms(InboundSms.model_validate({"from": lead.phone, "body": body}))
            else:
                queue_text(lead.owner, lead.id, TextCreate(body=body))
                mark_message_sent(lead)
                mark_alerts_read(lead)


def mark_message_sent(lead: Lead) -> None:
    message = db.session.scalars(select(Message).filter_by(lead_id=lead.id, is_ready=True)).one()
    count_attempt(message)
    status = MessageStatus.DELIVERED if message.channel is Channel.SMS else MessageStatus.SENT
    apply_receipt_status(message, status, message.at)


def mark_alerts_read(lead: Lead) -> None:
    alert_ids = db.session.scalars(select(Notification.id).filter_by(lead_id=lead.id))
    mark_notifications_read(lead.owner, list(alert_ids))
