from daymark.cli import app

app(prog_name="daymark")
