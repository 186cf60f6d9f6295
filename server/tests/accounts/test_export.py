import json
import re

from tests.accounts.populated_account import download_export, read_archive
from wearcast.accounts.export import stream_archive


async def test_export_has_every_kind_of_record(client, owner):
    files = await download_export(client, owner.user)

    lists = {name: json.loads(files[name]) for name in files if name.endswith("s.json")}
    assert {name: len(records) for name, records in lists.items()} == {
        "items.json": 2,
        "outfits.json": 1,
        "wear_logs.json": 1,
        "planned_outfits.json": 1,
        "fittings.json": 1,
        "posts.json": 2,
        "likes.json": 1,
        "saved_posts.json": 1,
        "reports.json": 1,
        "blocks.json": 1,
    }


async def test_export_has_profile_without_password_hash(client, account):
    profile = (await download_export(client, account))["profile.json"]

    assert json.loads(profile)["email"] == "ana@example.com"
    assert b"argon2" not in profile


async def test_every_path_in_records_names_photo_in_archive(client, owner):
    files = await download_export(client, owner.user)

    records = b"".join(content for name, content in files.items() if name.endswith(".json"))
    names = {f"photos/{path}" for path in re.findall(r'_path": "([^"]+)"', records.decode())}
    assert f"photos/{owner.body_photo_path}" in names
    assert names <= files.keys()


async def test_photo_is_exported_unchanged(client, context, user, upload_image):
    path = await upload_image(user)

    files = await download_export(client, user)

    assert files[f"photos/{path}"] == await context.media_storage.read_image(path)


async def test_photo_of_other_user_is_not_exported(client, user, create_user, upload_image):
    await upload_image(await create_user())

    files = await download_export(client, user)

    assert [name for name in files if name.startswith("photos/")] == []


def test_archive_is_streamed_one_photo_at_a_time(tmp_path):
    files = [tmp_path / f"{index}.jpg" for index in range(5)]
    for file in files:
        file.write_bytes(bytes(100_000))

    assert max(len(chunk) for chunk in stream_archive({}, files)) < 101_000


def test_photo_deleted_during_download_is_left_out(tmp_path):
    chunks = stream_archive({"items": []}, [tmp_path / "deleted.jpg"])

    assert read_archive(b"".join(chunks)) == {"items.json": b"[]"}
