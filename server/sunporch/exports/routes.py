from sunporch.api.routing import ApiBlueprint

blueprint = ApiBlueprint("exports", __name__)
