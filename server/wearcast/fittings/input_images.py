"""The two images that the image model receives. These functions are CPU-bound."""

import math

from PIL import Image, ImageOps

from wearcast.media.images import decode_image

EDGE_PIXELS = 1024
# Diffusion models work on blocks of pixels, and the largest common block is 64 wide.
BLOCK_PIXELS = 64
CELL_MARGIN_PIXELS = 16


def prepare_body_photo(body_photo: bytes) -> Image.Image:
    """Return `body_photo` with a long edge of `EDGE_PIXELS`, cropped to whole blocks."""
    image = decode_image(body_photo, EDGE_PIXELS)
    scale = EDGE_PIXELS / max(image.size)
    width, height = (max(1, round(edge * scale / BLOCK_PIXELS)) for edge in image.size)
    return ImageOps.fit(image, (width * BLOCK_PIXELS, height * BLOCK_PIXELS))


def compose_garments(garment_images: list[bytes]) -> Image.Image:
    """Return a white square with the uncropped garments in a grid, row by row."""
    column_count = math.ceil(math.sqrt(len(garment_images)))
    row_count = math.ceil(len(garment_images) / column_count)
    cell_width, cell_height = EDGE_PIXELS // column_count, EDGE_PIXELS // row_count
    box_size = (cell_width - 2 * CELL_MARGIN_PIXELS, cell_height - 2 * CELL_MARGIN_PIXELS)
    composite = Image.new("RGB", (EDGE_PIXELS, EDGE_PIXELS), "white")
    for index, content in enumerate(garment_images):
        row, column = divmod(index, column_count)
        garment = decode_image(content, EDGE_PIXELS)
        scale = min(box_size[0] / garment.width, box_size[1] / garment.height)
        width, height = (max(1, round(edge * scale)) for edge in garment.size)
        left = column * cell_width + (cell_width - width) // 2
        top = row * cell_height + (cell_height - height) // 2
        composite.paste(garment.resize((width, height)), (left, top))
    return composite
