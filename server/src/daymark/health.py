from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from daymark.database import DatabaseSession
from daymark.errors import describe_errors
from daymark.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health", responses=describe_errors(503))
def get_health(session: DatabaseSession) -> Health:
    """Succeed if this process can query PostgreSQL."""
    session.execute(select(1))
    return Health()
