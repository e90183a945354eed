"""The `daymark` command."""

import typer

from daymark.backoffice.commands import create_api_key, list_api_keys, revoke_api_key
from daymark.gpx.commands import inspect_gpx
from daymark.regions.commands import import_region

app = typer.Typer(
    help="Administer a Daymark server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
for command in (create_api_key, list_api_keys, revoke_api_key, import_region, inspect_gpx):
    app.command()(command)
