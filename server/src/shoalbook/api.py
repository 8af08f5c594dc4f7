"""The HTTP routes, without a context: enough to generate the OpenAPI file."""

from fastapi import FastAPI

from shoalbook.account.router import router as account_router
from shoalbook.auth.router import router as auth_router
from shoalbook.community.router import router as community_router
from shoalbook.entries.router import router as entries_router
from shoalbook.errors import ErrorBody, register_error_handlers
from shoalbook.events.router import router as events_router
from shoalbook.health import router as health_router
from shoalbook.media.router import router as media_router
from shoalbook.projects.router import router as projects_router
from shoalbook.reports.router import router as reports_router
from shoalbook.science.router import router as science_router
from shoalbook.species.router import router as species_router
from shoalbook.users.router import router as users_router
from shoalbook.zones.router import router as zones_router

ROUTERS = (
    health_router,
    account_router,
    auth_router,
    community_router,
    entries_router,
    events_router,
    media_router,
    projects_router,
    reports_router,
    science_router,
    species_router,
    users_router,
    zones_router,
)


def create_api() -> FastAPI:
    api = FastAPI(
        title="Shoalbook API",
        version="1.0.0",
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
        docs=None,
    )
    register_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api
