"""Typical sRGB values of each colour name under neutral light. Model-labelled."""

from wearcast.items.enums import Color

PROTOTYPES = {
    Color.BLACK: "050505 141414 1f1f22 29292b 1b1817",
    Color.WHITE: "ffffff f5f5f5 f4f1ea e9ebee e6e6e4 fbf8f0",
    Color.GREY: "4f5054 666666 808080 8a8d93 9b9b9b b0b0b2 bdbfc2",
    Color.BEIGE: "d9c7a7 c8b08a e6d7bb b9a585 d2b48c c2a070 cbbba5",
    Color.BROWN: "5c3a21 7b4b2a 8b5a2b 4a3226 6f5643 9a6435 8a4524",
    Color.RED: "d01c1f e53935 b71c1c c8323c ff1010 c0392b a81e28",
    Color.BURGUNDY: "6d1a2d 800020 5a1824 7a2638 722f37 4c1620",
    Color.ORANGE: "f57c00 ff8c2a e8692a d2691e ffa040 ff6a13",
    Color.YELLOW: "f9d71c f4c753 ffee58 d9a91e f5e58c c9b42c",
    Color.GREEN: "2e7d32 43a047 1b4d2e 7cc242 a8d8b0 0f9d58 6e9b78 20e020",
    Color.OLIVE: "6b6b2f 556b2f 4b5320 7c7b45 5b5e3c 808000",
    Color.TEAL: "008080 14909a 0f5c63 30c0b8 2a7f83 66ccc8",
    Color.BLUE: "1e63c8 2f6fd0 4a90d9 87b5e0 b4cfea 4f6f98 1c3fb0 8fa6c0 20a0e0 0000ff 3b5b8a",
    Color.NAVY: "14213d 1b2a4e 1f2a44 101a45 26335c 000070 232c40",
    Color.PURPLE: "6a1b9a 7e57c2 4a2458 b39ddb 8e3a92 5e3c7a cbb4e0",
    Color.PINK: "f48fb1 ec407a f8c8d4 ff69b4 d9a0a8 e0218a f4978e",
}
