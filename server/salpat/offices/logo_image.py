"""Re-encodes an uploaded image as the small greyscale PNG that phones print."""

import struct
from contextlib import suppress
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from salpat.core.errors import ErrorCode, InvalidInputError

LOGO_SIZE = (384, 160)
MAX_PIXEL_COUNT = 25_000_000
ACCEPTED_FORMATS = ("PNG", "JPEG", "WEBP")


def encode_logo(upload: BinaryIO) -> bytes:
    try:
        with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
            # Only the header has been read so far.
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            # Pillow rotates first and then rewrites the EXIF data, which fails on a mistyped field.
            with suppress(struct.error, TypeError):
                ImageOps.exif_transpose(image, in_place=True)
            logo = flatten_to_greyscale(image)
    except Image.DecompressionBombError as error:
        raise InvalidInputError(
            ErrorCode.IMAGE_TOO_LARGE, f"file has more than {MAX_PIXEL_COUNT} pixels."
        ) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            ErrorCode.INVALID_IMAGE, "file is not a readable PNG, JPEG or WebP image."
        ) from error
    logo.thumbnail(LOGO_SIZE, Image.Resampling.LANCZOS)
    output = BytesIO()
    logo.save(output, "PNG", optimize=True)
    return output.getvalue()


def flatten_to_greyscale(image: Image.Image) -> Image.Image:
    """Draw `image` on a new white canvas, which carries none of its metadata."""
    if image.mode == "I;16":
        # Pillow clips 16-bit samples on conversion instead of scaling them.
        image = image.point(lambda sample: sample / 257)
    foreground = image.convert("RGBA")
    canvas = Image.new("L", image.size, "white")
    canvas.paste(foreground, mask=foreground)
    return canvas
