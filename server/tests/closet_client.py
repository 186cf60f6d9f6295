"""A client for the closet routes of one user."""

from uuid import uuid4

from tests.user_client import UserClient

CREATED_AT = "2020-01-01T00:00:00Z"


def generate_id():
    return str(uuid4())


def build_item_body(photo_path, **fields):
    return {
        "photo_path": photo_path,
        "cutout_path": None,
        "use_cutout": False,
        "name": "Linen shirt",
        "category": "top",
        "colors": ["blue"],
        "style_tags": ["casual"],
        "warmth": 2,
        "seasons": ["summer"],
        "waterproof": False,
        "brand": None,
        "price": None,
        "purchased_on": None,
        "ai_tagged": False,
        "status": "active",
        "is_unavailable": False,
        "is_prioritized": False,
        "created_at": CREATED_AT,
        "updated_at": CREATED_AT,
        **fields,
    }


def build_outfit_body(item_ids, **fields):
    return {
        "name": "Office",
        "item_ids": item_ids,
        "occasion": None,
        "source": "manual",
        "layout": None,
        "created_at": CREATED_AT,
        "updated_at": CREATED_AT,
        **fields,
    }


def build_wear_log_body(item_ids, **fields):
    defaults = {"worn_on": "2020-05-01", "outfit_id": None, "temp_c": None}
    return {**defaults, "item_ids": item_ids, "created_at": CREATED_AT, **fields}


def build_planned_outfit_body(item_ids, **fields):
    defaults = {"planned_on": "2020-05-01", "outfit_id": None}
    return {**defaults, "item_ids": item_ids, "created_at": CREATED_AT, **fields}


class ClosetClient(UserClient):
    def __init__(self, client, user, photo_path):
        super().__init__(client, user)
        self.photo_path = photo_path

    async def create_record(self, collection, body):
        record_id = generate_id()
        await self.write("PUT", f"/{collection}/{record_id}", body)
        return record_id

    async def create_item(self, **fields):
        body = build_item_body(**{"photo_path": self.photo_path, **fields})
        return await self.create_record("items", body)

    async def create_items(self, *categories):
        return [await self.create_item(category=category) for category in categories]

    async def create_outfit(self, item_ids, **fields):
        return await self.create_record("outfits", build_outfit_body(item_ids, **fields))

    async def create_wear_log(self, item_ids, **fields):
        return await self.create_record("wear-logs", build_wear_log_body(item_ids, **fields))

    async def create_planned_outfit(self, item_ids, **fields):
        body = build_planned_outfit_body(item_ids, **fields)
        return await self.create_record("planned-outfits", body)

    async def update_item(self, item_id, updated_at="2020-01-02T00:00:00Z", **fields):
        await self.write("PATCH", f"/items/{item_id}", {**fields, "updated_at": updated_at})

    async def update_outfit(self, outfit_id, updated_at="2020-01-02T00:00:00Z", **fields):
        await self.write("PATCH", f"/outfits/{outfit_id}", {**fields, "updated_at": updated_at})

    async def delete_record(self, collection, record_id):
        await self.write("DELETE", f"/{collection}/{record_id}")

    async def get_changes(self, cursor=None):
        return await self.read(f"/sync?cursor={cursor}" if cursor else "/sync")

    async def get_cursor(self):
        return (await self.get_changes())["cursor"]

    async def get_item(self, item_id):
        items = (await self.get_changes())["items"]
        return next(item for item in items if item["id"] == item_id)

    async def get_only_record(self, key):
        (record,) = (await self.get_changes())[key]
        return record
