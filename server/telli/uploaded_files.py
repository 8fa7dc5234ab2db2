"""The `file` part of an upload route. Give the route `max_body_size=MAX_UPLOAD_BODY_BYTES`."""

from typing import Annotated

from fastapi import Depends, UploadFile

from telli.errors import DomainError, ErrorCode
from telli.limits import MAX_UPLOAD_BYTES

# The multipart boundaries and headers count toward the body, but not toward the file's limit.
MAX_UPLOAD_BODY_BYTES = MAX_UPLOAD_BYTES + 16 * 1024


async def check_file_size(file: UploadFile) -> UploadFile:
    if file.size is not None and file.size > MAX_UPLOAD_BYTES:
        message = f"file size={file.size} exceeds {MAX_UPLOAD_BYTES} bytes"
        raise DomainError(ErrorCode.PAYLOAD_TOO_LARGE, message)
    return file


UploadedFile = Annotated[UploadFile, Depends(check_file_size)]
