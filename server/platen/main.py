"""The application factory: `uvicorn --factory platen.main:create_app`."""

import gc
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from pydantic.json_schema import models_json_schema

from platen import health
from platen.auth.error_pages import add_error_page_handlers
from platen.auth.router import router as auth_router
from platen.body_limit import BodyLimitMiddleware
from platen.config import Settings, load_settings
from platen.database import (
    create_connection_semaphore,
    create_database_engine,
    create_session_factory,
)
from platen.error_handlers import add_error_handlers
from platen.errors import ErrorResponse
from platen.intake.router import router as intake_router
from platen.issues.router import router as issues_router
from platen.kiosks.router import router as kiosks_router
from platen.mail.sender import MailSender, SmtpMailSender
from platen.notifications.router import router as notifications_router
from platen.organizations.router import router as organizations_router
from platen.photos.router import router as photos_router
from platen.printers.router import router as printers_router
from platen.realtime.lifespan import run_realtime
from platen.realtime.router import router as realtime_router
from platen.realtime.schemas import SOCKET_SCHEMAS
from platen.request_logging import RequestLoggingMiddleware, configure_logging
from platen.tasks.router import router as tasks_router
from platen.users.router import router as users_router

# At Python's default, the collector rescans a long list's rows while it is built.
GC_ALLOCATION_THRESHOLD = 100_000
ROUTERS = (
    health.router,
    tasks_router,
    printers_router,
    intake_router,
    notifications_router,
    users_router,
    auth_router,
    photos_router,
    issues_router,
    kiosks_router,
    organizations_router,
    realtime_router,
)


@asynccontextmanager
async def _run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    async with run_realtime(app):
        yield
    await app.state.engine.dispose()


def _create_unconfigured_app() -> FastAPI:
    app = FastAPI(
        title="Platen",
        version=version("platen"),
        lifespan=_run_lifespan,
        responses={
            "4XX": {"model": ErrorResponse, "description": "Request refused"},
            503: {"model": ErrorResponse, "description": "Database unavailable"},
        },
        generate_unique_id_function=lambda route: route.name,
        redirect_slashes=False,
        # The documentation pages load their scripts from a third-party host.
        docs=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/auth/static", StaticFiles(packages=[("platen.auth", "static")]))
    add_error_page_handlers(app)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLoggingMiddleware)
    return app


def create_app(
    settings: Settings | None = None,
    mail_sender: MailSender | None = None,
    extra_redirect_uris: Sequence[str] = (),
) -> FastAPI:
    configure_logging()
    settings = settings or load_settings(Settings)
    app = _create_unconfigured_app()
    app.state.settings = settings
    app.state.engine = create_database_engine(settings.database_url)
    app.state.session_factory = create_session_factory(app.state.engine)
    app.state.connection_semaphore = create_connection_semaphore()
    app.state.mail_sender = mail_sender or SmtpMailSender(
        settings.smtp_url, settings.mail_from
    )
    app.state.extra_redirect_uris = extra_redirect_uris
    return app


def build_openapi_schema() -> dict[str, object]:
    """Return the content of openapi.json, which needs no environment."""
    schema = _create_unconfigured_app().openapi()
    _, socket_schema = models_json_schema(
        [(model, "serialization") for model in SOCKET_SCHEMAS],
        ref_template="#/components/schemas/{model}",
    )
    components = schema["components"]
    components["schemas"] = socket_schema["$defs"] | components["schemas"]
    return schema
