import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, TiffTags

from tests.support.clients import read_error, read_json
from tests.support.sample_files import HTML_CONTENT, PDF_CONTENT, build_image, build_mp4
from tests.support.uploads import JPEG_CONTENT, post_media

ROTATE_90_ENTRY = struct.pack(">HHIH2x", ExifTags.Base.Orientation, TiffTags.SHORT, 1, 6)
MISTYPED_RESOLUTION_ENTRY = struct.pack(">HHI4s", ExifTags.Base.XResolution, TiffTags.ASCII, 3, b"72")
START_OF_FRAME = b"\xff\xc0\x00\x11\x08"


def upload_photo(client, lead, content=JPEG_CONTENT, **overrides):
    return read_json(post_media(client, "lead", lead, content, **overrides))


def get_thumbnail(client, media_item):
    return client.get(f"/media/{media_item['id']}/thumbnail")


def open_thumbnail(client, photo):
    return Image.open(BytesIO(get_thumbnail(client, photo).content), formats=["JPEG"])


def build_exif(entries):
    return b"Exif\0\0MM\0*" + struct.pack(">IH", 8, len(entries)) + b"".join(entries) + bytes(4)


def build_jpeg_with_declared_size(side_pixels):
    prefix, suffix = JPEG_CONTENT.split(START_OF_FRAME)
    return prefix + START_OF_FRAME + struct.pack(">HH", side_pixels, side_pixels) + suffix[4:]


@pytest.fixture
def photo(agent_client, lead):
    return upload_photo(agent_client, lead)


@pytest.mark.parametrize(
    ("image_format", "expected_type"), [("JPEG", "image/jpeg"), ("PNG", "image/png"), ("WEBP", "image/webp")]
)
def test_content_determines_the_type(agent_client, lead, image_format, expected_type):
    photo = upload_photo(agent_client, lead, build_image(image_format), fileName="photo.jpg")

    assert photo["mimeType"] == expected_type


@pytest.mark.parametrize(
    "content",
    [PDF_CONTENT, HTML_CONTENT, build_image("TIFF"), build_image(size=(800, 600))[:2000]],
    ids=["pdf", "html", "tiff", "truncated"],
)
def test_other_content_is_refused(agent_client, lead, content):
    assert read_error(post_media(agent_client, "lead", lead, content)) == (415, "unsupported_photo")


@pytest.mark.parametrize(
    "content",
    [
        build_jpeg_with_declared_size(8000),
        build_jpeg_with_declared_size(60_000),
        build_image("PNG", (5000, 5000), mode="1"),
    ],
    ids=["64-megapixel-jpeg", "3600-megapixel-jpeg", "25-megapixel-png"],
)
def test_decompression_bomb_is_refused(agent_client, lead, content):
    assert read_error(post_media(agent_client, "lead", lead, content)) == (422, "photo_resolution_too_high")


def test_48_megapixel_camera_photo_is_accepted(agent_client, lead):
    assert post_media(agent_client, "lead", lead, build_image(size=(8064, 6048), mode="L")).status_code == 201


def test_capture_time_is_kept(agent_client, lead):
    photo = upload_photo(agent_client, lead, capturedAt="2026-11-03T14:05:00-03:00")

    assert photo["capturedAt"] == "2026-11-03T17:05:00Z"


@pytest.mark.parametrize(
    ("client_name", "expected_error"),
    [("secretary_client", (403, "permission_denied")), ("other_organization_client", (404, "not_found"))],
)
def test_only_an_agent_of_the_organization_adds_a_photo(request, lead, client_name, expected_error):
    assert read_error(post_media(request.getfixturevalue(client_name), "lead", lead)) == expected_error


def test_any_member_receives_the_photo(other_agent_client, photo):
    assert other_agent_client.get("/sync").json()["mediaItems"] == [photo]


@pytest.mark.usefixtures("photo")
def test_another_organization_does_not_receive_it(other_organization_client):
    assert other_organization_client.get("/sync").json()["mediaItems"] == []


def test_photo_of_a_deleted_lead_is_omitted(agent_client, photo):
    agent_client.delete(f"/leads/{photo['leadId']}")

    assert agent_client.get("/sync").json()["mediaItems"] == []


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "P"), ("PNG", "LA"), ("WEBP", "RGBA")],
)
def test_thumbnail_keeps_the_aspect_ratio(agent_client, lead, image_format, mode):
    photo = upload_photo(agent_client, lead, build_image(image_format, (1600, 1200), mode))

    assert open_thumbnail(agent_client, photo).size == (480, 360)


@pytest.mark.parametrize(
    "exif_entries",
    [[ROTATE_90_ENTRY], [ROTATE_90_ENTRY, MISTYPED_RESOLUTION_ENTRY]],
    ids=["valid", "malformed"],
)
def test_thumbnail_applies_the_exif_orientation(agent_client, lead, exif_entries):
    photo = upload_photo(agent_client, lead, build_image(size=(1600, 1200), exif=build_exif(exif_entries)))

    assert open_thumbnail(agent_client, photo).size == (360, 480)


def test_thumbnail_renders_transparency_as_white(agent_client, lead):
    photo = upload_photo(agent_client, lead, build_image("PNG", mode="RGBA"))

    assert open_thumbnail(agent_client, photo).getpixel((0, 0)) == (255, 255, 255)


def test_cached_thumbnail_is_served_without_reading_the_photo(agent_client, settings, photo):
    expected_content = get_thumbnail(agent_client, photo).content
    (settings.files_directory / photo["storagePath"]).unlink()

    response = get_thumbnail(agent_client, photo)

    assert (response.status_code, response.content) == (200, expected_content)


@pytest.mark.parametrize(
    ("client_name", "expected_status"), [("anonymous_client", 401), ("other_organization_client", 404)]
)
def test_cached_thumbnail_needs_authorization(request, agent_client, photo, client_name, expected_status):
    get_thumbnail(agent_client, photo)

    assert get_thumbnail(request.getfixturevalue(client_name), photo).status_code == expected_status


def test_video_has_no_thumbnail(agent_client, lead):
    video = read_json(post_media(agent_client, "lead", lead, build_mp4(), kind="video"))

    assert read_error(get_thumbnail(agent_client, video)) == (404, "not_found")
