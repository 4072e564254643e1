"""Create the tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "failed_sign_ins",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("email_digest", sa.String(), nullable=False),
        sa.Column("client_address", sa.String(), nullable=False),
        sa.Column("occurred_at", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_failed_sign_ins")),
    )
    op.create_index(
        op.f("ix_failed_sign_ins_client_address"), "failed_sign_ins", ["client_address"], unique=False
    )
    op.create_index(
        op.f("ix_failed_sign_ins_email_digest"), "failed_sign_ins", ["email_digest"], unique=False
    )
    op.create_table(
        "organizations",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column(
            "language", sa.Enum("en", "pt-BR", name="language", native_enum=False, length=32), nullable=False
        ),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("quorum", sa.Integer(), nullable=True),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("change_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_organizations_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organizations")),
    )
    op.create_index(
        op.f("ix_organizations_org_id_change_sequence"),
        "organizations",
        ["org_id", "change_sequence"],
        unique=False,
    )
    op.create_table(
        "queued_mails",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.String(), nullable=False),
        sa.Column("message_bytes", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_mails")),
    )
    op.create_index(
        op.f("ix_queued_mails_next_attempt_at"), "queued_mails", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "retired_ids",
        sa.Column("table_name", sa.String(), nullable=False),
        sa.Column("record_id", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("table_name", "record_id", name=op.f("pk_retired_ids")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "audit_events",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("actor_id", sa.String(), nullable=True),
        sa.Column("action", sa.String(), nullable=False),
        sa.Column("record_id", sa.String(), nullable=False),
        sa.Column("lead_id", sa.String(), nullable=True),
        sa.Column("details", sa.JSON(), nullable=False),
        sa.Column("occurred_at", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_events_actor_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_audit_events_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    op.create_index(op.f("ix_audit_events_lead_id"), "audit_events", ["lead_id"], unique=False)
    op.create_index(
        op.f("ix_audit_events_org_id_actor_id_occurred_at"),
        "audit_events",
        ["org_id", "actor_id", "occurred_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_org_id_occurred_at"), "audit_events", ["org_id", "occurred_at"], unique=False
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("last_used_at", sa.String(), nullable=False),
        sa.Column("expires_at", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "authorization_codes",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("redirect_uri", sa.String(), nullable=False),
        sa.Column("code_challenge", sa.String(), nullable=False),
        sa.Column("token_digest", sa.String(), nullable=False),
        sa.Column("issued_at", sa.String(), nullable=False),
        sa.Column("expires_at", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_authorization_codes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_authorization_codes")),
        sa.UniqueConstraint("token_digest", name=op.f("uq_authorization_codes_token_digest")),
    )
    op.create_table(
        "committees",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("scheduled_at", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled", "in_session", "closed", name="committeestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("secretary_id", sa.String(), nullable=False),
        sa.Column("minutes", sa.String(), nullable=False),
        sa.Column("attendee_ids", sa.JSON(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("field_versions", sa.JSON(), nullable=False),
        sa.Column("started_at", sa.String(), nullable=True),
        sa.Column("closed_at", sa.String(), nullable=True),
        sa.Column("cancelled_at", sa.String(), nullable=True),
        sa.Column("minutes_saved_at", sa.String(), nullable=True),
        sa.Column("pending_media_ids", sa.JSON(), nullable=False),
        sa.Column("quorum", sa.JSON(), nullable=True),
        sa.Column("agenda_mailed_for", sa.Date(), nullable=True),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("change_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_committees_org_id")),
        sa.ForeignKeyConstraint(["secretary_id"], ["users.id"], name=op.f("fk_committees_secretary_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_committees")),
    )
    op.create_index(
        op.f("ix_committees_org_id_change_sequence"),
        "committees",
        ["org_id", "change_sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_committees_status_scheduled_at"), "committees", ["status", "scheduled_at"], unique=False
    )
    op.create_table(
        "invitations",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("roles", sa.JSON(), nullable=False),
        sa.Column("can_vote", sa.Boolean(), nullable=False),
        sa.Column("token_digest", sa.String(), nullable=False),
        sa.Column("issued_at", sa.String(), nullable=False),
        sa.Column("expires_at", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_invitations_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("org_id", "email", name=op.f("uq_invitations_org_id_email")),
        sa.UniqueConstraint("token_digest", name=op.f("uq_invitations_token_digest")),
    )
    op.create_table(
        "leads",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("owner_id", sa.String(), nullable=False),
        sa.Column("company_name", sa.String(), nullable=False),
        sa.Column("document_number", sa.String(), nullable=False),
        sa.Column("contact_name", sa.String(), nullable=False),
        sa.Column("contact_phone", sa.String(), nullable=False),
        sa.Column("requested_amount", sa.Integer(), nullable=False),
        sa.Column(
            "product",
            sa.Enum("receivables", "CCB", "CRI", "CRA", "FIDC", name="product", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "stage",
            sa.Enum(
                "prospect",
                "qualified",
                "proposal",
                "committee",
                "won",
                "lost",
                "client",
                name="stage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("lost_reason", sa.String(), nullable=True),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("updated_at", sa.String(), nullable=False),
        sa.Column("won_at", sa.String(), nullable=True),
        sa.Column("deleted_at", sa.String(), nullable=True),
        sa.Column("has_agenda_items", sa.Boolean(), nullable=False),
        sa.Column("is_locked", sa.Boolean(), nullable=False),
        sa.Column(
            "latest_decision",
            sa.Enum("approved", "rejected", "postponed", name="decision", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("approved_item_id", sa.String(), nullable=True),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("change_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_leads_org_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_leads_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leads")),
    )
    op.create_index(
        op.f("ix_leads_org_id_change_sequence"), "leads", ["org_id", "change_sequence"], unique=False
    )
    op.create_index(
        op.f("ix_leads_org_id_document_number"),
        "leads",
        ["org_id", "document_number"],
        unique=True,
        sqlite_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        op.f("ix_leads_org_id_owner_id"),
        "leads",
        ["org_id", "owner_id"],
        unique=False,
        sqlite_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        op.f("ix_leads_org_id_search_text"),
        "leads",
        ["org_id", "search_text"],
        unique=False,
        sqlite_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("roles", sa.JSON(), nullable=False),
        sa.Column("can_vote", sa.Boolean(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("membership_version", sa.Integer(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("change_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["id"], ["users.id"], name=op.f("fk_memberships_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_memberships_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
    )
    op.create_index(
        op.f("ix_memberships_org_id_change_sequence"),
        "memberships",
        ["org_id", "change_sequence"],
        unique=False,
    )
    op.create_table(
        "password_resets",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("token_digest", sa.String(), nullable=False),
        sa.Column("issued_at", sa.String(), nullable=False),
        sa.Column("expires_at", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_password_resets_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_password_resets")),
        sa.UniqueConstraint("token_digest", name=op.f("uq_password_resets_token_digest")),
    )
    op.create_table(
        "stored_responses",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("idempotency_key", sa.String(), nullable=False),
        sa.Column("request_digest", sa.String(), nullable=False),
        sa.Column("response_json", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_stored_responses_user_id")),
        sa.PrimaryKeyConstraint("user_id", "idempotency_key", name=op.f("pk_stored_responses")),
    )
    op.create_table(
        "sync_states",
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("change_sequence", sa.Integer(), nullable=False),
        sa.Column("sync_epoch", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organizations.id"],
            name=op.f("fk_sync_states_org_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("org_id", name=op.f("pk_sync_states")),
    )
    op.create_table(
        "tombstones",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column(
            "collection",
            sa.Enum(
                "leads",
                "tasks",
                "visits",
                "documents",
                name="deletablecollection",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.String(), nullable=False),
        sa.Column("owner_id", sa.String(), nullable=True),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("change_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_tombstones_org_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_tombstones_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_org_id_change_sequence"),
        "tombstones",
        ["org_id", "change_sequence"],
        unique=False,
    )
    op.create_table(
        "agenda_items",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("committee_id", sa.String(), nullable=False),
        sa.Column("lead_id", sa.String(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "decided", "withdrawn", name="agendaitemstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("withdrawn_at", sa.String(), nullable=True),
        sa.Column("company_name", sa.String(), nullable=False),
        sa.Column("document_number", sa.String(), nullable=False),
        sa.Column(
            "product",
            sa.Enum("receivables", "CCB", "CRI", "CRA", "FIDC", name="product", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("requested_amount", sa.Integer(), nullable=False),
        sa.Column("evaluation", sa.JSON(), nullable=False),
        sa.Column("analyst_criteria", sa.JSON(), nullable=False),
        sa.Column("frozen_at", sa.String(), nullable=True),
        sa.Column(
            "decision",
            sa.Enum("approved", "rejected", "postponed", name="decision", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("reason", sa.String(), nullable=True),
        sa.Column("justification", sa.String(), nullable=True),
        sa.Column("terms", sa.JSON(), nullable=True),
        sa.Column("quorum", sa.JSON(), nullable=True),
        sa.Column("decided_at", sa.String(), nullable=True),
        sa.Column("decided_by", sa.String(), nullable=True),
        sa.Column(
            "previous_stage",
            sa.Enum(
                "prospect",
                "qualified",
                "proposal",
                "committee",
                "won",
                "lost",
                "client",
                name="stage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("previous_lost_reason", sa.String(), nullable=True),
        sa.Column("previous_won_at", sa.String(), nullable=True),
        sa.Column("previous_approved_item_id", sa.String(), nullable=True),
        sa.Column(
            "previous_decision",
            sa.Enum("approved", "rejected", "postponed", name="decision", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("change_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["committee_id"], ["committees.id"], name=op.f("fk_agenda_items_committee_id")
        ),
        sa.ForeignKeyConstraint(["decided_by"], ["users.id"], name=op.f("fk_agenda_items_decided_by")),
        sa.ForeignKeyConstraint(["lead_id"], ["leads.id"], name=op.f("fk_agenda_items_lead_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_agenda_items_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agenda_items")),
    )
    op.create_index(op.f("ix_agenda_items_committee_id"), "agenda_items", ["committee_id"], unique=False)
    op.create_index(op.f("ix_agenda_items_lead_id"), "agenda_items", ["lead_id"], unique=False)
    op.create_index(
        op.f("ix_agenda_items_org_id_change_sequence"),
        "agenda_items",
        ["org_id", "change_sequence"],
        unique=False,
    )
    op.create_index(op.f("ix_agenda_items_status"), "agenda_items", ["status"], unique=False)
    op.create_index(
        "uq_agenda_items_open_lead_id",
        "agenda_items",
        ["lead_id"],
        unique=True,
        sqlite_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("lead_id", sa.String(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "contract",
                "financials",
                "registration",
                "guarantee",
                "minutes",
                "other",
                name="documentcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("is_generated", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", sa.String(), nullable=True),
        sa.Column("storage_path", sa.String(), nullable=False),
        sa.Column("file_name", sa.String(), nullable=False),
        sa.Column("mime_type", sa.String(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("uploaded_by", sa.String(), nullable=False),
        sa.Column("uploaded_at", sa.String(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("change_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["lead_id"], ["leads.id"], name=op.f("fk_documents_lead_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_documents_org_id")),
        sa.ForeignKeyConstraint(["uploaded_by"], ["users.id"], name=op.f("fk_documents_uploaded_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
    )
    op.create_index(op.f("ix_documents_lead_id"), "documents", ["lead_id"], unique=False)
    op.create_index(
        op.f("ix_documents_org_id_change_sequence"), "documents", ["org_id", "change_sequence"], unique=False
    )
    op.create_table(
        "evaluation_requests",
        sa.Column("lead_id", sa.String(), nullable=False),
        sa.Column("due_at", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["lead_id"], ["leads.id"], name=op.f("fk_evaluation_requests_lead_id")),
        sa.PrimaryKeyConstraint("lead_id", name=op.f("pk_evaluation_requests")),
    )
    op.create_table(
        "financial_statements",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("lead_id", sa.String(), nullable=False),
        sa.Column("fiscal_year", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("entered_by", sa.String(), nullable=False),
        sa.Column("entered_at", sa.String(), nullable=False),
        sa.Column("net_sales", sa.Integer(), nullable=False),
        sa.Column("operating_profit", sa.Integer(), nullable=False),
        sa.Column("net_profit", sa.Integer(), nullable=False),
        sa.Column("depreciation", sa.Integer(), nullable=False),
        sa.Column("current_assets", sa.Integer(), nullable=False),
        sa.Column("total_assets", sa.Integer(), nullable=False),
        sa.Column("current_liabilities", sa.Integer(), nullable=False),
        sa.Column("total_liabilities", sa.Integer(), nullable=False),
        sa.Column("retained_earnings", sa.Integer(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("change_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["entered_by"], ["users.id"], name=op.f("fk_financial_statements_entered_by")
        ),
        sa.ForeignKeyConstraint(["lead_id"], ["leads.id"], name=op.f("fk_financial_statements_lead_id")),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_financial_statements_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_financial_statements")),
        sa.UniqueConstraint(
            "lead_id", "fiscal_year", name=op.f("uq_financial_statements_lead_id_fiscal_year")
        ),
    )
    op.create_index(
        op.f("ix_financial_statements_org_id_change_sequence"),
        "financial_statements",
        ["org_id", "change_sequence"],
        unique=False,
    )
    op.create_table(
        "frozen_minutes",
        sa.Column("committee_id", sa.String(), nullable=False),
        sa.Column("snapshot", sa.JSON(), nullable=False),
        sa.Column("publish_at", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["committee_id"], ["committees.id"], name=op.f("fk_frozen_minutes_committee_id")
        ),
        sa.PrimaryKeyConstraint("committee_id", name=op.f("pk_frozen_minutes")),
    )
    op.create_index(op.f("ix_frozen_minutes_publish_at"), "frozen_minutes", ["publish_at"], unique=False)
    op.create_table(
        "media_items",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column(
            "parent_type",
            sa.Enum("visit", "lead", "meeting", name="mediaparenttype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("parent_id", sa.String(), nullable=False),
        sa.Column("lead_id", sa.String(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("photo", "video", "audio", "file", name="mediakind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("duration_sec", sa.Double(), nullable=True),
        sa.Column("captured_at", sa.String(), nullable=False),
        sa.Column("storage_path", sa.String(), nullable=False),
        sa.Column("file_name", sa.String(), nullable=False),
        sa.Column("mime_type", sa.String(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("uploaded_by", sa.String(), nullable=False),
        sa.Column("uploaded_at", sa.String(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("change_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["lead_id"], ["leads.id"], name=op.f("fk_media_items_lead_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_media_items_org_id")),
        sa.ForeignKeyConstraint(["uploaded_by"], ["users.id"], name=op.f("fk_media_items_uploaded_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_items")),
    )
    op.create_index(
        op.f("ix_media_items_org_id_change_sequence"),
        "media_items",
        ["org_id", "change_sequence"],
        unique=False,
    )
    op.create_index(op.f("ix_media_items_parent_id"), "media_items", ["parent_id"], unique=False)
    op.create_table(
        "meeting_attachments",
        sa.Column("media_id", sa.String(), nullable=False),
        sa.Column("committee_id", sa.String(), nullable=False),
        sa.Column("is_recording", sa.Boolean(), nullable=False),
        sa.Column("file_name", sa.String(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.String(), nullable=False),
        sa.Column("uploaded_at", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["committee_id"], ["committees.id"], name=op.f("fk_meeting_attachments_committee_id")
        ),
        sa.PrimaryKeyConstraint("media_id", name=op.f("pk_meeting_attachments")),
    )
    op.create_index(
        op.f("ix_meeting_attachments_committee_id"), "meeting_attachments", ["committee_id"], unique=False
    )
    op.create_table(
        "stage_changes",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("lead_id", sa.String(), nullable=False),
        sa.Column(
            "from_stage",
            sa.Enum(
                "prospect",
                "qualified",
                "proposal",
                "committee",
                "won",
                "lost",
                "client",
                name="stage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "to_stage",
            sa.Enum(
                "prospect",
                "qualified",
                "proposal",
                "committee",
                "won",
                "lost",
                "client",
                name="stage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("lost_reason", sa.String(), nullable=True),
        sa.Column("changed_by", sa.String(), nullable=False),
        sa.Column("changed_at", sa.String(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("change_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["changed_by"], ["users.id"], name=op.f("fk_stage_changes_changed_by")),
        sa.ForeignKeyConstraint(["lead_id"], ["leads.id"], name=op.f("fk_stage_changes_lead_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_stage_changes_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stage_changes")),
    )
    op.create_index(
        op.f("ix_stage_changes_org_id_change_sequence"),
        "stage_changes",
        ["org_id", "change_sequence"],
        unique=False,
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("owner_id", sa.String(), nullable=False),
        sa.Column("lead_id", sa.String(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column(
            "priority",
            sa.Enum("high", "medium", "low", name="priority", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("due_at", sa.String(), nullable=False),
        sa.Column("done_at", sa.String(), nullable=True),
        sa.Column("reminder", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sa.String(), nullable=True),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("change_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["lead_id"], ["leads.id"], name=op.f("fk_tasks_lead_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_tasks_org_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_tasks_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
    )
    op.create_index(
        op.f("ix_tasks_org_id_change_sequence"), "tasks", ["org_id", "change_sequence"], unique=False
    )
    op.create_index(op.f("ix_tasks_owner_id_id"), "tasks", ["owner_id", "id"], unique=False)
    op.create_table(
        "visits",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("lead_id", sa.String(), nullable=False),
        sa.Column("author_id", sa.String(), nullable=False),
        sa.Column("visited_at", sa.String(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_meters", sa.Double(), nullable=True),
        sa.Column("address", sa.String(), nullable=True),
        sa.Column("purpose", sa.String(), nullable=False),
        sa.Column("findings", sa.String(), nullable=False),
        sa.Column("next_steps", sa.String(), nullable=False),
        sa.Column("media_ids", sa.JSON(), nullable=False),
        sa.Column("pending_media_ids", sa.JSON(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("corrected_at", sa.String(), nullable=True),
        sa.Column("deleted_at", sa.String(), nullable=True),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("change_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_visits_author_id")),
        sa.ForeignKeyConstraint(["lead_id"], ["leads.id"], name=op.f("fk_visits_lead_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_visits_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visits")),
    )
    op.create_index(
        op.f("ix_visits_org_id_change_sequence"), "visits", ["org_id", "change_sequence"], unique=False
    )
    op.create_index(op.f("ix_visits_org_id_id"), "visits", ["org_id", "id"], unique=False)
    op.create_index(op.f("ix_visits_org_id_lead_id_id"), "visits", ["org_id", "lead_id", "id"], unique=False)
    op.create_table(
        "votes",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agenda_item_id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column(
            "choice",
            sa.Enum("approve", "reject", "abstain", name="votechoice", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("comment", sa.String(), nullable=True),
        sa.Column("conflict_of_interest", sa.Boolean(), nullable=False),
        sa.Column("cast_at", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["agenda_item_id"], ["agenda_items.id"], name=op.f("fk_votes_agenda_item_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_votes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_votes")),
        sa.UniqueConstraint("agenda_item_id", "user_id", name=op.f("uq_votes_agenda_item_id_user_id")),
    )
