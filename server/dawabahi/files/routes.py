from uuid import UUID

from fastapi import APIRouter, Response, UploadFile
from sqlalchemy.dialects.postgresql import insert

from dawabahi.core.clock import get_current_instant
from dawabahi.core.database import DatabaseSession
from dawabahi.core.errors import ApiError
from dawabahi.files.images import verify_image
from dawabahi.files.models import StoredFile
from dawabahi.stores.dependencies import CurrentMember

MAX_FILE_BYTES = 5 * 1024 * 1024

router = APIRouter(prefix="/stores/{store_id}/files", tags=["files"])


@router.put("/{file_id}", status_code=204)
def upload_file(
    file_id: UUID, file: UploadFile, member: CurrentMember, session: DatabaseSession
) -> None:
    """Store an image. The first upload to an id stands, so a retry changes nothing."""
    content = file.file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise ApiError(413, "file_too_large", f"file has more than {MAX_FILE_BYTES} bytes")
    session.execute(
        insert(StoredFile)
        .values(
            store_id=member.store_id,
            id=file_id,
            mime_type=verify_image(content),
            content=content,
            created_at=get_current_instant(),
            created_by=member.id,
        )
        .on_conflict_do_nothing()
    )


@router.get(
    "/{file_id}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}, "image/png": {}}}},
)
def download_file(file_id: UUID, member: CurrentMember, session: DatabaseSession) -> Response:
    stored_file = session.get(StoredFile, (member.store_id, file_id))
    if stored_file is None:
        raise ApiError(404, "not_found", f"Store {member.store_id} has no file {file_id}")
    headers = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}
    return Response(stored_file.content, media_type=stored_file.mime_type, headers=headers)
