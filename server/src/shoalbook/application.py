"""Joins the routes, the middleware and a context into an ASGI application."""

import anyio
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from shoalbook.api import create_api
from shoalbook.body_limits import BodyLimitMiddleware
from shoalbook.cache_control import NoStoreMiddleware
from shoalbook.context import AppContext
from shoalbook.database import POOL_SIZE


def create_application(context: AppContext) -> FastAPI:
    app = create_api()
    app.state.context = context
    app.state.connection_semaphore = anyio.Semaphore(POOL_SIZE)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=3)
    app.mount("/socket.io", context.realtime.asgi_app)
    return app
