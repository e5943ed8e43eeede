"""Simulates the passage of time by moving stored timestamps into the past."""

from datetime import timedelta

from sqlalchemy import update


async def backdate_column(session_factory, column, **duration):
    """Subtract a duration, given as timedelta's arguments, in every row."""
    statement = update(column.class_).values({column: column - timedelta(**duration)})
    async with session_factory.begin() as session:
        await session.execute(statement)
