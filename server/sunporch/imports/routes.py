from sunporch.api.routing import ApiBlueprint

blueprint = ApiBlueprint("imports", __name__)
