import json
from pathlib import Path

from fastapi import FastAPI

from alcada.app import API_TITLE, API_VERSION
from alcada.routes import register_routes

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"

if __name__ == "__main__":
    app = FastAPI(title=API_TITLE, version=API_VERSION)
    register_routes(app)
    OUTPUT_PATH.write_text(json.dumps(app.openapi(), indent=2, ensure_ascii=False) + "\n", encoding="utf-8")
