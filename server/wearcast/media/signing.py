"""Time-limited signatures for media URLs."""

import hashlib
from functools import lru_cache
from uuid import UUID

from itsdangerous import BadSignature, Signer

from wearcast.clock import get_current_time
from wearcast.errors import ApiError, ErrorCode
from wearcast.media.schemas import MediaSize

SECONDS_PER_HOUR = 3600
SIGNATURE_LIFETIME_HOURS = 24
OWNER_SCOPE_PREFIX = "items-"
CACHED_SIGNATURE_COUNT = 2000


class MediaSigner:
    """Signs a scope, which is one path or the item images of one owner, with an expiry.

    The expiry is a whole hour, so a URL stays the same for an hour and caches can match it.
    """

    def __init__(self, secret_key: str) -> None:
        self.signer = Signer(secret_key, salt="media", sep="~", digest_method=hashlib.sha256)
        # Everyone reads the same recent posts, and their signatures change only on the hour.
        self.sign_value = lru_cache(CACHED_SIGNATURE_COUNT)(self.signer.sign)

    def sign_scope(self, scope: str) -> str:
        current_hour = int(get_current_time().timestamp()) // SECONDS_PER_HOUR
        return self.sign_value(f"{scope}~{current_hour + 1 + SIGNATURE_LIFETIME_HOURS}").decode()

    def sign_item_images(self, owner_id: UUID) -> str:
        """Return a signature for every image of `owner_id` with the purpose `item`."""
        return self.sign_scope(f"{OWNER_SCOPE_PREFIX}{owner_id.hex}")

    def create_url(self, path: str, size: MediaSize = MediaSize.FULL) -> str:
        """Return a signed URL for `path`, relative to the base URL of the API."""
        url = f"/media/{path}?signature={self.sign_scope(path)}"
        return url if size is MediaSize.FULL else f"{url}&size={size}"

    def read_scope(self, signature: str) -> str | UUID:
        """Return the path or the owner ID that `signature` covers, or raise 403."""
        try:
            scope, expiry_hour = self.signer.unsign(signature).decode().split("~")
        except BadSignature as error:
            raise ApiError(ErrorCode.INVALID_SIGNATURE, "signature is invalid") from error
        if get_current_time().timestamp() >= int(expiry_hour) * SECONDS_PER_HOUR:
            raise ApiError(ErrorCode.INVALID_SIGNATURE, "signature has expired")
        if scope.startswith(OWNER_SCOPE_PREFIX):
            return UUID(scope.removeprefix(OWNER_SCOPE_PREFIX))
        return scope
