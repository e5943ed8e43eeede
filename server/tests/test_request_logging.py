"""The log of a real server process identifies requests and holds no secret."""

from tests.support.waiting import wait_until


async def wait_for_log_line(server, response):
    marker = f"request_id={response.headers['X-Request-ID']}"
    await wait_until(lambda: marker in server.log_path.read_text())
    return server.log_path.read_text().partition(marker)[2]


async def test_request_is_logged_under_the_id_in_its_response(
    start_server, create_client
):
    server = await start_server()
    client = await create_client(server=server)

    line = await wait_for_log_line(server, await client.get("/health"))

    assert "method=GET route=/health status=200" in line


async def test_log_omits_headers_path_parameters_and_query_strings(
    start_server, create_client, technician
):
    server = await start_server()
    client = await create_client(technician, server)

    await client.get("/unknown/secret-value")
    response = await client.put("/me/push-tokens/secret-value?code=secret-value")

    await wait_for_log_line(server, response)
    log = server.log_path.read_text()
    assert "secret-value" not in log
    assert client.headers["Authorization"].removeprefix("Bearer ") not in log
