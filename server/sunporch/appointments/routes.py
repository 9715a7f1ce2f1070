from sunporch.api.routing import ApiBlueprint

blueprint = ApiBlueprint("appointments", __name__)
