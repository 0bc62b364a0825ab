from fastapi import APIRouter, Response
from sqlalchemy import Engine
from sqlmodel import Session, select

from troyline.clock import get_now
from troyline.database import CONNECTION_ERRORS
from troyline.health.models import DataSetRefresh
from troyline.health.schemas import Health


def create_health_router(engine: Engine) -> APIRouter:
    router = APIRouter()

    @router.get("/health", responses={503: {"model": Health}})
    def get_health(response: Response) -> Health:
        """The database state and the age of each data set. Never cached."""
        response.headers["cache-control"] = "no-store"
        try:
            return Health(database="up", age_seconds=read_data_set_ages(engine))
        except CONNECTION_ERRORS:
            response.status_code = 503
            return Health(database="down", age_seconds={})

    return router


def read_data_set_ages(engine: Engine) -> dict[str, int]:
    with Session(engine) as session:
        refreshes = session.exec(select(DataSetRefresh).order_by(DataSetRefresh.name)).all()
    now = get_now()
    return {row.name: int((now - row.refreshed_at).total_seconds()) for row in refreshes}
