from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from dawabahi.core.schemas import WITHOUT_NUL, ApiModel
from dawabahi.stores.schemas import StoreSummary, TrimmedName, TypedCode, TypedLogin

MAX_PASSWORD_LENGTH = 128

Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH, pattern=WITHOUT_NUL)]
NewPassword = Annotated[Password, StringConstraints(min_length=8)]
Token = Annotated[str, StringConstraints(max_length=1000)]


class SignUpRequest(ApiModel):
    name: TrimmedName
    login: TypedLogin
    password: NewPassword
    invite_code: TypedCode | None = None


class SignInRequest(ApiModel):
    login: TypedLogin
    password: Password


class RefreshRequest(ApiModel):
    refresh_token: Token


class ResetCodeRequest(ApiModel):
    email: TypedLogin


class ResetPasswordRequest(ApiModel):
    """`code` is the e-mailed reset code or the account's recovery code."""

    login: TypedLogin
    code: TypedCode
    new_password: NewPassword


class PasswordConfirmation(ApiModel):
    password: Password


class ChangePasswordRequest(PasswordConfirmation):
    new_password: NewPassword


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class UserProfile(ApiModel):
    id: UUID
    name: str
    phone: str | None
    email: str | None


class Account(ApiModel):
    user: UserProfile
    stores: list[StoreSummary]


class SignInResponse(TokenPair, Account):
    pass


class NewCredentialsResponse(SignInResponse):
    """`recoveryCode` is set for an account without an e-mail address, and is not shown again."""

    recovery_code: str | None


class RecoveryCodeResponse(ApiModel):
    recovery_code: str
