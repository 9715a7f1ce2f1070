from sunporch.api.routing import ApiBlueprint

blueprint = ApiBlueprint("knocks", __name__)
