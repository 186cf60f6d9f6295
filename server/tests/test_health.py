async def test_health_is_ok(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok"}
