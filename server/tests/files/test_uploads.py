from uuid import uuid4

import pytest

from dawabahi.files.routes import MAX_FILE_BYTES
from tests.images import encode_image
from tests.support import read_error

FILE_ID = uuid4()


def put_file(caller, content):
    file = ("photo.jpg", content, "image/jpeg")
    return caller.put(f"/stores/{caller.store_id}/files/{FILE_ID}", files={"file": file})


def get_file(caller):
    return caller.get(f"/stores/{caller.store_id}/files/{FILE_ID}")


@pytest.mark.parametrize(
    ("image_format", "mime_type"), [("JPEG", "image/jpeg"), ("PNG", "image/png")]
)
def test_a_member_downloads_an_upload_with_its_real_type(owner, staff, image_format, mime_type):
    content = encode_image(image_format)
    put_file(staff, content)

    response = get_file(owner)

    assert (response.content, response.headers["Content-Type"]) == (content, mime_type)


def test_the_first_upload_to_an_id_stands(owner):
    put_file(owner, encode_image("PNG"))

    assert put_file(owner, encode_image("JPEG")).status_code == 204
    assert get_file(owner).content == encode_image("PNG")


def test_another_store_has_no_file_of_that_id(owner, other_owner):
    put_file(owner, encode_image())

    assert read_error(get_file(other_owner)) == (404, "not_found")


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image("GIF"), encode_image("JPEG")[:-40], encode_image("PNG")[:50]],
    ids=["empty", "svg", "gif", "truncated jpeg", "truncated png"],
)
def test_anything_but_a_whole_jpeg_or_png_is_refused(owner, content):
    assert read_error(put_file(owner, content)) == (422, "invalid_image")


def test_a_file_above_the_size_limit_is_refused(owner):
    content = encode_image().ljust(MAX_FILE_BYTES + 1, b"\0")

    assert read_error(put_file(owner, content)) == (413, "file_too_large")


def test_a_small_file_with_too_many_pixels_is_refused(owner):
    content = encode_image(size=(6000, 6000), mode="1")

    assert read_error(put_file(owner, content)) == (422, "image_too_large")
