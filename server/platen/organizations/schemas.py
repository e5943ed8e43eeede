"""Request and response schemas for an organization and its settings."""

from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from platen.organizations.models import Feature
from platen.schemas import SINGLE_LINE, ApiModel, Omittable, PatchModel, Text


def _normalize_features(features: list[Feature]) -> list[Feature]:
    """Remove repetitions and sort, so that equal sets are equal lists."""
    return [feature for feature in Feature if feature in features]


OrganizationName = Annotated[Text, Field(min_length=1, max_length=120), SINGLE_LINE]
ActiveTaskLimit = Annotated[int, Field(ge=1, le=50)]
FeatureList = Annotated[list[Feature], AfterValidator(_normalize_features)]


class OrganizationSettings(ApiModel):
    self_claim: bool
    max_active_per_tech: int
    features: list[Feature]


class OrganizationSummary(ApiModel):
    id: UUID
    name: str
    settings: OrganizationSettings


class SettingsUpdate(PatchModel):
    self_claim: Omittable[bool] = None
    max_active_per_tech: Omittable[ActiveTaskLimit] = None
    features: Omittable[FeatureList] = None
