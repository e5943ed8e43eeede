"""Generates an organization's older, closed tasks, the same on every run."""

from collections.abc import Iterator, Sequence
from random import Random

from dev.samples import SampleEntry, SampleOrganization, SampleTask, load_past_work
from platen.tasks.models import TaskPriority, TimelineAction

MINUTES_PER_DAY = 24 * 60
NEWEST_AGE_MINUTES = 3 * MINUTES_PER_DAY
TASKS_PER_DAY = 3


def generate_past_tasks(
    organization: SampleOrganization, lead: str, technicians: Sequence[str]
) -> Iterator[SampleTask]:
    """Yield tasks oldest first, numbered below the organization's listed tasks."""
    random = Random(organization.name)
    past_work = load_past_work()
    printers = [printer for kiosk in organization.kiosks for printer in kiosk.printers]
    for offset in range(organization.past_task_count, 0, -1):
        work = random.choice(past_work)
        assignee = technicians[offset % len(technicians)]
        days_ago, index_in_day = divmod(offset, TASKS_PER_DAY)
        age = NEWEST_AGE_MINUTES + days_ago * MINUTES_PER_DAY + index_in_day * 55
        closing_entry = SampleEntry(
            minutes_ago=age - random.randint(90, 140),
            author=assignee if work.action is TimelineAction.COMPLETE else lead,
            action=work.action,
            text=work.outcome,
        )
        yield SampleTask(
            number=organization.tasks[0].number - offset,
            title=work.title,
            description=work.description,
            type=work.type,
            priority=random.choices(list(TaskPriority), weights=[1, 3, 10, 4])[0],
            printer=random.choice(printers).name,
            timeline=[
                SampleEntry(minutes_ago=age, author=lead, action=TimelineAction.CREATE),
                SampleEntry(
                    minutes_ago=age - 2,
                    author=lead,
                    action=TimelineAction.ASSIGN,
                    assignee=assignee,
                ),
                SampleEntry(
                    minutes_ago=age - 70, author=assignee, action=TimelineAction.START
                ),
                closing_entry,
            ],
        )
