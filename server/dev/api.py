"""The sample API: `python -m dev.api --host 127.0.0.1 --port 8000`."""

from dev.sample_calendar import ALWAYS_OPEN_CALENDAR
from dev.sample_database import open_sample_database
from troyline.main import create_app, serve_app
from troyline.settings import Settings, configure_logging


def main() -> None:
    settings = Settings()
    configure_logging(settings)
    app = create_app(open_sample_database(settings), ALWAYS_OPEN_CALENDAR)
    serve_app(app)


if __name__ == "__main__":
    main()
