from enum import StrEnum


class RecordType(StrEnum):
    ITEM = "item"
    OUTFIT = "outfit"
    WEAR_LOG = "wear_log"
    PLANNED_OUTFIT = "planned_outfit"
