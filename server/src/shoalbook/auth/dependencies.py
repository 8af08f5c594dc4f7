from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from shoalbook.auth.sessions import Caller, UnauthorizedError, authenticate_token
from shoalbook.dependencies import Context, DatabaseSession
from shoalbook.users.models import User

bearer_scheme = HTTPBearer(auto_error=False)


def get_caller(
    context: Context,
    session: DatabaseSession,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Caller:
    if credentials is None:
        raise UnauthorizedError("invalid_token", "The Authorization header has no bearer token")
    secret_key = context.settings.secret_key.get_secret_value()
    return authenticate_token(session, token=credentials.credentials, secret_key=secret_key)


CurrentCaller = Annotated[Caller, Depends(get_caller)]


async def get_current_user(caller: CurrentCaller) -> User:
    return caller.user


CurrentUser = Annotated[User, Depends(get_current_user)]
