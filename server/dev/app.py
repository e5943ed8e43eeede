"""The production application, plus the mailbox, the preview's origin and /dev."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.config import PREVIEW_URL
from dev.mailbox import Mailbox
from dev.router import router
from platen.config import Settings
from platen.main import create_app


def create_dev_app(settings: Settings, mailbox: Mailbox) -> FastAPI:
    app = create_app(settings, mailbox, [f"{PREVIEW_URL}/oauth-callback.html"])
    app.include_router(router)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=[PREVIEW_URL],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
