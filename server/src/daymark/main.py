"""The ASGI application: `uvicorn --factory daymark.main:create_app`."""

from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from daymark.auth.router import router as auth_router
from daymark.backoffice.router import router as backoffice_router
from daymark.error_handlers import add_error_handlers
from daymark.gpx.router import router as gpx_router
from daymark.health import router as health_router
from daymark.images.router import backoffice_router as image_upload_router
from daymark.images.router import router as images_router
from daymark.live_updates.router import router as live_updates_router
from daymark.log_scrubbing import install_log_scrubbing
from daymark.packages.router import router as packages_router
from daymark.ratings.router import router as ratings_router
from daymark.settings import get_settings
from daymark.tiles.router import router as tiles_router
from daymark.trips.router import router as trips_router
from daymark.users.router import router as users_router
from daymark.worker import celery_app

# Back-office routes set their own, higher limit.
MAX_BODY_BYTES = 64 * 1024
GZIP_LEVEL = 2

ROUTERS = [
    auth_router,
    users_router,
    trips_router,
    packages_router,
    images_router,
    ratings_router,
    live_updates_router,
    tiles_router,
    backoffice_router,
    gpx_router,
    image_upload_router,
    health_router,
]


def create_api() -> FastAPI:
    """Return the application with its routes only. It reads no settings."""
    app = FastAPI(
        title="Daymark",
        version=version("daymark"),
        generate_unique_id_function=lambda route: to_camel(route.name),
        max_body_size=MAX_BODY_BYTES,
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    return app


def create_app() -> FastAPI:
    """Return the application to serve. Raises if a setting is missing or invalid."""
    settings = get_settings()
    install_log_scrubbing()
    # Celery would otherwise bind each task on its first use, which is not thread-safe.
    celery_app.finalize()
    app = create_api()
    app.add_middleware(
        GZipMiddleware,
        compresslevel=GZIP_LEVEL,
        exclude_content_types=("image/*", "application/octet-stream"),
    )
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["ETag", "Retry-After"],
        )
    return app
