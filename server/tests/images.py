from io import BytesIO

from PIL import Image


def encode_test_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def build_jpeg(size=(40, 30), color="blue", **options):
    return encode_test_image(Image.new("RGB", size, color), **options)


def open_image(content):
    return Image.open(BytesIO(content))
