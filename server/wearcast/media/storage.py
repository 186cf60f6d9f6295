"""The media directory."""

import asyncio
import os
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import aiofiles

from wearcast.errors import ApiError, ErrorCode
from wearcast.media.images import EncodedImage
from wearcast.media.schemas import MediaSize


class MediaNotFoundError(ApiError):
    """An image is missing, belongs to another user or has another purpose."""

    def __init__(self, path: str) -> None:
        super().__init__(ErrorCode.MEDIA_NOT_FOUND, f"Media path '{path}' does not exist")


@contextmanager
def report_storage_failure() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        message = f"MEDIA_DIRECTORY is not usable: {error.strerror}"
        raise ApiError(ErrorCode.STORAGE_UNAVAILABLE, message) from error


class MediaStorage:
    """Reads and writes files by media path. Callers pass only paths that the server generated."""

    def __init__(self, directory: Path) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self.directory = directory

    def get_file(self, path: str, size: MediaSize = MediaSize.FULL) -> Path:
        # Two hexadecimal digits of the random name spread the files over 256 directories.
        file = self.directory / path[:2] / path
        return file if size is MediaSize.FULL else file.with_suffix(".thumbnail.webp")

    async def read_image(self, path: str, size: MediaSize = MediaSize.FULL) -> bytes:
        with report_storage_failure():
            try:
                async with aiofiles.open(self.get_file(path, size), "rb") as file:
                    return await file.read()
            except FileNotFoundError:
                raise MediaNotFoundError(path) from None

    async def write_image(self, path: str, image: EncodedImage) -> None:
        def write_files() -> None:
            self.get_file(path).parent.mkdir(exist_ok=True)
            contents = {MediaSize.FULL: image.content, MediaSize.THUMBNAIL: image.thumbnail}
            for size, content in contents.items():
                with self.get_file(path, size).open("wb") as file:
                    file.write(content)
                    file.flush()
                    # The app deletes its own copy once the upload is acknowledged.
                    os.fsync(file.fileno())

        with report_storage_failure():
            await asyncio.to_thread(write_files)

    async def remove_images(self, paths: list[str]) -> None:
        def remove_files() -> None:
            for path in paths:
                for size in MediaSize:
                    self.get_file(path, size).unlink(missing_ok=True)

        with report_storage_failure():
            await asyncio.to_thread(remove_files)

    async def check_writable(self) -> None:
        def write_test_file() -> None:
            with tempfile.TemporaryFile(dir=self.directory) as file:
                # A full disk still lets an empty file be created.
                file.write(b"\0")

        with report_storage_failure():
            await asyncio.to_thread(write_test_file)
