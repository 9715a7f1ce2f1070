from sunporch.api.routing import ApiBlueprint

blueprint = ApiBlueprint("sequences", __name__)
