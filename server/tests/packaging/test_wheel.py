import subprocess
from pathlib import Path
from zipfile import ZipFile

SERVER_DIRECTORY = Path(__file__).parents[2]


def list_data_files():
    """Return the package's templates, fonts and other non-Python files, except hidden ones."""
    return {
        path.relative_to(SERVER_DIRECTORY).as_posix()
        for path in (SERVER_DIRECTORY / "telli").rglob("[!.]*")
        if path.is_file() and path.suffix not in (".py", ".pyc")
    }


def test_wheel_contains_every_data_file(tmp_path):
    command = ["poetry", "build", "--format", "wheel", "--output", tmp_path]
    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)

    [wheel_path] = tmp_path.glob("*.whl")
    with ZipFile(wheel_path) as wheel:
        package_files = {name for name in wheel.namelist() if name.startswith("telli/")}
    assert {name for name in package_files if not name.endswith(".py")} == list_data_files()
