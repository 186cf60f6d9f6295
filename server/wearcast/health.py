from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from wearcast.context import Context, Transaction
from wearcast.schemas import ResponseSchema

router = APIRouter(tags=["operations"])


class Health(ResponseSchema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: Transaction, context: Context) -> Health:
    """Answer 503 unless PostgreSQL responds and the media directory is writable."""
    await context.media_storage.check_writable()
    await session.execute(select(1))
    return Health(status="ok")
