from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from telli.context import Context
from telli.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(context: Context) -> Health:
    with context.database.read_sessionmaker.begin() as db_session:
        db_session.execute(select(1))
    return Health(status="ok")
