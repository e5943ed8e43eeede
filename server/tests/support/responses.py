"""Readers for response bodies, which keep assertions to one line."""


def get_error(response):
    """Return (status code, error code); the error code is None on success."""
    return response.status_code, response.json()["code"] if response.is_error else None


def get_item_ids(response):
    return [item["id"] for item in response.raise_for_status().json()["items"]]


def format_ids(*records):
    return [str(record.id) for record in records]
