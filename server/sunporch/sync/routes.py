from sunporch.api.routing import ApiBlueprint

blueprint = ApiBlueprint("sync", __name__)
