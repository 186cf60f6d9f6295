from datetime import date

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped

from wearcast.items.models import create_item_link_table
from wearcast.outfits.models import DayRecord
from wearcast.sync.enums import RecordType


class PlannedOutfitRecord(DayRecord):
    __tablename__ = "planned_outfits"
    __table_args__ = (
        Index(None, "owner_id", "revision"),
        # Deferred, because a new plan is stored before the plan that it replaces is deleted.
        UniqueConstraint("owner_id", "planned_on", deferrable=True, initially="DEFERRED"),
    )

    record_type = RecordType.PLANNED_OUTFIT
    item_links = create_item_link_table("planned_outfit_items", "planned_outfits")

    planned_on: Mapped[date]
