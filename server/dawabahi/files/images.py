from io import BytesIO

from PIL import Image

from dawabahi.core.errors import ApiError

MAX_PIXEL_COUNT = 25_000_000


def verify_image(content: bytes) -> str:
    """Decode `content` completely as a JPEG or PNG image, and return its MIME type."""
    try:
        with Image.open(BytesIO(content), formats=["JPEG", "PNG"]) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            image.load()
            return "image/png" if image.format == "PNG" else "image/jpeg"
    except Image.DecompressionBombError as error:
        detail = f"file has more than {MAX_PIXEL_COUNT} pixels"
        raise ApiError(422, "image_too_large", detail) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(422, "invalid_image", "file is not a whole JPEG or PNG image") from error
