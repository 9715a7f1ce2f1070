from sunporch.api.routing import ApiBlueprint

blueprint = ApiBlueprint("auth", __name__)
