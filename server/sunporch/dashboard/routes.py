from sunporch.api.routing import ApiBlueprint

blueprint = ApiBlueprint("dashboard", __name__)
