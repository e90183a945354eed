import hashlib
from pathlib import Path

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from daymark.images.models import Image
from daymark.images.processing import ProcessedImage
from daymark.settings import get_settings
from daymark.storage import write_file_atomically


def get_image_path(sha256: str) -> Path:
    return get_settings().storage_directory / "images" / sha256[:2] / f"{sha256}.jpg"


def store_image(session: Session, image: ProcessedImage) -> str:
    """Store `image` and return its SHA-256 hex digest. Repeating the call changes nothing."""
    sha256 = hashlib.sha256(image.jpeg).hexdigest()
    write_file_atomically(get_image_path(sha256), image.jpeg)
    session.execute(
        insert(Image)
        .values(sha256=sha256, byte_count=len(image.jpeg), width=image.width, height=image.height)
        .on_conflict_do_nothing()
    )
    return sha256
