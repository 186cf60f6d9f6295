import httpx
from pydantic import HttpUrl, SecretStr

OVERLOAD_STATUS_CODES = (429, 503)


def create_model_client(base_url: HttpUrl, api_key: SecretStr | None) -> httpx.AsyncClient:
    """Return a client for a model server.

    It has no timeout, because those of httpx apply to each read. Callers bound the whole request
    with `asyncio.timeout`.
    """
    headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
    return httpx.AsyncClient(base_url=str(base_url), headers=headers, timeout=None)
