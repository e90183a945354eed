"""Loaded by the development worker: shows tile progress without Celery's own INFO messages."""

import logging

logging.getLogger("daymark").setLevel(logging.INFO)
