"""Helpers that run the server's programs, with the test run's environment, on 127.0.0.1."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

from tests.support import wait_until

SERVER_DIRECTORY = Path(__file__).parent.parent


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_process(command, environment=None, **options):
    environment = {**os.environ, **(environment or {})}
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment, **options) as process:
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_api(environment=None, **options):
    """Yield the `host:port` of a new API process."""
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", "dawabahi.main:app", "--host", "127.0.0.1"]
    with run_process([*command, "--port", str(port)], environment, **options):
        wait_until(lambda: is_listening(port), timeout_seconds=90)
        yield f"127.0.0.1:{port}"


@contextmanager
def run_redis(port):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with run_process(command, stdout=subprocess.DEVNULL):
        wait_until(lambda: is_listening(port))
        yield
