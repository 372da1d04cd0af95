from gevent import monkey

if __name__ == "__main__":
    # As gunicorn's gevent worker does, patch the standard library before anything imports it.
    monkey.patch_all()

    from dev.server.main import run_server

    run_server()
