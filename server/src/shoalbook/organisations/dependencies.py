from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends

from shoalbook.auth.dependencies import CurrentUser
from shoalbook.dependencies import DatabaseSession
from shoalbook.errors import ApiError
from shoalbook.organisations.service import list_administered_organisations
from shoalbook.users.models import User


@dataclass(frozen=True)
class Admin:
    user: User
    org_ids: list[UUID]

    def resolve_org_id(self, org_id: UUID | None) -> UUID:
        """Return the organisation to act for; an admin of only one may omit `org_id`."""
        if org_id is None and len(self.org_ids) == 1:
            return self.org_ids[0]
        if org_id is None:
            raise ApiError(422, "organisation_required", "orgId is required for this admin")
        if org_id not in self.org_ids:
            raise ApiError(403, "forbidden", "The caller is not an admin of orgId")
        return org_id


def get_current_admin(session: DatabaseSession, user: CurrentUser) -> Admin:
    organisations = list_administered_organisations(session, user_id=user.id)
    if not organisations:
        raise ApiError(403, "forbidden", "The route requires the admin role")
    return Admin(user=user, org_ids=[organisation.id for organisation in organisations])


CurrentAdmin = Annotated[Admin, Depends(get_current_admin)]
