import pytest
from PIL import Image

from tests.images import open_image
from wearcast.errors import ApiError, ErrorCode
from wearcast.media.images import encode_image
from wearcast.media.models import MediaPurpose
from wearcast.vision.interfaces import EncodedCutout


@pytest.fixture
def post_photo(client, user, upload_image):
    async def post(route, purpose="item"):
        body = {"photo_path": await upload_image(user, purpose)}
        return await client.post(route, json=body, headers=user.headers)

    return post


@pytest.fixture
async def cutout(post_photo, adapters):
    image = encode_image(Image.new("RGBA", (20, 20), (0, 0, 0, 0)), MediaPurpose.ITEM)
    adapters.cutout_generator.result = EncodedCutout(image, is_confident=True)
    return (await post_photo("/ai/cutouts")).json()


async def test_tags_of_tagger_are_returned(post_photo):
    tags = (await post_photo("/ai/tags")).json()

    assert (tags["category"], tags["colors"]) == ("top", ["blue"])


async def test_photo_without_item_gives_no_item_detected(post_photo, adapters):
    adapters.tagger.result = None

    assert (await post_photo("/ai/tags")).json() == {"error": "No item detected"}


async def test_unreachable_tagger_gives_503(post_photo, adapters):
    adapters.tagger.result = ApiError(ErrorCode.VISION_UNAVAILABLE, "outage")

    assert (await post_photo("/ai/tags")).status_code == 503


@pytest.mark.parametrize("route", ["/ai/tags", "/ai/cutouts"])
async def test_body_photo_is_not_sent_to_model(post_photo, route):
    assert (await post_photo(route, "body")).status_code == 404


async def test_cutout_is_served_with_transparency(client, cutout):
    response = await client.get(cutout["url"])

    assert response.headers["Content-Type"] == "image/webp"
    assert open_image(response.content).mode == "RGBA"


async def test_cutout_can_be_used_by_item(closet, cutout):
    item_id = await closet.create_item(cutout_path=cutout["cutout_path"], use_cutout=True)

    assert (await closet.get_item(item_id))["cutout_path"] == cutout["cutout_path"]


async def test_photo_without_item_gives_no_cutout(post_photo):
    response = await post_photo("/ai/cutouts")

    assert response.json() == {"cutout_path": None, "url": None, "is_confident": False}
