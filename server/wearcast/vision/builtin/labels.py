"""The network's classes, shared by training and inference."""

EMPTY_LABEL = "Empty"
UNKNOWN_LABEL = "Unknown"

# In the order of the network's output. Garment labels are spelled as in the dataset.
LABELS = (
    "T-Shirt",
    "Longsleeve",
    "Shirt",
    "Polo",
    "Blouse",
    "Top",
    "Undershirt",
    "Body",
    "Hoodie",
    "Blazer",
    "Outwear",
    "Pants",
    "Shorts",
    "Skirt",
    "Dress",
    "Shoes",
    "Hat",
    UNKNOWN_LABEL,
    EMPTY_LABEL,
)
