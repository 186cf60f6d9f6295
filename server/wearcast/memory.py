"""Returns freed memory to the operating system.

glibc keeps the buffers of each thread after they are freed, so a process that has decoded photos
would stay about 100 MB larger. Other C libraries have neither of these functions.
"""

import ctypes
import platform

M_ARENA_MAX = -8

glibc = ctypes.CDLL("libc.so.6") if platform.libc_ver()[0] == "glibc" else None


def use_single_arena() -> None:
    """Make threads that start later share the main arena, which `malloc_trim` can shrink fully."""
    if glibc:
        glibc.mallopt(M_ARENA_MAX, 1)


def release_free_memory() -> None:
    if glibc:
        glibc.malloc_trim(0)
