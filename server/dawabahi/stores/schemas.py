from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator

from dawabahi.core.schemas import (
    WITHOUT_NUL,
    ApiModel,
    Gstin,
    LongText,
    Name,
    ShortText,
    StateCode,
)

Role = Literal["owner", "staff"]
TrimmedName = Annotated[Name, StringConstraints(strip_whitespace=True)]
TypedLogin = Annotated[str, StringConstraints(max_length=254, pattern=WITHOUT_NUL)]
TypedCode = Annotated[str, StringConstraints(max_length=40)]
DeviceCode = Annotated[str, StringConstraints(pattern=r"^[A-Z][1-9A-Z]$")]


class CreateStoreRequest(ApiModel):
    id: UUID
    name: TrimmedName
    gstin: Gstin
    drug_licence: TrimmedName
    state_code: StateCode
    address: LongText
    phone: ShortText | None = None

    @model_validator(mode="after")
    def check_state_code(self) -> Self:
        if self.state_code != self.gstin[:2]:
            raise ValueError(f"stateCode {self.state_code} is not the start of gstin {self.gstin}")
        return self


class StoreSummary(ApiModel):
    id: UUID
    name: str
    role: Role


class CreateInviteRequest(ApiModel):
    """`name` labels the invite in the owner's list. With `email`, the server mails the code."""

    name: TrimmedName | None = None
    email: TypedLogin | None = None


class PendingInvite(ApiModel):
    id: UUID
    name: str | None
    email: str | None
    expires_at: int


class CreatedInvite(PendingInvite):
    code: str


class AcceptInviteRequest(ApiModel):
    code: TypedCode


class RegisterDeviceRequest(ApiModel):
    """`code` is the code that the device already uses, if it has one."""

    id: UUID
    code: DeviceCode | None = None
    name: ShortText


class DeviceRegistration(ApiModel):
    code: str
    epoch: UUID
    sequence: int
    server_time: int


class MemberSummary(ApiModel):
    id: UUID
    name: str
    role: Role
    phone: str | None
    email: str | None


class DeviceSummary(ApiModel):
    id: UUID
    code: str
    name: str
    user_name: str | None
    last_synced_at: int | None
    is_current: bool


class StoreAccess(ApiModel):
    members: list[MemberSummary]
    invites: list[PendingInvite]
    devices: list[DeviceSummary]
