from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_in_parallel(functions):
    """Start all `functions` at the same instant and return their results in order."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
