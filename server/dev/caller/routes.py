"""The dev page on which a developer plays a caller, and its JSON route for end-to-end tests."""

from datetime import timedelta
from typing import Any

from flask import Blueprint, redirect, render_template, request, url_for
from sqlalchemy import select
from werkzeug import Response

from dev.caller import conversation
from dev.caller.conversation import CallerProfile
from sunporch.api.parsing import parse_body
from sunporch.calls.models import Call, CallAgentConfig
from sunporch.calls.schemas import CallResponse
from sunporch.database import db
from sunporch.notifications.models import Notification
from sunporch.teams.models import Member, Team

blueprint = Blueprint("caller", __name__, url_prefix="/dev", template_folder="templates")


@blueprint.get("/caller")
@blueprint.get("/caller/<call_id>")
def show_caller(call_id: str | None = None) -> str:
    lines = db.session.execute(
        select(Team.name, CallAgentConfig.line_number)
        .join(CallAgentConfig)
        .where(CallAgentConfig.line_number.is_not(None))
        .order_by(Team.created_at.desc())
    ).all()
    call = get_call(call_id) if call_id else None
    return render_template(
        "caller/index.html",
        lines=lines,
        profile=CallerProfile(to=""),
        call=call,
        alerts=list_alerts(call) if call and call.lead_id else [],
    )


@blueprint.post("/caller")
def start_call() -> Response:
    profile = CallerProfile.model_validate(request.form.to_dict())
    if request.form["mode"] == "qualified":
        call_id = conversation.play_qualified_call(profile, get_config(profile.to))
    else:
        call_id, _ = conversation.start_call(profile)
    return redirect(url_for(".show_caller", call_id=call_id))


@blueprint.post("/caller/<call_id>")
def continue_call(call_id: str) -> Response:
    text = request.form["text"]
    data: dict[str, object] = {"text": text, "voicemailTranscript": text}
    conversation.post_call_event(request.form["type"], call_id, data)
    return redirect(url_for(".show_caller", call_id=call_id))


@blueprint.post("/api/calls")
def post_qualified_call() -> dict[str, Any]:
    profile = parse_body(CallerProfile, timedelta(0))
    call_id = conversation.play_qualified_call(profile, get_config(profile.to))
    return CallResponse.model_validate(get_call(call_id)).model_dump(mode="json")


def get_config(line_number: str) -> CallAgentConfig:
    statement = select(CallAgentConfig).filter_by(line_number=line_number)
    config: CallAgentConfig = db.one_or_404(statement)
    return config


def get_call(gateway_call_id: str) -> Call:
    call: Call = db.one_or_404(select(Call).filter_by(gateway_call_id=gateway_call_id))
    return call


def list_alerts(call: Call) -> list[tuple[str, Notification]]:
    rows = db.session.execute(
        select(Member.display_name, Notification)
        .join(Member, Member.id == Notification.recipient_id)
        .where(Notification.lead_id == call.lead_id, Notification.created_at >= call.started_at)
    )
    return [(recipient_name, notification) for recipient_name, notification in rows]
