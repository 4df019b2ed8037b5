"""The ASGI entry point: `uvicorn dawabahi.main:app`."""

import gc

from dawabahi.app import create_app

app = create_app()

# A large push triggers full collections, which would otherwise scan every imported object.
gc.freeze()
