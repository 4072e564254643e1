import struct

import pytest

from alcada.media.mp4 import MAX_BOX_COUNT, read_duration_sec
from tests.support.sample_files import build_box, build_movie_box, build_mp4

FILES_OF_45_SECONDS = {
    "movie box last": build_mp4(45),
    "movie box first": build_movie_box(45) + build_box(b"mdat", bytes(64)),
    "timescale of 600": build_movie_box(45, timescale=600),
    "64-bit box size": struct.pack(">I4sQ8x", 1, b"mdat", 24) + build_movie_box(45),
    "64-bit duration": build_box(b"moov", build_box(b"mvhd", struct.pack(">B19xIQ", 1, 1000, 45_000))),
}
FILES_WITHOUT_DURATION = {
    "fragmented": build_mp4(0),
    "truncated samples": build_mp4()[:40],
    "truncated movie header": build_movie_box(45)[:30],
    "zero timescale": build_movie_box(45, timescale=0),
    "zero box size": struct.pack(">I4s", 0, b"mdat") + build_movie_box(45),
    "box larger than the file": struct.pack(">I4sQ", 1, b"mdat", 2**64 - 1),
    "too many boxes": build_box(b"free", b"") * MAX_BOX_COUNT + build_movie_box(45),
}


@pytest.mark.parametrize("layout", FILES_OF_45_SECONDS)
def test_duration_comes_from_the_movie_header(tmp_path, layout):
    path = tmp_path / "video.mp4"
    path.write_bytes(FILES_OF_45_SECONDS[layout])

    assert read_duration_sec(path) == 45


@pytest.mark.parametrize("layout", FILES_WITHOUT_DURATION)
def test_unreadable_duration_is_none(tmp_path, layout):
    path = tmp_path / "video.mp4"
    path.write_bytes(FILES_WITHOUT_DURATION[layout])

    assert read_duration_sec(path) is None
