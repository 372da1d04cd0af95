"""Entry point of `gunicorn --worker-class gevent liftelier.wsgi:app` and `flask --app liftelier.wsgi`."""

from liftelier.production import create_production_app

app = create_production_app()
