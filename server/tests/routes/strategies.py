"""Hypothesis strategies for input that a parser, a validator or SQLite might not expect."""

import math
from urllib.parse import quote

from hypothesis import strategies as st

EDGE_TEXTS = [
    "",
    " ",
    "\x00",
    "abc\x00def",
    "\ud800",
    "abc\udfff",
    "\r\nLocation: /",
    "%_\\",
    "{0}{name}",
    "<b>&",
    # NFKD expands this character to four words.
    "\ufdfa" * 200,
    "a" * 10_001,
    "NaN",
    "-1",
    "1e999",
    "9" * 5000,
    str(2**63),
    "0000-01-01",
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+23:59",
    "2000-01-01T00:00:00+23:59",
    "2100-12-31T23:59:59.999999-23:59",
    "9999-12-31T23:59:59-23:59",
    "2030-02-30T25:00:00Z",
]
EDGE_NUMBERS = [0, -1, 2**31, 2**63, -(2**63) - 1, 10**400, 5e-324, 1e308, math.nan, math.inf, -math.inf]
EDGE_CONTENTS = [
    b"",
    b"null",
    b"[" * 100_000,
    b"[" * 500 + b"]" * 500,
    b'{"terms":' * 500 + b"1" + b"}" * 500,
    b'{"version":' + b"9" * 5000 + b"}",
    b'{"\\ud800":1}',
    b"\xff\xfe{\x00",
    b"%ff=%&" * 2000,
    b"--part\r\n\r\n\r\n--part--\r\n",
    b'--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ntruncated',
    b"--part\r\nContent-Disposition: form-data; name*=undefined''a; filename*0*=\xff\r\n\r\n\r\n--part--\r\n",
]
EDGE_HEADER_VALUES = [
    b"",
    b"\xff",
    b"a" * 5000,
    b"Bearer",
    b"Bearer \xff.\xff.\xff",
    b"Bearer e30.e30.",
    b"Bearer " + b"W1tb" * 2000 + b".e30.",
    b"bytes=-",
    b"bytes=5-1",
    b"bytes=0-0,2-3",
    b"bytes=" + b"9" * 5000 + b"-",
    b"Thu, 99 Jan 99999 99:99:99 GMT",
    b"multipart/form-data",
    b"multipart/form-data; boundary=",
    b"multipart/form-data; boundary=" + b"a" * 5000,
    b"multipart/form-data; boundary=part; charset=undefined",
    b"multipart/form-data; boundary=part; charset*0*=undefined''a; charset*=a",
    b"application/json; charset=undefined",
    b"application/x-www-form-urlencoded",
    b'"\\000\\012\\377"',
]
HEADER_NAMES = [
    "Accept-Encoding",
    "Accept-Language",
    "Authorization",
    "Content-Type",
    "Cookie",
    "Host",
    "Idempotency-Key",
    "If-Modified-Since",
    "If-None-Match",
    "If-Range",
    "Origin",
    "Range",
]

texts = st.sampled_from(EDGE_TEXTS) | st.text(st.characters(exclude_categories=()))
path_segments = texts.map(lambda text: quote(text, safe="", errors="surrogatepass"))
json_scalars = texts | st.sampled_from([*EDGE_NUMBERS, None, True]) | st.integers() | st.floats()
json_values = json_scalars | st.recursive(
    json_scalars, lambda children: st.lists(children) | st.dictionaries(texts, children), max_leaves=4
)
# An HTTP server refuses control characters in a header before the application runs.
header_values = st.sampled_from(EDGE_HEADER_VALUES) | st.lists(st.integers(0x20, 0xFF)).map(bytes)


@st.composite
def corrupt_content(draw, content):
    """Replace a slice of `content` with arbitrary bytes."""
    start_index = draw(st.integers(0, len(content)))
    end_index = draw(st.integers(start_index, len(content)))
    return content[:start_index] + draw(st.binary()) + content[end_index:]


@st.composite
def replace_one_value(draw, fields, values):
    """Replace one field of `fields`, or of an object nested in it, with one of `values`."""
    name = draw(st.sampled_from(list(fields)))
    if isinstance(fields[name], dict) and draw(st.booleans()):
        return fields | {name: draw(replace_one_value(fields[name], values))}
    return fields | {name: draw(values)}
