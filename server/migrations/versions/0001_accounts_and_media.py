"""Create accounts, media files and rate-limit counters."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None

USER_MEDIA_COLUMNS = ("avatar_path", "body_photo_path")


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("email", sa.Text(), nullable=False, unique=True),
        sa.Column("password_hash", sa.Text()),
        sa.Column("display_name", sa.Text()),
        sa.Column("avatar_path", sa.Text(), index=True),
        sa.Column("body_photo_path", sa.Text(), index=True),
        sa.Column("temp_unit", sa.Enum("C", "F", name="temperature_unit"), nullable=False),
        sa.Column("location_mode", sa.Enum("device", "city", name="location_mode"), nullable=False),
        sa.Column("city_name", sa.Text()),
        sa.Column("lat", sa.Double()),
        sa.Column("lon", sa.Double()),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("is_moderator", sa.Boolean(), nullable=False),
        sa.Column("is_onboarded", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(display_name) BETWEEN 2 AND 30", name="display_name_length"
        ),
        sa.CheckConstraint("(lat IS NULL) = (lon IS NULL)", name="coordinates_paired"),
        sa.CheckConstraint("lat BETWEEN -90 AND 90", name="lat_range"),
        sa.CheckConstraint("lon BETWEEN -180 AND 180", name="lon_range"),
    )
    op.create_table(
        "media_files",
        sa.Column("path", sa.Text(), primary_key=True),
        sa.Column(
            "owner_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
        ),
        sa.Column(
            "purpose",
            sa.Enum("item", "body", "avatar", "post", "fitting", name="media_purpose"),
            nullable=False,
        ),
        sa.Column("unreferenced_since", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    for column in USER_MEDIA_COLUMNS:
        op.create_foreign_key(f"fk_users_{column}", "users", "media_files", [column], ["path"])
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("email_verified_at", sa.DateTime(timezone=True)),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "magic_links",
        sa.Column("token_hash", sa.Text(), primary_key=True),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False, index=True),
        sa.Column("password_hash", sa.Text()),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), index=True),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    for column in USER_MEDIA_COLUMNS:
        op.drop_constraint(f"fk_users_{column}", "users")
    for table in ("rate_limit_counters", "magic_links", "user_sessions", "media_files", "users"):
        op.drop_table(table)
    for enum_name in ("media_purpose", "location_mode", "temperature_unit"):
        sa.Enum(name=enum_name).drop(op.get_bind())
