"""Adapters that return the `result` that a test sets, or raise it if it is an exception."""

import asyncio

from tests.images import build_jpeg
from wearcast.vision.schemas import TagSuggestion
from wearcast.weather.schemas import Weather


class Stub:
    def __init__(self, result=None):
        self.result = result
        self.calls = []

    def record_call(self, *arguments):
        self.calls.append(arguments)
        if isinstance(self.result, Exception):
            raise self.result
        return self.result


class StubMailer(Stub):
    async def send_mail(self, mail):
        self.record_call(mail)

    @property
    def mails(self):
        return [mail for (mail,) in self.calls]


class StubWeatherProvider(Stub):
    def __init__(self):
        super().__init__(
            Weather(
                temp_c=3,
                feels_c=2,
                precip_prob=70,
                wind_kmh=12,
                code=61,
                max_c=5,
                min_c=0,
                is_day=True,
                hourly_forecast=[],
                daily_forecast=[],
            )
        )

    async def fetch_weather(self, lat, lon):
        return self.record_call(lat, lon)


class StubTagger(Stub):
    def __init__(self):
        super().__init__(
            TagSuggestion(
                category="top",
                colors=["blue"],
                style_tags=[],
                warmth=2,
                name="Blue shirt",
                seasons=[],
                waterproof=False,
            )
        )

    async def suggest_tags(self, photo):
        return self.record_call(photo)


class StubFittingGenerator(Stub):
    """`is_released.clear()` holds every call until `is_released.set()`."""

    def __init__(self):
        super().__init__(build_jpeg((30, 40), "red"))
        self.is_released = asyncio.Event()
        self.is_released.set()

    async def generate_fitting(self, body_photo, garments):
        result = self.record_call(body_photo, garments)
        await self.is_released.wait()
        return result


class StubCutoutGenerator(Stub):
    async def generate_cutout(self, photo):
        return self.record_call(photo)
