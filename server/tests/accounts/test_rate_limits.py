from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from tests.support import (
    PASSWORD,
    create_owner,
    generate_email,
    generate_phone,
    post_sign_in,
    read_error,
    sign_up,
)

ATTEMPT_LIMIT = 3

# A stopped clock keeps a test's attempts in one window.
pytestmark = pytest.mark.usefixtures("advance_clock")


@pytest.fixture(autouse=True)
def lower_attempt_limit(settings, monkeypatch):
    monkeypatch.setattr(settings, "failed_attempts_per_account", ATTEMPT_LIMIT)


@pytest.fixture
def user(client):
    return sign_up(client)


@pytest.fixture
def client_at_new_address(client):
    return TestClient(client.app, client=(uuid4().hex, 1))


def list_statuses(send_request):
    return [send_request().status_code for _ in range(ATTEMPT_LIMIT + 1)]


def test_wrong_passwords_block_the_login_in_every_spelling(client, user):
    list_statuses(lambda: post_sign_in(client, user.login, "wrong"))

    response = post_sign_in(client, f"+91 {user.login}")

    assert read_error(response) == (429, "too_many_attempts")
    assert int(response.headers["Retry-After"]) > 0


def test_the_block_ends_with_its_window(client, user, advance_clock):
    list_statuses(lambda: post_sign_in(client, user.login, "wrong"))
    advance_clock(minutes=15)

    assert post_sign_in(client, user.login).status_code == 200


def test_successful_sign_ins_are_not_limited(client, user):
    assert list_statuses(lambda: post_sign_in(client, user.login)) == [200, 200, 200, 200]


def test_parallel_attempts_do_not_pass_the_limit(client, user):
    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(lambda _: post_sign_in(client, user.login, "wrong"), range(8))

    assert [response.status_code for response in responses].count(401) == ATTEMPT_LIMIT


def test_one_address_is_limited_across_logins(client_at_new_address, settings, monkeypatch):
    monkeypatch.setattr(settings, "failed_attempts_per_address", ATTEMPT_LIMIT)

    statuses = list_statuses(lambda: post_sign_in(client_at_new_address, generate_phone()))

    assert statuses == [401, 401, 401, 429]


def test_sign_ups_are_limited(client_at_new_address, settings, monkeypatch):
    monkeypatch.setattr(settings, "signups_per_address", ATTEMPT_LIMIT)

    def post_sign_up():
        body = {"name": "Asha", "login": generate_phone(), "password": PASSWORD}
        return client_at_new_address.post("/auth/signup", json=body)

    assert list_statuses(post_sign_up) == [200, 200, 200, 429]


def test_reset_codes_are_limited(client, user):
    body = {"login": user.login, "code": "AAAA-AAAA", "newPassword": PASSWORD}

    statuses = list_statuses(lambda: client.post("/auth/reset-password", json=body))

    assert statuses == [422, 422, 422, 429]


def test_reset_mails_are_limited(client):
    body = {"email": generate_email()}

    assert list_statuses(lambda: client.post("/auth/reset-code", json=body)) == [204, 204, 204, 429]


def test_invite_mails_are_limited(client_at_new_address, settings, monkeypatch):
    monkeypatch.setattr(settings, "mails_per_address", ATTEMPT_LIMIT)
    owner = create_owner(client_at_new_address)
    path, body = f"/stores/{owner.store_id}/invites", {"email": generate_email()}

    assert list_statuses(lambda: owner.post(path, json=body)) == [200, 200, 200, 429]


def test_invite_codes_are_limited_for_a_user(user):
    statuses = list_statuses(lambda: user.post("/invites/accept", json={"code": "AAAA-AAAA"}))

    assert statuses == [422, 422, 422, 429]


def test_invite_codes_are_limited_at_sign_up(client):
    body = {"name": "Asha", "login": generate_phone(), "password": PASSWORD, "inviteCode": "AAAA"}

    assert list_statuses(lambda: client.post("/auth/signup", json=body)) == [422, 422, 422, 429]
