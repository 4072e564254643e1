import struct
from io import BytesIO
from zipfile import ZipFile

from PIL import Image

PDF_CONTENT = b"%PDF-1.7\n%\xe2\xe3\xcf\xd3\n1 0 obj\n<< /Type /Catalog >>\nendobj\n%%EOF\n"
WEBM_CONTENT = b"\x1a\x45\xdf\xa3\x87\x42\x82\x84webm"
EXECUTABLE_CONTENT = b"MZ\x90\x00\x03\x00\x00\x00"
HTML_CONTENT = b"<!doctype html><script>alert(1)</script>"


def build_image(image_format="JPEG", size=(64, 48), mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def build_zip(member_name, member_content=b"<xml/>"):
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        archive.writestr(member_name, member_content)
    return output.getvalue()


def build_box(box_type, payload):
    return struct.pack(">I4s", 8 + len(payload), box_type) + payload


def build_movie_box(duration_sec, timescale=1000):
    movie_header = struct.pack(">12xII80x", timescale, round(duration_sec * timescale))
    return build_box(b"moov", build_box(b"mvhd", movie_header))


def build_mp4(duration_sec=12, brand=b"isom"):
    """Place the movie box after the samples, as phone cameras do."""
    file_type_box = build_box(b"ftyp", brand + bytes(4) + brand)
    return file_type_box + build_box(b"mdat", bytes(64)) + build_movie_box(duration_sec)
