"""Rewrites openapi.json: `python -m troyline.export_openapi`."""

import json
from pathlib import Path

from troyline.database import create_database_engine
from troyline.main import create_app
from troyline.settings import Settings

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    app = create_app(create_database_engine(Settings().database_url))
    return json.dumps(app.openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi())
