from enum import StrEnum, auto


class PostStatus(StrEnum):
    VISIBLE = auto()
    HIDDEN = auto()


class ReportReason(StrEnum):
    SPAM = auto()
    OFFENSIVE = auto()
    OTHER = auto()


class ModerationAction(StrEnum):
    HIDE = auto()
    RESTORE = auto()
