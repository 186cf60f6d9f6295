class UserClient:
    """Sends requests as `user`. Every method but `request` fails the test unless it succeeds."""

    def __init__(self, client, user):
        self.client = client
        self.user = user

    async def request(self, method, path, body=None):
        return await self.client.request(method, path, json=body, headers=self.user.headers)

    async def read(self, path):
        response = await self.request("GET", path)
        assert response.status_code == 200, response.text
        return response.json()

    async def write(self, method, path, body=None):
        response = await self.request(method, path, body)
        assert response.status_code == 204, response.text
