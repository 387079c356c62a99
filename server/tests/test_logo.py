import os
from io import BytesIO

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response
from PIL import ExifTags, Image

from salpat.core.settings import Settings
from salpat.offices.logo_image import encode_logo
from tests.account_requests import get_error
from tests.support import SignedInStaff


def encode_image(image: Image.Image, image_format: str = "PNG", **options: object) -> bytes:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def convert_to_logo(content: bytes) -> Image.Image:
    return Image.open(BytesIO(encode_logo(BytesIO(content))))


def upload_logo(client: TestClient, admin: SignedInStaff, content: bytes) -> Response:
    return client.put("/office/logo", files={"file": ("../logo", content)}, headers=admin.headers)


RED_IMAGE = encode_image(Image.new("RGB", (1000, 1000), "red"))


def test_any_staff_member_gets_the_logo_as_a_small_greyscale_png(
    client: TestClient, admin: SignedInStaff, guard: SignedInStaff
) -> None:
    upload_logo(client, admin, RED_IMAGE)

    logo = Image.open(BytesIO(client.get("/office/logo", headers=guard.headers).content))

    assert (logo.format, logo.mode, logo.size) == ("PNG", "L", (160, 160))


def test_each_upload_replaces_the_version_revision_and_file(
    client: TestClient, settings: Settings, admin: SignedInStaff
) -> None:
    first, second = (upload_logo(client, admin, RED_IMAGE).json() for _ in range(2))

    assert second["logoVersion"] != first["logoVersion"]
    assert second["revision"] > first["revision"]
    assert len(list(settings.upload_directory.rglob(f"{admin.office_id}*"))) == 1


def test_a_deleted_logo_is_not_found(client: TestClient, admin: SignedInStaff) -> None:
    upload_logo(client, admin, RED_IMAGE)

    assert client.delete("/office/logo", headers=admin.headers).json()["logoVersion"] is None
    assert get_error(client.get("/office/logo", headers=admin.headers)) == (404, "not_found")


def test_another_office_does_not_get_the_logo(
    client: TestClient, admin: SignedInStaff, other_admin: SignedInStaff
) -> None:
    upload_logo(client, admin, RED_IMAGE)

    assert get_error(client.get("/office/logo", headers=other_admin.headers)) == (404, "not_found")


REFUSED_UPLOADS = {
    "empty": (b"", (422, "invalid_image")),
    "SVG": (b"<svg/>", (422, "invalid_image")),
    "TIFF": (encode_image(Image.new("L", (8, 8)), "TIFF"), (422, "invalid_image")),
    "truncated": (RED_IMAGE[:200], (422, "invalid_image")),
    "too many pixels": (encode_image(Image.new("1", (5001, 5000))), (422, "image_too_large")),
    "too many bytes": (os.urandom(7 * 1024**2), (413, "body_too_large")),
}


@pytest.mark.parametrize("kind", REFUSED_UPLOADS)
def test_a_refused_upload_keeps_the_current_logo(
    client: TestClient, admin: SignedInStaff, kind: str
) -> None:
    content, expected = REFUSED_UPLOADS[kind]
    upload_logo(client, admin, RED_IMAGE)

    assert get_error(upload_logo(client, admin, content)) == expected
    assert client.get("/office/logo", headers=admin.headers).is_success


@pytest.mark.parametrize(
    ("mode", "options"), [("RGBA", {}), ("LA", {}), ("P", {"transparency": 0})]
)
def test_transparent_pixels_become_white(mode: str, options: dict[str, int]) -> None:
    content = encode_image(Image.new(mode, (8, 8), 0), "PNG", **options)

    assert convert_to_logo(content).getextrema() == (255, 255)


def test_16_bit_grey_keeps_its_tone() -> None:
    content = encode_image(Image.new("I;16", (8, 8), 100 * 257))

    assert convert_to_logo(content).getextrema() == (100, 100)


def test_a_photo_is_rotated_by_its_exif_data_and_loses_it() -> None:
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    logo = convert_to_logo(encode_image(Image.new("RGB", (40, 20)), "JPEG", exif=exif))

    assert (logo.size, logo.info) == ((20, 40), {})


def test_a_photo_with_a_mistyped_exif_field_is_still_rotated() -> None:
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation], exif[ExifTags.Base.XResolution] = 6, 72.0
    content = encode_image(Image.new("RGB", (40, 20)), "JPEG", exif=exif)
    rational_resolution_field, text_resolution_field = b"\x01\x1a\x00\x05", b"\x01\x1a\x00\x02"
    assert rational_resolution_field in content

    logo = convert_to_logo(content.replace(rational_resolution_field, text_resolution_field))

    assert logo.size == (20, 40)
