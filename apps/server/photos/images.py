"""Convert an uploaded file into the JPEG that is stored and analyzed."""

from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from photos.errors import ImageTooLargeError, ImageTooSmallError, InvalidImageError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_FILE_MEGABYTES = 10
MAX_FILE_SIZE = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_MEGAPIXELS = 50
MIN_SIDE_LENGTH = 32
MAX_STORED_SIDE_LENGTH = 2048
JPEG_QUALITY = 90


def normalize_image(file: IO[bytes]) -> bytes:
    """Return the image in file as an upright RGB JPEG of bounded size, without metadata."""
    try:
        image = _decode_image(file)
    except Image.DecompressionBombError as error:
        raise build_size_error() from error
    # Pillow's decoders report a corrupt file with any of these.
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError from error
    if min(image.size) < MIN_SIDE_LENGTH:
        raise ImageTooSmallError(limit_pixels=MIN_SIDE_LENGTH)
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def build_size_error() -> ImageTooLargeError:
    return ImageTooLargeError(limit_megabytes=MAX_FILE_MEGABYTES, limit_megapixels=MAX_MEGAPIXELS)


def _decode_image(file: IO[bytes]) -> Image.Image:
    image = Image.open(file, formats=ACCEPTED_FORMATS)
    # Only the header has been read at this point.
    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        raise build_size_error()
    image.thumbnail((MAX_STORED_SIDE_LENGTH, MAX_STORED_SIDE_LENGTH), reducing_gap=1)
    upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    # A new image inherits no metadata, and gives transparent pixels a white background.
    canvas = Image.new("RGB", upright_image.size, "white")
    canvas.paste(upright_image, mask=upright_image)
    return canvas
