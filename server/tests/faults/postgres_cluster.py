"""A temporary PostgreSQL cluster that a test may stop. It listens only on its own Unix socket."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

# PostgreSQL refuses to run as root.
CLUSTER_USER = "nobody" if os.geteuid() == 0 else None
# Debian and Red Hat keep the server's programs out of PATH.
BINARY_DIRECTORY_PATTERNS = ("lib/postgresql/*/bin", "pgsql-*/bin")
# Part of the socket's file name. The URL states it so that PGPORT has no effect.
PORT = 5432


def find_pg_ctl():
    directories = os.get_exec_path()
    for pattern in BINARY_DIRECTORY_PATTERNS:
        directories += sorted(map(str, Path("/usr").glob(pattern)), reverse=True)
    pg_ctl_path = shutil.which("pg_ctl", path=os.pathsep.join(directories))
    assert pg_ctl_path, "pg_ctl was not found; add PostgreSQL's bin directory to PATH"
    return pg_ctl_path


@dataclass(frozen=True)
class PostgresCluster:
    directory: Path

    @property
    def database_url(self):
        return f"postgresql://telli@/postgres?host={self.directory}&port={PORT}"

    def initialize(self):
        options = "--username=telli --auth=trust --encoding=UTF8 --no-sync"
        self._run_pg_ctl("initdb", "--options", options)

    def start(self):
        options = f"-c listen_addresses= -k '{self.directory}' -p {PORT}"
        self._run_pg_ctl("start", "--log", "postgres.log", "--options", options)

    def stop(self, shutdown_mode):
        self._run_pg_ctl("stop", "--mode", shutdown_mode)

    def _run_pg_ctl(self, *arguments):
        subprocess.run(
            [find_pg_ctl(), "--pgdata", self.directory / "data", *arguments],
            cwd=self.directory,
            env={"LC_ALL": "C"},
            user=CLUSTER_USER,
            check=True,
        )


@contextmanager
def run_postgres_cluster():
    # pytest's temporary directories are closed to other users and too long for a socket's path.
    with TemporaryDirectory(prefix="telli-") as directory:
        if CLUSTER_USER:
            shutil.chown(directory, CLUSTER_USER)
        cluster = PostgresCluster(Path(directory))
        cluster.initialize()
        cluster.start()
        try:
            yield cluster
        finally:
            cluster.stop("immediate")
