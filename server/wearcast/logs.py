"""JSON logs that carry the request ID and no token, signature, email address or coordinate."""

import json
import logging
import re
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from logging.config import dictConfig

request_id: ContextVar[str | None] = ContextVar("request_id", default=None)

# Libraries log URLs and addresses: uvicorn, for example, logs the URL of each WebSocket.
QUERY_OR_EMAIL_PATTERN = re.compile(r"\?[^\s\"']+|[^\s\"'<]+@[^\s\"'>]+")


def describe_exception(error: BaseException) -> list[dict[str, object]]:
    """Return the types and stacks of `error` and its causes.

    The messages are left out because drivers quote rows, recipients and URLs in them.
    """
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ],
    }
    return [description, *(describe_exception(error.__cause__) if error.__cause__ else [])]


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": QUERY_OR_EMAIL_PATTERN.sub("[redacted]", record.getMessage()),
            "request_id": request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exceptions"] = describe_exception(record.exc_info[1])
        return json.dumps(entry)


def configure_logging() -> None:
    dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": JsonFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                "wearcast": {"level": "INFO"},
                "uvicorn": {"level": "INFO", "handlers": [], "propagate": True},
                # RequestLogMiddleware replaces this log, which contains addresses and queries.
                "uvicorn.access": {"handlers": [], "propagate": False},
            },
        }
    )
