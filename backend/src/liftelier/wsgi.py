"""Entry point of gunicorn and of `flask --app liftelier.wsgi`."""

from liftelier.production import create_production_app

app = create_production_app()
