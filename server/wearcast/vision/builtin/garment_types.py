"""The default tags of each garment type that the network knows."""

from dataclasses import dataclass

from wearcast.items.enums import Category, Season

ALL_SEASONS = tuple(Season)
WARM_SEASONS = (Season.SPRING, Season.SUMMER)
COOL_SEASONS = (Season.SPRING, Season.AUTUMN, Season.WINTER)


@dataclass(frozen=True)
class GarmentType:
    noun: str
    category: Category
    warmth: int
    seasons: tuple[Season, ...]
    style_tags: tuple[str, ...]


GARMENT_TYPE_BY_LABEL = {
    "T-Shirt": GarmentType("T-shirt", Category.TOP, 2, ALL_SEASONS, ("casual",)),
    "Longsleeve": GarmentType("long-sleeve top", Category.TOP, 3, COOL_SEASONS, ("casual",)),
    "Shirt": GarmentType("shirt", Category.TOP, 2, ALL_SEASONS, ("work", "smart")),
    "Polo": GarmentType("polo shirt", Category.TOP, 2, ALL_SEASONS, ("casual", "smart")),
    "Blouse": GarmentType("blouse", Category.TOP, 2, ALL_SEASONS, ("work", "smart")),
    "Top": GarmentType("top", Category.TOP, 1, WARM_SEASONS, ("casual",)),
    "Undershirt": GarmentType("vest top", Category.TOP, 1, WARM_SEASONS, ("casual",)),
    "Body": GarmentType("bodysuit", Category.TOP, 2, ALL_SEASONS, ("casual",)),
    "Hoodie": GarmentType("hoodie", Category.TOP, 4, COOL_SEASONS, ("casual", "sport")),
    "Blazer": GarmentType("blazer", Category.OUTERWEAR, 3, ALL_SEASONS, ("work", "smart")),
    "Outwear": GarmentType("jacket", Category.OUTERWEAR, 4, COOL_SEASONS, ("casual", "outdoor")),
    "Pants": GarmentType("trousers", Category.BOTTOM, 3, ALL_SEASONS, ("casual",)),
    "Shorts": GarmentType("shorts", Category.BOTTOM, 1, WARM_SEASONS, ("casual",)),
    "Skirt": GarmentType("skirt", Category.BOTTOM, 2, ALL_SEASONS, ("casual",)),
    "Dress": GarmentType("dress", Category.DRESS, 2, ALL_SEASONS, ("casual",)),
    "Shoes": GarmentType("shoes", Category.SHOES, 3, ALL_SEASONS, ("casual",)),
    "Hat": GarmentType("hat", Category.ACCESSORY, 3, ALL_SEASONS, ("casual",)),
}
