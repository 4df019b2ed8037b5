import json

import httpx2
import pytest
from pydantic import ValidationError

from dawabahi.app import MAX_REQUEST_BYTES
from dawabahi.core.config import Settings
from tests.processes import find_free_port, run_api
from tests.support import PASSWORD, read_error, read_json, sign_up

JSON_HEADERS = {"Content-Type": "application/json"}


def create_http_client(address):
    return httpx2.Client(base_url=f"http://{address}", trust_env=False, timeout=30)


def test_the_server_is_ready_with_its_database(client):
    assert read_json(client.get("/ready")) == {"status": "ok", "isRedisReachable": True}


def test_the_server_is_healthy_but_not_ready_without_its_database(settings):
    environment = {"DATABASE_URL": f"postgresql://127.0.0.1:{find_free_port()}/missing"}

    with run_api(environment) as address, create_http_client(address) as client:
        assert client.get("/health").status_code == 200
        assert read_error(client.get("/ready")) == (503, "database_unavailable")


@pytest.mark.parametrize("secret_key", ["", "too short"])
def test_settings_need_a_signing_secret(settings, monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings()


def test_a_body_above_the_limit_is_refused(client):
    content = b" " * (MAX_REQUEST_BYTES + 1)

    assert client.post("/auth/login", content=content, headers=JSON_HEADERS).status_code == 413


def test_a_chunked_body_above_the_limit_is_refused(client):
    chunks = iter([b" " * MAX_REQUEST_BYTES, b" "])

    assert client.post("/auth/login", content=chunks, headers=JSON_HEADERS).status_code == 413


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff", b"[" * 100_000, rb'{"\ud800": 1}', rb'{"login": "\ud800", "password": "a"}'],
    ids=["truncated", "not UTF-8", "deeply nested", "surrogate key", "surrogate value"],
)
def test_a_malformed_body_gets_an_error_body(client, content):
    response = client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert read_error(response) in [(400, "bad_request"), (422, "invalid_request")]


def test_an_unknown_path_gets_an_error_body(client):
    assert read_error(client.get("/unknown")) == (404, "not_found")


def test_only_a_large_response_is_compressed(client):
    assert client.get("/openapi.json").headers["Content-Encoding"] == "gzip"
    assert "Content-Encoding" not in client.get("/health").headers


def test_logs_are_json_lines_without_secrets(settings, tmp_path):
    log_path = tmp_path / "api.log"
    with (
        log_path.open("w") as log_file,
        run_api({"LOG_LEVEL": "INFO"}, stdout=log_file, stderr=log_file) as address,
        create_http_client(address) as client,
    ):
        user = sign_up(client)
        user.get("/account", params={"token": user.refresh_token})

    log_text = log_path.read_text()
    entries = [json.loads(line) for line in log_text.splitlines()]
    requests = [(entry["path"], entry["status"]) for entry in entries if "path" in entry]
    assert requests == [("/auth/signup", 200), ("/account", 200)]
    for secret in (PASSWORD, user.login, user.access_token, user.refresh_token):
        assert secret not in log_text
