import pytest

from tests.fittings.fitting_client import wait_until
from tests.images import build_jpeg, open_image


@pytest.fixture
def has_file(list_media_files):
    return lambda path: any(name.startswith(path.split(".")[0]) for name in list_media_files())


async def test_before_image_survives_replacement_of_body_photo(client, fittings):
    fitting_id = (await fittings.run_fitting())["id"]

    await fittings.set_body_photo(build_jpeg((11, 12)))

    url = (await fittings.get_fitting(fitting_id))["body_photo_url"]
    assert open_image((await client.get(url)).content).size == (40, 30)


async def test_removing_body_photo_deletes_current_and_replaced_photos(fittings, has_file):
    paths = []
    for _ in range(2):
        await fittings.set_body_photo()
        await fittings.run_fitting()
        paths.append(fittings.body_photo_path)

    await fittings.update_profile(body_photo_path=None)

    assert [has_file(path) for path in paths] == [False, False]


async def test_removing_body_photo_keeps_result_without_before_image(fittings):
    fitting_id = (await fittings.run_fitting())["id"]

    await fittings.update_profile(body_photo_path=None)

    fitting = await fittings.get_fitting(fitting_id)
    assert (fitting["status"], fitting["body_photo_url"]) == ("done", None)


async def test_removing_body_photo_fails_running_fitting(fittings, generator):
    generator.is_released.clear()
    fitting_id = await fittings.start_fitting()
    await wait_until(lambda: generator.calls)

    await fittings.update_profile(body_photo_path=None)
    generator.is_released.set()

    assert (await fittings.get_finished_fitting(fitting_id))["error"] == "input_removed"


async def test_removing_body_photo_leaves_other_users_alone(fittings, other_fittings):
    fitting_id = (await other_fittings.run_fitting())["id"]

    await fittings.update_profile(body_photo_path=None)

    assert (await other_fittings.get_fitting(fitting_id))["body_photo_url"] is not None


async def test_deleting_fitting_deletes_its_result(fittings, has_file):
    fitting = await fittings.run_fitting()

    await fittings.delete_fitting(fitting["id"])

    assert not has_file(fitting["result_path"])


async def test_deleting_fitting_keeps_current_body_photo(fittings, has_file):
    await fittings.delete_fitting((await fittings.run_fitting())["id"])

    assert has_file(fittings.body_photo_path)


async def test_deleting_last_fitting_deletes_its_replaced_body_photo(fittings, has_file):
    replaced_path = fittings.body_photo_path
    fitting_id = (await fittings.run_fitting())["id"]
    await fittings.set_body_photo()

    await fittings.delete_fitting(fitting_id)

    assert not has_file(replaced_path)
