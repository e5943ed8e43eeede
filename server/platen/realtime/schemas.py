"""The JSON frames of the WebSocket."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from platen.notifications.schemas import NotificationSummary
from platen.printers.schemas import PrinterSummary
from platen.schemas import ApiModel
from platen.tasks.schemas import TaskSummary


class RemovedTask(ApiModel):
    id: UUID
    version: int


class RemovedPrinter(ApiModel):
    id: UUID


class TimelineReference(ApiModel):
    task_id: UUID


class TaskCreatedEvent(ApiModel):
    type: Literal["task.created"] = "task.created"
    data: TaskSummary


class TaskUpdatedEvent(ApiModel):
    type: Literal["task.updated"] = "task.updated"
    data: TaskSummary


class TaskRemovedEvent(ApiModel):
    """The recipient could view the task and no longer can."""

    type: Literal["task.removed"] = "task.removed"
    data: RemovedTask


class PrinterUpdatedEvent(ApiModel):
    type: Literal["printer.updated"] = "printer.updated"
    data: PrinterSummary


class PrinterRemovedEvent(ApiModel):
    type: Literal["printer.removed"] = "printer.removed"
    data: RemovedPrinter


class NotificationCreatedEvent(ApiModel):
    type: Literal["notification.created"] = "notification.created"
    data: NotificationSummary


class TimelineUpdatedEvent(ApiModel):
    """A note or a photo was added to a task."""

    type: Literal["timeline.updated"] = "timeline.updated"
    data: TimelineReference


class AccessChangedEvent(ApiModel):
    """The recipient must refetch its profile and its lists."""

    type: Literal["access.changed"] = "access.changed"
    data: None = None


class ReadyMessage(ApiModel):
    """Every write that commits after this message is followed by its event."""

    type: Literal["ready"] = "ready"


class PongMessage(ApiModel):
    type: Literal["pong"] = "pong"


class AuthenticateMessage(ApiModel):
    type: Literal["authenticate"]
    access_token: str


class PingMessage(ApiModel):
    type: Literal["ping"]


AnyEvent = (
    TaskCreatedEvent
    | TaskUpdatedEvent
    | TaskRemovedEvent
    | PrinterUpdatedEvent
    | PrinterRemovedEvent
    | NotificationCreatedEvent
    | TimelineUpdatedEvent
    | AccessChangedEvent
)


class ServerEvent(RootModel[AnyEvent]):
    root: Annotated[AnyEvent, Field(discriminator="type")]


class ServerMessage(RootModel[AnyEvent | ReadyMessage | PongMessage]):
    root: Annotated[AnyEvent | ReadyMessage | PongMessage, Field(discriminator="type")]


class ClientMessage(RootModel[AuthenticateMessage | PingMessage]):
    root: Annotated[AuthenticateMessage | PingMessage, Field(discriminator="type")]


# OpenAPI has no WebSocket operations, so these are added to its named schemas.
SOCKET_SCHEMAS = (ServerEvent, ServerMessage, ClientMessage)
