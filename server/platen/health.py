"""The health check for load balancers and the app's connectivity probe."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from platen.database import DatabaseSession
from platen.schemas import ApiModel

SELECT_ONE = text("SELECT 1")

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_health(session: DatabaseSession) -> HealthResponse:
    await session.execute(SELECT_ONE)
    return HealthResponse()
