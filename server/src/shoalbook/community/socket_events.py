"""The Socket.IO events of the feed.

Every socket receives every event, so payloads hold only IDs and counts. The text comes from
the HTTP routes, which apply each caller's blocks.
"""

from typing import ClassVar
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks
from starlette.routing import BaseRoute

from shoalbook.context import AppContext
from shoalbook.schemas import ApiModel


class SocketEvent(ApiModel):
    event_name: ClassVar[str]


class PostNewEvent(SocketEvent):
    """The payload of the Socket.IO event `post:new`."""

    event_name = "post:new"

    post_id: UUID
    author_id: UUID


class PostLikeEvent(SocketEvent):
    """The payload of the Socket.IO event `post:like`, sent for a like and for its removal."""

    event_name = "post:like"

    post_id: UUID
    like_count: int


class CommentNewEvent(SocketEvent):
    """The payload of the Socket.IO event `comment:new`."""

    event_name = "comment:new"

    post_id: UUID
    comment_id: UUID
    author_id: UUID


def broadcast_after_commit(tasks: BackgroundTasks, context: AppContext, event: SocketEvent) -> None:
    tasks.add_task(context.realtime.broadcast_event, event.event_name, event)


def describe_callbacks(event_type: type[SocketEvent], *, operation_id: str) -> list[BaseRoute]:
    """Return a route's `callbacks`, which put `event_type` into the OpenAPI file."""

    def receive_event(payload: event_type) -> None: ...  # type: ignore[valid-type]

    router = APIRouter()
    router.add_api_route(
        "/socket.io",
        receive_event,
        methods=["POST"],
        name=event_type.event_name,
        operation_id=operation_id,
        responses={"4XX": {"description": "Never sent: events are not acknowledged"}},
    )
    return router.routes
