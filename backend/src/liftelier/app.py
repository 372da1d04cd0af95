from collections.abc import Callable
from typing import Any

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from liftelier.cli import register_commands
from liftelier.clients import events, image_pool, mail, task_queue
from liftelier.clients.sms import SmsSender
from liftelier.config import Config
from liftelier.models.base import db
from liftelier.routes.api import register_api
from liftelier.routes.json_provider import OrjsonProvider
from liftelier.routes.socket_timeout import SocketTimeoutMiddleware
from liftelier.routes.sockets import register_socket_handlers
from liftelier.tasks import register_tasks


class Application(Flask):
    json_provider_class = OrjsonProvider
    # Flask declares a method here, but documents wrapping it as the way to add middleware.
    wsgi_app: Callable[..., Any]


def create_app(config: Config, sms_sender: SmsSender) -> Flask:
    app = Application("liftelier", static_folder=None)
    app.extensions.update(config=config, sms_sender=sms_sender)
    config.media_directory.mkdir(parents=True, exist_ok=True)

    app.config["SQLALCHEMY_DATABASE_URI"] = config.database_url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_pre_ping": True,
        # Keeps phone numbers and token hashes out of logged exceptions.
        "hide_parameters": True,
        **config.engine_options,
    }
    db.init_app(app)
    mail.init_app(app, config)
    image_pool.init_app(app, config)

    register_api(app)
    register_commands(app)
    register_tasks(task_queue.init_app(app, config), config)
    register_socket_handlers(events.init_app(app, config))
    app.wsgi_app = ProxyFix(
        SocketTimeoutMiddleware(app.wsgi_app), x_for=config.trusted_proxy_count, x_proto=0
    )
    return app
