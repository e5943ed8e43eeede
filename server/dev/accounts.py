"""The sample accounts, read from dev/accounts.json in the repository's root."""

from pydantic import TypeAdapter

from dev.config import SERVER_DIRECTORY
from platen.schemas import ApiModel
from platen.users.models import Role


class SampleAccount(ApiModel):
    email: str
    display_name: str
    role: Role | None
    organization: str | None


def load_sample_accounts() -> list[SampleAccount]:
    path = SERVER_DIRECTORY.parent / "dev" / "accounts.json"
    return TypeAdapter(list[SampleAccount]).validate_json(path.read_bytes())
