"""Who may use each route and send each change type. `test_access.py` tries every row."""

from collections.abc import Callable
from dataclasses import dataclass, field
from uuid import uuid4

from tests.images import encode_image
from tests.support import PASSWORD, build_store_body, create_invite, generate_email, generate_phone
from tests.sync_support import get_sync_params

# Each audience maps the callers that it refuses to the HTTP status and error code.
PUBLIC = {}
SIGNED_IN = {"nobody": (401, "invalid_token")}
MEMBERS = {**SIGNED_IN, "other_owner": (403, "not_a_member")}
OWNER = {**MEMBERS, "staff": (403, "owner_only")}
ANY_OWNER = {**SIGNED_IN, "staff": (403, "owner_only")}


@dataclass(frozen=True)
class RouteAccess:
    """`build_options(store)` returns the options of a valid request to a `StoreFixture`."""

    audience: dict
    build_options: Callable = field(default=lambda _store: {})


def create_json_options(**body):
    return lambda _store: {"json": body}


def create_sync_options(json=None, **params):
    return lambda store: {"params": get_sync_params(store.owner) | params, "json": json}


def build_credentials(store):
    return {"login": store.owner.login, "password": PASSWORD}


def build_token_options(store):
    return {"json": {"refreshToken": store.owner.refresh_token}}


def build_sign_up_options(_store):
    return {"json": {"name": "Meena", "login": generate_phone(), "password": PASSWORD}}


def build_reset_options(store):
    owner = store.owner
    return {"json": {"login": owner.login, "code": owner.recovery_code, "newPassword": PASSWORD}}


def build_export_options(_store):
    return {"params": {"startDate": "2026-04-01", "endDate": "2026-04-30"}}


ROUTE_ACCESS = {
    "GET /openapi.json": RouteAccess(PUBLIC),
    "GET /health": RouteAccess(PUBLIC),
    "GET /ready": RouteAccess(PUBLIC),
    "POST /auth/signup": RouteAccess(PUBLIC, build_sign_up_options),
    "POST /auth/login": RouteAccess(PUBLIC, lambda store: {"json": build_credentials(store)}),
    "POST /auth/refresh": RouteAccess(PUBLIC, build_token_options),
    "POST /auth/logout": RouteAccess(PUBLIC, build_token_options),
    "POST /auth/reset-code": RouteAccess(PUBLIC, lambda _: {"json": {"email": generate_email()}}),
    "POST /auth/reset-password": RouteAccess(PUBLIC, build_reset_options),
    "GET /delete-account": RouteAccess(PUBLIC),
    "POST /delete-account": RouteAccess(PUBLIC, lambda store: {"data": build_credentials(store)}),
    "GET /account": RouteAccess(SIGNED_IN),
    "POST /account/password": RouteAccess(
        SIGNED_IN, create_json_options(password=PASSWORD, newPassword=PASSWORD)
    ),
    "POST /account/recovery-code": RouteAccess(SIGNED_IN, create_json_options(password=PASSWORD)),
    "POST /account/deletion": RouteAccess(SIGNED_IN, create_json_options(password=PASSWORD)),
    "POST /stores": RouteAccess(SIGNED_IN, lambda _: {"json": build_store_body()}),
    "POST /invites/accept": RouteAccess(
        SIGNED_IN, lambda store: {"json": {"code": create_invite(store.owner)["code"]}}
    ),
    "GET /stores/{store_id}/access": RouteAccess(OWNER),
    "POST /stores/{store_id}/invites": RouteAccess(OWNER, create_json_options()),
    "DELETE /stores/{store_id}/invites/{invite_id}": RouteAccess(OWNER),
    "DELETE /stores/{store_id}/members/{user_id}": RouteAccess(OWNER),
    "POST /stores/{store_id}/devices": RouteAccess(
        MEMBERS, create_json_options(id=str(uuid4()), name="Tab")
    ),
    "DELETE /stores/{store_id}/devices/{device_id}": RouteAccess(OWNER),
    "PUT /stores/{store_id}/files/{file_id}": RouteAccess(
        MEMBERS, lambda _: {"files": {"file": encode_image()}}
    ),
    "GET /stores/{store_id}/files/{file_id}": RouteAccess(MEMBERS),
    "GET /dashboard": RouteAccess(ANY_OWNER),
    "GET /dashboard/stock": RouteAccess(ANY_OWNER, lambda _: {"params": {"query": "dolo"}}),
    "GET /stores/{store_id}/exports/summary": RouteAccess(OWNER, build_export_options),
    "GET /stores/{store_id}/exports/gstr1": RouteAccess(OWNER, build_export_options),
    "GET /stores/{store_id}/exports/sales-register": RouteAccess(OWNER, build_export_options),
    "GET /stores/{store_id}/exports/purchase-register": RouteAccess(OWNER, build_export_options),
    "GET /stores/{store_id}/exports/closing-stock": RouteAccess(OWNER, build_export_options),
    "GET /stores/{store_id}/exports/data": RouteAccess(OWNER, build_export_options),
    "GET /stores/{store_id}/exports/data-parts": RouteAccess(OWNER),
    "POST /sync": RouteAccess(MEMBERS, create_sync_options(json={"changes": []})),
    "GET /sync": RouteAccess(MEMBERS, create_sync_options(since=0)),
    "GET /sync/history": RouteAccess(MEMBERS, create_sync_options(until=1)),
}

SOCKET_ACCESS = {"/live": SIGNED_IN}

CHANGE_ACCESS = {
    "appointment.save": MEMBERS,
    "barcode.save": MEMBERS,
    "batch.update": MEMBERS,
    "bill.cancel": OWNER,
    "bill.create": MEMBERS,
    "cash_payout.create": MEMBERS,
    "cash_payout.reverse": OWNER,
    "column_mapping.save": MEMBERS,
    "customer.save": MEMBERS,
    "day_closing.save": MEMBERS,
    "doctor.save": MEMBERS,
    "import.customers": OWNER,
    "import.stock": OWNER,
    "medicine.bulk_update": OWNER,
    "medicine.save": MEMBERS,
    "order.save": OWNER,
    "payment.create": MEMBERS,
    "payment.reverse": OWNER,
    "purchase.save": MEMBERS,
    "sale_return.create": MEMBERS,
    "shortage.save": MEMBERS,
    "stock.add": MEMBERS,
    "stock.adjust": MEMBERS,
    "store.update": OWNER,
    "supplier.create": MEMBERS,
    "supplier.update": OWNER,
    "supplier_payment.create": OWNER,
    "supplier_payment.reverse": OWNER,
    "supplier_return.create": OWNER,
    "supplier_return.reverse": OWNER,
}
