"""The subscribers of one worker process, and the reloading of their permissions."""

import asyncio
from collections.abc import Collection
from itertools import chain
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from platen.auth.access_tokens import AccessTokenClaims
from platen.auth.dependencies import load_actor
from platen.database import SessionFactory
from platen.errors import ApiError
from platen.events import AccessChanged
from platen.realtime.schemas import AccessChangedEvent
from platen.realtime.subscriber import CloseCode, Subscriber, get_close_code

ACCESS_CHANGED_FRAME = AccessChangedEvent().model_dump_json()


class SubscriberRegistry:
    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory
        self._subscribers_by_organization: dict[UUID, set[Subscriber]] = {}
        self._is_receiving_events = asyncio.Event()
        self._access_change_count = 0

    async def subscribe(self, claims: AccessTokenClaims) -> Subscriber:
        """Authenticate and register a socket, once this worker receives events."""
        while True:
            await self._is_receiving_events.wait()
            access_change_count = self._access_change_count
            async with self._session_factory() as session:
                actor = await load_actor(session, claims)
            # A change dispatched during the query may be missing from its result.
            if access_change_count == self._access_change_count:
                break
        subscriber = Subscriber(claims, actor)
        subscribers = self._subscribers_by_organization.setdefault(actor.org_id, set())
        subscribers.add(subscriber)
        return subscriber

    def unsubscribe(self, subscriber: Subscriber) -> None:
        self._subscribers_by_organization[subscriber.actor.org_id].remove(subscriber)

    def list_subscribers(
        self, org_id: UUID, user_id: UUID | None = None
    ) -> Collection[Subscriber]:
        """Return an organization's subscribers, or only those of user_id."""
        return [
            subscriber
            for subscriber in self._subscribers_by_organization.get(org_id, ())
            if user_id is None or subscriber.actor.id == user_id
        ]

    def resume(self) -> None:
        self._is_receiving_events.set()

    def suspend(self) -> None:
        """Close every socket, since it may miss events, and block new subscriptions."""
        self._is_receiving_events.clear()
        self._access_change_count += 1
        for subscriber in chain(*self._subscribers_by_organization.values()):
            subscriber.close(CloseCode.TRY_AGAIN_LATER)

    def end_session(self, session_id: UUID) -> None:
        self._access_change_count += 1
        for subscriber in chain(*self._subscribers_by_organization.values()):
            if subscriber.claims.session_id == session_id:
                subscriber.close(CloseCode.UNAUTHENTICATED)

    async def refresh_access(self, session: AsyncSession, event: AccessChanged) -> None:
        self._access_change_count += 1
        for subscriber in self.list_subscribers(event.org_id, event.user_id):
            await _reload_actor(session, subscriber)


async def _reload_actor(session: AsyncSession, subscriber: Subscriber) -> None:
    try:
        actor = await load_actor(session, subscriber.claims)
    except ApiError as error:
        subscriber.close(get_close_code(error))
        return
    if actor.id == subscriber.actor.id:
        subscriber.actor = actor
        subscriber.send(ACCESS_CHANGED_FRAME)
    else:
        # The account has a new membership, possibly of another organization.
        subscriber.close(CloseCode.NOT_AUTHORIZED)
