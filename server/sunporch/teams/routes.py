from sunporch.api.routing import ApiBlueprint

blueprint = ApiBlueprint("teams", __name__)
