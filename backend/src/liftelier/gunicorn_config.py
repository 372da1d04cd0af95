"""Settings for `gunicorn --config python:liftelier.gunicorn_config`. Command-line options override them."""

import gc

wsgi_app = "liftelier.wsgi:app"
# Thread workers stall once sockets occupy every thread.
worker_class = "gevent"
# Each open socket is a connection. A worker at this limit accepts no request.
worker_connections = 4000
# Seconds. Longer than a load balancer's usual 60, so that it never reuses a connection as it closes.
keepalive = 75
# Seconds. Sockets never end on their own, so a worker that has any waits this long to stop.
graceful_timeout = 10
# Its default path is in the home directory, which a service account may lack.
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    # Each full garbage collection would otherwise scan every imported module, blocking all requests.
    gc.freeze()
