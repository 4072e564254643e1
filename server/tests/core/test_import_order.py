import re
from pathlib import Path

import pytest

import alcada

PACKAGE_DIRECTORY = Path(alcada.__file__).parent
IMPORT_PATTERN = re.compile(r"^\s*(?:from|import) alcada(?:\.| import )(\w+)", re.MULTILINE)
# A package may import only from the rows below its own.
LAYERS = [
    ["migrations", "operations"],
    ["app"],
    ["console", "sync"],
    ["media"],
    ["committees"],
    ["scoring", "documents", "visits", "tasks", "spreadsheets"],
    ["leads", "uploads"],
    ["auth"],
    ["accounts"],
    ["audit", "mail", "pages", "storage"],
    ["core"],
]
LAYER_INDEXES = {package: index for index, layer in enumerate(LAYERS) for package in layer}


@pytest.mark.parametrize(
    "package", sorted(path.parent.name for path in PACKAGE_DIRECTORY.glob("*/__init__.py"))
)
def test_package_imports_only_lower_layers(package):
    source = "\n".join(path.read_text("utf-8") for path in (PACKAGE_DIRECTORY / package).rglob("*.py"))
    lower_packages = {name for name, index in LAYER_INDEXES.items() if index > LAYER_INDEXES[package]}

    assert set(IMPORT_PATTERN.findall(source)) - {package} <= lower_packages
