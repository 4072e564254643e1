"""Reads the duration of an MP4 or MOV file (ISO/IEC 14496-12) without loading its samples."""

import os
import struct
from pathlib import Path
from typing import BinaryIO

BOX_HEADER = struct.Struct(">I4s")
EXTENDED_BOX_SIZE = struct.Struct(">Q")
# The flags and two timestamps are skipped; the timescale and the duration follow them.
MOVIE_HEADER_VERSION_0 = struct.Struct(">11xII")
MOVIE_HEADER_VERSION_1 = struct.Struct(">19xIQ")
UNKNOWN_DURATIONS = (0, 2**32 - 1, 2**64 - 1)
# Bounds the time spent on a file that consists of millions of empty boxes.
MAX_BOX_COUNT = 1000


def read_duration_sec(path: Path) -> float | None:
    """Return None if the file states no duration, as a fragmented or truncated one does."""
    size_bytes = path.stat().st_size
    with path.open("rb") as file:
        try:
            if not (
                seek_box_payload(file, b"moov", size_bytes) and seek_box_payload(file, b"mvhd", size_bytes)
            ):
                return None
            layout = MOVIE_HEADER_VERSION_1 if file.read(1) == b"\x01" else MOVIE_HEADER_VERSION_0
            timescale, duration = layout.unpack(file.read(layout.size))
        except struct.error:
            return None
    if timescale == 0 or duration in UNKNOWN_DURATIONS:
        return None
    return float(duration / timescale)


def seek_box_payload(file: BinaryIO, expected_type: bytes, max_box_size: int) -> bool:
    """Advance `file` to the payload of the next box of `expected_type`, and return whether there is one."""
    for _ in range(MAX_BOX_COUNT):
        box_size, box_type = BOX_HEADER.unpack(file.read(BOX_HEADER.size))
        header_size = BOX_HEADER.size
        if box_size == 1:
            (box_size,) = EXTENDED_BOX_SIZE.unpack(file.read(EXTENDED_BOX_SIZE.size))
            header_size += EXTENDED_BOX_SIZE.size
        if box_type == expected_type:
            return True
        if not header_size <= box_size <= max_box_size:
            return False
        file.seek(box_size - header_size, os.SEEK_CUR)
    return False
