"""Real server processes on loopback, for tests and benchmarks."""

import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path

STARTUP_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(
    condition: Callable[[], object], timeout_seconds: float = STARTUP_TIMEOUT_SECONDS
) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after {timeout_seconds} s")
        time.sleep(POLL_INTERVAL_SECONDS)


@contextmanager
def run_process(
    command: Sequence[str], log_path: Path, ready_text: str, ready_count: int = 1
) -> Iterator[None]:
    """Run `command` for the block, which starts once the log has `ready_count` of `ready_text`."""
    with log_path.open("w") as log, subprocess.Popen(command, stdout=log, stderr=log) as process:

        def is_ready() -> bool:
            if process.poll() is not None:
                raise RuntimeError(f"{' '.join(command)} exited:\n{log_path.read_text()}")
            return log_path.read_text().count(ready_text) >= ready_count

        try:
            wait_until(is_ready)
            yield
        finally:
            process.terminate()


@contextmanager
def run_api(log_path: Path, worker_count: int = 1, port: int | None = None) -> Iterator[str]:
    """Run uvicorn with this process's environment, and yield its base URL."""
    port = port or find_free_port()
    command = [sys.executable, "-m", "uvicorn", "--factory", "daymark.main:create_app"]
    options = [
        f"--port={port}",
        f"--workers={worker_count}",
        "--timeout-keep-alive=75",
        "--timeout-worker-healthcheck=60",
    ]
    with run_process([*command, *options], log_path, "startup complete", worker_count):
        wait_until(lambda: _is_port_open(port))
        yield f"http://127.0.0.1:{port}"


def _is_port_open(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0
