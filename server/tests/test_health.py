"""GET /health."""


async def test_health_needs_no_authentication(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_health_runs_only_select_1(client, executed_statements):
    await client.get("/health")

    assert executed_statements == ["SELECT 1"]
