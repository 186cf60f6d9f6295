"""Rasterises the SVG files in dev/demo."""

import asyncio
import hashlib
import multiprocessing
from concurrent.futures import Executor, ProcessPoolExecutor
from dataclasses import dataclass
from functools import partial
from io import BytesIO
from uuid import uuid4

import resvg_py
from PIL import Image

from dev.server.seed.demo_data import DEMO_DIRECTORY, GARMENTS_BY_SLUG, read_demo_file

CACHE_DIRECTORY = DEMO_DIRECTORY.parent / ".data" / "rendered"
GARMENT_EDGE_PIXELS = 720
BODY_EDGE_PIXELS = 1200


@dataclass(frozen=True)
class DemoImages:
    body: Image.Image
    # RGBA, trimmed to the garment.
    garments_by_slug: dict[str, Image.Image]


async def render_svg(executor: Executor, file_name: str, edge_pixels: int) -> Image.Image:
    """Return `file_name` scaled to a long edge of `edge_pixels`, from the cache if it is there."""
    svg = read_demo_file(file_name)
    cache_file = CACHE_DIRECTORY / f"{hashlib.sha256(svg).hexdigest()}-{edge_pixels}.png"
    if not cache_file.exists():
        render = partial(resvg_py.svg_to_bytes, svg.decode(), width=edge_pixels, height=edge_pixels)
        png = await asyncio.get_running_loop().run_in_executor(executor, render)
        # The rename keeps an interrupted run from leaving a truncated file in the cache.
        temporary_file = CACHE_DIRECTORY / f"{uuid4()}.tmp"
        temporary_file.write_bytes(png)
        temporary_file.replace(cache_file)
    return Image.open(BytesIO(cache_file.read_bytes())).convert("RGBA")


async def render_demo_images() -> DemoImages:
    CACHE_DIRECTORY.mkdir(parents=True, exist_ok=True)
    # resvg holds the GIL, so threads would render one file at a time.
    with ProcessPoolExecutor(mp_context=multiprocessing.get_context("spawn")) as executor:
        body, *garments = await asyncio.gather(
            render_svg(executor, "body.svg", BODY_EDGE_PIXELS),
            *(
                render_svg(executor, f"garments/{slug}.svg", GARMENT_EDGE_PIXELS)
                for slug in GARMENTS_BY_SLUG
            ),
        )
    return DemoImages(body.convert("RGB"), dict(zip(GARMENTS_BY_SLUG, garments, strict=True)))
