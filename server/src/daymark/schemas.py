"""The base class of request and response models, and field types that several of them share."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

IDENTIFIER_PATTERN = r"^[A-Za-z0-9][A-Za-z0-9._-]{0,63}$"
SHA256_PATTERN = r"^[0-9a-f]{64}$"
# PostgreSQL cannot store U+0000 in a text column.
TEXT_PATTERN = r"^[^\x00]*$"
IMAGE_URL_PREFIX = "/images/"

Identifier = Annotated[str, StringConstraints(pattern=IDENTIFIER_PATTERN)]
ShortText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=300, pattern=TEXT_PATTERN),
]
LongText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=20_000, pattern=TEXT_PATTERN)
]
ImageUrl = Annotated[str, StringConstraints(pattern=rf"^{IMAGE_URL_PREFIX}[0-9a-f]{{64}}$")]
# Web Mercator, and therefore the map, ends at 85 degrees.
Latitude = Annotated[float, Field(ge=-85, le=85)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class ApiModel(BaseModel):
    """A model whose JSON names are camelCase and whose responses contain every field."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def build_image_url(sha256: str) -> str:
    return IMAGE_URL_PREFIX + sha256


def get_image_sha256(image_url: str) -> str:
    return image_url.removeprefix(IMAGE_URL_PREFIX)
