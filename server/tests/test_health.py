"""GET /health."""


async def test_health_needs_no_authentication(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_health_runs_only_select_1(client, executed_statements):
    await client.get("/health")

    assert executed_statements == ["SELECT 1"]


async def test_server_starts_from_environment_variables(start_server, create_client):
    client = await create_client(server=await start_server())

    assert (await client.get("/health")).status_code == 200
