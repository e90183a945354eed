"""The Celery application: `celery --app daymark.worker worker --beat`."""

from typing import Any

from celery import Celery
from celery.signals import worker_process_init

from daymark.database import get_engine
from daymark.settings import get_settings

BROKER_TIMEOUT_SECONDS = 2


def _build_broker_configuration() -> dict[str, Any]:
    settings = get_settings()
    if settings.redis_url is None:
        return {
            "broker_url": f"sqla+{settings.sqlalchemy_url.render_as_string(hide_password=False)}",
            # This transport polls once a second, so a low prefetch count leaves the worker idle.
            "worker_prefetch_multiplier": 16,
        }
    return {
        "broker_url": settings.redis_url,
        "broker_transport_options": {"socket_connect_timeout": BROKER_TIMEOUT_SECONDS},
        "worker_prefetch_multiplier": 1,
    }


celery_app = Celery("daymark", include=["daymark.auth.tasks", "daymark.packages.tasks"])
celery_app.conf.update(
    task_acks_late=True,
    task_reject_on_worker_lost=True,
    task_ignore_result=True,
    # On Redis the default of 0 is the highest priority, so mail precedes a backlog of builds.
    task_routes={"daymark.packages.tasks.*": {"priority": 6}},
    broker_connection_retry_on_startup=True,
    broker_connection_max_retries=None,
    beat_schedule={
        "requeue-stalled-builds": {
            "task": "daymark.packages.tasks.requeue_stalled_builds",
            "schedule": 20,
        },
        "collect-garbage": {"task": "daymark.packages.tasks.collect_garbage", "schedule": 3600},
    },
)
# Evaluated on first use, so that importing a task module needs no settings.
celery_app.add_defaults(_build_broker_configuration)


@worker_process_init.connect
def discard_inherited_connections(**_kwargs: object) -> None:
    """Keep a forked worker process from sharing its parent's pooled connections."""
    get_engine().dispose(close=False)
