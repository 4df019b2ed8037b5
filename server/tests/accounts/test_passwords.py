import pytest

from tests.outbox import list_mails, read_mailed_code
from tests.support import (
    PASSWORD,
    generate_email,
    post_sign_in,
    read_error,
    read_json,
    sign_in,
    sign_up,
)

NEW_PASSWORD = "another long password"


@pytest.fixture
def phone_user(client):
    return sign_up(client)


@pytest.fixture
def email_user(client):
    return sign_up(client, generate_email())


@pytest.fixture
def reset_code(client, session, email_user):
    client.post("/auth/reset-code", json={"email": email_user.login.upper()})
    return read_mailed_code(session, email_user.login)


def post_reset(user, code):
    body = {"login": user.login, "code": code, "newPassword": NEW_PASSWORD}
    return user.client.post("/auth/reset-password", json=body)


def post_change(user, password=PASSWORD):
    return user.post("/account/password", json={"password": password, "newPassword": NEW_PASSWORD})


def test_a_password_change_replaces_the_password(client, phone_user):
    post_change(phone_user)

    assert post_sign_in(client, phone_user.login, NEW_PASSWORD).status_code == 200
    assert post_sign_in(client, phone_user.login, PASSWORD).status_code == 401


def test_a_password_change_revokes_only_the_other_sessions(client, phone_user):
    other_session = sign_in(client, phone_user.login)

    post_change(phone_user)

    assert phone_user.get("/account").status_code == 200
    assert other_session.get("/account").status_code == 401


def test_a_password_change_needs_the_current_password(phone_user):
    assert read_error(post_change(phone_user, "wrong password")) == (403, "wrong_password")


def test_a_mailed_code_resets_the_password(client, email_user, reset_code):
    read_json(post_reset(email_user, reset_code))

    assert post_sign_in(client, email_user.login, NEW_PASSWORD).status_code == 200


def test_a_mailed_code_works_once(email_user, reset_code):
    post_reset(email_user, reset_code)

    assert read_error(post_reset(email_user, reset_code)) == (422, "invalid_code")


def test_a_mailed_code_expires(email_user, reset_code, advance_clock):
    advance_clock(minutes=31)

    assert read_error(post_reset(email_user, reset_code)) == (422, "invalid_code")


def test_a_mailed_code_resets_no_other_account(phone_user, reset_code):
    assert read_error(post_reset(phone_user, reset_code)) == (422, "invalid_code")


def test_a_reset_request_does_not_reveal_an_unknown_address(client, session):
    email = generate_email()

    assert client.post("/auth/reset-code", json={"email": email}).status_code == 204
    assert list_mails(session, email) == []


def test_a_reset_revokes_every_session(email_user, reset_code):
    post_reset(email_user, reset_code)

    assert email_user.get("/account").status_code == 401


def test_only_an_account_without_email_gets_a_recovery_code(phone_user, email_user):
    assert len(phone_user.recovery_code) == 19
    assert email_user.recovery_code is None


def test_a_recovery_code_works_in_any_case_and_spacing(client, phone_user):
    read_json(post_reset(phone_user, phone_user.recovery_code.lower().replace("-", " ")))

    assert post_sign_in(client, phone_user.login, NEW_PASSWORD).status_code == 200


def test_a_used_recovery_code_is_replaced(phone_user):
    next_code = read_json(post_reset(phone_user, phone_user.recovery_code))["recoveryCode"]

    assert post_reset(phone_user, phone_user.recovery_code).status_code == 422
    assert post_reset(phone_user, next_code).status_code == 200


def test_a_new_recovery_code_replaces_the_old_one(phone_user):
    response = phone_user.post("/account/recovery-code", json={"password": PASSWORD})

    assert post_reset(phone_user, phone_user.recovery_code).status_code == 422
    assert post_reset(phone_user, read_json(response)["recoveryCode"]).status_code == 200


def test_an_empty_code_resets_nothing(email_user):
    assert read_error(post_reset(email_user, "")) == (422, "invalid_code")
