"""An in-memory fake of the API's main routes, which can also time out and refuse.

It has one user and one store, and stores rows as they are sent, without conflict handling.
`POST /faults` queues faults; each later request to `/sync` consumes one.
"""

import asyncio
import time
from collections import defaultdict
from typing import Annotated, Any, Literal
from uuid import uuid4

from fastapi import Body, Depends, FastAPI, Header, Request
from fastapi.responses import JSONResponse

STALL_SECONDS = 20

JsonBody = Annotated[dict[str, Any], Body()]
Fault = Literal["timeout", "expired_token", "revoked_session", "forbidden", "invalid"]

app = FastAPI()


class FakeError(Exception):
    def __init__(self, status_code: int, code: str) -> None:
        self.status_code = status_code
        self.code = code


class State:
    def __init__(self) -> None:
        self.user = {"id": str(uuid4()), "name": "Owner", "phone": None, "email": None}
        self.stores: list[dict[str, Any]] = []
        self.epoch = str(uuid4())
        self.access_token: str | None = None
        self.refresh_token: str | None = None
        self.faults: list[Fault] = []
        self.sequence_by_change_id: dict[str, int] = {}
        self.payloads: list[dict[str, list[Any]]] = []


state = State()


@app.exception_handler(FakeError)
def render_error(_request: Request, error: FakeError) -> JSONResponse:
    return JSONResponse({"code": error.code, "detail": "Refused by the fake"}, error.status_code)


def get_time() -> int:
    return time.time_ns() // 1_000_000


def issue_tokens() -> dict[str, str]:
    state.access_token, state.refresh_token = str(uuid4()), str(uuid4())
    return {"accessToken": state.access_token, "refreshToken": state.refresh_token}


def check_token(authorization: Annotated[str, Header()] = "") -> None:
    if authorization != f"Bearer {state.access_token}":
        raise FakeError(401, "invalid_token")


async def apply_next_fault() -> None:
    match state.faults.pop(0) if state.faults else None:
        case "timeout":
            await asyncio.sleep(STALL_SECONDS)
            raise FakeError(504, "timeout")
        case "expired_token":
            state.access_token = None
        case "revoked_session":
            state.access_token = state.refresh_token = None
        case "forbidden":
            raise FakeError(403, "not_a_member")
        case "invalid":
            raise FakeError(422, "invalid_request")


SIGNED_IN = [Depends(check_token)]
FAULTY = [Depends(apply_next_fault), *SIGNED_IN]


@app.post("/faults", include_in_schema=False)
def queue_faults(faults: list[Fault]) -> None:
    state.faults = faults


@app.post("/auth/signup")
def sign_up(body: JsonBody) -> dict[str, Any]:
    """Forgets all earlier state, so that each test starts clean."""
    global state
    state = State()
    state.user["name"] = body["name"]
    return sign_in() | {"recoveryCode": None}


@app.post("/auth/login")
def sign_in() -> dict[str, Any]:
    return issue_tokens() | {"user": state.user, "stores": state.stores}


@app.post("/auth/refresh")
def refresh_tokens(body: JsonBody) -> dict[str, str]:
    if body["refreshToken"] != state.refresh_token:
        raise FakeError(401, "invalid_token")
    return issue_tokens()


@app.post("/stores", dependencies=SIGNED_IN)
def create_store(body: JsonBody) -> dict[str, Any]:
    state.stores.append({"id": body["id"], "name": body["name"], "role": "owner"})
    state.payloads.append({"stores": [body | {"invoicePrefix": "NM"}]})
    return state.stores[-1]


@app.post("/stores/{store_id}/invites", dependencies=SIGNED_IN)
def create_invite() -> dict[str, Any]:
    invite = {"id": str(uuid4()), "code": uuid4().hex[:8].upper(), "expiresAt": get_time()}
    return invite | {"name": None, "email": None}


@app.post("/stores/{store_id}/devices", dependencies=SIGNED_IN)
def register_device() -> dict[str, Any]:
    """A sequence number of 0 leaves the device no history to download."""
    return {"code": "A1", "epoch": state.epoch, "sequence": 0, "serverTime": get_time()}


@app.post("/sync", dependencies=FAULTY)
def receive_changes(body: JsonBody) -> dict[str, Any]:
    results = []
    for change in body["changes"]:
        if change["id"] not in state.sequence_by_change_id:
            state.payloads.append(change["payload"])
            state.sequence_by_change_id[change["id"]] = len(state.payloads)
        sequence = state.sequence_by_change_id[change["id"]]
        results.append({"id": change["id"], "status": "applied", "sequence": sequence})
    return {"results": results}


def pack_rows(rows: list[dict[str, Any]]) -> dict[str, Any]:
    columns = list(rows[0])
    return {"columns": columns, "values": [[row.get(name) for name in columns] for row in rows]}


@app.get("/sync", dependencies=FAULTY)
def get_page(since: int) -> dict[str, Any]:
    rows: dict[str, list[Any]] = defaultdict(list)
    for payload in state.payloads[since:]:
        for table, table_rows in payload.items():
            rows[table] += table_rows
    sequence = len(state.payloads)
    header = {"cursor": sequence, "hasMore": False, "latestSequence": sequence}
    return header | {
        "serverTime": get_time(),
        "rows": {table: pack_rows(rows[table]) for table in rows},
    }
