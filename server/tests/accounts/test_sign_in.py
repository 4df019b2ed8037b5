import pytest

from dawabahi.accounts.models import User
from tests.support import (
    PASSWORD,
    generate_email,
    generate_phone,
    post_sign_in,
    read_error,
    read_json,
    sign_up,
)

DEVANAGARI_DIGITS = str.maketrans("0123456789", "०१२३४५६७८९")


def post_sign_up(client, **fields):
    body = {"name": "Asha", "login": generate_phone(), "password": PASSWORD, **fields}
    return client.post("/auth/signup", json=body)


def test_a_new_account_has_no_stores(client):
    user = sign_up(client)

    assert read_json(user.get("/account")) == {
        "user": {"id": user.user_id, "name": "Asha Nair", "phone": user.login, "email": None},
        "stores": [],
    }


def test_sign_in_lists_the_stores_with_the_role(client, owner, staff):
    stores = read_json(post_sign_in(client, staff.login))["stores"]

    assert stores == [{"id": owner.store_id, "name": "Nair Medicals", "role": "staff"}]


@pytest.mark.parametrize(
    "template",
    ["+91 {} {}", "0{}{}", "91{}{}", "0091-{}-{}", " (+91) {} {} ", "\u202a+91 {}\u00a0{}\u202c"],
)
def test_a_phone_signs_in_however_it_is_typed(client, template):
    user = sign_up(client)

    response = post_sign_in(client, template.format(user.login[:5], user.login[5:]))

    assert read_json(response)["user"]["id"] == user.user_id


def test_a_phone_signs_in_with_devanagari_digits(client):
    user = sign_up(client)

    response = post_sign_in(client, user.login.translate(DEVANAGARI_DIGITS))

    assert read_json(response)["user"]["id"] == user.user_id


def test_a_phone_that_starts_with_91_keeps_its_digits(client):
    phone = f"91{generate_phone()[2:]}"

    assert read_json(post_sign_up(client, login=phone))["user"]["phone"] == phone


def test_an_email_signs_in_in_any_case(client):
    user = sign_up(client, generate_email())

    response = post_sign_in(client, f" {user.login.upper()} ")

    assert read_json(response)["user"]["id"] == user.user_id


def test_a_login_has_one_account(client):
    user = sign_up(client)

    assert read_error(post_sign_up(client, login=f"+91{user.login}")) == (409, "login_taken")


@pytest.mark.parametrize(
    ("login", "expected_code"),
    [("12345", "invalid_login"), ("", "invalid_login"), ("asha@", "invalid_email")],
)
def test_a_malformed_login_is_refused(client, login, expected_code):
    assert read_error(post_sign_up(client, login=login)) == (422, expected_code)


@pytest.mark.parametrize("name", ["", "   ", "a\x00b", "a" * 201])
def test_an_invalid_name_is_refused(client, name):
    assert read_error(post_sign_up(client, name=name)) == (422, "invalid_request")


def test_a_wrong_password_and_an_unknown_login_get_the_same_response(client):
    wrong_password = post_sign_in(client, sign_up(client).login, "wrong password")
    unknown_login = post_sign_in(client, generate_phone())

    assert read_error(wrong_password) == (401, "wrong_credentials")
    assert wrong_password.json() == unknown_login.json()


def test_a_validation_error_names_the_field_but_not_the_password(client):
    response = post_sign_up(client, password="s3cret")

    assert read_error(response) == (422, "invalid_request")
    assert "body.password" in response.text
    assert "s3cret" not in response.text


def test_the_password_is_stored_as_an_argon2_hash(client, session):
    user = session.get(User, sign_up(client).user_id)

    assert user.password_hash.startswith("$argon2id$")
