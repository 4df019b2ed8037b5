"""The web page on which a user without the app deletes their account."""

from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Form
from fastapi.responses import HTMLResponse
from jinja2 import Template

from dawabahi.accounts.logins import normalize_login
from dawabahi.accounts.passwords import verify_password
from dawabahi.accounts.rate_limits import ClientAddress
from dawabahi.accounts.schemas import SignInRequest
from dawabahi.accounts.users import delete_user
from dawabahi.core.database import DatabaseSession
from dawabahi.core.errors import ApiError
from dawabahi.live.publisher import publish_access_change

TEMPLATE_PATH = Path(__file__).with_suffix(".html")
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
)
WRONG_CREDENTIALS_MESSAGE = "That number or e-mail and password do not match an account."
RATE_LIMIT_MESSAGE = "Too many tries. Wait a few minutes, then try again."

template = Template(TEMPLATE_PATH.read_text(encoding="utf-8"), autoescape=True)
router = APIRouter(prefix="/delete-account", tags=["account"], default_response_class=HTMLResponse)


def render_page(status_code: int = 200, **variables: object) -> HTMLResponse:
    headers = {"Content-Security-Policy": CONTENT_SECURITY_POLICY}
    return HTMLResponse(template.render(variables), status_code, headers)


@router.get("")
def show_deletion_form() -> HTMLResponse:
    return render_page()


@router.post("")
def submit_deletion_form(
    form: Annotated[SignInRequest, Form()],
    session: DatabaseSession,
    address: ClientAddress,
    tasks: BackgroundTasks,
) -> HTMLResponse:
    try:
        user = verify_password(session, normalize_login(form.login), form.password, address)
    except ApiError as error:
        message = RATE_LIMIT_MESSAGE if error.status_code == 429 else WRONG_CREDENTIALS_MESSAGE
        return render_page(error.status_code, login=form.login, error_message=message)
    if user is None:
        return render_page(403, login=form.login, error_message=WRONG_CREDENTIALS_MESSAGE)
    delete_user(session, user)
    tasks.add_task(publish_access_change, user.id)
    return render_page(is_deleted=True)
