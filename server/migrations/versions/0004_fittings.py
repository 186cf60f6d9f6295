"""Create fittings, their item lists and the daily quotas."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

FITTING_STATUS = sa.Enum("pending", "done", "failed", name="fitting_status")
FITTING_FAILURE = sa.Enum(
    "timeout",
    "model_unavailable",
    "generation_failed",
    "input_removed",
    "interrupted",
    name="fitting_failure",
)


def upgrade() -> None:
    op.create_table(
        "fittings",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "owner_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column(
            "outfit_id", sa.Uuid, sa.ForeignKey("outfits.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("body_photo_path", sa.Text, sa.ForeignKey("media_files.path"), index=True),
        sa.Column("result_path", sa.Text, sa.ForeignKey("media_files.path"), index=True),
        sa.Column("status", FITTING_STATUS, nullable=False),
        sa.Column("error", FITTING_FAILURE),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index(None, "owner_id", "created_at", "id"),
        sa.Index(None, "created_at", postgresql_where=sa.text("status = 'pending'")),
        sa.CheckConstraint(
            "(status = 'done') = (result_path IS NOT NULL)", name="result_when_done"
        ),
        sa.CheckConstraint("(status = 'failed') = (error IS NOT NULL)", name="error_when_failed"),
    )
    op.create_table(
        "fitting_items",
        sa.Column(
            "record_id", sa.Uuid, sa.ForeignKey("fittings.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "item_id",
            sa.Uuid,
            sa.ForeignKey("items.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        sa.Column("position", sa.SmallInteger, nullable=False),
    )
    op.create_table(
        "fitting_quotas",
        sa.Column(
            "owner_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("request_count", sa.Integer, nullable=False),
        sa.Column("resets_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    for table_name in ("fitting_quotas", "fitting_items", "fittings"):
        op.drop_table(table_name)
    for enum_type in (FITTING_FAILURE, FITTING_STATUS):
        enum_type.drop(op.get_bind())
