from typing import Annotated

from pydantic import Field

from shoalbook.schemas import ApiModel, Email, Text
from shoalbook.users.schemas import UserProfile


class CodeRequest(ApiModel):
    email: Email


class CodeVerification(ApiModel):
    email: Email
    code: Annotated[Text, Field(min_length=1, max_length=32)]


class SessionResponse(ApiModel):
    token: str
    user: UserProfile
