"""Removal of private URL parts from uvicorn's logs."""

import logging
import re

# A tile's coordinates reveal where a traveller is.
TILE_PATH_PATTERN = re.compile(r"/tiles/.*")


def _scrub_argument(argument: object) -> object:
    if not (isinstance(argument, str) and argument.startswith("/")):
        return argument
    # No route takes a credential in its query string, but a mistaken client may send one.
    path, _, _query = argument.partition("?")
    return TILE_PATH_PATTERN.sub("/tiles", path)


def _scrub_record(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(_scrub_argument(argument) for argument in record.args)
    return True


def install_log_scrubbing() -> None:
    # uvicorn logs WebSocket handshakes on "uvicorn.error".
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(_scrub_record)
