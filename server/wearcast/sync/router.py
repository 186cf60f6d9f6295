from typing import Annotated

from fastapi import APIRouter, Query

from wearcast.accounts.dependencies import CurrentUser
from wearcast.context import Context, Transaction
from wearcast.schemas import EMPTY_AS_NONE
from wearcast.sync.cursor import CursorText, SyncCursor
from wearcast.sync.schemas import SyncResponse
from wearcast.sync.service import select_changes

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def get_changes(
    user: CurrentUser,
    session: Transaction,
    context: Context,
    cursor: Annotated[CursorText | None, EMPTY_AS_NONE, Query()] = None,
) -> SyncResponse:
    """Return one consistent snapshot of what changed after `cursor`.

    Without a cursor, or with one from before a database restore, it is the whole closet.
    """
    parsed_cursor = SyncCursor.parse(cursor) if cursor else None
    media_signature = context.media_signer.sign_item_images(user.id)
    return await select_changes(session, user.id, parsed_cursor, media_signature)
