from wearcast.schemas import ResponseSchema


class City(ResponseSchema):
    name: str
    region: str | None
    country: str
    lat: float
    lon: float
