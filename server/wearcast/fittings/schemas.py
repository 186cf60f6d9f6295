from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field, model_validator

from wearcast.fittings.enums import FittingFailure, FittingStatus
from wearcast.outfits.schemas import MAX_OUTFIT_ITEM_COUNT, reject_duplicate_ids
from wearcast.schemas import Page, RequestSchema, ResponseSchema, VerbatimText

FittingItemIds = Annotated[
    list[UUID],
    Field(min_length=1, max_length=MAX_OUTFIT_ITEM_COUNT),
    AfterValidator(reject_duplicate_ids),
]


class FittingCreate(RequestSchema):
    """Exactly one of a saved outfit, one item, or items that are not saved as an outfit."""

    outfit_id: UUID | None = None
    item_id: UUID | None = None
    item_ids: FittingItemIds | None = None

    @model_validator(mode="after")
    def require_one_source(self) -> Self:
        if sum(source is not None for source in (self.outfit_id, self.item_id, self.item_ids)) != 1:
            raise ValueError("exactly one of outfit_id, item_id and item_ids is required")
        return self


class Fitting(ResponseSchema):
    id: UUID
    outfit_id: UUID | None
    item_ids: list[UUID] = Field(description="Without the items that have since been deleted")
    status: FittingStatus
    error: FittingFailure | None
    result_path: str | None
    result_url: str | None
    thumbnail_url: str | None
    body_photo_url: str | None = Field(
        description="The photo that the fitting used; null once the user removes their body photo"
    )
    created_at: datetime


class FittingPage(Page[Fitting]):
    is_available: bool = Field(description="Whether the server has an image model")
    daily_limit: int
    remaining_count: int
    resets_at: datetime | None = Field(
        description="When `remaining_count` returns to `daily_limit`; null while it is there"
    )


class SocketAuthentication(RequestSchema):
    """The first message of a client on the WebSocket."""

    token: VerbatimText


class ReadyEvent(BaseModel):
    """Changes are delivered from now on. Earlier ones may be lost, so the client must refetch."""

    type: Literal["ready"] = "ready"


class FittingChangedEvent(BaseModel):
    type: Literal["fitting_changed"] = "fitting_changed"
    fitting_id: UUID
    status: FittingStatus


class Notification(BaseModel):
    """The payload that carries an event between server processes."""

    owner_id: UUID
    event: FittingChangedEvent
