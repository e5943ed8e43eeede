"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("auth_subject", sa.String(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "email = lower(email)", name=op.f("ck_accounts_email_lowercase")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_accounts_auth_subject")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
    )
    op.create_table(
        "organizations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("self_claim", sa.Boolean(), nullable=False),
        sa.Column("max_active_per_tech", sa.Integer(), nullable=False),
        sa.Column(
            "features",
            postgresql.ARRAY(
                sa.Enum(
                    "team_visibility",
                    "issue_reporting",
                    "photos",
                    "scanner",
                    "email_alerts",
                    name="feature",
                )
            ),
            nullable=False,
        ),
        sa.Column("last_task_number", sa.Integer(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "max_active_per_tech BETWEEN 1 AND 50",
            name=op.f("ck_organizations_task_limit"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organizations")),
    )
    op.create_table(
        "sign_in_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("limit_key", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_attempts")),
    )
    op.create_index(
        op.f("ix_sign_in_attempts_email_limit_key"),
        "sign_in_attempts",
        ["email", "limit_key"],
        unique=False,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_auth_sessions_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_account_id"),
        "auth_sessions",
        ["account_id"],
        unique=False,
    )
    op.create_table(
        "authorization_codes",
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("redirect_uri", sa.String(), nullable=False),
        sa.Column("code_challenge", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_authorization_codes_account_id"),
        ),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_authorization_codes")),
    )
    op.create_table(
        "authorization_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("sign_in_code_hash", sa.String(), nullable=False),
        sa.Column("wrong_code_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_authorization_requests_account_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_authorization_requests")),
    )
    op.create_table(
        "kiosks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("location", sa.String(length=120), nullable=False),
        sa.Column("notes", sa.String(length=500), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_kiosks_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_kiosks")),
        sa.UniqueConstraint("id", "org_id", name=op.f("uq_kiosks_id_org_id")),
    )
    op.create_index(op.f("ix_kiosks_org_id"), "kiosks", ["org_id"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.String(length=80), nullable=False),
        sa.Column(
            "role",
            sa.Enum("technician", "lead", "admin", name="user_role"),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("notify_assigned", sa.Boolean(), nullable=False),
        sa.Column("notify_priority_change", sa.Boolean(), nullable=False),
        sa.Column("notify_new_urgent", sa.Boolean(), nullable=False),
        sa.Column("notify_issue_reported", sa.Boolean(), nullable=False),
        sa.Column("invitation_pending", sa.Boolean(), nullable=False),
        sa.Column("alerts_emailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "deleted_at IS NULL OR NOT active",
            name=op.f("ck_users_deleted_is_inactive"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_users_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_users_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("id", "org_id", name=op.f("uq_users_id_org_id")),
    )
    op.create_index(op.f("ix_users_org_id"), "users", ["org_id"], unique=False)
    op.create_index(
        "uq_users_account_id",
        "users",
        ["account_id"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "intake_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("kiosk_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("key_hash", sa.String(length=64), nullable=False),
        sa.Column("key_prefix", sa.String(length=32), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["kiosk_id", "org_id"],
            ["kiosks.id", "kiosks.org_id"],
            name=op.f("fk_intake_keys_kiosk_id_org_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_intake_keys_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_intake_keys")),
        sa.UniqueConstraint("key_hash", name=op.f("uq_intake_keys_key_hash")),
    )
    op.create_index(
        op.f("ix_intake_keys_kiosk_id"), "intake_keys", ["kiosk_id"], unique=False
    )
    op.create_index(
        op.f("ix_intake_keys_org_id"), "intake_keys", ["org_id"], unique=False
    )
    op.create_table(
        "printers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("kiosk_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("model", sa.String(length=80), nullable=False),
        sa.Column("serial", sa.String(length=64), nullable=False),
        sa.Column("retired", sa.Boolean(), nullable=False),
        sa.Column("offline", sa.Boolean(), nullable=False),
        sa.Column("open_issue_count", sa.Integer(), nullable=False),
        sa.Column("toner_pct", sa.Integer(), nullable=True),
        sa.Column("paper_pct", sa.Integer(), nullable=True),
        sa.Column("state_reason_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("report_interval_seconds", sa.Integer(), nullable=True),
        sa.Column("last_reading_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_serviced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "open_issue_count >= 0", name=op.f("ck_printers_open_issue_count_range")
        ),
        sa.CheckConstraint(
            "paper_pct BETWEEN 0 AND 100", name=op.f("ck_printers_paper_pct_range")
        ),
        sa.CheckConstraint(
            "toner_pct BETWEEN 0 AND 100", name=op.f("ck_printers_toner_pct_range")
        ),
        sa.ForeignKeyConstraint(
            ["kiosk_id", "org_id"],
            ["kiosks.id", "kiosks.org_id"],
            name=op.f("fk_printers_kiosk_id_org_id"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_printers_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_printers")),
        sa.UniqueConstraint("id", "org_id", name=op.f("uq_printers_id_org_id")),
    )
    op.create_index(
        op.f("ix_printers_kiosk_id"), "printers", ["kiosk_id"], unique=False
    )
    op.create_index(
        "uq_printers_serial",
        "printers",
        ["org_id", sa.literal_column("lower(serial)")],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.String(length=512), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_push_tokens_user_id")
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_tokens")),
    )
    op.create_index(
        op.f("ix_push_tokens_user_id"), "push_tokens", ["user_id"], unique=False
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("token_hash", sa.String(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_refresh_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_refresh_tokens")),
        sa.UniqueConstraint(
            "session_id",
            "generation",
            name=op.f("uq_refresh_tokens_session_id_generation"),
        ),
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("printer_id", sa.Uuid(), nullable=False),
        sa.Column("task_number", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("title", sa.String(length=120), nullable=False),
        sa.Column("description", sa.String(length=2000), nullable=False),
        sa.Column(
            "type",
            sa.Enum("repair", "maintenance", "support", name="task_type"),
            nullable=False,
        ),
        sa.Column(
            "priority",
            sa.Enum("urgent", "high", "normal", "low", name="task_priority"),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "assigned",
                "in_progress",
                "paused",
                "completed",
                "cancelled",
                name="task_status",
            ),
            nullable=False,
        ),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolution", sa.String(length=1000), nullable=True),
        sa.Column("cancel_reason", sa.String(length=1000), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'completed') = (completed_at IS NOT NULL)",
            name=op.f("ck_tasks_status_matches_completed_at"),
        ),
        sa.CheckConstraint(
            "(status = 'completed') = (resolution IS NOT NULL)",
            name=op.f("ck_tasks_status_matches_resolution"),
        ),
        sa.CheckConstraint(
            "(status IN ('completed', 'cancelled')) = (closed_at IS NOT NULL)",
            name=op.f("ck_tasks_status_matches_closed_at"),
        ),
        sa.CheckConstraint(
            "status = 'cancelled' OR (status = 'open') = (assignee_id IS NULL)",
            name=op.f("ck_tasks_status_matches_assignee"),
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_tasks_assignee_id_org_id"),
        ),
        sa.ForeignKeyConstraint(
            ["created_by", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_tasks_created_by_org_id"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_tasks_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["printer_id", "org_id"],
            ["printers.id", "printers.org_id"],
            name=op.f("fk_tasks_printer_id_org_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
        sa.UniqueConstraint("id", "org_id", name=op.f("uq_tasks_id_org_id")),
        sa.UniqueConstraint(
            "task_number", "org_id", name=op.f("uq_tasks_task_number_org_id")
        ),
    )
    op.create_index(
        "ix_tasks_history",
        "tasks",
        ["org_id", "closed_at", "id"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NOT NULL"),
    )
    op.create_index(
        "ix_tasks_history_by_assignee",
        "tasks",
        ["assignee_id", "closed_at", "id"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NOT NULL"),
    )
    op.create_index(
        "ix_tasks_history_by_printer",
        "tasks",
        ["printer_id", "closed_at", "id"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tasks_printer_id_created_at"),
        "tasks",
        ["printer_id", "created_at"],
        unique=False,
    )
    op.create_index(
        "ix_tasks_unclosed_by_assignee",
        "tasks",
        ["org_id", "assignee_id"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        "ix_tasks_unclosed_by_printer",
        "tasks",
        ["printer_id"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_table(
        "issues",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("printer_id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=True),
        sa.Column("summary", sa.String(length=200), nullable=False),
        sa.Column("code", sa.String(length=64), nullable=True),
        sa.Column(
            "source",
            sa.Enum("kiosk", "staff", "app", name="issue_source"),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum("open", "linked", "resolved", name="issue_state"),
            nullable=False,
        ),
        sa.Column("report_count", sa.Integer(), nullable=False),
        sa.Column("opened_by_reading", sa.Boolean(), nullable=False),
        sa.Column("depletion_alerted", sa.Boolean(), nullable=False),
        sa.Column(
            "reported_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column(
            "last_reported_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(state = 'resolved') = (resolved_at IS NOT NULL)",
            name=op.f("ck_issues_state_matches_resolved_at"),
        ),
        sa.CheckConstraint(
            "state = 'resolved' OR (state = 'linked') = (task_id IS NOT NULL)",
            name=op.f("ck_issues_state_matches_task"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_issues_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["printer_id", "org_id"],
            ["printers.id", "printers.org_id"],
            name=op.f("fk_issues_printer_id_org_id"),
        ),
        sa.ForeignKeyConstraint(
            ["task_id", "org_id"],
            ["tasks.id", "tasks.org_id"],
            name=op.f("fk_issues_task_id_org_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_issues")),
    )
    op.create_index(
        op.f("ix_issues_printer_id_resolved_at"),
        "issues",
        ["printer_id", "resolved_at"],
        unique=False,
    )
    op.create_index(op.f("ix_issues_task_id"), "issues", ["task_id"], unique=False)
    op.create_index(
        "uq_issues_unresolved_code",
        "issues",
        ["printer_id", "code"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL AND code IS NOT NULL"),
    )
    op.create_index(
        "uq_issues_unresolved_summary",
        "issues",
        ["printer_id", sa.literal_column("lower(summary)")],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL AND code IS NULL"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "assigned",
                "priority_change",
                "new_urgent",
                "issue_reported",
                name="notification_kind",
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=True),
        sa.Column("printer_id", sa.Uuid(), nullable=True),
        sa.Column("issue_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("email_pending", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_notifications_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["printer_id", "org_id"],
            ["printers.id", "printers.org_id"],
            name=op.f("fk_notifications_printer_id_org_id"),
        ),
        sa.ForeignKeyConstraint(
            ["task_id", "org_id"],
            ["tasks.id", "tasks.org_id"],
            name=op.f("fk_notifications_task_id_org_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_notifications_user_id_org_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        "ix_notifications_email_pending",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("email_pending"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("storage_name", sa.String(length=64), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["author_id", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_photos_author_id_org_id"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_photos_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["task_id", "org_id"],
            ["tasks.id", "tasks.org_id"],
            name=op.f("fk_photos_task_id_org_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_task_id"), "photos", ["task_id"], unique=False)
    op.create_table(
        "task_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "sequence_number",
            sa.BigInteger(),
            sa.Identity(always=False),
            nullable=False,
        ),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("note", "status_change", "assignment", name="note_kind"),
            nullable=False,
        ),
        sa.Column("text", sa.String(length=1000), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "create",
                "claim",
                "assign",
                "start",
                "resume",
                "pause",
                "complete",
                "release",
                "priority",
                "edit",
                "cancel",
                name="timeline_action",
            ),
            nullable=True,
        ),
        sa.Column("task_version", sa.Integer(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column(
            "priority",
            sa.Enum("urgent", "high", "normal", "low", name="task_priority"),
            nullable=True,
        ),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(kind = 'note') = (action IS NULL)",
            name=op.f("ck_task_notes_kind_matches_action"),
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_task_notes_assignee_id_org_id"),
        ),
        sa.ForeignKeyConstraint(
            ["author_id", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_task_notes_author_id_org_id"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_task_notes_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["task_id", "org_id"],
            ["tasks.id", "tasks.org_id"],
            name=op.f("fk_task_notes_task_id_org_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_task_notes")),
    )
    op.create_index(
        op.f("ix_task_notes_task_id_sequence_number"),
        "task_notes",
        ["task_id", "sequence_number"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_task_notes_task_id_sequence_number"), table_name="task_notes"
    )
    op.drop_table("task_notes")
    op.drop_index(op.f("ix_photos_task_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(
        op.f("ix_notifications_user_id_created_at_id"), table_name="notifications"
    )
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("NOT read"),
    )
    op.drop_index(
        "ix_notifications_email_pending",
        table_name="notifications",
        postgresql_where=sa.text("email_pending"),
    )
    op.drop_table("notifications")
    op.drop_index(
        "uq_issues_unresolved_summary",
        table_name="issues",
        postgresql_where=sa.text("resolved_at IS NULL AND code IS NULL"),
    )
    op.drop_index(
        "uq_issues_unresolved_code",
        table_name="issues",
        postgresql_where=sa.text("resolved_at IS NULL AND code IS NOT NULL"),
    )
    op.drop_index(op.f("ix_issues_task_id"), table_name="issues")
    op.drop_index(op.f("ix_issues_printer_id_resolved_at"), table_name="issues")
    op.drop_table("issues")
    op.drop_index(
        "ix_tasks_unclosed_by_printer",
        table_name="tasks",
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.drop_index(
        "ix_tasks_unclosed_by_assignee",
        table_name="tasks",
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.drop_index(op.f("ix_tasks_printer_id_created_at"), table_name="tasks")
    op.drop_index(
        "ix_tasks_history_by_printer",
        table_name="tasks",
        postgresql_where=sa.text("closed_at IS NOT NULL"),
    )
    op.drop_index(
        "ix_tasks_history_by_assignee",
        table_name="tasks",
        postgresql_where=sa.text("closed_at IS NOT NULL"),
    )
    op.drop_index(
        "ix_tasks_history",
        table_name="tasks",
        postgresql_where=sa.text("closed_at IS NOT NULL"),
    )
    op.drop_table("tasks")
    op.drop_table("refresh_tokens")
    op.drop_index(op.f("ix_push_tokens_user_id"), table_name="push_tokens")
    op.drop_table("push_tokens")
    op.drop_index(
        "uq_printers_serial",
        table_name="printers",
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.drop_index(op.f("ix_printers_kiosk_id"), table_name="printers")
    op.drop_table("printers")
    op.drop_index(op.f("ix_intake_keys_org_id"), table_name="intake_keys")
    op.drop_index(op.f("ix_intake_keys_kiosk_id"), table_name="intake_keys")
    op.drop_table("intake_keys")
    op.drop_index(
        "uq_users_account_id",
        table_name="users",
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.drop_index(op.f("ix_users_org_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_kiosks_org_id"), table_name="kiosks")
    op.drop_table("kiosks")
    op.drop_table("authorization_requests")
    op.drop_table("authorization_codes")
    op.drop_index(op.f("ix_auth_sessions_account_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(
        op.f("ix_sign_in_attempts_email_limit_key"), table_name="sign_in_attempts"
    )
    op.drop_table("sign_in_attempts")
    op.drop_table("organizations")
    op.drop_table("accounts")
    op.execute("DROP TYPE feature")
    op.execute("DROP TYPE issue_source")
    op.execute("DROP TYPE issue_state")
    op.execute("DROP TYPE note_kind")
    op.execute("DROP TYPE notification_kind")
    op.execute("DROP TYPE task_priority")
    op.execute("DROP TYPE task_status")
    op.execute("DROP TYPE task_type")
    op.execute("DROP TYPE timeline_action")
    op.execute("DROP TYPE user_role")
