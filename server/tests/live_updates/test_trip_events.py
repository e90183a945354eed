from contextlib import contextmanager
from datetime import timedelta

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import text

from daymark.auth import tokens
from daymark.live_updates import listener, router
from daymark.live_updates.service import notify_trip_changed
from tests.factories import create_track, create_trip, create_user

TRIP_CHANGED = {"type": "tripChanged", "tripId": "trip-1"}


@contextmanager
def open_socket(client, user):
    with client.websocket_connect("/trip-events") as socket:
        socket.send_json({"accessToken": tokens.encode_access_token(user.id)})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as raised:
        socket.receive_json()
    return raised.value.code


def terminate_listener_connection(session):
    session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND query LIKE 'LISTEN %'"
        )
    )


@pytest.fixture
def socket(client, session, user, monkeypatch):
    """An open socket of `user`, whose trip "trip-1" uses the track "ridge"."""
    monkeypatch.setattr(listener, "RECONNECT_DELAY_SECONDS", 0)
    create_trip(session, user, track_ids=[create_track(session, "ridge").id])
    with open_socket(client, user) as socket:
        yield socket


def test_republished_trip_is_announced(backoffice, user, socket):
    backoffice.publish_trip(user, title="Renamed")

    assert socket.receive_json() == TRIP_CHANGED


def test_changed_track_is_announced_for_its_trips(backoffice, socket):
    backoffice.publish_track("ridge", grading=5)

    assert socket.receive_json() == TRIP_CHANGED


def test_deleted_trip_is_announced(backoffice, socket):
    backoffice.delete("/trips/trip-1")

    assert socket.receive_json() == TRIP_CHANGED


def test_reassigned_trip_is_announced_to_its_previous_owner(backoffice, session, socket):
    backoffice.publish_trip(create_user(session))

    assert socket.receive_json() == TRIP_CHANGED


def test_another_users_trip_is_not_announced(backoffice, session, user, socket):
    backoffice.publish_trip(create_user(session), "foreign")
    backoffice.publish_trip(user, "trip-1")

    assert socket.receive_json() == TRIP_CHANGED


def test_rolled_back_change_is_not_announced(backoffice, session, user, socket):
    notify_trip_changed(session, [create_trip(session, user, "rolled-back").id])
    session.rollback()
    backoffice.publish_trip(user, "trip-1")

    assert socket.receive_json() == TRIP_CHANGED


def test_listener_outage_closes_the_socket(session, socket):
    terminate_listener_connection(session)

    assert receive_close_code(socket) == 1013


def test_events_resume_after_a_listener_outage(client, backoffice, session, user, socket):
    terminate_listener_connection(session)
    receive_close_code(socket)

    with open_socket(client, user) as new_socket:
        backoffice.delete("/trips/trip-1")

        assert new_socket.receive_json() == TRIP_CHANGED


def test_idle_socket_gets_heartbeats(client, user, monkeypatch):
    monkeypatch.setattr(router, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    with open_socket(client, user) as socket:
        assert socket.receive_json() == {"type": "heartbeat"}


@pytest.mark.parametrize(
    "frame", [{"text": '{"accessToken": "invalid"}'}, {"text": "not JSON"}, {"bytes": b"\xff"}]
)
def test_invalid_first_message_closes_the_socket(client, frame):
    with client.websocket_connect("/trip-events") as socket:
        socket.send({"type": "websocket.receive", **frame})

        assert receive_close_code(socket) == 4401


def test_socket_that_never_authenticates_is_closed(client, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    with client.websocket_connect("/trip-events") as socket:
        assert receive_close_code(socket) == 4401


def test_socket_closes_when_its_token_expires(client, user, monkeypatch):
    monkeypatch.setattr(tokens, "ACCESS_TOKEN_LIFETIME", timedelta(seconds=2))

    with open_socket(client, user) as socket:
        assert receive_close_code(socket) == 4401
