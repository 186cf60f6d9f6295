"""The base classes of the request bodies that write closet records."""

from pydantic import Field, model_validator

from wearcast.clock import get_current_time
from wearcast.schemas import RequestSchema, Timestamp

READ_ONLY_FIELDS = {"id", "owner_id", "wear_count", "last_worn_on"}


class RecordWrite(RequestSchema):
    @model_validator(mode="before")
    @classmethod
    def drop_read_only_fields(cls, body: object) -> object:
        """Let a client send a whole record. Any other unknown field is still refused."""
        if not isinstance(body, dict):
            return body
        return {name: value for name, value in body.items() if name not in READ_ONLY_FIELDS}


class RecordCreate(RecordWrite):
    created_at: Timestamp = Field(
        default_factory=get_current_time, description="Defaults to the time of the request"
    )


class EditableRecordCreate(RecordCreate):
    updated_at: Timestamp = Field(
        default_factory=lambda fields: fields["created_at"], description="Defaults to `created_at`"
    )
