"""FastAPI dependencies for the application context and the request's transaction."""

from collections.abc import AsyncIterator, Iterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.orm import Session

from shoalbook.context import AppContext


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_client_address(request: Request) -> str:
    """Behind a proxy, Uvicorn's FORWARDED_ALLOW_IPS decides which header to trust."""
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]


async def reserve_connection(request: Request) -> AsyncIterator[None]:
    """Queue for a pooled connection on the event loop.

    A request that queued in a worker thread could take the last thread from a request that
    already holds a connection, and the two would deadlock.
    """
    async with request.app.state.connection_semaphore:
        yield


def open_transaction(
    context: Context, _reservation: Annotated[None, Depends(reserve_connection, scope="function")]
) -> Iterator[Session]:
    """Commit before the response is sent, or roll back when the route raises."""
    with context.session_factory.begin() as session:
        yield session


DatabaseSession = Annotated[Session, Depends(open_transaction, scope="function")]
