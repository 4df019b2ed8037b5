"""Resolves the caller's membership. Every query of a store's data starts from its `store_id`."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import bindparam, select

from dawabahi.accounts.dependencies import AccessClaims
from dawabahi.accounts.models import AuthSession
from dawabahi.accounts.tokens import create_revoked_session_error
from dawabahi.core.database import DatabaseSession
from dawabahi.core.errors import ApiError
from dawabahi.stores.models import Member

MEMBERSHIP_QUERY = (
    select(AuthSession.id, Member)
    .outerjoin(
        Member,
        (Member.store_id == bindparam("store_id"))
        & (Member.id == AuthSession.user_id)
        & Member.removed_at.is_(None),
    )
    .where(AuthSession.id == bindparam("auth_session_id"))
)


def get_current_member(store_id: UUID, claims: AccessClaims, session: DatabaseSession) -> Member:
    parameters = {"store_id": store_id, "auth_session_id": claims.auth_session_id}
    row = session.execute(MEMBERSHIP_QUERY, parameters).first()
    if row is None:
        raise create_revoked_session_error()
    member: Member | None = row.Member
    if member is None:
        raise ApiError(403, "not_a_member", f"The user is not a member of store {store_id}")
    return member


def get_query_member(
    store_id: Annotated[UUID, Query(alias="storeId")],
    claims: AccessClaims,
    session: DatabaseSession,
) -> Member:
    return get_current_member(store_id, claims, session)


CurrentMember = Annotated[Member, Depends(get_current_member)]
QueryMember = Annotated[Member, Depends(get_query_member)]


async def get_current_owner(member: CurrentMember) -> Member:
    if not member.is_owner:
        raise ApiError(403, "owner_only", f"The route needs role owner, not {member.role}")
    return member


CurrentOwner = Annotated[Member, Depends(get_current_owner)]
