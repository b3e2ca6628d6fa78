from io import BytesIO

import pytest
from PIL import ExifTags, Image

from photos.models import PhotoUpload
from photos.tests.api import get_error, upload_photo
from photos.tests.images import encode_image

pytestmark = pytest.mark.usefixtures("set_recognized_text")

NOISE = Image.effect_noise((200, 200), 64)
BAD_FILES = {
    "empty": (lambda: b"", 400, "invalid_image"),
    "text": (lambda: b"not an image", 400, "invalid_image"),
    "truncated JPEG": (lambda: encode_image(NOISE)[:2000], 400, "invalid_image"),
    "truncated PNG": (lambda: encode_image(NOISE, "PNG")[:2000], 400, "invalid_image"),
    "truncated WebP": (lambda: encode_image(NOISE, "WEBP")[:2000], 400, "invalid_image"),
    "TIFF": (lambda: encode_image(NOISE, "TIFF"), 400, "invalid_image"),
    "one pixel high": (lambda: encode_image(Image.new("L", (900, 1))), 400, "image_too_small"),
    "10 MB and a byte": (lambda: bytes(10 * 2**20 + 1), 413, "image_too_large"),
    "11 MB": (lambda: bytes(11 * 2**20), 413, "image_too_large"),
    "51 megapixels": (
        lambda: encode_image(Image.new("1", (8500, 6000)), "PNG"),
        413,
        "image_too_large",
    ),
}


def upload_and_download(client, content):
    photo_id = upload_photo(client, content=content).json()["photoId"]
    return Image.open(BytesIO(client.get(f"/photos/{photo_id}").getvalue()))


@pytest.mark.parametrize("name", BAD_FILES)
def test_bad_file_is_refused_and_not_stored(api_client, name):
    build_content, *expected_error = BAD_FILES[name]

    assert list(get_error(upload_photo(api_client, content=build_content()))) == expected_error
    assert not PhotoUpload.objects.exists()


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_accepted_format_is_served_as_jpeg(api_client, image_format):
    image = upload_and_download(api_client, encode_image(image_format=image_format))

    assert (image.format, image.size) == ("JPEG", (120, 80))


def test_rotated_jpeg_is_stored_upright(api_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert upload_and_download(api_client, encode_image(exif=exif)).size == (80, 120)


def test_metadata_is_removed(api_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Model] = "Camera 9"

    image = upload_and_download(api_client, encode_image(exif=exif, comment="Home"))

    assert {"exif", "comment"} & image.info.keys() == set()


def test_large_image_is_reduced(api_client):
    content = encode_image(Image.new("RGB", (4096, 1024)))

    assert upload_and_download(api_client, content).size == (2048, 512)


def test_transparent_pixels_become_white(api_client):
    content = encode_image(Image.new("RGBA", (64, 64)), "PNG")

    assert upload_and_download(api_client, content).getpixel((0, 0)) == (255, 255, 255)
