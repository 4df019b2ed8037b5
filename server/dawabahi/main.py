"""The ASGI entry point: `uvicorn dawabahi.main:app`."""

from dawabahi.app import create_app

app = create_app()
