from sunporch.api.routing import ApiBlueprint

blueprint = ApiBlueprint("leads", __name__)
