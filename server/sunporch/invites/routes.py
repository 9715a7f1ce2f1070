from sunporch.api.routing import ApiBlueprint

blueprint = ApiBlueprint("invites", __name__)
