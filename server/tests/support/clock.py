from datetime import timedelta

import time_machine

from shoalbook.clock import get_current_time


def shift_time(**offset):
    return time_machine.travel(get_current_time() + timedelta(**offset))
