"""Turns a committed event into the frames that each subscriber may receive."""

from collections.abc import Collection

from sqlalchemy.ext.asyncio import AsyncSession

from platen import events
from platen.notifications.inbox import SELECT_NOTIFICATION_SUMMARIES
from platen.notifications.models import Notification
from platen.notifications.schemas import NotificationSummary
from platen.policy import can_view_task, list_allowed_actions
from platen.printers.queries import build_printer_summary, find_printer_row
from platen.realtime import schemas
from platen.realtime.registry import SubscriberRegistry
from platen.realtime.subscriber import Subscriber
from platen.schemas import ApiModel
from platen.tasks.models import TaskAction
from platen.tasks.queries import build_task_summary, get_task_row


async def dispatch_event(
    session: AsyncSession, registry: SubscriberRegistry, event: events.Event
) -> None:
    """Load the event's record once, and only if this worker has a socket for it."""
    match event:
        case events.SessionEnded():
            registry.end_session(event.session_id)
        case events.AccessChanged():
            await registry.refresh_access(session, event)
        case events.NotificationCreated():
            if subscribers := registry.list_subscribers(event.org_id, event.user_id):
                await _send_notification(session, event, subscribers)
        case events.TaskChanged():
            if subscribers := registry.list_subscribers(event.org_id):
                await _send_task(session, event, subscribers)
        case events.TimelineChanged():
            if subscribers := registry.list_subscribers(event.org_id):
                await _send_timeline_update(session, event, subscribers)
        case events.PrinterChanged():
            if subscribers := registry.list_subscribers(event.org_id):
                await _send_printer(session, event, subscribers)


async def _send_task(
    session: AsyncSession,
    event: events.TaskChanged,
    subscribers: Collection[Subscriber],
) -> None:
    task = await get_task_row(session, event.org_id, event.task_id)
    # allowedActions is the only field that differs between viewers.
    viewers_by_actions: dict[tuple[TaskAction, ...], list[Subscriber]] = {}
    former_viewers = []
    for subscriber in subscribers:
        if can_view_task(subscriber.actor, task):
            actions = list_allowed_actions(subscriber.actor, task)
            viewers_by_actions.setdefault(actions, []).append(subscriber)
        elif event.previous and can_view_task(subscriber.actor, event.previous):
            former_viewers.append(subscriber)

    event_class = (
        schemas.TaskUpdatedEvent if event.previous else schemas.TaskCreatedEvent
    )
    for viewers in viewers_by_actions.values():
        summary = build_task_summary(task, viewers[0].actor)
        _send_message(event_class(data=summary), viewers)
    removed_task = schemas.RemovedTask(id=task.id, version=task.version)
    _send_message(schemas.TaskRemovedEvent(data=removed_task), former_viewers)


async def _send_timeline_update(
    session: AsyncSession,
    event: events.TimelineChanged,
    subscribers: Collection[Subscriber],
) -> None:
    task = await get_task_row(session, event.org_id, event.task_id)
    viewers = [
        subscriber
        for subscriber in subscribers
        if can_view_task(subscriber.actor, task)
    ]
    reference = schemas.TimelineReference(task_id=event.task_id)
    _send_message(schemas.TimelineUpdatedEvent(data=reference), viewers)


async def _send_printer(
    session: AsyncSession,
    event: events.PrinterChanged,
    subscribers: Collection[Subscriber],
) -> None:
    if row := await find_printer_row(session, event.org_id, event.printer_id):
        printer = build_printer_summary(row)
        _send_message(schemas.PrinterUpdatedEvent(data=printer), subscribers)
    else:
        removed_printer = schemas.RemovedPrinter(id=event.printer_id)
        _send_message(schemas.PrinterRemovedEvent(data=removed_printer), subscribers)


async def _send_notification(
    session: AsyncSession,
    event: events.NotificationCreated,
    subscribers: Collection[Subscriber],
) -> None:
    result = await session.execute(
        SELECT_NOTIFICATION_SUMMARIES.where(Notification.id == event.notification_id)
    )
    notification = NotificationSummary.model_validate(result.one())
    _send_message(schemas.NotificationCreatedEvent(data=notification), subscribers)


def _send_message(message: ApiModel, subscribers: Collection[Subscriber]) -> None:
    frame = message.model_dump_json()
    for subscriber in subscribers:
        subscriber.send(frame)
