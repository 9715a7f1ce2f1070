"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    op.create_table(
        "default_line_opt_outs",
        sa.Column("phone", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("phone", name=op.f("pk_default_line_opt_outs")),
    )
    op.create_table(
        "email_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("digest", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "teams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("postal_address", sa.Text(), nullable=True),
        sa.Column("default_commission_rate", sa.Numeric(precision=7, scale=6), nullable=False),
        sa.Column("daily_knock_goal", sa.Integer(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teams")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("email_verified", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "webhook_receipts",
        sa.Column("webhook_id", sa.Text(), nullable=False),
        sa.Column("status", sa.Integer(), nullable=False),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("webhook_id", name=op.f("pk_webhook_receipts")),
    )
    op.create_index(
        op.f("ix_webhook_receipts_created_at"), "webhook_receipts", ["created_at"], unique=False
    )
    op.create_table(
        "call_agent_configs",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("line_number", sa.Text(), nullable=True),
        sa.Column("greeting", sa.Text(), nullable=False),
        sa.Column("questions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("qualify_rule", sa.Text(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id"],
            ["teams.id"],
            name=op.f("fk_call_agent_configs_team_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("team_id", name=op.f("pk_call_agent_configs")),
        sa.UniqueConstraint("line_number", name=op.f("uq_call_agent_configs_line_number")),
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("manager", "rep", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("commission_rate", sa.Numeric(precision=7, scale=6), nullable=True),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column(
            "push_platform",
            sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("muted_notification_kinds", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("work_start", sa.Time(), nullable=False),
        sa.Column("work_end", sa.Time(), nullable=False),
        sa.Column("work_days", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("last_synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_members_team_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_members_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
    )
    op.create_index(
        op.f("ix_members_push_token"),
        "members",
        ["push_token"],
        unique=False,
        postgresql_using="hash",
    )
    op.create_index(
        op.f("ix_members_team_id_sync_version"),
        "members",
        ["team_id", "sync_version"],
        unique=False,
    )
    op.create_index(op.f("ix_members_user_id"), "members", ["user_id"], unique=False)
    op.create_index(
        "uq_members_active_user_id",
        "members",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("active"),
    )
    op.create_table(
        "opt_outs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("contact_address", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_opt_outs_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_opt_outs")),
        sa.UniqueConstraint(
            "team_id", "contact_address", name=op.f("uq_opt_outs_team_id_contact_address")
        ),
    )
    op.create_index(
        op.f("ix_opt_outs_contact_address"), "opt_outs", ["contact_address"], unique=False
    )
    op.create_table(
        "sequences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "follow_up", "re_engagement", name="sequencekind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("quiet_days", sa.Integer(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_sequences_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sequences")),
    )
    op.create_index(
        op.f("ix_sequences_team_id_created_at"),
        "sequences",
        ["team_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "tombstones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column(
            "record_type",
            sa.Enum(
                "lead",
                "knock",
                "appointment",
                "task",
                "notification",
                "do_not_knock_address",
                name="recordtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_tombstones_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_team_id_member_id_sync_version_id"),
        "tombstones",
        ["team_id", "member_id", "sync_version", "id"],
        unique=False,
    )
    op.create_table(
        "unsubscribe_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id"],
            ["teams.id"],
            name=op.f("fk_unsubscribe_tokens_team_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unsubscribe_tokens")),
        sa.UniqueConstraint("team_id", "email", name=op.f("uq_unsubscribe_tokens_team_id_email")),
        sa.UniqueConstraint("token", name=op.f("uq_unsubscribe_tokens_token")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("clock_offset", sa.Interval(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_auth_sessions_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_member_id"), "auth_sessions", ["member_id"], unique=False
    )
    op.create_table(
        "do_not_knock_addresses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("added_by_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("address_key", sa.Text(), nullable=True),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["added_by_id"],
            ["members.id"],
            name=op.f("fk_do_not_knock_addresses_added_by_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["team_id"],
            ["teams.id"],
            name=op.f("fk_do_not_knock_addresses_team_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_do_not_knock_addresses")),
    )
    op.create_index(
        op.f("ix_do_not_knock_addresses_added_by_id"),
        "do_not_knock_addresses",
        ["added_by_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_do_not_knock_addresses_team_id_address_key"),
        "do_not_knock_addresses",
        ["team_id", "address_key"],
        unique=False,
    )
    op.create_index(
        op.f("ix_do_not_knock_addresses_team_id_created_at_id"),
        "do_not_knock_addresses",
        ["team_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_do_not_knock_addresses_team_id_sync_version_id"),
        "do_not_knock_addresses",
        ["team_id", "sync_version", "id"],
        unique=False,
    )
    op.create_table(
        "idempotency_records",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("request_line", sa.Text(), nullable=False),
        sa.Column("status", sa.Integer(), nullable=False),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_idempotency_records_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("token_digest", sa.Text(), nullable=False),
        sa.Column("inviter_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["inviter_id"], ["members.id"], name=op.f("fk_invites_inviter_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_invites_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("team_id", "email", name=op.f("uq_invites_team_id_email")),
        sa.UniqueConstraint("token_digest", name=op.f("uq_invites_token_digest")),
    )
    op.create_index(op.f("ix_invites_inviter_id"), "invites", ["inviter_id"], unique=False)
    op.create_table(
        "leads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "source",
            sa.Enum(
                "knock", "inbound_call", "manual", name="leadsource", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "stage",
            sa.Enum(
                "knocked",
                "interested",
                "appointment_set",
                "proposal_sent",
                "signed",
                "permitting",
                "installed",
                "lost",
                name="stage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("stage_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lost_reason", sa.Text(), nullable=True),
        sa.Column("system_kw", sa.Numeric(precision=9, scale=3), nullable=True),
        sa.Column("deal_value", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("last_contact_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sms_consent", sa.Boolean(), nullable=False),
        sa.Column("opted_out_sms", sa.Boolean(), nullable=False),
        sa.Column("opted_out_email", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("credited_member_id", sa.Uuid(), nullable=True),
        sa.Column("credited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("credit_suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(regexp_replace(normalize(name || ' ' || address || ' ' || coalesce(address_key, '') || ' ' || coalesce(phone, ''), NFD), '[\\u0300-\\u036f\\u0027\\u2019.]', '', 'g'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("address_key", sa.Text(), nullable=True),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["credited_member_id"],
            ["members.id"],
            name=op.f("fk_leads_credited_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["members.id"], name=op.f("fk_leads_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_leads_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leads")),
    )
    op.create_index(op.f("ix_leads_address_key"), "leads", ["address_key"], unique=False)
    op.create_index(
        op.f("ix_leads_credited_member_id"),
        "leads",
        ["credited_member_id"],
        unique=False,
        postgresql_where=sa.text("credited_member_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_leads_owner_id_stage_changed_at_id"),
        "leads",
        ["owner_id", "stage_changed_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_leads_owner_id_stage_stage_changed_at_id"),
        "leads",
        ["owner_id", "stage", "stage_changed_at", "id"],
        unique=False,
        postgresql_include=["deal_value"],
    )
    op.create_index(
        op.f("ix_leads_owner_id_sync_version_id"),
        "leads",
        ["owner_id", "sync_version", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_leads_phone_team_id"),
        "leads",
        ["phone", "team_id"],
        unique=False,
        postgresql_where=sa.text("phone IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_leads_team_id_created_at"),
        "leads",
        ["team_id", "created_at"],
        unique=False,
        postgresql_include=["owner_id"],
        postgresql_where=sa.text("imported_at IS NULL"),
    )
    op.create_index(
        op.f("ix_leads_team_id_credited_at"),
        "leads",
        ["team_id", "credited_at"],
        unique=False,
        postgresql_where=sa.text("credited_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_leads_team_id_email"),
        "leads",
        ["team_id", "email"],
        unique=False,
        postgresql_where=sa.text("email IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_leads_team_id_last_contact_at"),
        "leads",
        ["team_id", "last_contact_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_leads_team_id_search_text"),
        "leads",
        ["team_id", "search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_leads_team_id_stage_changed_at_id"),
        "leads",
        ["team_id", "stage_changed_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_leads_team_id_stage_stage_changed_at_id"),
        "leads",
        ["team_id", "stage", "stage_changed_at", "id"],
        unique=False,
        postgresql_include=["deal_value"],
    )
    op.create_table(
        "sequence_steps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("sms", "email", name="channel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("delay_hours", sa.Integer(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["sequence_id"],
            ["sequences.id"],
            name=op.f("fk_sequence_steps_sequence_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sequence_steps")),
    )
    op.create_index(
        op.f("ix_sequence_steps_sequence_id"), "sequence_steps", ["sequence_id"], unique=False
    )
    op.create_table(
        "appointments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "done",
                "cancelled",
                "no_show",
                name="appointmentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "booked_by",
            sa.Enum("rep", "agent", name="bookedby", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_appointments_lead_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["members.id"], name=op.f("fk_appointments_rep_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_appointments_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_appointments")),
    )
    op.create_index(op.f("ix_appointments_lead_id"), "appointments", ["lead_id"], unique=False)
    op.create_index(
        op.f("ix_appointments_rep_id_start_id"),
        "appointments",
        ["rep_id", "start", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointments_rep_id_sync_version_id"),
        "appointments",
        ["rep_id", "sync_version", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointments_team_id_created_at"),
        "appointments",
        ["team_id", "created_at"],
        unique=False,
        postgresql_include=["rep_id", "status"],
    )
    op.create_index(
        op.f("ix_appointments_team_id_start_id"),
        "appointments",
        ["team_id", "start", "id"],
        unique=False,
    )
    op.create_table(
        "enrollments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "follow_up", "re_engagement", name="sequencekind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "completed",
                "stopped",
                name="enrollmentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "stop_reason",
            sa.Enum(
                "manual",
                "replaced",
                "replied",
                "opted_out",
                "stage_changed",
                "not_interested",
                "sequence_deleted",
                name="stopreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("has_reply", sa.Boolean(), nullable=False),
        sa.Column("enrolled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("processed_step_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("delay_started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_enrollments_lead_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["sequence_id"],
            ["sequences.id"],
            name=op.f("fk_enrollments_sequence_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_enrollments_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_enrollments")),
    )
    op.create_index(
        op.f("ix_enrollments_lead_id_enrolled_at"),
        "enrollments",
        ["lead_id", "enrolled_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_enrollments_sequence_id_status_has_reply"),
        "enrollments",
        ["sequence_id", "status", "has_reply"],
        unique=False,
    )
    op.create_index(
        op.f("ix_enrollments_team_id_status_due_at"),
        "enrollments",
        ["team_id", "status", "due_at"],
        unique=False,
    )
    op.create_index(
        "uq_enrollments_active_lead_id",
        "enrollments",
        ["lead_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "knocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("rep_id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column(
            "interest",
            sa.Enum(
                "not_home",
                "not_interested",
                "maybe",
                "interested",
                name="interest",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("address_key", sa.Text(), nullable=True),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_knocks_lead_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["members.id"], name=op.f("fk_knocks_rep_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_knocks_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_knocks")),
    )
    op.create_index(
        op.f("ix_knocks_lead_id"),
        "knocks",
        ["lead_id"],
        unique=False,
        postgresql_where=sa.text("lead_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_knocks_rep_id_created_at"), "knocks", ["rep_id", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_knocks_rep_id_sync_version_id"),
        "knocks",
        ["rep_id", "sync_version", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_knocks_team_id_address_key"), "knocks", ["team_id", "address_key"], unique=False
    )
    op.create_index(
        op.f("ix_knocks_team_id_created_at"),
        "knocks",
        ["team_id", "created_at"],
        unique=False,
        postgresql_include=["rep_id", "interest"],
    )
    op.create_table(
        "lead_aliases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_lead_aliases_lead_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_lead_aliases_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lead_aliases")),
    )
    op.create_index(op.f("ix_lead_aliases_lead_id"), "lead_aliases", ["lead_id"], unique=False)
    op.create_index(
        op.f("ix_lead_aliases_team_id_member_id_sync_version_id"),
        "lead_aliases",
        ["team_id", "member_id", "sync_version", "id"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "new_lead",
                "reassignment",
                "appointment",
                "reply",
                "teammate_activity",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "push_status",
            sa.Enum(
                "pending",
                "sent",
                "failed",
                "muted",
                name="pushstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("push_attempt_count", sa.Integer(), nullable=False),
        sa.Column("push_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_notifications_lead_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["members.id"],
            name=op.f("fk_notifications_recipient_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_notifications_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_lead_id"), "notifications", ["lead_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_push_due_at"),
        "notifications",
        ["push_due_at"],
        unique=False,
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_recipient_id_created_at_id"),
        "notifications",
        ["recipient_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_recipient_id_sync_version_id"),
        "notifications",
        ["recipient_id", "sync_version", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_notifications_team_id"), "notifications", ["team_id"], unique=False)
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["members.id"], name=op.f("fk_tasks_assignee_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_tasks_lead_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_tasks_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
    )
    op.create_index(
        op.f("ix_tasks_assignee_id_due_at_id"),
        "tasks",
        ["assignee_id", "due_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tasks_assignee_id_sync_version_id"),
        "tasks",
        ["assignee_id", "sync_version", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_tasks_lead_id"), "tasks", ["lead_id"], unique=False)
    op.create_index(
        op.f("ix_tasks_team_id_due_at_id"), "tasks", ["team_id", "due_at", "id"], unique=False
    )
    op.create_table(
        "timeline_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "created",
                "knock",
                "note",
                "stage_change",
                "edit",
                "merge",
                "consent",
                "reassignment",
                "appointment",
                "task",
                "message",
                "enrollment",
                "step_skipped",
                "opt_out",
                "call",
                name="timelineentrytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"],
            ["members.id"],
            name=op.f("fk_timeline_entries_actor_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_timeline_entries_lead_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_timeline_entries_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_timeline_entries")),
    )
    op.create_index(
        op.f("ix_timeline_entries_actor_id"), "timeline_entries", ["actor_id"], unique=False
    )
    op.create_index(
        op.f("ix_timeline_entries_lead_id_at_sequence_number"),
        "timeline_entries",
        ["lead_id", "at", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_timeline_entries_team_id"), "timeline_entries", ["team_id"], unique=False
    )
    op.create_table(
        "calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("gateway_call_id", sa.Text(), nullable=False),
        sa.Column("from_number", sa.Text(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_event_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_ended", sa.Boolean(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "qualified_booked",
                "qualified_no_slot",
                "unqualified",
                "abandoned",
                name="calloutcome",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("dialogue", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("voicemail_transcript", sa.Text(), nullable=True),
        sa.Column("lead_id", sa.Uuid(), nullable=True),
        sa.Column("appointment_id", sa.Uuid(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("assignment_version", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["appointment_id"],
            ["appointments.id"],
            name=op.f("fk_calls_appointment_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["members.id"], name=op.f("fk_calls_assignee_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_calls_lead_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_calls_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calls")),
        sa.UniqueConstraint("gateway_call_id", name=op.f("uq_calls_gateway_call_id")),
    )
    op.create_index(op.f("ix_calls_appointment_id"), "calls", ["appointment_id"], unique=False)
    op.create_index(
        op.f("ix_calls_assignee_id_assignment_version"),
        "calls",
        ["assignee_id", "assignment_version"],
        unique=False,
    )
    op.create_index(
        op.f("ix_calls_last_event_at"),
        "calls",
        ["last_event_at"],
        unique=False,
        postgresql_where=sa.text("NOT has_ended"),
    )
    op.create_index(op.f("ix_calls_lead_id"), "calls", ["lead_id"], unique=False)
    op.create_index(
        op.f("ix_calls_team_id_outcome_started_at_id"),
        "calls",
        ["team_id", "outcome", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_calls_team_id_started_at_id"),
        "calls",
        ["team_id", "started_at", "id"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=True),
        sa.Column("enrollment_id", sa.Uuid(), nullable=True),
        sa.Column("step_id", sa.Uuid(), nullable=True),
        sa.Column(
            "origin",
            sa.Enum(
                "sequence",
                "member",
                "help",
                "homeowner",
                name="messageorigin",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "channel",
            sa.Enum("sms", "email", name="channel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("contact_address", sa.Text(), nullable=False),
        sa.Column("line_number", sa.Text(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "sent",
                "delivered",
                "failed",
                name="messagestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "temporary",
                "rejected",
                "cancelled",
                name="failurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("provider_id", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_ready", sa.Boolean(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["enrollment_id"],
            ["enrollments.id"],
            name=op.f("fk_messages_enrollment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_messages_lead_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_messages_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "enrollment_id", "step_id", name=op.f("uq_messages_enrollment_id_step_id")
        ),
    )
    op.create_index(
        op.f("ix_messages_contact_address_at"), "messages", ["contact_address", "at"], unique=False
    )
    op.create_index(
        op.f("ix_messages_lead_id_at_id"), "messages", ["lead_id", "at", "id"], unique=False
    )
    op.create_index(
        "ix_messages_ready",
        "messages",
        ["team_id"],
        unique=False,
        postgresql_where=sa.text("is_ready"),
    )
    op.create_index(
        op.f("ix_messages_team_id_sent_at"), "messages", ["team_id", "sent_at"], unique=False
    )


def downgrade() -> None:
    op.drop_table("messages")
    op.drop_table("calls")
    op.drop_table("timeline_entries")
    op.drop_table("tasks")
    op.drop_table("notifications")
    op.drop_table("lead_aliases")
    op.drop_table("knocks")
    op.drop_table("enrollments")
    op.drop_table("appointments")
    op.drop_table("sequence_steps")
    op.drop_table("leads")
    op.drop_table("invites")
    op.drop_table("idempotency_records")
    op.drop_table("do_not_knock_addresses")
    op.drop_table("auth_sessions")
    op.drop_table("unsubscribe_tokens")
    op.drop_table("tombstones")
    op.drop_table("sequences")
    op.drop_table("opt_outs")
    op.drop_table("members")
    op.drop_table("call_agent_configs")
    op.drop_table("webhook_receipts")
    op.drop_table("users")
    op.drop_table("teams")
    op.drop_table("rate_limit_counters")
    op.drop_table("email_codes")
    op.drop_table("default_line_opt_outs")
