"""A socket whose client has stopped reading."""

from uuid import uuid4

from websockets import CloseCode

from platen.events import PreviousTaskState, TaskChanged, publish_events
from tests.support.sockets import wait_for_close_code

# About 13 MB in all, which exceeds the TCP buffers and the server's frame queue.
BATCH_COUNT = 15
BATCH_SIZE = 100
LARGEST_DESCRIPTION = "\N{PRINTER}" * 2000


async def publish_batch(session_factory, task):
    # PostgreSQL merges a transaction's identical payloads, so each one differs.
    events = [
        TaskChanged(
            org_id=task.org_id,
            task_id=task.id,
            previous=PreviousTaskState(
                status="assigned", assignee_id=uuid4(), priority="low"
            ),
        )
        for _ in range(BATCH_SIZE)
    ]
    async with session_factory.begin() as session:
        await publish_events(session, *events)


async def test_socket_that_never_reads_is_closed_and_does_not_block_another(
    factory, session_factory, sockets, printer, lead
):
    task = await factory.create_task(printer, lead, description=LARGEST_DESCRIPTION)
    stalled_socket = await sockets.subscribe(lead)
    reading_socket = await sockets.subscribe(lead)
    stalled_socket.connection.transport.pause_reading()

    for _ in range(BATCH_COUNT):
        await publish_batch(session_factory, task)
        assert len(await reading_socket.receive_events()) == BATCH_SIZE

    stalled_socket.connection.transport.resume_reading()
    # The server sends no close frame if the buffers stay full past its close timeout.
    assert await wait_for_close_code(stalled_socket.connection) in (
        CloseCode.TRY_AGAIN_LATER,
        CloseCode.ABNORMAL_CLOSURE,
    )
