from sunporch.api.routing import ApiBlueprint

blueprint = ApiBlueprint("timeline", __name__)
