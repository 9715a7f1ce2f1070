"""One valid request for every route. `{name}` stands for an id from the `record_ids` fixture."""

from dataclasses import dataclass, field

from tests.factories.auth import EMAIL, PASSWORD
from tests.factories.calls import LINE_NUMBER

LEAD_NAME = "Elena Brooks"
LEAD_PHONE = "+14805550142"
LEAD_ADDRESS = "1426 Larkspur Dr, Gilbert, AZ 85234"
GATEWAY_CALL_ID = "call-1"
PAST_TIME = "2027-01-12T09:00:00-07:00"
START_TIME = "2027-01-14T10:00:00-07:00"
END_TIME = "2027-01-14T11:00:00-07:00"

PAGE = {"cursor": "", "limit": 20}
SCOPE = {"scope": "team", "memberId": "{member_id}"}
LEAD_FILTER = {"leadId": "{lead_id}"}
DEPARTURE = {"successorId": "", "deleteTeam": True}
CONTACT = {"name": "Tom", "phone": "+14805550199", "email": "tom@example.com", "smsConsent": True}
DEAL = CONTACT | {"address": "92 W Alder St", "systemKw": 7.2, "dealValue": 24000}
STEP = {"channel": "email", "delayHours": 24, "subject": "Solar", "body": "Hello"}
SEQUENCE = {"name": "Quiet", "kind": "re_engagement", "quietDays": 14, "steps": [STEP]}
AGENT = {"greeting": "Hello.", "questions": ["Do you own your home?"], "qualifyRule": "q1 = yes"}


@dataclass(frozen=True)
class RouteSample:
    """`rep_status` and `outsider_status` are the refusals expected for a rep who does not own
    the records and for another team's manager. None means that the request is permitted.
    """

    route: str
    body: dict | None = None
    query: dict = field(default_factory=dict)
    file: bytes | None = None
    rep_status: int | None = None
    outsider_status: int | None = None

    def __str__(self):
        return self.route


OWNER_OR_MANAGER = {"rep_status": 403, "outsider_status": 404}
TEAM_MANAGER = {"rep_status": 403, "outsider_status": 404}
TEAM_MEMBER = {"outsider_status": 404}
ANY_MANAGER = {"rep_status": 403}

PUBLIC_SAMPLES = [
    RouteSample("GET /health"),
    RouteSample("POST /auth/code", {"email": EMAIL}),
    RouteSample("POST /auth/login", {"email": EMAIL, "password": PASSWORD, "code": None}),
    RouteSample(
        "POST /auth/signup",
        {"email": "new@example.com", "password": PASSWORD, "code": None, "displayName": "Ana"}
        | {"teamName": "Sol", "timeZone": "America/Denver", "inviteToken": None},
    ),
    RouteSample(
        "POST /auth/password-reset", {"email": EMAIL, "code": "123456", "password": PASSWORD}
    ),
    RouteSample("POST /invites/preview", {"inviteToken": "{invite_token}"}),
    RouteSample("GET /join/{invite_token}"),
    RouteSample("GET /unsubscribe/{token}"),
    RouteSample("POST /unsubscribe/{token}"),
]


def build_webhook_sample(path, event_type, data):
    return RouteSample(f"POST /webhooks/{path}", {"type": event_type, "data": data})


GATEWAY_SAMPLES = [
    build_webhook_sample(
        "sms", "sms.received", {"from": LEAD_PHONE, "to": LINE_NUMBER, "body": "Hi"}
    ),
    build_webhook_sample("sms", "sms.status", {"messageId": "{new_id}", "status": "delivered"}),
    build_webhook_sample(
        "email", "email.received", {"from": EMAIL, "inReplyTo": "<a@b>", "body": "Hi"}
    ),
    build_webhook_sample(
        "calls", "call.started", {"callId": "call-2", "from": LEAD_PHONE, "to": LINE_NUMBER}
    ),
    build_webhook_sample("calls", "call.speech", {"callId": GATEWAY_CALL_ID, "text": "Yes"}),
    build_webhook_sample("calls", "call.failed", {"callId": GATEWAY_CALL_ID}),
    build_webhook_sample(
        "calls",
        "call.ended",
        {"callId": GATEWAY_CALL_ID, "durationSec": 60, "voicemailTranscript": "Call me"},
    ),
]

MEMBER_SAMPLES = [
    RouteSample("POST /auth/logout"),
    RouteSample("GET /me"),
    RouteSample(
        "PATCH /me",
        {"displayName": "Ana", "pushToken": "token", "pushPlatform": "ios", "workDays": [1]}
        | {"workStart": "09:00", "workEnd": "17:00", "mutedNotificationKinds": ["reply"]},
    ),
    RouteSample("DELETE /me", query=DEPARTURE),
    RouteSample("DELETE /me/membership", query=DEPARTURE),
    RouteSample("PUT /me/password", {"currentPassword": PASSWORD, "newPassword": "new password"}),
    RouteSample("POST /me/email-verification", {"code": "123456"}),
    RouteSample("GET /time-zones"),
    RouteSample(
        "PATCH /team",
        {"name": "Sol", "timeZone": "America/Denver", "postalAddress": "1 Main St"}
        | {"defaultCommissionRate": 0.1, "dailyKnockGoal": 80},
        **ANY_MANAGER,
    ),
    RouteSample("GET /team/overview", **ANY_MANAGER),
    RouteSample("GET /members", query=PAGE, **ANY_MANAGER),
    RouteSample("PATCH /members/{member_id}", {"role": "rep", "commissionRate": 0}, **TEAM_MANAGER),
    RouteSample(
        "DELETE /members/{member_id}", query={"toMemberId": "{manager_id}"}, **TEAM_MANAGER
    ),
    RouteSample(
        "POST /members/{member_id}/reassign", {"toMemberId": "{manager_id}"}, **TEAM_MANAGER
    ),
    RouteSample("GET /invites", query=PAGE, **ANY_MANAGER),
    RouteSample("POST /invites", {"id": "{new_id}", "email": "ana@example.com"}, **ANY_MANAGER),
    RouteSample("POST /invites/{invite_id}/resend", **TEAM_MANAGER),
    RouteSample("DELETE /invites/{invite_id}", **TEAM_MANAGER),
    RouteSample("GET /sync", query=PAGE),
    RouteSample("GET /knocks", query=PAGE | SCOPE, **OWNER_OR_MANAGER),
    RouteSample(
        "POST /knocks",
        CONTACT
        | {"id": "{new_id}", "leadId": None, "address": LEAD_ADDRESS, "interest": "maybe"}
        | {"note": "Dog", "lat": 33.3, "lng": -111.7, "createdAt": PAST_TIME},
    ),
    RouteSample("DELETE /knocks/{knock_id}", **OWNER_OR_MANAGER),
    RouteSample("GET /door-history", query={"address": LEAD_ADDRESS}),
    RouteSample("GET /do-not-knock", query=PAGE),
    RouteSample(
        "POST /do-not-knock",
        {"id": "{new_id}", "address": "9 Elm St", "note": "Sign", "createdAt": PAST_TIME},
    ),
    RouteSample("POST /do-not-knock/bulk", {"addresses": ["9 Elm St"], "note": ""}, **ANY_MANAGER),
    RouteSample("DELETE /do-not-knock/{address_id}", **TEAM_MANAGER),
    RouteSample("GET /pipeline", query=SCOPE | {"q": "elena"}, **OWNER_OR_MANAGER),
    RouteSample("GET /leads", query=PAGE | SCOPE | {"q": "", "stage": ""}, **OWNER_OR_MANAGER),
    RouteSample(
        "POST /leads",
        DEAL
        | {"id": "{new_id}", "ownerId": None, "stage": "lost", "lostReason": "Renting"}
        | {"optedOutSms": True, "lastContactAt": PAST_TIME, "createdAt": PAST_TIME},
    ),
    RouteSample("GET /leads/{lead_id}", **OWNER_OR_MANAGER),
    RouteSample("PATCH /leads/{lead_id}", DEAL | {"updatedAt": START_TIME}, **OWNER_OR_MANAGER),
    RouteSample("DELETE /leads/{lead_id}", **OWNER_OR_MANAGER),
    RouteSample(
        "PATCH /leads/{lead_id}/stage",
        {"stage": "lost", "lostReason": "Renting", "updatedAt": START_TIME},
        **OWNER_OR_MANAGER,
    ),
    RouteSample("POST /leads/{lead_id}/reassign", {"toMemberId": "{manager_id}"}, **TEAM_MANAGER),
    RouteSample("GET /leads/{lead_id}/timeline", query=PAGE, **OWNER_OR_MANAGER),
    RouteSample(
        "POST /leads/{lead_id}/notes",
        {"id": "{new_id}", "body": "South roof", "createdAt": PAST_TIME},
        **OWNER_OR_MANAGER,
    ),
    RouteSample("GET /leads/{lead_id}/messages", query=PAGE, **OWNER_OR_MANAGER),
    RouteSample(
        "POST /leads/{lead_id}/messages", {"id": "{new_id}", "body": "Hi"}, **OWNER_OR_MANAGER
    ),
    RouteSample("GET /appointments", query=LEAD_FILTER, **OWNER_OR_MANAGER),
    RouteSample(
        "GET /appointments",
        query=PAGE | SCOPE | {"endsAfter": PAST_TIME, "startsBefore": END_TIME},
        **OWNER_OR_MANAGER,
    ),
    RouteSample(
        "POST /appointments",
        LEAD_FILTER | {"id": "{new_id}", "start": START_TIME, "end": None, "createdAt": PAST_TIME},
        **OWNER_OR_MANAGER,
    ),
    RouteSample("GET /appointments/{appointment_id}", **OWNER_OR_MANAGER),
    RouteSample(
        "PATCH /appointments/{appointment_id}",
        {"start": START_TIME, "end": END_TIME, "status": "done", "updatedAt": START_TIME},
        **OWNER_OR_MANAGER,
    ),
    RouteSample("DELETE /appointments/{appointment_id}", **OWNER_OR_MANAGER),
    RouteSample("GET /tasks", query=LEAD_FILTER, **OWNER_OR_MANAGER),
    RouteSample("GET /tasks", query=PAGE | SCOPE, **OWNER_OR_MANAGER),
    RouteSample(
        "POST /tasks",
        LEAD_FILTER | {"id": "{new_id}", "title": "Call", "dueAt": END_TIME},
        **OWNER_OR_MANAGER,
    ),
    RouteSample("GET /tasks/{task_id}", **OWNER_OR_MANAGER),
    RouteSample(
        "PATCH /tasks/{task_id}",
        {"title": "Call", "dueAt": END_TIME, "completedAt": PAST_TIME, "updatedAt": START_TIME},
        **OWNER_OR_MANAGER,
    ),
    RouteSample("DELETE /tasks/{task_id}", **OWNER_OR_MANAGER),
    RouteSample("GET /dashboard", query=SCOPE | {"period": "7d"}, **OWNER_OR_MANAGER),
    RouteSample("GET /dashboard/commission", query=PAGE | SCOPE, **OWNER_OR_MANAGER),
    RouteSample("GET /notifications", query=PAGE),
    RouteSample("POST /notifications/read", {"ids": ["{notification_id}"]}),
    RouteSample("GET /sequences", query=PAGE),
    RouteSample("POST /sequences", SEQUENCE | {"id": "{new_id}"}, **ANY_MANAGER),
    RouteSample("GET /sequences/{sequence_id}", **TEAM_MEMBER),
    RouteSample("PATCH /sequences/{sequence_id}", SEQUENCE | {"active": False}, **TEAM_MANAGER),
    RouteSample("DELETE /sequences/{sequence_id}", **TEAM_MANAGER),
    RouteSample("GET /re-engagement/audience", query={"quietDays": 14}, **ANY_MANAGER),
    RouteSample("GET /enrollments", query=PAGE | LEAD_FILTER, **OWNER_OR_MANAGER),
    RouteSample(
        "POST /enrollments",
        LEAD_FILTER | {"id": "{new_id}", "sequenceId": "{sequence_id}"},
        **OWNER_OR_MANAGER,
    ),
    RouteSample("POST /enrollments/{enrollment_id}/stop", **OWNER_OR_MANAGER),
    RouteSample("GET /call-agent", **ANY_MANAGER),
    RouteSample("PUT /call-agent", AGENT | {"lineNumber": None, "enabled": False}, **ANY_MANAGER),
    RouteSample("GET /call-agent/lines", **ANY_MANAGER),
    RouteSample("POST /call-agent/simulate", AGENT | {"utterances": ["Yes"]}, **ANY_MANAGER),
    RouteSample("GET /calls", query=PAGE | {"outcome": ""}, **ANY_MANAGER),
    RouteSample("GET /calls/{call_id}", **OWNER_OR_MANAGER),
    RouteSample("POST /imports/preview", file=b"Name,Address\nTom,9 Elm St\n", **ANY_MANAGER),
    RouteSample(
        "POST /imports/batches",
        {"ownerId": "{member_id}", "rows": [DEAL | {"rowNumber": 2, "note": "", "ownerEmail": ""}]},
        **TEAM_MANAGER,
    ),
    RouteSample("GET /exports/leads.csv", query=SCOPE, **OWNER_OR_MANAGER),
    RouteSample("GET /exports/knocks.csv", query=SCOPE, **OWNER_OR_MANAGER),
    RouteSample("GET /exports/commission.csv", query=SCOPE, **OWNER_OR_MANAGER),
]

ALL_SAMPLES = [*PUBLIC_SAMPLES, *GATEWAY_SAMPLES, *MEMBER_SAMPLES]
