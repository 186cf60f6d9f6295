from fastapi import APIRouter, BackgroundTasks
from fastapi.responses import StreamingResponse

from wearcast.accounts.deletion import delete_user
from wearcast.accounts.dependencies import CurrentSession, CurrentUser
from wearcast.accounts.export import export_account
from wearcast.accounts.passwords import replace_password
from wearcast.accounts.profile import apply_profile_update, build_profile
from wearcast.accounts.schemas import PasswordChange, Profile, ProfileUpdate
from wearcast.context import Context, Transaction
from wearcast.media.cleanup import purge_media
from wearcast.schemas import describe_binary_response

router = APIRouter(prefix="/profile", tags=["profile"])


@router.get("")
async def get_profile(user: CurrentUser, context: Context) -> Profile:
    return build_profile(user, context.media_signer)


@router.patch("")
async def update_profile(
    body: ProfileUpdate,
    user: CurrentUser,
    session: Transaction,
    context: Context,
    background_tasks: BackgroundTasks,
) -> Profile:
    user = await apply_profile_update(session, context, background_tasks, user.id, body)
    return build_profile(user, context.media_signer)


@router.delete("", status_code=204)
async def delete_account(
    user: CurrentUser, session: Transaction, context: Context, background_tasks: BackgroundTasks
) -> None:
    """Delete every row of the account now, and its files directly after the response."""
    media_paths = await delete_user(session, user)
    background_tasks.add_task(purge_media, context, media_paths)


@router.put("/password", status_code=204)
async def change_password(
    body: PasswordChange, user_session: CurrentSession, session: Transaction
) -> None:
    """Set the password and sign out all other devices."""
    await replace_password(session, user_session, body)


@router.get(
    "/export",
    response_class=StreamingResponse,
    responses=describe_binary_response("application/zip"),
)
async def export_profile(
    user: CurrentUser, session: Transaction, context: Context
) -> StreamingResponse:
    """Stream a ZIP archive of the user's records, as JSON, and photos."""
    return StreamingResponse(
        await export_account(session, context, user),
        media_type="application/zip",
        headers={
            "Content-Disposition": 'attachment; filename="wearcast-export.zip"',
            "Cache-Control": "no-store",
        },
    )
