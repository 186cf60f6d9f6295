"""Builds a Display P3 ICC profile, which Pillow does not ship."""

import struct
from io import BytesIO

from PIL import ImageCms

# The primaries of Display P3 in XYZ, adapted to D50. Its transfer curve is that of sRGB.
PRIMARIES = {
    b"rXYZ": (0.51512, 0.24120, -0.00105),
    b"gXYZ": (0.29198, 0.69225, 0.04189),
    b"bXYZ": (0.15710, 0.06657, 0.78407),
}
HEADER_BYTES = 128
TAG_TYPE_BYTES = 8


def build_display_p3_profile() -> bytes:
    profile = BytesIO(ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes())
    content = profile.getvalue()
    for tag, primary in PRIMARIES.items():
        (offset,) = struct.unpack_from(">I", content, content.index(tag, HEADER_BYTES) + len(tag))
        profile.seek(offset + TAG_TYPE_BYTES)
        profile.write(struct.pack(">3i", *(round(value * 65536) for value in primary)))
    return profile.getvalue().replace("sRGB".encode("utf-16-be"), "P3  ".encode("utf-16-be"))
