from sunporch.api.routing import ApiBlueprint

blueprint = ApiBlueprint("tasks", __name__)
