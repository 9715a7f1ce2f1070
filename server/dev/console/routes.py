"""The dev console page, and the JSON routes that it and the end-to-end tests use."""

from datetime import datetime, timedelta
from typing import cast
from uuid import UUID

from flask import Blueprint, Response, render_template, request
from sqlalchemy import select

from dev.console.scheduler import run_scheduler_at
from dev.fakes import FAILING_PHONE, REJECTED_PHONE, RecordingGateway, SentRecord
from dev.webhooks import post_webhook
from sunporch.api.parsing import parse_body
from sunporch.api.schemas import RequestSchema
from sunporch.clock import get_current_time
from sunporch.context import get_gateways
from sunporch.database import db
from sunporch.teams.models import Team

blueprint = Blueprint(
    "console", __name__, url_prefix="/dev", template_folder="templates", static_folder="static"
)


class SchedulerRun(RequestSchema):
    at: datetime
    team_id: UUID | None = None


class WebhookEvent(RequestSchema):
    type: str
    data: dict[str, object]


def list_sent_records(kind: str) -> list[SentRecord]:
    gateways = get_gateways()
    gateways_by_kind = {
        "mail": gateways.mailer,
        "texts": gateways.telephony,
        "pushes": gateways.push_sender,
    }
    return list(cast(RecordingGateway, gateways_by_kind[kind]).records)


@blueprint.get("")
def show_console() -> str:
    return render_template(
        "console/index.html",
        emails=list_sent_records("mail"),
        texts=list_sent_records("texts"),
        pushes=list_sent_records("pushes"),
        tomorrow=get_current_time().date() + timedelta(days=1),
        rejected_phone=REJECTED_PHONE,
        failing_phone=FAILING_PHONE,
    )


@blueprint.get("/api/<any(mail, texts, pushes):kind>")
def filter_sent_records(kind: str) -> dict[str, list[SentRecord]]:
    recipient = request.args.get("to")
    records = list_sent_records(kind)
    return {"items": [record for record in records if recipient in (None, record["to"])]}


@blueprint.post("/api/webhooks/<any(sms, email):channel>")
def forward_webhook(channel: str) -> Response:
    event = parse_body(WebhookEvent, timedelta(0))
    response = post_webhook(f"/webhooks/{channel}", event.type, event.data)
    return Response(response.data, response.status_code, mimetype=response.mimetype)


@blueprint.post("/api/scheduler")
def run_scheduler() -> Response:
    run = parse_body(SchedulerRun, timedelta(0))
    statement = select(Team).filter_by(id=run.team_id) if run.team_id else select(Team)
    for team in db.session.scalars(statement).all():
        run_scheduler_at(team, run.at)
    return Response(status=204)
