import json
from pathlib import Path

import click
from flask import Flask

from liftelier.routes.api import register_api

OPENAPI_PATH = Path(__file__).parents[2] / "backend" / "openapi.json"


@click.command()
@click.option("--check", "should_check", is_flag=True, help="Fail if the file is out of date; write nothing.")
def write_openapi(should_check: bool) -> None:
    """Write backend/openapi.json from the server's routes and schemas."""
    document = json.dumps(register_api(Flask(__name__)).to_dict(), indent=2) + "\n"
    if not should_check:
        OPENAPI_PATH.write_text(document)
    elif OPENAPI_PATH.read_text() != document:
        raise SystemExit("backend/openapi.json is out of date; run `npm run generate:api`.")


if __name__ == "__main__":
    write_openapi()
