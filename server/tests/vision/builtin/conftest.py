import pytest

from wearcast.vision.builtin.model import GarmentModel


@pytest.fixture(scope="session")
def model():
    return GarmentModel()
