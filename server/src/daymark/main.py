"""The ASGI application: `uvicorn --factory daymark.main:create_app`."""

from fastapi import FastAPI

from daymark.error_handlers import add_error_handlers


def create_api() -> FastAPI:
    """Return the application with its routes. It reads no settings."""
    app = FastAPI(title="Daymark", version="1.0.0")
    add_error_handlers(app)
    return app


def create_app() -> FastAPI:
    return create_api()
