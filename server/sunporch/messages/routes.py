from sunporch.api.routing import ApiBlueprint

blueprint = ApiBlueprint("messages", __name__)
