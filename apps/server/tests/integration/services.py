"""Processes on free loopback ports, which a test may stop without affecting any other."""

import os
import pwd
import shutil
import signal
import socket
import subprocess
import time
from contextlib import contextmanager
from pathlib import Path

TIMEOUT_SECONDS = 90
HOST = "127.0.0.1"


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition still false after {TIMEOUT_SECONDS} s"
        time.sleep(0.05)


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def find_postgresql_tool(name):
    # Debian keeps the server's tools off the PATH.
    path = shutil.which(name) or max(Path("/usr/lib/postgresql").glob(f"*/bin/{name}"), default="")
    assert path, f"PostgreSQL's {name} is not on the PATH"
    return path


class Service:
    """A process that is ready once it logs `ready_text`. All its runs append to `log_path`."""

    def __init__(self, command, *, log_path, ready_text, stop_signal=signal.SIGKILL, **options):
        self.command = command
        self.log_path = log_path
        self.ready_text = ready_text
        self.stop_signal = stop_signal
        self.options = options
        self.process = None
        log_path.touch()

    def read_log(self):
        return self.log_path.read_text(errors="replace")

    def start(self):
        """Start the process unless it is running, and wait until it is ready."""
        if self.process:
            return
        log_offset = len(self.read_log())
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                self.command, stdout=log_file, stderr=log_file, process_group=0, **self.options
            )

        def is_ready():
            assert self.process.poll() is None, self.read_log()
            return self.ready_text in self.read_log()[log_offset:]

        wait_until(is_ready)

    def stop(self):
        if self.process and self.process.poll() is None:
            os.killpg(self.process.pid, self.stop_signal)
            self.process.wait(TIMEOUT_SECONDS)
        self.process = None


@contextmanager
def run_service(service):
    try:
        service.start()
        yield service
    finally:
        service.stop()


def create_postgresql(*, directory, port):
    data_directory = directory / "postgresql"
    data_directory.mkdir()
    options = {"cwd": data_directory}
    if os.geteuid() == 0:
        # PostgreSQL refuses to run as root.
        account = pwd.getpwnam("nobody")
        directory.chmod(0o711)
        os.chown(data_directory, account.pw_uid, account.pw_gid)
        options |= {"user": account.pw_uid, "group": account.pw_gid}
    cluster_options = "--username postgres --auth trust --encoding UTF8 --locale C --no-sync"
    subprocess.run(
        [find_postgresql_tool("initdb"), *cluster_options.split(), data_directory],
        stdout=subprocess.DEVNULL,
        check=True,
        **options,
    )
    address_options = ["-h", HOST, "-p", str(port), "-k", ""]
    return Service(
        [find_postgresql_tool("postgres"), "-D", data_directory, *address_options],
        log_path=directory / "postgresql.log",
        ready_text="ready to accept connections",
        # An immediate shutdown: the next start runs crash recovery.
        stop_signal=signal.SIGQUIT,
        **options,
    )


def create_redis(*, directory, port):
    return Service(
        ["redis-server", "--bind", HOST, "--port", str(port), "--save", ""],
        log_path=directory / "redis.log",
        ready_text="Ready to accept connections",
        cwd=directory,
    )
