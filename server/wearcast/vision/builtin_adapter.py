"""The built-in model as a `Tagger` and a `CutoutGenerator`."""

from wearcast.concurrency import run_cpu_bound
from wearcast.media.images import decode_image, encode_image
from wearcast.media.models import MediaPurpose
from wearcast.vision.builtin.model import GarmentModel
from wearcast.vision.interfaces import EncodedCutout
from wearcast.vision.schemas import TagSuggestion


class BuiltinVision:
    def __init__(self) -> None:
        self.model = GarmentModel()

    async def suggest_tags(self, photo: bytes) -> TagSuggestion | None:
        return await run_cpu_bound(lambda: self.model.predict_tags(decode_image(photo)))

    async def generate_cutout(self, photo: bytes) -> EncodedCutout | None:
        return await run_cpu_bound(self.encode_cutout, photo)

    def encode_cutout(self, photo: bytes) -> EncodedCutout | None:
        cutout = self.model.create_cutout(decode_image(photo))
        if cutout is None:
            return None
        return EncodedCutout(encode_image(cutout.image, MediaPurpose.ITEM), cutout.is_confident)
