from sunporch.api.routing import ApiBlueprint

blueprint = ApiBlueprint("calls", __name__)
