"""Entry point of `celery --app liftelier.worker worker` and `celery --app liftelier.worker beat`."""

from liftelier.production import create_production_app

celery = create_production_app().extensions["celery"]
