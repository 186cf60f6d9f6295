"""The error codes of the API and the exception that carries them."""

from enum import StrEnum, auto

from pydantic import BaseModel


class ErrorCode(StrEnum):
    """A stable identifier that the app maps to text for the user."""

    BAD_REQUEST = auto()
    INVALID_MAGIC_LINK = auto()
    UNAUTHENTICATED = auto()
    ACCOUNT_DELETED = auto()
    INVALID_CREDENTIALS = auto()
    FORBIDDEN = auto()
    CURRENT_PASSWORD_REQUIRED = auto()
    WRONG_PASSWORD = auto()
    INVALID_SIGNATURE = auto()
    NOT_FOUND = auto()
    MEDIA_NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    CONFLICT = auto()
    PAYLOAD_TOO_LARGE = auto()
    IMAGE_TOO_LARGE = auto()
    UNSUPPORTED_IMAGE = auto()
    VALIDATION_FAILED = auto()
    ITEM_LIMIT_REACHED = auto()
    OUTFIT_LIMIT_REACHED = auto()
    BODY_PHOTO_REQUIRED = auto()
    RATE_LIMITED = auto()
    UPLOAD_LIMIT_REACHED = auto()
    FITTING_LIMIT_REACHED = auto()
    POST_LIMIT_REACHED = auto()
    INTERNAL_ERROR = auto()
    VISION_FAILED = auto()
    VISION_UNAVAILABLE = auto()
    FITTING_UNAVAILABLE = auto()
    WEATHER_UNAVAILABLE = auto()
    MAIL_UNAVAILABLE = auto()
    STORAGE_UNAVAILABLE = auto()
    DATABASE_UNAVAILABLE = auto()


HTTP_STATUS_BY_CODE = {
    ErrorCode.BAD_REQUEST: 400,
    ErrorCode.INVALID_MAGIC_LINK: 400,
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.ACCOUNT_DELETED: 401,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.CURRENT_PASSWORD_REQUIRED: 403,
    ErrorCode.WRONG_PASSWORD: 403,
    ErrorCode.INVALID_SIGNATURE: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.MEDIA_NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.CONFLICT: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.IMAGE_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_IMAGE: 415,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.ITEM_LIMIT_REACHED: 422,
    ErrorCode.OUTFIT_LIMIT_REACHED: 422,
    ErrorCode.BODY_PHOTO_REQUIRED: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.UPLOAD_LIMIT_REACHED: 429,
    ErrorCode.FITTING_LIMIT_REACHED: 429,
    ErrorCode.POST_LIMIT_REACHED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.VISION_FAILED: 502,
    ErrorCode.VISION_UNAVAILABLE: 503,
    ErrorCode.FITTING_UNAVAILABLE: 503,
    ErrorCode.WEATHER_UNAVAILABLE: 503,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.STORAGE_UNAVAILABLE: 503,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
}


class FieldError(BaseModel):
    field: str
    message: str


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str
    details: list[FieldError] | None = None


class ApiError(Exception):
    """A failure that is sent to the client as an `ErrorResponse`.

    The `message` of a 5xx code is also logged, so it must contain no personal data.
    """

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        details: list[FieldError] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details
        self.headers = headers
        self.status_code = HTTP_STATUS_BY_CODE[code]


class NotFoundError(ApiError):
    """A record is missing or belongs to another user; the response is the same for both."""

    def __init__(self, parameter: str, value: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{parameter} '{value}' does not exist")


class InvalidFieldError(ApiError):
    """A field breaks a rule that its schema cannot check."""

    def __init__(self, field: str, message: str) -> None:
        details = [FieldError(field=field, message=message)]
        super().__init__(ErrorCode.VALIDATION_FAILED, f"{field}: {message}", details=details)
