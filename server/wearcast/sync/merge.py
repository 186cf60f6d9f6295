"""Per-field last-write-wins for items and outfits."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import Any

from pydantic import BaseModel

from wearcast.clock import get_current_time
from wearcast.sync.models import EditableRecord

MAX_CLAMPED_TIMESTAMP_COUNT = 100


def clamp_to_now(timestamp: datetime) -> datetime:
    return min(timestamp, get_current_time())


def build_initial_timestamps(
    update_schema: type[BaseModel], updated_at: datetime
) -> dict[str, Any]:
    """Return the values of EditableRecord's columns for a new record."""
    field_names = update_schema.model_fields.keys() - {"updated_at"}
    timestamp = clamp_to_now(updated_at)
    return {
        "updated_at": timestamp,
        "field_timestamps": dict.fromkeys(field_names, timestamp.isoformat()),
    }


def resolve_timestamp(record: EditableRecord, client_timestamp: datetime) -> datetime:
    """Return `client_timestamp`, or the server time at its first arrival if it was in the future.

    Clamping a replayed write again would let it overwrite the edits made since its first arrival.
    """
    key = client_timestamp.isoformat()
    if key in record.clamped_timestamps:
        return datetime.fromisoformat(record.clamped_timestamps[key])

    # The clock of this process may be behind that of the process which made the previous write.
    server_timestamp = max(get_current_time(), record.updated_at + timedelta(microseconds=1))
    if client_timestamp <= server_timestamp:
        return client_timestamp

    entries = sorted(record.clamped_timestamps.items(), key=lambda entry: entry[1])
    entries.append((key, server_timestamp.isoformat()))
    record.clamped_timestamps = dict(entries[-MAX_CLAMPED_TIMESTAMP_COUNT:])
    return server_timestamp


def accept_newer_changes(
    record: EditableRecord, changes: Mapping[str, Any], client_timestamp: datetime
) -> dict[str, Any]:
    """Return the `changes` that are later than their field's last write, and stamp those fields.

    The caller assigns the returned values to `record`.
    """
    timestamp = resolve_timestamp(record, client_timestamp)
    accepted_changes = {
        name: value
        for name, value in changes.items()
        if timestamp > datetime.fromisoformat(record.field_timestamps[name])
    }
    if accepted_changes:
        new_timestamps = dict.fromkeys(accepted_changes, timestamp.isoformat())
        record.field_timestamps = record.field_timestamps | new_timestamps
        record.updated_at = max(record.updated_at, timestamp)
    return accepted_changes
