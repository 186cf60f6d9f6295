"""Writes server/openapi.json: `python -m wearcast.openapi`."""

import json
from pathlib import Path

from wearcast.app import create_api

OPENAPI_FILE = Path(__file__).parents[1] / "openapi.json"


def render_openapi_document() -> str:
    return json.dumps(create_api().openapi(), indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_FILE.write_text(render_openapi_document(), encoding="utf-8")
