"""Contact sheets on which cutouts are judged at the photo's own size."""

from pathlib import Path

from PIL import Image, ImageDraw

CELL_SIZE = 390
COLUMN_COUNT = 3
ROW_COUNT = 3
# A colour that few garments and floors have, so that holes and leftovers both show.
BACKGROUND_COLOR = "#96d7af"


def write_contact_sheets(images: dict[str, Image.Image], output_directory: Path) -> None:
    """Write the RGBA `images`, each under its key as a caption, to numbered PNG files."""
    output_directory.mkdir(parents=True, exist_ok=True)
    entries = list(images.items())
    cell_count = COLUMN_COUNT * ROW_COUNT
    for start in range(0, len(entries), cell_count):
        sheet_size = (COLUMN_COUNT * CELL_SIZE, ROW_COUNT * CELL_SIZE)
        sheet = Image.new("RGB", sheet_size, BACKGROUND_COLOR)
        for index, (caption, image) in enumerate(entries[start : start + cell_count]):
            left, top = index % COLUMN_COUNT * CELL_SIZE, index // COLUMN_COUNT * CELL_SIZE
            margins = (CELL_SIZE - image.width) // 2, (CELL_SIZE - image.height) // 2
            sheet.paste(image, (left + margins[0], top + margins[1]), image)
            ImageDraw.Draw(sheet).text((left + 2, top), caption, "black", font_size=14)
        sheet.save(output_directory / f"cutouts-{start // cell_count:02}.png")
