import ast
from graphlib import TopologicalSorter

from dev.database import SERVER_DIRECTORY


def list_imported_names(source_path):
    """`from package import name` may import a module, so both candidates are listed."""
    names = []
    for node in ast.walk(ast.parse(source_path.read_text(encoding="utf-8"))):
        if isinstance(node, ast.Import):
            names += [alias.name for alias in node.names]
        if isinstance(node, ast.ImportFrom):
            names += [node.module, *(f"{node.module}.{alias.name}" for alias in node.names)]
    return names


def test_modules_have_no_import_cycle():
    imports_by_module = {
        ".".join(path.relative_to(SERVER_DIRECTORY).with_suffix("").parts): list_imported_names(
            path
        )
        for path in SERVER_DIRECTORY.glob("sunporch/**/*.py")
    }

    # `static_order` raises CycleError, which names the modules of the cycle.
    ordered_modules = TopologicalSorter(imports_by_module).static_order()

    assert set(ordered_modules) >= {"sunporch.wsgi", *imports_by_module}
