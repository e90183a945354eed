"""Behaviour that shows only in real uvicorn processes."""

import json
import os
import subprocess
import sys
from contextlib import ExitStack
from pathlib import Path

import httpx2
import pytest
from websockets.sync.client import connect

from daymark.auth.passwords import password_context
from daymark.auth.tokens import encode_access_token
from tests.auth.support import PASSWORD, log_in, refresh_tokens
from tests.backoffice_client import build_day, build_item
from tests.factories import create_user
from tests.processes import run_api

SCHEMATHESIS_CONFIG_PATH = Path(__file__).with_name("schemathesis.toml")


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("uvicorn") / "api.log"


@pytest.fixture(scope="module")
def api(engine, log_path):
    with (
        run_api(log_path, worker_count=2) as base_url,
        httpx2.Client(base_url=base_url, trust_env=False, timeout=30) as api,
    ):
        yield api


def open_socket(api, query=""):
    return connect(f"ws://127.0.0.1:{api.base_url.port}/trip-events{query}", proxy=None)


def test_change_published_in_another_process_reaches_every_socket(api, backoffice, user):
    with ExitStack() as stack:
        sockets = [stack.enter_context(open_socket(api)) for _ in range(10)]
        for socket in sockets:
            socket.send(json.dumps({"accessToken": encode_access_token(user.id)}))
            socket.recv(timeout=30)

        backoffice.publish_trip(user)

        events = [json.loads(socket.recv(timeout=30)) for socket in sockets]
    assert events == [{"type": "tripChanged", "tripId": "trip-1"}] * 10


def test_log_has_no_tile_coordinates(api, log_path):
    api.get("/tiles/1/15/16523/12095.jpg")

    assert '"GET /tiles HTTP/1.1" 404' in log_path.read_text()
    assert "16523/12095" not in log_path.read_text()


def test_log_has_no_password_or_token(api, session, log_path):
    user = create_user(session, password_hash=password_context.hash(PASSWORD))
    token_pair = log_in(api, user.email).json()
    access_token, refresh_token = token_pair["access_token"], token_pair["refresh_token"]

    refresh_tokens(api, refresh_token)
    api.get("/me", params={"access_token": access_token})
    with open_socket(api, f"?accessToken={access_token}"):
        log = log_path.read_text()

    assert "WebSocket /trip-events" in log
    assert [secret for secret in (PASSWORD, access_token, refresh_token) if secret in log] == []


def test_schemathesis_finds_no_server_error_or_schema_violation(
    api, backoffice, user, api_key_headers, tmp_path
):
    backoffice.publish_track("ridge")
    backoffice.publish_trip(user, days=[build_day(trackId="ridge", items=[build_item()])])
    environment = os.environ | {
        "ACCESS_TOKEN": encode_access_token(user.id),
        "API_KEY": api_key_headers["X-API-Key"],
        "USER_ID": str(user.id),
    }
    command = [
        sys.executable,
        "-m",
        "schemathesis.cli",
        f"--config-file={SCHEMATHESIS_CONFIG_PATH}",
        "run",
        f"--max-examples={os.environ.get('FUZZ_EXAMPLE_COUNT', '5')}",
        str(api.base_url.join("/openapi.json")),
    ]

    result = subprocess.run(command, env=environment, cwd=tmp_path, capture_output=True, text=True)

    assert result.returncode == 0, result.stdout + result.stderr
