"""The sample API: `python -m dev.api --host 127.0.0.1 --port 8000`."""

from dev.sample_article_pages import create_article_router
from dev.sample_calendar import ALWAYS_OPEN_CALENDAR
from dev.sample_database import open_sample_database
from troyline.main import create_app, serve_app
from troyline.settings import Settings, configure_logging


def main() -> None:
    settings = Settings()
    configure_logging(settings)
    app = create_app(open_sample_database(settings), ALWAYS_OPEN_CALENDAR)
    app.include_router(create_article_router())
    serve_app(app)


if __name__ == "__main__":
    main()
