"""Command-line management of API keys."""

from typing import Annotated

import typer

from daymark.backoffice import api_keys
from daymark.database import open_session
from daymark.errors import ApiError

KeyName = Annotated[str, typer.Argument(help="A label for the system that uses the key.")]


def create_api_key(name: KeyName) -> None:
    """Create a back-office API key and print it. It cannot be shown again."""
    try:
        with open_session() as session:
            key = api_keys.create_api_key(session, name)
    except ApiError as error:
        raise typer.BadParameter(str(error), param_hint="NAME") from error
    typer.echo(key)


def revoke_api_key(name: KeyName) -> None:
    """Revoke a back-office API key with immediate effect."""
    try:
        with open_session() as session:
            api_keys.revoke_api_key(session, name)
    except ApiError as error:
        raise typer.BadParameter(str(error), param_hint="NAME") from error


def list_api_keys() -> None:
    """Print the name and creation date of each back-office API key."""
    with open_session() as session:
        for api_key in api_keys.list_api_keys(session):
            typer.echo(f"{api_key.name}\t{api_key.created_at:%Y-%m-%d}")
