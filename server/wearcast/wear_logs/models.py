from datetime import date

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from wearcast.items.models import create_item_link_table
from wearcast.outfits.models import DayRecord
from wearcast.sync.enums import RecordType


class WearLogRecord(DayRecord):
    __tablename__ = "wear_logs"
    __table_args__ = (Index(None, "owner_id", "revision"),)

    record_type = RecordType.WEAR_LOG
    item_links = create_item_link_table("wear_log_items", "wear_logs")

    worn_on: Mapped[date]
    temp_c: Mapped[float | None]
