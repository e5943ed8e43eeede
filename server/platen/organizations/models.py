"""The organizations table."""

from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, String
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from platen.models import Base, InsertTime, PrimaryKey, build_enum_type


class Feature(StrEnum):
    TEAM_VISIBILITY = auto()
    ISSUE_REPORTING = auto()
    PHOTOS = auto()
    SCANNER = auto()
    EMAIL_ALERTS = auto()


def _list_default_features() -> list[Feature]:
    return [feature for feature in Feature if feature is not Feature.ISSUE_REPORTING]


class Organization(Base):
    __tablename__ = "organizations"
    __table_args__ = (
        CheckConstraint("max_active_per_tech BETWEEN 1 AND 50", name="task_limit"),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str] = mapped_column(String(120))
    self_claim: Mapped[bool] = mapped_column(default=True)
    max_active_per_tech: Mapped[int] = mapped_column(default=5)
    features: Mapped[list[Feature]] = mapped_column(
        ARRAY(build_enum_type(Feature, "feature")), default=_list_default_features
    )
    last_task_number: Mapped[int] = mapped_column(default=1000)
    created_at: Mapped[InsertTime]
