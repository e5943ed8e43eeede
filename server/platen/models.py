"""Declarative base, column types and constraints that the tables share."""

import uuid
from datetime import datetime
from enum import StrEnum
from typing import Annotated

from sqlalchemy import DateTime, Enum, ForeignKey, ForeignKeyConstraint, MetaData, func
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

PrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
OrganizationId = Annotated[uuid.UUID, mapped_column(ForeignKey("organizations.id"))]
# clock_timestamp(), unlike now(), is read after the transaction's lock waits.
InsertTime = Annotated[datetime, mapped_column(server_default=func.clock_timestamp())]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={datetime: DateTime(timezone=True)},
    )


def build_enum_type(enum_class: type[StrEnum], name: str) -> Enum:
    """Return a PostgreSQL enum of member values, which sorts in definition order."""
    return Enum(
        enum_class,
        name=name,
        values_callable=lambda members: [member.value for member in members],
    )


def build_scoped_foreign_key(
    column_name: str, table_name: str, ondelete: str | None = None
) -> ForeignKeyConstraint:
    """Return a foreign key that cannot reference another organization's row."""
    return ForeignKeyConstraint(
        [column_name, "org_id"],
        [f"{table_name}.id", f"{table_name}.org_id"],
        ondelete=ondelete,
    )
