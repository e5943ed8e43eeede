"""Base classes and field types that request and response schemas share."""

import re
from datetime import UTC, datetime
from typing import Annotated, TypeVar, get_args

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    GetPydanticSchema,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MAX_INTEGER = 2**31 - 1
MIN_TIMESTAMP = datetime(1900, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(3000, 1, 1, tzinfo=UTC)

T = TypeVar("T")


class ApiModel(BaseModel):
    """A schema with snake_case attributes and camelCase JSON fields."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class PatchModel(ApiModel):
    """A PATCH body. An unknown field is refused, since it would change nothing."""

    model_config = ConfigDict(extra="forbid")

    def get_changes(self) -> dict[str, object]:
        """Return the fields that the request included, by attribute name."""
        return self.model_dump(exclude_unset=True, by_alias=False)


def _collapse_whitespace(text: str) -> str:
    return re.sub(r"\s+", " ", text)


def _normalize_timestamp(value: datetime) -> datetime:
    if not MIN_TIMESTAMP <= value < MAX_TIMESTAMP:
        raise ValueError(
            f"year must be from {MIN_TIMESTAMP.year} to {MAX_TIMESTAMP.year - 1}"
        )
    return value.astimezone(UTC)


SINGLE_LINE = AfterValidator(_collapse_whitespace)
# PostgreSQL cannot store NUL. Pydantic itself refuses lone surrogates.
NO_NUL_PATTERN = r"^[^\x00]*$"

Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=NO_NUL_PATTERN)]
Timestamp = Annotated[AwareDatetime, AfterValidator(_normalize_timestamp)]
Version = Annotated[int, Field(ge=0, le=MAX_INTEGER)]
# A PATCH field for a NOT NULL column. Input is validated as T, which refuses null,
# so None is only ever the default of an omitted field.
Omittable = Annotated[
    T | None,
    GetPydanticSchema(
        lambda optional, handler: handler.generate_schema(get_args(optional)[0])
    ),
]
